import { useTranslation } from "react-i18next";

import { KeyValueRow, RowBlock } from "@/components/ui";
import type { DraftLine } from "@/lib/documents/draft";
import { getTaxLabel, getVatLabel } from "@/lib/documents/labels";
import { formatMoney } from "@/lib/format";
import { SUBTRACTED_TAX_KINDS, type TaxKind } from "@/lib/tax";

type TaxAmount = { kind: TaxKind; code: number | null; amount_cents: number };

interface TotalsBlockProps {
  lines: readonly Pick<DraftLine, "net_cents" | "vat_cents" | "vat_category">[];
  taxes: readonly TaxAmount[];
  /** Omit it where the footer already shows the total. */
  grossCents?: number;
}

export function formatTaxAmount({ kind, amount_cents }: TaxAmount): string {
  return formatMoney(SUBTRACTED_TAX_KINDS.includes(kind) ? -amount_cents : amount_cents);
}

function sumVatByLabel(lines: TotalsBlockProps["lines"]): [string, number][] {
  const sums = new Map<string, number>();
  for (const line of lines.filter(({ vat_cents }) => vat_cents !== 0)) {
    const label = getVatLabel(line.vat_category);
    sums.set(label, (sums.get(label) ?? 0) + line.vat_cents);
  }
  return [...sums];
}

/** Net, VAT by rate, other taxes and the total, as a block of a `RowGroup`. */
export function TotalsBlock({ lines, taxes, grossCents }: TotalsBlockProps) {
  const { t } = useTranslation();
  const netCents = lines.reduce((sum, line) => sum + line.net_cents, 0);
  const vatSums = sumVatByLabel(lines);
  return (
    <RowBlock>
      <KeyValueRow label={t("documents.totals.net")} value={formatMoney(netCents)} />
      {vatSums.length === 0 && <KeyValueRow label={t("documents.totals.vat")} value={formatMoney(0)} />}
      {vatSums.map(([label, vatCents]) => (
        <KeyValueRow key={label} label={label} value={formatMoney(vatCents)} />
      ))}
      {taxes.map((tax, index) => (
        <KeyValueRow key={index} label={getTaxLabel(tax)} value={formatTaxAmount(tax)} />
      ))}
      {grossCents !== undefined && <KeyValueRow isTotal label={t("common.total")} value={formatMoney(grossCents)} />}
    </RowBlock>
  );
}
