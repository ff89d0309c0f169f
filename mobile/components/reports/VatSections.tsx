import { useTranslation } from "react-i18next";

import { Notice, Row, RowGroup, Section } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney, joinDetails, type Period } from "@/lib/format";
import { useOpenJournal } from "@/lib/reports/route-params";
import {
  EXEMPT_VAT_CATEGORY,
  OUTSIDE_VAT_CATEGORY,
  VAT_CATEGORIES,
  VAT_EXEMPTION_HINTS,
  VAT_EXEMPTION_REASONS,
} from "@/lib/tax";

interface VatSectionsProps {
  report: Schemas["VatReport"];
  period: Period;
}

interface RateSectionProps {
  title: string;
  side: "income" | "expense";
  rows: Schemas["VatRow"][];
  period: Period;
}

function RateSection({ title, side, rows, period }: RateSectionProps) {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {rows.map((row) => {
          const rate = VAT_CATEGORIES[row.code]?.label ?? "";
          const label = row.code === OUTSIDE_VAT_CATEGORY ? rate : t("reports.vat.rate", { rate });
          return (
            <Row
              key={row.code}
              title={label}
              subtitle={t("reports.vat.rowNet", row)}
              value={formatMoney(row.vat_cents)}
              hasChevron
              onPress={() =>
                openJournal(
                  period,
                  { side, vat_category: row.code, vat_treatment: "standard" },
                  joinDetails(title, label),
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function ExemptSection({ report, period }: VatSectionsProps) {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  if (report.exempt_rows.length === 0) return null;
  return (
    <Section title={t("reports.vat.exempt")}>
      <RowGroup>
        {report.exempt_rows.map(({ code, net_cents }) => {
          const reason = VAT_EXEMPTION_REASONS[code] ?? t("reports.vat.exempt");
          const hint = VAT_EXEMPTION_HINTS[code];
          return (
            <Row
              key={code}
              title={hint ?? reason}
              subtitle={hint && reason}
              value={formatMoney(net_cents)}
              hasChevron
              onPress={() =>
                openJournal(
                  period,
                  { side: "income", vat_category: EXEMPT_VAT_CATEGORY, exemption_code: code },
                  hint ?? reason,
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

function SpecialInputSection({ report, period }: VatSectionsProps) {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  if (report.special_input_rows.length === 0) return null;
  const footnote = report.self_assessed_vat_cents === 0 ? undefined : t("reports.vat.selfAssessed", report);
  return (
    <Section title={t("reports.vat.specialInput")} footnote={footnote}>
      <RowGroup>
        {report.special_input_rows.map((row) => {
          const title = t(`reports.vat.treatments.${row.vat_treatment}`);
          return (
            <Row
              key={row.vat_treatment}
              title={title}
              subtitle={t("reports.vat.rowNet", row)}
              value={formatMoney(row.vat_cents)}
              hasChevron
              onPress={() => openJournal(period, { side: "expense", vat_treatment: row.vat_treatment }, title)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function VatSections({ report, period }: VatSectionsProps) {
  const { t } = useTranslation();
  return (
    <>
      <RateSection title={t("reports.vat.output")} side="income" rows={report.output_rows} period={period} />
      <ExemptSection report={report} period={period} />
      <RateSection title={t("reports.vat.input")} side="expense" rows={report.input_rows} period={period} />
      <SpecialInputSection report={report} period={period} />
      {report.non_deductible_vat_cents !== 0 && <Notice message={t("reports.vat.nonDeductible", report)} />}
    </>
  );
}
