import { useTranslation } from "react-i18next";

import { ReportList, ReportScreen } from "@/components/reports/ReportScreen";
import { TaxRow } from "@/components/reports/TaxRow";
import { EmptyState, PeriodPicker } from "@/components/ui";
import { toPeriodQuery, useTaxReportQuery } from "@/lib/api/reports";
import { formatMoney, getPeriod } from "@/lib/format";
import { useReportPeriod } from "@/lib/reports/route-params";

export default function TaxReportScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useReportPeriod(getPeriod("year"));
  const reportQuery = useTaxReportQuery(period);

  return (
    <ReportScreen
      title={t("reports.taxes.title")}
      isScrollable={false}
      query={reportQuery}
      csv={{ url: "/reports/taxes/csv", query: toPeriodQuery(period) }}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} />}
      getFigure={({ rows }) => {
        const withholdings = rows.filter((row) => row.side === "income" && row.kind === "withholding");
        const withheldCents = withholdings.reduce((sum, row) => sum + row.amount_cents, 0);
        return { label: t("reports.taxes.withheld"), value: formatMoney(withheldCents) };
      }}
    >
      <ReportList
        query={reportQuery}
        getKey={(row) => `${row.side}:${row.kind}:${row.code}`}
        getSectionTitle={(row) => t(`reports.taxes.sides.${row.side}`)}
        renderItem={(row) => <TaxRow row={row} period={period} />}
        emptyState={
          <EmptyState
            icon="pricetags-outline"
            title={t("reports.taxes.emptyTitle")}
            message={t("reports.taxes.emptyMessage")}
          />
        }
      />
    </ReportScreen>
  );
}
