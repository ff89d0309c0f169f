import type { Option } from "@/components/ui";
import type { DocumentRemainder } from "@/lib/api/document-links";
import { getDefaultTypeCode, getTypeTileText } from "@/lib/documents/type-options";
import { getDocumentType } from "@/lib/tax";

import { getOpenLines, hasQuantity, type LimitField } from "./line-selection";

/** True when the new note moves the source's goods back: from a customer, or to a supplier. */
export function isReturn({ document }: DocumentRemainder, typeCode: string): boolean {
  const targetType = getDocumentType(typeCode);
  return !targetType.hasValues && targetType.side !== getDocumentType(document.document_type).side;
}

export function getLimitField(remainder: DocumentRemainder, typeCode: string): LimitField {
  return isReturn(remainder, typeCode) ? "returnable_quantity" : "convertible_quantity";
}

/** The types for which some line has a quantity left. */
export function getOpenTypeCodes(remainder: DocumentRemainder): string[] {
  return remainder.conversion_types.filter((code) =>
    remainder.lines.some((item) => hasQuantity(item[getLimitField(remainder, code)])),
  );
}

export function getConversionOptions(typeCodes: readonly string[]): Option<string>[] {
  return typeCodes
    .map(getDocumentType)
    .map((type) => ({ value: type.code, label: type.name, code: getTypeTileText(type) }));
}

/** The requested type, else the invoice of the company's most used kind among `typeCodes`, else the first. */
export function getInitialTypeCode(
  typeCodes: readonly string[],
  usualTypeCodes: string[],
  requestedCode?: string,
): string | undefined {
  if (requestedCode && typeCodes.includes(requestedCode)) return requestedCode;
  // `typeCodes` has only the domestic, EU or export type of each group: the one that fits the contact.
  const usualGroup = getDocumentType(getDefaultTypeCode(usualTypeCodes)).group;
  return typeCodes.find((code) => getDocumentType(code).group === usualGroup) ?? typeCodes[0];
}

/** The source's own open lines, then those of the notes that can share its invoice. */
export function getLineGroups(remainder: DocumentRemainder, typeCode: string) {
  const limitField = getLimitField(remainder, typeCode);
  const sources = getDocumentType(typeCode).hasValues ? [remainder, ...remainder.combinable_documents] : [remainder];
  return sources.map(({ document, lines }) => ({ document, lines: getOpenLines(lines, limitField) }));
}
