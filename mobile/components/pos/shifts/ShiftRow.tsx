import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney, formatSignedMoney, formatTime, joinDetails } from "@/lib/format";

function CountBadge({ shift }: { shift: Schemas["ShiftRow"] }) {
  const { t } = useTranslation();
  if (shift.counted_cash_cents === null) return <Badge tone="info" icon="time" label={t("pos.shift.isOpen")} />;
  const differenceCents = shift.counted_cash_cents - (shift.expected_cash_cents ?? 0);
  if (differenceCents === 0) return <Badge tone="success" icon="checkmark-circle" label={t("pos.shift.balanced")} />;
  return (
    <Badge
      tone="warning"
      icon="alert-circle"
      label={`${t("pos.shift.difference")} ${formatSignedMoney(differenceCents)}`}
    />
  );
}

export function ShiftRow({ shift }: { shift: Schemas["ShiftRow"] }) {
  const router = useRouter();
  return (
    <Row
      title={joinDetails(shift.register_code, shift.opened_by_name)}
      subtitle={[formatTime(shift.opened_at), shift.closed_at && formatTime(shift.closed_at)]
        .filter(Boolean)
        .join(" – ")}
      value={shift.counted_cash_cents === null ? undefined : formatMoney(shift.counted_cash_cents)}
      detail={<CountBadge shift={shift} />}
      onPress={() => router.push(`/pos/shifts/${shift.id}`)}
    />
  );
}
