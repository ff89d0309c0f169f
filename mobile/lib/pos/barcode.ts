import { calculateLineValue, formatThousandths, roundHalfAwayFromZero, THOUSAND } from "@/lib/tax";

import { type BasketLine, KILOGRAM_UNIT } from "./basket";
import type { Catalog, CatalogProduct } from "./catalog";

/** An EAN-13 with a prefix from 20 to 29, the item code, the grams or cents, and the check digit. */
const SCALE_LABEL_PATTERN = /^(2\d)(\d{5})(\d{5})\d$/;

/** What a scale label sets on its basket line. */
export type LabelValues = Pick<BasketLine, "quantity"> & Partial<Pick<BasketLine, "unitPriceCents" | "discount">>;

export interface ScanMatch {
  product: CatalogProduct;
  labelValues?: LabelValues;
}

function hasValidCheckDigit(ean: string): boolean {
  return [...ean].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0) % 10 === 0;
}

function findProduct({ productsByCode }: Catalog, codes: string[]): CatalogProduct | undefined {
  return codes.map((code) => productsByCode.get(code)).find(Boolean);
}

/** No whole number of grams may give `labelCents`, if the scale has another price. Then the excess is a discount. */
function getWeighedValues(labelCents: number, unitPriceCents: number): LabelValues {
  const getValueCents = (grams: bigint) => calculateLineValue({ quantity: formatThousandths(grams), unitPriceCents });
  const nearestGrams = BigInt(roundHalfAwayFromZero(BigInt(labelCents) * THOUSAND, BigInt(unitPriceCents)));
  const grams = getValueCents(nearestGrams) < labelCents ? nearestGrams + 1n : nearestGrams;
  const excessCents = getValueCents(grams) - labelCents;
  return { quantity: formatThousandths(grams), discount: excessCents > 0 ? { cents: excessCents } : null };
}

/** The line costs exactly `labelCents`. Its quantity follows from the product's price, where that can give it. */
function getPriceLabelValues(product: CatalogProduct, labelCents: number): LabelValues {
  const unitPriceCents = product.retail_price_cents;
  if (unitPriceCents > 0 && product.unit === KILOGRAM_UNIT) return getWeighedValues(labelCents, unitPriceCents);
  if (unitPriceCents > 0 && labelCents % unitPriceCents === 0) return { quantity: String(labelCents / unitPriceCents) };
  return { quantity: "1", unitPriceCents: labelCents };
}

function matchScaleLabel(catalog: Catalog, barcode: string, priceLabelPrefixes: readonly number[]): ScanMatch | null {
  const [, prefix, itemCode, value] = SCALE_LABEL_PATTERN.exec(barcode) ?? [];
  if (!prefix || !itemCode || !value || Number(value) === 0 || !hasValidCheckDigit(barcode)) return null;
  // A supplier's label is known by all of its first seven digits, and the shop's own by the item code.
  const product = findProduct(catalog, [prefix + itemCode, itemCode, String(Number(itemCode))]);
  if (!product) return null;
  if (priceLabelPrefixes.includes(Number(prefix))) {
    return { product, labelValues: getPriceLabelValues(product, Number(value)) };
  }
  return product.unit === KILOGRAM_UNIT
    ? { product, labelValues: { quantity: formatThousandths(BigInt(value)) } }
    : null;
}

/** Finds the product of a barcode, a product code or a scale label. */
export function matchBarcode(catalog: Catalog, text: string, priceLabelPrefixes: readonly number[]): ScanMatch | null {
  const barcode = text.trim().toUpperCase();
  // Some readers report a 12-digit UPC-A barcode as EAN-13, with a leading zero.
  const upcVariants = /^0?\d{12}$/.test(barcode) ? [barcode.slice(-12), barcode.padStart(13, "0")] : [];
  const product = findProduct(catalog, [barcode, ...upcVariants]);
  return product ? { product } : matchScaleLabel(catalog, barcode, priceLabelPrefixes);
}
