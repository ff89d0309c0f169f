import { useTranslation } from "react-i18next";

import { EmptyPeriodState, ReportScreen } from "@/components/reports/ReportScreen";
import { VatLockRow } from "@/components/reports/VatLockRow";
import { VatNotices } from "@/components/reports/VatNotices";
import { VatReturnBoxes } from "@/components/reports/VatReturnBoxes";
import { VatSections } from "@/components/reports/VatSections";
import { PeriodPicker, QueryScreen, QueryView } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";
import { toPeriodQuery, useVatReportQuery } from "@/lib/api/reports";
import type { Schemas } from "@/lib/api/types";
import { formatMoney } from "@/lib/format";
import { useReportPeriod } from "@/lib/reports/route-params";
import { getVatPeriod } from "@/lib/reports/vat-period";

function hasRows(report: Schemas["VatReport"]): boolean {
  return [report.output_rows, report.exempt_rows, report.input_rows, report.special_input_rows].flat().length > 0;
}

function VatReport({ company }: { company: Schemas["Company"] }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useReportPeriod(getVatPeriod(company.vat_period));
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
            <VatReturnBoxes report={report} />
            {!hasRows(report) && <EmptyPeriodState />}
            <VatLockRow company={company} period={period} />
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
      {(company) => <VatReport company={company} />}
    </QueryScreen>
  );
}
