import { t } from "@/lib/i18n";
import type { providerErrors } from "@/lib/i18n/el/providerErrors";

type Explanation = keyof typeof providerErrors;

/** AADE's error codes, grouped by what the user can do about them. */
const ERROR_CODES: Record<Explanation, readonly number[]> = {
  malformed: [100, 101, 262, 276],
  inactiveTaxId: [102],
  notAuthorized: [105, 201, 245, 285],
  invalidTaxId: [202],
  totals: [203, 207, 208, 209, 210, 226],
  missingField: [204, 222, 225, 230, 272, 274],
  forbiddenField: [205, 213, 214, 231, 247, 273],
  vatCategory: [215, 216, 218, 234, 271],
  missingExemption: [217],
  unsupportedType: [223],
  duplicateNumber: [228, 233],
  otherTax: [227, 229, 237, 239, 240, 241, 254],
  sameParties: [235],
  issueDate: [238, 253, 260, 278],
  counterpartyCountry: [242, 243, 244, 287],
  settlementLines: [246],
  notCancellable: [248, 249, 250, 257, 279, 283],
  alreadyCancelled: [251],
  unknownOriginal: [104, 252, 301],
  hasLinkedDocument: [255],
  dispatchDate: [280],
  internalTransfer: [286, 289],
  classification: [304, 305, 306, 307, 308, 309, 311, 312, 313, 314, 331],
  originalMismatch: [318, 320, 322],
  creditExceedsOriginal: [319],
  transferStarted: [801],
  deliveryStatus: [800, 809, 810, 811, 812, 813, 819, 821, 825, 826, 827, 828, 834],
  unknownQr: [805, 806, 807, 808, 820],
};

/** Returns a Greek explanation of the provider's error `code`, or null. Show the provider's own message under it. */
export function explainProviderError(code: string | null | undefined): string | null {
  const explanations = Object.keys(ERROR_CODES) as Explanation[];
  const explanation = explanations.find((candidate) => ERROR_CODES[candidate].includes(Number(code)));
  return explanation ? t(`providerErrors.${explanation}`) : null;
}
