import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ShiftReportScreen } from "@/components/pos/shifts/ShiftReportScreen";
import { QueryScreen } from "@/components/ui";
import { useShiftQuery } from "@/lib/api/pos";

export default function ShiftRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const shiftQuery = useShiftQuery(id);

  return (
    <QueryScreen title={t("pos.shift.title")} query={shiftQuery} hasHero>
      {(report) => <ShiftReportScreen report={report} onRefresh={shiftQuery.refetch} />}
    </QueryScreen>
  );
}
