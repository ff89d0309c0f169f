const EURO_CENTS = 100;
const BANKNOTES_CENTS = [500, 1_000, 2_000, 5_000, 10_000, 20_000];
const QUICK_AMOUNT_COUNT = 3;
const AMOUNT_PATTERN = /^\d{0,6}(,\d{0,2})?$/;

export const DECIMAL_KEY = ",";
export const BACKSPACE_KEY = "backspace";

/** The nearest round amounts above `dueCents`, always with the smallest banknote that covers it. */
export function getQuickAmounts(dueCents: number): number[] {
  const roundAmounts = [EURO_CENTS, ...BANKNOTES_CENTS]
    .map((stepCents) => Math.ceil(dueCents / stepCents) * stepCents)
    .filter((cents) => cents > dueCents)
    .sort((first, second) => first - second);
  const coveringBanknote = BANKNOTES_CENTS.filter((cents) => cents > dueCents).slice(0, 1);
  return [...new Set([...coveringBanknote, ...roundAmounts])]
    .slice(0, QUICK_AMOUNT_COUNT)
    .sort((first, second) => first - second);
}

/** Returns the keypad's text after `key`. A key that would make it an invalid amount is ignored. */
export function applyKeypadKey(text: string, key: string): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  const newText = (text + key).replace(/^0(?=\d)/, "").replace(/^,/, "0,");
  return AMOUNT_PATTERN.test(newText) ? newText : text;
}
