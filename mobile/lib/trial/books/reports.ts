import type { ApiQuery } from "@/lib/api/request";
import type { Schemas } from "@/lib/api/types";
import type { Period } from "@/lib/format";
import { addQuantities, calculateLineValue, EXEMPT_VAT_CATEGORY, getVatCategory } from "@/lib/tax";

import type { TrialState } from "../state";
import { groupBy, sumAmounts, sumBy } from "./amounts";
import { getReportDocuments, getReportLines, type ReportLine } from "./sales";

const NON_DEDUCTIBLE_CATEGORY = "category2_5";

function getVatRows(lines: readonly ReportLine[], getCode: (line: ReportLine) => number): Schemas["VatRow"][] {
  return groupBy(lines, getCode)
    .map((group) => ({
      code: getCode(group[0]),
      net_cents: sumAmounts(group).net_cents,
      vat_cents: sumAmounts(group).vat_cents,
    }))
    .filter((row) => row.net_cents !== 0 || row.vat_cents !== 0)
    .sort((first, second) => first.code - second.code);
}

function isTaxed(line: ReportLine): boolean {
  return getVatCategory(line.vat_category).ratePercent > 0;
}

/** Returns the return's boxes for taxed sales and domestic purchases, which is all that the sample has. */
function getReturnBoxes(sales: readonly ReportLine[], purchases: readonly ReportLine[]): Schemas["ReturnBox"][] {
  const [output, input] = [sumAmounts(sales.filter(isTaxed)), sumAmounts(purchases.filter(isTaxed))];
  const balanceCents = output.vat_cents - input.vat_cents;
  const amounts: Record<number, number> = {
    307: output.net_cents,
    311: sumAmounts(sales).net_cents,
    312: sumAmounts(sales).net_cents,
    337: output.vat_cents,
    361: input.net_cents,
    367: input.net_cents,
    381: input.vat_cents,
    387: input.vat_cents,
    [balanceCents > 0 ? 480 : 470]: Math.abs(balanceCents),
  };
  for (const row of getVatRows(sales, (line) => line.vat_category)) {
    const { netBox, vatBox } = getVatCategory(row.code);
    if (netBox && vatBox) Object.assign(amounts, { [netBox]: row.net_cents, [vatBox]: row.vat_cents });
  }
  return Object.entries(amounts)
    .map(([number, cents]) => ({ number: Number(number), amount_cents: cents }))
    .filter((box) => box.amount_cents !== 0);
}

export function getVatReport(state: TrialState, period: Period): Schemas["VatReport"] {
  const sales = getReportLines(state, period, "income");
  const purchases = getReportLines(state, period, "expense");
  const canDeduct = state.company.vat_regime === "normal";
  const deductiblePurchases = purchases.filter(
    (line) => canDeduct && line.classification_category !== NON_DEDUCTIBLE_CATEGORY,
  );
  const outputCents = sumAmounts(sales).vat_cents;
  const inputCents = sumAmounts(deductiblePurchases).vat_cents;
  const exemptSales = sales.filter((line) => line.vat_category === EXEMPT_VAT_CATEGORY);
  const taxedSales = sales.filter((line) => line.vat_category !== EXEMPT_VAT_CATEGORY);
  return {
    output_rows: getVatRows(taxedSales, (line) => line.vat_category),
    exempt_rows: getVatRows(exemptSales, (line) => line.exemption_code ?? 0),
    input_rows: getVatRows(purchases, (line) => line.vat_category),
    special_input_rows: [],
    output_vat_cents: outputCents,
    self_assessed_vat_cents: 0,
    input_vat_cents: inputCents,
    non_deductible_vat_cents: sumAmounts(purchases).vat_cents - inputCents,
    payable_cents: outputCents - inputCents,
    boxes: getReturnBoxes(sales, deductiblePurchases),
    unassigned_net_cents: sumAmounts(sales.filter((line) => !isTaxed(line))).net_cents,
    late_document_count: 0,
    late_vat_cents: 0,
    untransmitted_document_count: 0,
  };
}

export function getE3Rows(state: TrialState, period: Period): Schemas["E3Row"][] {
  return (["income", "expense"] as const).flatMap((side) =>
    groupBy(getReportLines(state, period, side), (line) => line.e3_code + line.classification_category)
      .map((group) => ({
        side,
        e3_code: group[0].e3_code,
        classification_category: group[0].classification_category,
        net_cents: sumAmounts(group).net_cents,
      }))
      .filter((row) => row.net_cents !== 0)
      .sort((first, second) =>
        first.e3_code + first.classification_category < second.e3_code + second.classification_category ? -1 : 1,
      ),
  );
}

export function getTaxRows(state: TrialState, period: Period): Schemas["TaxRow"][] {
  const taxes = getReportDocuments(state, period).flatMap(({ other_taxes, side, sign }) =>
    other_taxes.map((tax) => ({ ...tax, side, sign })),
  );
  return groupBy(taxes, ({ side, kind, code }) => `${side} ${kind} ${code}`).map((group) => ({
    side: group[0].side,
    kind: group[0].kind,
    code: group[0].code,
    base_cents: sumBy(group, (tax) => tax.sign * tax.base_cents),
    amount_cents: sumBy(group, (tax) => tax.sign * tax.amount_cents),
    document_count: group.length,
  }));
}

export function getStockReport(state: TrialState): Schemas["StockReport"] {
  const rows = state.products
    .filter((product) => product.track_stock)
    .map(({ id, code, name, unit, unit_name, ...product }) => {
      const quantity = addQuantities(product.stock_quantity, product.transit_quantity);
      const costCents = product.cost_cents ?? 0;
      const valueCents = calculateLineValue({ quantity, unitPriceCents: costCents });
      return { id, code, name, unit, unit_name, quantity, cost_cents: costCents, value_cents: valueCents };
    })
    .filter((row) => Number(row.quantity) !== 0)
    .sort((first, second) => second.value_cents - first.value_cents);
  return {
    total_value_cents: sumBy(rows, (row) => row.value_cents),
    product_count: rows.length,
    without_cost_count: rows.filter((row) => row.cost_cents === 0).length,
    rows,
    is_truncated: false,
  };
}

export function getJournalLines(state: TrialState, period: Period, query: ApiQuery<"/reports/journal">): ReportLine[] {
  // A filter that came from a route parameter is a string, also for a numeric code.
  const matchesFilter = (expected: unknown, actual: unknown) => !expected || String(expected) === String(actual);
  return getReportLines(state, period, query.side).filter(
    ({ document, ...line }) =>
      (["product_id", "vat_category", "exemption_code", "e3_code", "classification_category"] as const).every((name) =>
        matchesFilter(query[name], line[name]),
      ) &&
      matchesFilter(query.contact_id, document.contact_id) &&
      matchesFilter(query.is_without_contact, document.contact_id === null) &&
      matchesFilter(query.is_without_product, line.product_id === null) &&
      (!query.tax_kind ||
        document.other_taxes.some((tax) => tax.kind === query.tax_kind && matchesFilter(query.tax_code, tax.code))),
  );
}
