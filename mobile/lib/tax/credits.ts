/** The counterpart of `server/tefteri/tax/credits.py`. Each credit takes its share of what remains of the original. */
import { parseThousandths, roundHalfAwayFromZero } from "./arithmetic";
import type { LineAmounts } from "./totals";

interface Share {
  /** Decimal strings. For a tax on the whole document: the credited net and the remaining net. */
  quantity: string;
  remainingQuantity: string;
}

export function prorateAmount({
  remainingCents,
  quantity,
  remainingQuantity,
}: Share & { remainingCents: number }): number {
  const part = parseThousandths(quantity);
  const whole = parseThousandths(remainingQuantity);
  if (part < 0n || part > whole) {
    throw new RangeError(`quantity ${quantity} is outside the range 0 to remainingQuantity ${remainingQuantity}`);
  }
  return part === whole ? remainingCents : roundHalfAwayFromZero(BigInt(remainingCents) * part, whole);
}

export function prorateLineAmounts({
  remaining,
  pricesIncludeVat,
  ...share
}: Share & { remaining: Pick<LineAmounts, "netCents" | "vatCents">; pricesIncludeVat: boolean }): LineAmounts {
  const calculateShare = (remainingCents: number) => prorateAmount({ ...share, remainingCents });
  const vatCents = calculateShare(remaining.vatCents);
  const netCents = pricesIncludeVat
    ? calculateShare(remaining.netCents + remaining.vatCents) - vatCents
    : calculateShare(remaining.netCents);
  return { netCents, vatCents, grossCents: netCents + vatCents };
}
