import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/ui";
import type { BankAccount } from "@/lib/api/banks";
import { formatMoney } from "@/lib/format";

export function BankAccountRow({ account }: { account: BankAccount }) {
  const { t } = useTranslation();
  const { iban, pending_count } = account;
  return (
    <Row
      tile={{ icon: "business-outline", tone: account.is_archived ? "neutral" : "accent" }}
      isTileOptional
      title={account.name}
      subtitle={`${iban.slice(0, 4)} … ${iban.slice(-4)}`}
      value={formatMoney(account.balance_cents)}
      detail={
        pending_count > 0 && (
          <Badge label={t("banks.pendingCount", { count: pending_count })} tone="warning" icon="time" />
        )
      }
      onPress={() => router.push(`/banks/${account.id}`)}
    />
  );
}
