import { DOCUMENT_TYPES, getAllowedClassifications, isExpenseCategory } from "@/lib/tax";

const SALES_CLASSIFICATIONS = Object.values(DOCUMENT_TYPES)
  .filter((documentType) => documentType.salesSign === 1)
  .map(getAllowedClassifications);

/** The income categories that at least one type of sale allows. */
export const INCOME_CATEGORIES = [...new Set(SALES_CLASSIFICATIONS.flatMap(Object.keys))].filter(
  (category) => !isExpenseCategory(category),
);

/** Returns the E3 codes that at least one type of sale allows in `category`. */
export function getE3Codes(category: string): string[] {
  return [...new Set(SALES_CLASSIFICATIONS.flatMap((allowed) => allowed[category] ?? []))].filter(Boolean).sort();
}
