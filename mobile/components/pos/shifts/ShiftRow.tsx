import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney, formatTime, joinDetails } from "@/lib/format";
import { describeCashDifference, formatClosingTime, getCashDifference } from "@/lib/pos/shift-report";

function CountBadge({ shift }: { shift: Schemas["ShiftRow"] }) {
  const { t } = useTranslation();
  const differenceCents = getCashDifference(shift);
  if (differenceCents === null) return <Badge tone="info" icon="time" label={t("pos.shift.isOpen")} />;
  const label = describeCashDifference(differenceCents);
  return differenceCents === 0 ? (
    <Badge tone="success" icon="checkmark-circle" label={label} />
  ) : (
    <Badge tone="warning" icon="alert-circle" label={label} />
  );
}

export function ShiftRow({ shift }: { shift: Schemas["ShiftRow"] }) {
  const router = useRouter();
  return (
    <Row
      title={joinDetails(shift.register_code, shift.opened_by_name)}
      subtitle={[formatTime(shift.opened_at), formatClosingTime(shift)].filter(Boolean).join(" – ")}
      value={shift.counted_cash_cents === null ? undefined : formatMoney(shift.counted_cash_cents)}
      detail={<CountBadge shift={shift} />}
      onPress={() => router.push(`/pos/shifts/${shift.id}`)}
    />
  );
}
