import { useTranslation } from "react-i18next";

import { ShiftRow } from "@/components/pos/shifts/ShiftRow";
import { EmptyState, QueryList, Screen } from "@/components/ui";
import { useShiftsQuery } from "@/lib/api/pos";
import { formatDayHeading, toAthensDate } from "@/lib/format";

export default function ShiftListRoute() {
  const { t } = useTranslation();
  const shiftsQuery = useShiftsQuery();
  return (
    <Screen title={t("pos.shift.history")} isScrollable={false}>
      <QueryList
        query={shiftsQuery}
        renderItem={(shift) => <ShiftRow shift={shift} />}
        getSectionTitle={(shift) => formatDayHeading(toAthensDate(shift.opened_at))}
        emptyState={
          <EmptyState icon="time-outline" title={t("pos.shift.emptyTitle")} message={t("pos.shift.emptyMessage")} />
        }
      />
    </Screen>
  );
}
