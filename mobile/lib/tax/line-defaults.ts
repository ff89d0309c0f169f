/** What the editor offers and proposes for a line. Pass the result of `resolveDocumentType`. */
import {
  ALLOWED_CLASSIFICATIONS,
  EXEMPT_VAT_CATEGORY,
  OTHER_EXEMPTION_CODE,
  OUTSIDE_VAT_CATEGORY,
  SMALL_BUSINESS_EXEMPTION_CODE,
  STANDARD_VAT_CATEGORY,
} from "./code-tables.generated";
import type { DocumentType } from "./types";

export interface Classification {
  category: string;
  /** Empty for a category that takes no E3 code. */
  e3Code: string;
}

export function isExpenseCategory(category: string): boolean {
  return category.startsWith("category2_");
}

/** Returns the E3 codes by category, the most common first. */
export function getAllowedClassifications(documentType: DocumentType): Record<string, string[]> {
  return ALLOWED_CLASSIFICATIONS[`${documentType.classificationTable}:${documentType.side}`] ?? {};
}

export function isClassificationAllowed(documentType: DocumentType, { category, e3Code }: Classification): boolean {
  return getAllowedClassifications(documentType)[category]?.includes(e3Code) ?? false;
}

/** Uses `preferredCategory` if the type allows it. Returns null for a type whose lines are not classified. */
export function getDefaultClassification(
  documentType: DocumentType,
  preferredCategory?: string | null,
): Classification | null {
  const allowed = getAllowedClassifications(documentType);
  const candidates = [preferredCategory, documentType.defaultCategory, ...Object.keys(allowed)];
  const category = candidates.find((candidate) => candidate && candidate in allowed);
  if (!category) {
    return null;
  }
  const e3Codes = allowed[category] ?? [];
  return { category, e3Code: e3Codes.find((code) => code === documentType.defaultE3Code) ?? e3Codes[0] ?? "" };
}

/** `exemptionCode` is null if none applies, and for an exempt product, whose reason the user must choose. */
export function getDefaultVat(
  documentType: DocumentType,
  { isCompanyExempt, productVatCategory }: { isCompanyExempt: boolean; productVatCategory?: number | null },
): { vatCategory: number; exemptionCode: number | null } {
  if (documentType.isOutsideVat) {
    return { vatCategory: OUTSIDE_VAT_CATEGORY, exemptionCode: OTHER_EXEMPTION_CODE };
  }
  if (isCompanyExempt && documentType.side === "income") {
    return { vatCategory: EXEMPT_VAT_CATEGORY, exemptionCode: SMALL_BUSINESS_EXEMPTION_CODE };
  }
  if (documentType.defaultExemptionCode !== null) {
    return { vatCategory: EXEMPT_VAT_CATEGORY, exemptionCode: documentType.defaultExemptionCode };
  }
  if (productVatCategory === OUTSIDE_VAT_CATEGORY) {
    return { vatCategory: EXEMPT_VAT_CATEGORY, exemptionCode: OTHER_EXEMPTION_CODE };
  }
  return { vatCategory: productVatCategory ?? STANDARD_VAT_CATEGORY, exemptionCode: null };
}
