const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
const GREEK_IBAN_LENGTH = 27;
const LETTER_RADIX = 36;

export function compactIban(text: string): string {
  return text.replace(/[\s.-]/g, "").toUpperCase();
}

export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, "$1 ");
}

/** Checks the ISO 13616 check digits of a compact IBAN. The server also knows each country's length. */
export function isValidIban(iban: string): boolean {
  if (!IBAN_PATTERN.test(iban) || (iban.startsWith("GR") && iban.length !== GREEK_IBAN_LENGTH)) return false;
  const digits = [...iban.slice(4), ...iban.slice(0, 4)].map((character) => parseInt(character, LETTER_RADIX)).join("");
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}
