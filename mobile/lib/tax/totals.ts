/** The counterpart of `server/tefteri/tax/totals.py`, for the editor and the offline POS. Both run `test/vectors`. */
import { calculatePercentage, parseThousandths, roundHalfAwayFromZero, THOUSAND } from "./arithmetic";
import { OTHER_TAX_CODES, VAT_CATEGORIES } from "./code-tables.generated";
import type { TaxKind, VatCategory } from "./types";

export interface LineAmounts {
  netCents: number;
  vatCents: number;
  grossCents: number;
}

export interface Totals extends LineAmounts {
  withheldCents: number;
  feesCents: number;
  stampDutyCents: number;
  otherTaxesCents: number;
  deductionsCents: number;
}

interface PricedQuantity {
  /** A decimal string. */
  quantity: string;
  unitPriceCents: number;
}

export interface LineInput extends PricedQuantity {
  discountCents: number;
  vatCategory: number;
  pricesIncludeVat: boolean;
}

export interface OtherTaxInput {
  kind: TaxKind;
  code: number | null;
  baseCents: number;
  unitCount?: number;
  enteredCents?: number | null;
}

export function getVatCategory(code: number): VatCategory {
  const vatCategory = VAT_CATEGORIES[code];
  if (!vatCategory) {
    throw new RangeError(`Unknown VAT category ${code}`);
  }
  return vatCategory;
}

export function addVat(netCents: number, vatCategory: number): number {
  return netCents + calculatePercentage(netCents, String(getVatCategory(vatCategory).ratePercent));
}

export function removeVat(grossCents: number, vatCategory: number): number {
  return roundHalfAwayFromZero(100n * BigInt(grossCents), BigInt(100 + getVatCategory(vatCategory).ratePercent));
}

/** Returns the line's value in cents before its discount. */
export function calculateLineValue({ quantity, unitPriceCents }: PricedQuantity): number {
  return roundHalfAwayFromZero(parseThousandths(quantity) * BigInt(unitPriceCents), THOUSAND);
}

export function calculateDiscount(line: PricedQuantity & { discountPercent: string }): number {
  return calculatePercentage(calculateLineValue(line), line.discountPercent);
}

export function calculateLineAmounts(line: LineInput): LineAmounts {
  const valueCents = calculateLineValue(line) - line.discountCents;
  const netCents = line.pricesIncludeVat ? removeVat(valueCents, line.vatCategory) : valueCents;
  const grossCents = line.pricesIncludeVat ? valueCents : addVat(valueCents, line.vatCategory);
  return { netCents, vatCents: grossCents - netCents, grossCents };
}

/** Returns null if `code` needs `enteredCents` and there is none. A rate wins over it; a unit amount does not. */
export function calculateOtherTax({
  kind,
  code,
  baseCents,
  unitCount = 1,
  enteredCents = null,
}: OtherTaxInput): number | null {
  const taxCode = code === null ? undefined : OTHER_TAX_CODES[kind][code];
  if (taxCode?.ratePercent) {
    return calculatePercentage(baseCents, taxCode.ratePercent);
  }
  if (taxCode?.unitAmountCents && enteredCents === null) {
    return taxCode.unitAmountCents * unitCount;
  }
  return enteredCents;
}

export function calculateTotals(
  lines: readonly Pick<LineAmounts, "netCents" | "vatCents">[],
  otherTaxes: readonly { kind: TaxKind; amountCents: number }[] = [],
): Totals {
  const sumTaxes = (...kinds: TaxKind[]) =>
    otherTaxes.reduce((sum, tax) => (kinds.includes(tax.kind) ? sum + tax.amountCents : sum), 0);
  const netCents = lines.reduce((sum, line) => sum + line.netCents, 0);
  const vatCents = lines.reduce((sum, line) => sum + line.vatCents, 0);
  return {
    netCents,
    vatCents,
    withheldCents: sumTaxes("withholding"),
    feesCents: sumTaxes("fee"),
    stampDutyCents: sumTaxes("stamp", "digital_fee"),
    otherTaxesCents: sumTaxes("other"),
    deductionsCents: sumTaxes("deduction"),
    grossCents:
      netCents + vatCents + sumTaxes("fee", "stamp", "digital_fee", "other") - sumTaxes("withholding", "deduction"),
  };
}
