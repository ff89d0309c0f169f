import type { Option } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { t } from "@/lib/i18n";
import {
  DOCUMENT_TYPES,
  EU_COUNTRIES,
  getDocumentType,
  isCountryAllowed,
  type DocumentGroup,
  type DocumentType,
} from "@/lib/tax";

import { getTypeName } from "./labels";

export const DEFAULT_TYPE_CODE = "1.1";
const SERVICE_TYPE_CODE = "2.1";
const MAX_USUAL_TYPE_COUNT = 4;
const SELF_BILLING_SUFFIX = ":self_billing";

const GROUP_ORDER: DocumentGroup[] = [
  "sales_invoice",
  "service_invoice",
  "retail",
  "pre_sale",
  "credit",
  "purchase",
  "delivery_note",
  "receiving_note",
  "acquisition_title",
  "special_income",
  "self_supply",
  "card_receipt",
];

const ORDERED_TYPES = GROUP_ORDER.flatMap((group) =>
  Object.values(DOCUMENT_TYPES).filter((documentType) => documentType.group === group),
);

export interface TypeChoice {
  document_type: string;
  is_self_billing: boolean;
}

export function formatTypeChoice({ document_type, is_self_billing }: TypeChoice): string {
  return is_self_billing ? document_type + SELF_BILLING_SUFFIX : document_type;
}

export function parseTypeChoice(value: string): TypeChoice {
  return {
    document_type: value.replace(SELF_BILLING_SUFFIX, ""),
    is_self_billing: value.endsWith(SELF_BILLING_SUFFIX),
  };
}

/** The myDATA code, or the series letters of a type that has none. */
export function getTypeTileText({ code, isTransmitted, seriesCode }: DocumentType): string {
  return isTransmitted ? code : seriesCode;
}

function createTypeOption(documentType: DocumentType, group: string, isSelfBilling = false): Option<string> {
  const choice = { document_type: documentType.code, is_self_billing: isSelfBilling };
  return { value: formatTypeChoice(choice), label: getTypeName(choice), code: getTypeTileText(documentType), group };
}

export function getTypeOptions(): Option<string>[] {
  return ORDERED_TYPES.map((documentType) =>
    createTypeOption(documentType, t(`documents.groups.${documentType.group}`)),
  );
}

/** The usual types, every type by group, then the self-billed variants. */
export function getEditorTypeOptions(usualTypeCodes: string[]): Option<string>[] {
  const selfBilledTypes = ORDERED_TYPES.filter((type) => type.allowsSelfBilling && !type.requiresOriginal);
  return [
    ...usualTypeCodes.map((code) => createTypeOption(getDocumentType(code), t("documents.groups.usual"))),
    ...getTypeOptions(),
    ...selfBilledTypes.map((type) => createTypeOption(type, t("documents.groups.self_billing"), true)),
  ];
}

/** The most issued types outside the POS, counted from the numbers that their series have used. */
export function getUsualTypeCodes(seriesList: readonly Schemas["Series"][]): string[] {
  const counts = new Map<string, number>();
  for (const series of seriesList.filter(({ kind, is_used }) => kind === "standard" && is_used)) {
    const issuedCount = series.next_number - series.starting_number;
    counts.set(series.document_type, (counts.get(series.document_type) ?? 0) + issuedCount);
  }
  const codes = [...counts].sort(([, first], [, second]) => second - first).map(([code]) => code);
  return codes.slice(0, MAX_USUAL_TYPE_COUNT);
}

/** The type of a new document: the company's most issued kind of sales or service invoice. */
export function getDefaultTypeCode(usualTypeCodes: string[]): string {
  const invoiceType = usualTypeCodes
    .map(getDocumentType)
    .find(
      ({ group, requiresOriginal }) => (group === "sales_invoice" || group === "service_invoice") && !requiresOriginal,
    );
  return invoiceType?.code ?? DEFAULT_TYPE_CODE;
}

/** Returns the domestic, EU or export sibling of `documentType` that fits `country`, or the type itself. */
export function findTypeForCountry(documentType: DocumentType, country: string): DocumentType {
  if (isCountryAllowed(documentType, country)) return documentType;
  const sibling = ORDERED_TYPES.find(
    (type) => type.group === documentType.group && type.counterparty !== "any" && isCountryAllowed(type, country),
  );
  return sibling ?? documentType;
}

/**
 * The exemption of the invoice behind a type that accepts any country: the one that will follow a quote or an order,
 * or the one that a foreign supplier issued. Null for a Greek contact, and for a consumer, who pays VAT.
 */
export function getForeignExemptionCode(
  rules: DocumentType,
  contact: Pick<Schemas["Contact"], "country" | "tax_id"> | null | undefined,
  usualTypeCodes: string[],
): number | null {
  if (!contact?.tax_id || !(rules.group === "pre_sale" || rules.isRecorded)) return null;
  const isEuGoodsPurchase = rules.stockEffect === "increase" && EU_COUNTRIES.includes(contact.country);
  const supplierTypeCode = isEuGoodsPurchase ? DEFAULT_TYPE_CODE : SERVICE_TYPE_CODE;
  const invoiceType = getDocumentType(rules.isRecorded ? supplierTypeCode : getDefaultTypeCode(usualTypeCodes));
  return findTypeForCountry(invoiceType, contact.country).defaultExemptionCode;
}

/** True for a credit that takes shares of its original's lines, and so starts from that original. */
export function isProratedCreditType({ code, requiresOriginal, originalTypes }: DocumentType): boolean {
  return requiresOriginal && originalTypes.every((originalCode) => getDocumentType(originalCode).creditType === code);
}
