import { useTranslation } from "react-i18next";

import { OverviewRow } from "@/components/reports/OverviewRow";
import { EmptyState, PeriodPicker, QueryList, Screen } from "@/components/ui";
import { useOverviewQuery } from "@/lib/api/reports";
import { getPeriod } from "@/lib/format";
import { useReportPeriod } from "@/lib/reports/route-params";

export default function OverviewScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useReportPeriod(getPeriod("quarter"));
  const overviewQuery = useOverviewQuery(period);

  return (
    <Screen
      title={t("reports.overview.title")}
      isScrollable={false}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} />}
    >
      <QueryList
        query={overviewQuery}
        renderItem={(company) => <OverviewRow company={company} />}
        emptyState={
          <EmptyState
            icon="business-outline"
            title={t("reports.overview.emptyTitle")}
            message={t("reports.overview.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
