/** What the editor proposes for a line. The server proposes the same values for fields that a request omits. */
import type { Schemas } from "@/lib/api/types";
import {
  addQuantities,
  addVat,
  calculateDiscount,
  calculateLineAmounts,
  DEFAULT_UNIT,
  EXEMPT_VAT_CATEGORY,
  getDefaultClassification,
  getDefaultVat,
  isClassificationAllowed,
  OUTSIDE_VAT_CATEGORY,
  removeVat,
  type DocumentType,
} from "@/lib/tax";

import type { DraftLine } from "./draft";

type Product = Schemas["Product"];

export interface LineContext {
  rules: DocumentType;
  isCompanyExempt: boolean;
  /** Proposed in place of Greek VAT where the type alone does not imply an exemption. */
  foreignExemptionCode?: number | null;
}

export function needsExemptionCode(vatCategory: number): boolean {
  return vatCategory === EXEMPT_VAT_CATEGORY || vatCategory === OUTSIDE_VAT_CATEGORY;
}

/** The amount that a line shows: with VAT on retail documents, and without it on the others. */
export function getLineValue(line: Pick<DraftLine, "net_cents" | "vat_cents">, pricesIncludeVat: boolean): number {
  return pricesIncludeVat ? line.net_cents + line.vat_cents : line.net_cents;
}

export function recalculateLine(line: DraftLine, rules: DocumentType): DraftLine {
  const pricedQuantity = { quantity: line.quantity, unitPriceCents: line.unit_price_cents };
  const discountCents = line.discount_percent
    ? calculateDiscount({ ...pricedQuantity, discountPercent: line.discount_percent })
    : line.discount_cents;
  const { netCents, vatCents } = calculateLineAmounts({
    ...pricedQuantity,
    discountCents,
    vatCategory: line.vat_category,
    pricesIncludeVat: rules.pricesIncludeVat,
  });
  return { ...line, discount_cents: discountCents, net_cents: netCents, vat_cents: vatCents };
}

function proposeVat({ rules, isCompanyExempt, foreignExemptionCode = null }: LineContext, product?: Product) {
  const defaultExemptionCode = rules.defaultExemptionCode ?? foreignExemptionCode;
  const proposal = getDefaultVat(
    { ...rules, defaultExemptionCode },
    { isCompanyExempt, productVatCategory: product?.vat_category },
  );
  const exemptionCode = proposal.exemptionCode ?? product?.exemption_code ?? null;
  return {
    vat_category: proposal.vatCategory,
    exemption_code: needsExemptionCode(proposal.vatCategory) ? exemptionCode : null,
  };
}

function proposeClassification({ rules }: LineContext, product?: Product) {
  const { category = "", e3Code = "" } = getDefaultClassification(rules, product?.income_category) ?? {};
  const isProductCodeAllowed = product && isClassificationAllowed(rules, { category, e3Code: product.e3_code });
  return { classification_category: category, e3_code: isProductCodeAllowed ? product.e3_code : e3Code };
}

function proposePrice({ rules }: LineContext, product: Product, vatCategory: number): number {
  if (rules.isTaxOnly) return 0;
  if (rules.side === "expense") return product.cost_cents ?? 0;
  if (product.list_price_cents !== null) {
    return rules.pricesIncludeVat ? addVat(product.list_price_cents, vatCategory) : product.list_price_cents;
  }
  return rules.pricesIncludeVat ? product.retail_price_cents : product.wholesale_price_cents;
}

/** Creates a line of `product`, or a free-text line. Load `product` with the contact's price list. */
export function createLine(id: string, context: LineContext, product?: Product): DraftLine {
  const vat = proposeVat(context, product);
  const line: DraftLine = {
    id,
    product_id: product?.id ?? null,
    product_code: product?.code ?? "",
    description: product?.name ?? "",
    quantity: "1",
    unit: product?.unit ?? DEFAULT_UNIT,
    unit_name: product?.unit_name ?? "",
    unit_price_cents: product ? proposePrice(context, product, vat.vat_category) : 0,
    discount_cents: 0,
    discount_percent: null,
    ...vat,
    ...proposeClassification(context, product),
    net_cents: 0,
    vat_cents: 0,
    source_line_id: null,
    link: null,
  };
  return recalculateLine(line, context.rules);
}

/** True when the user must supply something before the line is usable. */
export function isLineIncomplete(line: DraftLine, rules: DocumentType): boolean {
  const lacksExemption = needsExemptionCode(line.vat_category) && line.exemption_code === null;
  return line.description === "" || lacksExemption || (line.unit_price_cents === 0 && !rules.isTaxOnly);
}

/** Appends `newLine`, or adds its quantity to an identical line, as when a barcode is scanned twice. */
export function addOrMergeLine(lines: DraftLine[], newLine: DraftLine, rules: DocumentType): DraftLine[] {
  const matchingLine = lines.find(
    (line) =>
      line.product_id === newLine.product_id &&
      line.description === newLine.description &&
      line.unit_price_cents === newLine.unit_price_cents &&
      line.source_line_id === null,
  );
  if (!matchingLine) return [...lines, newLine];
  const mergedLine = recalculateLine(
    { ...matchingLine, quantity: addQuantities(matchingLine.quantity, newLine.quantity) },
    rules,
  );
  return lines.map((line) => (line === matchingLine ? mergedLine : line));
}

export interface LineSetting {
  context: LineContext;
  product: Product | undefined;
}

/** Converts a typed amount between the "with VAT" and "without VAT" bases, so that its value stays the same. */
function convertAmount(cents: number, vatCategory: number, previousRules: DocumentType, rules: DocumentType): number {
  if (rules.isTaxOnly) return 0;
  if (previousRules.pricesIncludeVat === rules.pricesIncludeVat) return cents;
  return rules.pricesIncludeVat ? addVat(cents, vatCategory) : removeVat(cents, vatCategory);
}

/**
 * Adapts `line` to another type or price list. A value that still equals the previous proposal takes the new one.
 * A value that the user changed stays, unless the new type forbids it.
 */
export function adaptLine(line: DraftLine, previous: LineSetting, next: LineSetting): DraftLine {
  const { rules } = next.context;
  const previousProposal = createLine(line.id, previous.context, previous.product);
  const proposal = createLine(line.id, next.context, next.product);
  const isUnedited = (...fields: (keyof DraftLine)[]) =>
    fields.every((field) => line[field] === previousProposal[field]);

  const isVatForbidden = rules.isOutsideVat || (line.vat_category === OUTSIDE_VAT_CATEGORY && rules.isTransmitted);
  const { vat_category, exemption_code } =
    isVatForbidden || isUnedited("vat_category", "exemption_code") ? proposal : line;

  const isClassificationKept =
    !isUnedited("classification_category", "e3_code") &&
    isClassificationAllowed(rules, { category: line.classification_category, e3Code: line.e3_code });
  const { classification_category, e3_code } = isClassificationKept ? line : proposal;

  const convertCents = (cents: number) => convertAmount(cents, line.vat_category, previous.context.rules, rules);
  // A line that continues an order keeps the price that was agreed there.
  const isRepriced = next.product !== undefined && line.source_line_id === null && isUnedited("unit_price_cents");
  const unit_price_cents = isRepriced ? proposal.unit_price_cents : convertCents(line.unit_price_cents);

  const changes = { vat_category, exemption_code, classification_category, e3_code, unit_price_cents };
  return recalculateLine({ ...line, ...changes, discount_cents: convertCents(line.discount_cents) }, rules);
}
