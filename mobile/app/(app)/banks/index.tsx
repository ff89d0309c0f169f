import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { BankAccountRow } from "@/components/banks/BankAccountRow";
import { Button, EmptyState, HeroFigure, QueryList, Screen } from "@/components/ui";
import { useBankAccountsQuery } from "@/lib/api/banks";
import { formatMoney } from "@/lib/format";
import { useCanWrite } from "@/lib/navigation/access";

export default function BanksScreen() {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const accountsQuery = useBankAccountsQuery();
  const activeAccounts = accountsQuery.data?.filter((account) => !account.is_archived) ?? [];
  const totalCents = activeAccounts.reduce((sum, account) => sum + account.balance_cents, 0);
  const addAction = { label: t("banks.account.new"), icon: "add", onPress: () => router.push("/banks/new") } as const;

  return (
    <Screen
      title={t("banks.title")}
      isScrollable={false}
      actions={
        canWrite &&
        Boolean(accountsQuery.data?.length) && (
          <Button
            {...addAction}
            label={t("banks.account.newShort")}
            accessibilityLabel={addAction.label}
            size="small"
          />
        )
      }
      header={
        activeAccounts.length > 0 && <HeroFigure label={t("banks.totalBalance")} value={formatMoney(totalCents)} />
      }
    >
      <QueryList
        query={accountsQuery}
        renderItem={(account) => <BankAccountRow account={account} />}
        getSectionTitle={(account) => (account.is_archived ? t("banks.archived") : undefined)}
        emptyState={
          <EmptyState
            icon="business-outline"
            title={t("banks.emptyTitle")}
            message={t("banks.emptyMessage")}
            action={canWrite && addAction}
          />
        }
      />
    </Screen>
  );
}
