import { EU_COUNTRIES } from "./code-tables.generated";

export const GREECE = "GR";

/** Returns `taxId` in upper case, without separators and without the VAT prefix of an EU `country`. */
export function normalizeTaxId(taxId: string, country = GREECE): string {
  const compactTaxId = taxId.replace(/[\s.-]/g, "").toUpperCase();
  if (country === GREECE) {
    return compactTaxId.replace(/^(EL|GR)/, "");
  }
  // A French number may itself begin with two letters, so only its 13-character form has a prefix.
  const mayHavePrefix = EU_COUNTRIES.includes(country) && (country !== "FR" || compactTaxId.length === 13);
  return mayHavePrefix && compactTaxId.startsWith(country) ? compactTaxId.slice(country.length) : compactTaxId;
}

/** Checks a normalized ΑΦΜ. Nine zeros pass the check digit but are a placeholder. */
export function isValidGreekTaxId(taxId: string): boolean {
  if (!/^\d{9}$/.test(taxId) || taxId === "000000000") {
    return false;
  }
  const weightedSum = [...taxId.slice(0, 8)].reduce((sum, digit) => 2 * (sum + Number(digit)), 0);
  return (weightedSum % 11) % 10 === Number(taxId[8]);
}

/** Checks a normalized `taxId`. Only the server knows the check digits of the other EU countries. */
export function isValidTaxId(taxId: string, country = GREECE): boolean {
  if (country === GREECE) {
    return isValidGreekTaxId(taxId);
  }
  return (EU_COUNTRIES.includes(country) ? /^[0-9A-Z+*]{2,12}$/ : /^[0-9A-Z+*/&]{1,30}$/).test(taxId);
}
