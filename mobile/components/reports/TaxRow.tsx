import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney, joinDetails, type Period } from "@/lib/format";
import { useOpenJournal } from "@/lib/reports/route-params";
import { OTHER_TAX_CODES, TAX_KIND_LABELS } from "@/lib/tax";

export function TaxRow({ row, period }: { row: Schemas["TaxRow"]; period: Period }) {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  const { side, kind, code } = row;
  const title = (code !== null && OTHER_TAX_CODES[kind][code]?.label) || TAX_KIND_LABELS[kind];
  const kindText = joinDetails(TAX_KIND_LABELS[kind], code !== null && t("reports.taxes.code", { code }));
  const baseText = joinDetails(t("reports.taxes.base", row), t("reports.documentCount", { count: row.document_count }));
  const filters = { side, tax_kind: kind, tax_code: code ?? undefined };
  return (
    <Row
      title={title}
      subtitle={`${kindText}\n${baseText}`}
      value={formatMoney(row.amount_cents)}
      numberOfLines={4}
      hasChevron={side !== "none"}
      onPress={side === "none" ? undefined : () => openJournal(period, filters, title)}
    />
  );
}
