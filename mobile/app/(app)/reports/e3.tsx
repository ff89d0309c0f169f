import { useTranslation } from "react-i18next";

import { E3Sections, sumE3Rows } from "@/components/reports/E3Sections";
import { EmptyPeriodState, ReportScreen } from "@/components/reports/ReportScreen";
import { PeriodPicker, QueryView } from "@/components/ui";
import { toPeriodQuery, useE3ReportQuery } from "@/lib/api/reports";
import { formatMoney, getPeriod } from "@/lib/format";
import { useReportPeriod } from "@/lib/reports/route-params";

export default function E3ReportScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useReportPeriod(getPeriod("year"));
  const reportQuery = useE3ReportQuery(period);

  return (
    <ReportScreen
      title={t("reports.e3.title")}
      query={reportQuery}
      csv={{ url: "/reports/e3/csv", query: toPeriodQuery(period) }}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} />}
      getFigure={({ rows }) => ({
        label: t("reports.e3.income"),
        value: formatMoney(sumE3Rows(rows.filter((row) => row.side === "income"))),
        caption: t("reports.e3.caption", { expense_cents: sumE3Rows(rows.filter((row) => row.side === "expense")) }),
      })}
    >
      <QueryView query={reportQuery}>
        {({ rows }) => (rows.length > 0 ? <E3Sections rows={rows} period={period} /> : <EmptyPeriodState />)}
      </QueryView>
    </ReportScreen>
  );
}
