const MINUS_SIGN = "\u2212";
const NO_BREAK_SPACE = "\u00A0";

export const MAX_AMOUNT_CENTS = 99_999_999_999;

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ".");
}

/** 12345 gives "12.345". */
export function formatInteger(value: number): string {
  return `${value < 0 ? MINUS_SIGN : ""}${groupThousands(String(Math.abs(value)))}`;
}

/** 123456 gives "1.234,56". */
export function formatAmount(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${cents < 0 ? MINUS_SIGN : ""}${groupThousands(digits.slice(0, -2))},${digits.slice(-2)}`;
}

/** 123456 gives "1.234,56 €", with a no-break space. */
export function formatMoney(cents: number): string {
  return `${formatAmount(cents)}${NO_BREAK_SPACE}€`;
}

/** Like `formatMoney`, with a plus sign on positive amounts. */
export function formatSignedMoney(cents: number): string {
  return `${cents > 0 ? "+" : ""}${formatMoney(cents)}`;
}

/** 123456 gives "1234,56": the editable form of an amount. */
export function formatMoneyInput(cents: number): string {
  return formatAmount(cents).replaceAll(".", "").replace(MINUS_SIGN, "-");
}

/** The decimal string "1200.500" gives "1200,5": the editable form of a quantity. */
export function formatQuantityInput(quantity: string): string {
  const [integerPart = "0", fractionPart = ""] = quantity.split(".");
  const significantFraction = fractionPart.replace(/0+$/, "");
  return significantFraction ? `${integerPart},${significantFraction}` : integerPart;
}

/** The decimal string "1200.500" gives "1.200,5". */
export function formatQuantity(quantity: string): string {
  return formatQuantityInput(quantity).replace(/\d+/, groupThousands).replace("-", MINUS_SIGN);
}

/** 24 or "24.00" gives "24%", and "3.6" gives "3,6%". */
export function formatPercent(percent: number | string): string {
  return `${formatQuantity(String(percent))}%`;
}

interface DecimalParts {
  isNegative: boolean;
  integerDigits: string;
  fractionDigits: string;
}

/** A single comma or dot is the decimal mark. Dots are thousands separators only before a decimal comma. */
function splitDecimal(text: string, maxFractionDigits: number): DecimalParts | null {
  const compactText = text.replace(/[\s€]/g, "").replace(MINUS_SIGN, "-");
  const ungroupedText = /^-?\d{1,3}(\.\d{3})+,\d*$/.test(compactText) ? compactText.replaceAll(".", "") : compactText;
  const match = /^(-?)(\d*)(?:[.,](\d*))?$/.exec(ungroupedText);
  if (!match) return null;
  const [, sign, integerDigits = "", fractionDigits = ""] = match;
  if (integerDigits + fractionDigits === "" || fractionDigits.length > maxFractionDigits) return null;
  return { isNegative: sign === "-", integerDigits, fractionDigits };
}

/** Returns cents, or null unless `text` is an amount with at most two decimals and within `MAX_AMOUNT_CENTS`. */
export function parseMoney(text: string): number | null {
  const parts = splitDecimal(text, 2);
  if (!parts) return null;
  const cents = Number(parts.integerDigits + parts.fractionDigits.padEnd(2, "0"));
  if (cents > MAX_AMOUNT_CENTS) return null;
  return parts.isNegative && cents > 0 ? -cents : cents;
}

/** Returns the API's decimal string ("0.45"), or null unless `text` has at most nine integer digits and three decimals. */
export function parseQuantity(text: string): string | null {
  const parts = splitDecimal(text, 3);
  if (!parts) return null;
  const integerDigits = parts.integerDigits.replace(/^0+/, "") || "0";
  if (integerDigits.length > 9) return null;
  const fractionDigits = parts.fractionDigits.replace(/0+$/, "");
  const magnitude = fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
  return parts.isNegative && magnitude !== "0" ? `-${magnitude}` : magnitude;
}
