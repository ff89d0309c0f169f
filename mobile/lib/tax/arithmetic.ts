/** Exact arithmetic on cents and decimal strings. Products are BigInts, because they can exceed 2^53. */

const DECIMAL_PATTERN = /^(-?)(\d+)(?:\.(\d{1,3})0*)?$/;

export const THOUSAND = 1000n;

/** Converts a decimal string with up to three decimals, such as "0.345", to thousandths. */
export function parseThousandths(decimal: string): bigint {
  const match = DECIMAL_PATTERN.exec(decimal);
  if (!match) {
    throw new RangeError(`decimal must have at most three decimal places, got "${decimal}"`);
  }
  const [, sign = "", integerPart = "", fractionPart = ""] = match;
  return BigInt(`${sign}${integerPart}${fractionPart.padEnd(3, "0")}`);
}

/** Converts thousandths to a decimal string without trailing zeros. */
export function formatThousandths(thousandths: bigint): string {
  const digits = String(thousandths < 0n ? -thousandths : thousandths).padStart(4, "0");
  const decimal = `${digits.slice(0, -3)}.${digits.slice(-3)}`.replace(/\.?0*$/, "");
  return thousandths < 0n ? `-${decimal}` : decimal;
}

export function addQuantities(left: string, right: string): string {
  return formatThousandths(parseThousandths(left) + parseThousandths(right));
}

export function subtractQuantities(left: string, right: string): string {
  return formatThousandths(parseThousandths(left) - parseThousandths(right));
}

/** Returns -1, 0 or 1. */
export function compareQuantities(left: string, right: string): number {
  return Math.sign(Number(parseThousandths(left) - parseThousandths(right)));
}

/** Returns `numerator / denominator` as an integer. `denominator` must be positive. */
export function roundHalfAwayFromZero(numerator: bigint, denominator: bigint): number {
  const absoluteNumerator = numerator < 0n ? -numerator : numerator;
  const magnitude = (2n * absoluteNumerator + denominator) / (2n * denominator);
  return Number(numerator < 0n ? -magnitude : magnitude);
}

export function calculatePercentage(amountCents: number, percent: string): number {
  return roundHalfAwayFromZero(BigInt(amountCents) * parseThousandths(percent), 100n * THOUSAND);
}
