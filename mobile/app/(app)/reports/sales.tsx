import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportScreen } from "@/components/reports/ReportScreen";
import { SalesList } from "@/components/reports/SalesList";
import { PeriodPicker, SegmentedControl } from "@/components/ui";
import { toPeriodQuery, useSalesReportQuery, type SalesGrouping } from "@/lib/api/reports";
import { countDaysBetween, formatMoney, getPeriod, joinDetails } from "@/lib/format";
import { useReportPeriod } from "@/lib/reports/route-params";

const GROUPINGS: SalesGrouping[] = ["day", "month", "product", "customer"];
const MAX_DEFAULT_DAY_COUNT = 62;

export default function SalesReportScreen() {
  const { t } = useTranslation();
  const { groupBy } = useLocalSearchParams();
  const [period, setPeriod] = useReportPeriod(getPeriod("month"));
  const [selectedGrouping, setSelectedGrouping] = useState(GROUPINGS.find((grouping) => grouping === groupBy));
  const isLongPeriod = countDaysBetween(period.dateFrom, period.dateTo) > MAX_DEFAULT_DAY_COUNT;
  const grouping = selectedGrouping ?? (isLongPeriod ? "month" : "day");
  const reportQuery = useSalesReportQuery(period, grouping);

  function selectGrouping(newGrouping: SalesGrouping) {
    setSelectedGrouping(newGrouping);
    const isWithinOneMonth = period.dateTo <= getPeriod("month", 0, period.dateFrom).dateTo;
    if (newGrouping === "month" && isWithinOneMonth) setPeriod(getPeriod("year", 0, period.dateFrom));
  }

  return (
    <ReportScreen
      title={t("reports.sales.title")}
      isScrollable={false}
      query={reportQuery}
      csv={{ url: "/reports/sales/csv", query: { ...toPeriodQuery(period), group_by: grouping } }}
      getFigure={({ totals }) => ({
        label: t("reports.sales.total"),
        value: formatMoney(totals.net_cents),
        caption: joinDetails(
          t("reports.withVat", totals),
          t("reports.documentCount", { count: totals.document_count }),
        ),
      })}
      toolbar={
        <>
          <PeriodPicker value={period} onChange={setPeriod} />
          <SegmentedControl
            label={t("reports.sales.grouping")}
            options={GROUPINGS.map((value) => ({ value, label: t(`reports.sales.groupings.${value}`) }))}
            value={grouping}
            onChange={selectGrouping}
          />
        </>
      }
    >
      <SalesList query={reportQuery} period={period} grouping={grouping} />
    </ReportScreen>
  );
}
