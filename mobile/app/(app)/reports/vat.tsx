import { useTranslation } from "react-i18next";

import { EmptyPeriodState, ReportScreen } from "@/components/reports/ReportScreen";
import { VatNotices } from "@/components/reports/VatNotices";
import { VatSections } from "@/components/reports/VatSections";
import { PeriodPicker, QueryScreen, QueryView } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";
import { toPeriodQuery, useVatReportQuery } from "@/lib/api/reports";
import { formatMoney, type Period } from "@/lib/format";
import { useReportPeriod } from "@/lib/reports/route-params";
import { getVatPeriod } from "@/lib/reports/vat-period";

function VatReport({ defaultPeriod }: { defaultPeriod: Period }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useReportPeriod(defaultPeriod);
  const reportQuery = useVatReportQuery(period);

  return (
    <ReportScreen
      title={t("reports.vat.title")}
      query={reportQuery}
      csv={{ url: "/reports/vat/csv", query: toPeriodQuery(period) }}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} />}
      getFigure={(report) => ({
        label: t(report.payable_cents < 0 ? "reports.vat.credit" : "reports.vat.payable"),
        value: formatMoney(Math.abs(report.payable_cents)),
        caption: t("reports.vat.caption", report),
      })}
    >
      <QueryView query={reportQuery}>
        {(report) => (
          <>
            <VatNotices report={report} period={period} />
            <VatSections report={report} period={period} />
            {[report.output_rows, report.exempt_rows, report.input_rows].flat().length === 0 && <EmptyPeriodState />}
          </>
        )}
      </QueryView>
    </ReportScreen>
  );
}

export default function VatReportScreen() {
  const { t } = useTranslation();
  const companyQuery = useCompanyQuery();
  return (
    <QueryScreen title={t("reports.vat.title")} query={companyQuery} hasHero>
      {(company) => <VatReport defaultPeriod={getVatPeriod(company.vat_period)} />}
    </QueryScreen>
  );
}
