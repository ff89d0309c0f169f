import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, type BadgeProps, Row } from "@/components/ui";
import type { BankMovement } from "@/lib/api/banks";
import { formatSignedMoney } from "@/lib/format";
import { getContactName } from "@/lib/payments/labels";

import { SuggestionRow } from "./SuggestionRow";

const STATUS_STYLES: Record<BankMovement["status"], Pick<BadgeProps, "tone" | "icon">> = {
  unmatched: { tone: "warning", icon: "time" },
  partly_matched: { tone: "warning", icon: "pie-chart" },
  matched: { tone: "success", icon: "checkmark-circle" },
  ignored: { tone: "neutral", icon: "remove-circle" },
};

export function MovementStatusBadge({ status }: Pick<BankMovement, "status">) {
  const { t } = useTranslation();
  return <Badge label={t(`banks.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}

/** A movement with its best suggestion, which one tap confirms. */
export function MovementRow({ movement, canMatch }: { movement: BankMovement; canMatch: boolean }) {
  const { t } = useTranslation();
  const [suggestion] = canMatch ? movement.suggestions : [];
  const matchedNames = new Set(movement.matches.map(({ payment }) => getContactName(payment)));
  return (
    <View>
      <Row
        title={movement.description || t("banks.movements.noDescription")}
        subtitle={[...matchedNames].join(", ") || movement.counterparty_name}
        value={formatSignedMoney(movement.amount_cents)}
        valueColor={movement.amount_cents > 0 ? "success" : "text"}
        detail={movement.status !== "unmatched" && <MovementStatusBadge status={movement.status} />}
        onPress={() => router.push(`/banks/movements/${movement.id}`)}
      />
      {suggestion && <SuggestionRow key={movement.id} movement={movement} suggestion={suggestion} />}
    </View>
  );
}
