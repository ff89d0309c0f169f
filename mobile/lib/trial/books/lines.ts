/** Lines and other taxes, with each omitted value proposed as the server would. */
import type { Schemas } from "@/lib/api/types";
import {
  addVat,
  calculateDiscount,
  calculateLineAmounts,
  calculateLineValue,
  calculateOtherTax,
  compareQuantities,
  DEFAULT_UNIT,
  type DocumentType,
  getDefaultClassification,
  getDefaultVat,
  prorateAmount,
  prorateLineAmounts,
} from "@/lib/tax";

import { TrialError } from "../handler";
import { createId, getRecord } from "../records";
import type { TrialState } from "../state";
import { getListPrice } from "../stock";
import { sumBy } from "./amounts";
import { findLine, getRemainingLine, getRemainingTaxes } from "./links";
import type { TrialDocument, TrialLine } from "./state";

type LineInput = Schemas["LineInputRequest"];

function getDefaultPrice(state: TrialState, productId: string, rules: DocumentType, contactId: string | null): number {
  const product = getRecord(state.products, productId);
  if (rules.side === "expense") return product.cost_cents ?? 0;
  const listPriceCents = getListPrice(
    state,
    contactId && getRecord(state.contacts, contactId).price_list_id,
    productId,
  );
  if (listPriceCents === null)
    return rules.pricesIncludeVat ? product.retail_price_cents : product.wholesale_price_cents;
  return rules.pricesIncludeVat ? addVat(listPriceCents, product.vat_category) : listPriceCents;
}

export function buildLine(
  state: TrialState,
  input: LineInput,
  rules: DocumentType,
  contactId: string | null,
): TrialLine {
  const product = input.product_id ? getRecord(state.products, input.product_id) : undefined;
  const isCompanyExempt = state.company.vat_regime === "exempt";
  const defaultVat = getDefaultVat(rules, { isCompanyExempt, productVatCategory: product?.vat_category });
  const vatCategory = (!rules.isOutsideVat && input.vat_category) || defaultVat.vatCategory;
  const defaultExemption =
    vatCategory === defaultVat.vatCategory && (defaultVat.exemptionCode ?? product?.exemption_code);
  const classification = getDefaultClassification(rules, input.classification_category || product?.income_category);

  const quantity = input.quantity ?? "1";
  const priceCents = input.unit_price_cents ?? (product ? getDefaultPrice(state, product.id, rules, contactId) : 0);
  const unitPriceCents = rules.hasValues && !rules.isTaxOnly ? priceCents : 0;
  const discountCents = input.discount_percent
    ? calculateDiscount({ quantity, unitPriceCents, discountPercent: input.discount_percent })
    : (input.discount_cents ?? 0);
  const { pricesIncludeVat } = rules;
  const amounts = calculateLineAmounts({ quantity, unitPriceCents, discountCents, vatCategory, pricesIncludeVat });
  return {
    id: createId(state),
    product_id: product?.id ?? null,
    product_code: product?.code ?? "",
    description: input.description || product?.name || "",
    quantity,
    unit: input.unit ?? product?.unit ?? DEFAULT_UNIT,
    unit_name: input.unit_name || product?.unit_name || "",
    unit_price_cents: unitPriceCents,
    discount_cents: discountCents,
    discount_percent: input.discount_percent ?? null,
    vat_category: vatCategory,
    exemption_code: input.exemption_code || defaultExemption || null,
    classification_category: classification?.category ?? "",
    e3_code: input.e3_code || classification?.e3Code || "",
    net_cents: amounts.netCents,
    vat_cents: amounts.vatCents,
    source_line_id: input.source_line_id ?? null,
    link: input.source_line_id ? "conversion" : null,
  };
}

/** Builds a line that takes its share of what the original's line has left. */
export function buildCreditLine(
  state: TrialState,
  input: LineInput,
  original: TrialDocument,
  index: number,
): TrialLine {
  const source =
    findLine(state, input.source_line_id)?.line ??
    original.lines.find((line) => line.product_id === (input.product_id ?? null));
  if (!source) throw new TrialError("line_not_on_original", { field: `lines.${index}.description` });
  const remainder = getRemainingLine(state, source);
  const pricesIncludeVat = original.prices_include_vat;
  const remaining = { netCents: remainder.creditable_net_cents, vatCents: remainder.creditable_vat_cents };
  const remainingCents = remaining.netCents + (pricesIncludeVat ? remaining.vatCents : 0);
  const rebateCents = input.is_rebate ? (input.unit_price_cents ?? 0) : null;
  const quantity = rebateCents === null ? (input.quantity ?? "1") : "1";

  if (rebateCents !== null && rebateCents > remainingCents) {
    const params = { remaining_cents: remainingCents };
    throw new TrialError("credit_amount_exceeded", { field: `lines.${index}.unit_price_cents`, params });
  }
  if (rebateCents === null && compareQuantities(quantity, remainder.creditable_quantity) > 0) {
    const params = { remaining_quantity: remainder.creditable_quantity };
    throw new TrialError("credit_quantity_exceeded", { field: `lines.${index}.quantity`, params });
  }
  const share =
    rebateCents === null
      ? { quantity, remainingQuantity: remainder.creditable_quantity }
      : { quantity: String(rebateCents), remainingQuantity: String(remainingCents) };
  const amounts = prorateLineAmounts({ ...share, remaining, pricesIncludeVat });
  const unitPriceCents = rebateCents ?? source.unit_price_cents;
  const valueCents = pricesIncludeVat ? amounts.grossCents : amounts.netCents;
  return {
    ...source,
    id: createId(state),
    quantity,
    unit_price_cents: unitPriceCents,
    discount_cents: Math.max(calculateLineValue({ quantity, unitPriceCents }) - valueCents, 0),
    discount_percent: null,
    net_cents: amounts.netCents,
    vat_cents: amounts.vatCents,
    source_line_id: source.id,
    link: rebateCents === null ? "credit" : "rebate",
  };
}

export function buildTax(input: Schemas["OtherTaxInputRequest"], netCents: number): Schemas["DocumentTax"] {
  const { kind, code = null, unit_count: unitCount = 1, amount_cents: enteredCents } = input;
  const baseCents = input.base_cents ?? netCents;
  return {
    kind,
    code,
    base_cents: baseCents,
    has_custom_base: typeof input.base_cents === "number",
    unit_count: unitCount,
    amount_cents: calculateOtherTax({ kind, code, baseCents, unitCount, enteredCents }) ?? 0,
  };
}

export function buildCreditTaxes(
  state: TrialState,
  original: TrialDocument,
  netCents: number,
): Schemas["DocumentTax"][] {
  const remainingNetCents = sumBy(original.lines, (line) => getRemainingLine(state, line).creditable_net_cents);
  const prorateCents = (remainingCents: number) =>
    prorateAmount({ remainingCents, quantity: String(netCents), remainingQuantity: String(remainingNetCents) });
  return getRemainingTaxes(state, original)
    .map((tax) => ({ ...tax, base_cents: prorateCents(tax.base_cents), amount_cents: prorateCents(tax.amount_cents) }))
    .filter((tax) => tax.amount_cents > 0);
}
