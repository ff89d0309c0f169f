import { formatThousandths } from "@/lib/tax";

import type { Catalog, CatalogProduct } from "./catalog";

/** An in-store EAN-13: the prefix 20 to 29, the item code, the weight in grams and the check digit. */
const SCALE_LABEL_PATTERN = /^2\d(\d{5})(\d{5})\d$/;
const KILOGRAM_UNIT = 2;

export interface ScanMatch {
  product: CatalogProduct;
  /** The weight on a scale label. */
  quantity?: string;
}

function hasValidCheckDigit(ean: string): boolean {
  return [...ean].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0) % 10 === 0;
}

function findProduct({ productsByCode }: Catalog, codes: string[]): CatalogProduct | undefined {
  return codes.map((code) => productsByCode.get(code)).find(Boolean);
}

function matchScaleLabel(catalog: Catalog, barcode: string): ScanMatch | null {
  const [, itemCode, grams] = SCALE_LABEL_PATTERN.exec(barcode) ?? [];
  if (!itemCode || !grams || Number(grams) === 0 || !hasValidCheckDigit(barcode)) return null;
  const product = findProduct(catalog, [itemCode, String(Number(itemCode))]);
  return product?.unit === KILOGRAM_UNIT ? { product, quantity: formatThousandths(BigInt(grams)) } : null;
}

/** Finds the product of a barcode, a product code or a scale label. */
export function matchBarcode(catalog: Catalog, text: string): ScanMatch | null {
  const barcode = text.trim().toUpperCase();
  // Some readers report a 12-digit UPC-A barcode as EAN-13, with a leading zero.
  const upcVariants = /^0?\d{12}$/.test(barcode) ? [barcode.slice(-12), barcode.padStart(13, "0")] : [];
  const product = findProduct(catalog, [barcode, ...upcVariants]);
  return product ? { product } : matchScaleLabel(catalog, barcode);
}
