import type { Schemas } from "@/lib/api/types";
import {
  addQuantities,
  calculateDiscount,
  calculateLineAmounts,
  calculateLineValue,
  calculateTotals,
  DEFAULT_UNIT,
  getDefaultVat,
  getDocumentType,
  type LineAmounts,
  OTHER_UNIT,
} from "@/lib/tax";

import type { CatalogProduct } from "./catalog";

export const MAX_BASKET_LINES = 1_000;
export const KILOGRAM_UNIT = 2;

export type Discount = { percent: string } | { cents: number };

/** Prices and discounts include VAT. */
export interface BasketLine {
  key: string;
  productId: string | null;
  description: string;
  kind: CatalogProduct["kind"];
  unit: CatalogProduct["unit"];
  quantity: string;
  unitPriceCents: number;
  discount: Discount | null;
  vatCategory: number;
  exemptionCode: number | null;
}

export type SaleLine = Schemas["BasketLineRequest"];

/** True for goods whose quantity is weighed or measured, not counted. */
export function isMeasuredUnit(unit: number): boolean {
  return unit !== DEFAULT_UNIT && unit !== OTHER_UNIT;
}

/** With no `product`, returns an open-price line for the cashier to complete. */
export function createLine(key: string, product: CatalogProduct | null, isCompanyExempt: boolean): BasketLine {
  const { vatCategory, exemptionCode } = getDefaultVat(getDocumentType("11.1"), {
    isCompanyExempt,
    productVatCategory: product?.vat_category,
  });
  return {
    key,
    productId: product?.id ?? null,
    description: product?.name ?? "",
    kind: product?.kind ?? "goods",
    unit: product?.unit ?? DEFAULT_UNIT,
    quantity: "1",
    unitPriceCents: product?.retail_price_cents ?? 0,
    discount: null,
    vatCategory,
    exemptionCode: exemptionCode ?? product?.exemption_code ?? null,
  };
}

function canMergeLines(line: BasketLine, newLine: BasketLine): boolean {
  return (
    line.productId !== null &&
    line.productId === newLine.productId &&
    line.unitPriceCents === newLine.unitPriceCents &&
    line.discount === null &&
    newLine.discount === null &&
    // Each weighing is rounded by itself, as on its label.
    !isMeasuredUnit(line.unit)
  );
}

/** Replaces the line with the same key, adds to a line of the same product and price, or appends. */
export function putLine(lines: readonly BasketLine[], newLine: BasketLine): BasketLine[] {
  if (lines.some(({ key }) => key === newLine.key)) {
    return lines.map((line) => (line.key === newLine.key ? newLine : line));
  }
  const match = lines.find((line) => canMergeLines(line, newLine));
  return match
    ? putLine(lines, { ...match, quantity: addQuantities(match.quantity, newLine.quantity) })
    : [...lines, newLine];
}

export function getDiscountCents({ discount, ...line }: BasketLine): number {
  if (discount === null) return 0;
  const cents =
    "cents" in discount ? discount.cents : calculateDiscount({ ...line, discountPercent: discount.percent });
  return Math.min(cents, calculateLineValue(line));
}

export function getLineAmounts(line: BasketLine): LineAmounts {
  return calculateLineAmounts({ ...line, discountCents: getDiscountCents(line), pricesIncludeVat: true });
}

export function getBasketTotals(lines: readonly BasketLine[]): LineAmounts {
  return calculateTotals(lines.map(getLineAmounts));
}

/** A weighed line counts as one item. */
export function countItems(lines: readonly BasketLine[]): number {
  return lines.reduce((count, line) => count + (isMeasuredUnit(line.unit) ? 1 : Math.ceil(Number(line.quantity))), 0);
}

export function sumQuantitiesByProduct(
  lines: readonly Pick<SaleLine, "product_id" | "quantity">[],
): Map<string, string> {
  const quantities = new Map<string, string>();
  for (const { product_id: productId, quantity } of lines) {
    if (productId) quantities.set(productId, addQuantities(quantities.get(productId) ?? "0", quantity));
  }
  return quantities;
}

export function getReceiptType(lines: readonly BasketLine[]): Schemas["ReceiptType"] {
  return lines.every((line) => line.kind === "service") ? "11.2" : "11.1";
}

export function toSaleLine(line: BasketLine): Required<SaleLine> {
  return {
    product_id: line.productId,
    description: line.description,
    quantity: line.quantity,
    unit: line.unit,
    unit_price_cents: line.unitPriceCents,
    discount_cents: getDiscountCents(line),
    vat_category: line.vatCategory,
    exemption_code: line.exemptionCode,
  };
}
