import { DOCUMENT_TYPE_VARIANTS, DOCUMENT_TYPES, EU_COUNTRIES } from "./code-tables.generated";
import { GREECE } from "./tax-ids";
import type { DocumentType } from "./types";

export function getDocumentType(code: string): DocumentType {
  const documentType = DOCUMENT_TYPES[code];
  if (!documentType) {
    throw new RangeError(`Unknown document type "${code}"`);
  }
  return documentType;
}

/** Returns the rules for one document: the row of `code`, adjusted for self-billing and for its original. */
export function resolveDocumentType(
  code: string,
  { isSelfBilled = false, originalCode = null }: { isSelfBilled?: boolean; originalCode?: string | null } = {},
): DocumentType {
  const row = getDocumentType(code);
  const linkedCode = row.originalTypes.find((type) => type === originalCode) ?? "";
  const changes = DOCUMENT_TYPE_VARIANTS[`${code}:${isSelfBilled ? "self_billed" : "standard"}:${linkedCode}`];
  return changes ? { ...row, ...changes } : row;
}

/** Checks the counterparty's `country` against the region that `documentType` requires. */
export function isCountryAllowed(documentType: DocumentType, country: string): boolean {
  switch (documentType.counterparty) {
    case "greek":
      return country === GREECE;
    case "eu":
      return country !== GREECE && EU_COUNTRIES.includes(country);
    case "non_eu":
      return !EU_COUNTRIES.includes(country);
    default:
      return true;
  }
}
