import type { Option } from "@/components/ui";
import { t } from "@/lib/i18n";
import {
  CATEGORY_LABELS,
  E3_LABELS,
  getAllowedClassifications,
  MEASUREMENT_UNITS,
  OTHER_TAX_CODES,
  OUTSIDE_VAT_CATEGORY,
  VAT_CATEGORIES,
  VAT_EXEMPTION_HINTS,
  VAT_EXEMPTION_REASONS,
  type DocumentType,
  type PaymentMethod,
  type TaxKind,
} from "@/lib/tax";

const PAYMENT_METHODS: PaymentMethod[] = ["credit", "cash", "card", "bank", "iris", "cheque"];
// "stamp" is the former name of the digital transaction fee. It shares that fee's codes, so only one is offered.
const TAX_KINDS: TaxKind[] = ["withholding", "fee", "digital_fee", "other", "deduction"];

export const UNIT_OPTIONS = Object.values(MEASUREMENT_UNITS).map(({ code, label }) => ({ value: code, label }));

export const EXEMPTION_OPTIONS: Option<number>[] = Object.entries(VAT_EXEMPTION_REASONS).map(([code, label]) => ({
  value: Number(code),
  label,
  description: VAT_EXEMPTION_HINTS[Number(code)],
}));

export function getVatOptions(rules: DocumentType): Option<number>[] {
  const isAllowed = (code: number) =>
    code === OUTSIDE_VAT_CATEGORY ? rules.isOutsideVat || !rules.isTransmitted : !rules.isOutsideVat;
  return Object.values(VAT_CATEGORIES)
    .filter(({ code }) => isAllowed(code))
    .map(({ code, label }) => ({ value: code, label }));
}

export function getCategoryOptions(rules: DocumentType): Option<string>[] {
  const categories = Object.keys(getAllowedClassifications(rules));
  return categories.map((category) => ({ value: category, label: CATEGORY_LABELS[category] ?? category }));
}

export function getE3Options(rules: DocumentType, category: string): Option<string>[] {
  const e3Codes = (getAllowedClassifications(rules)[category] ?? []).filter(Boolean);
  return e3Codes.map((code) => ({ value: code, label: E3_LABELS[code] ?? code, description: code }));
}

export function getPaymentOptions(rules: DocumentType): Option<PaymentMethod>[] {
  const methods: PaymentMethod[] = rules.group === "card_receipt" ? ["card"] : PAYMENT_METHODS;
  return methods.map((method) => ({ value: method, label: t(`common.paymentMethods.${method}`) }));
}

export function getTaxKindOptions(rules: DocumentType, currentKind: TaxKind): Option<TaxKind>[] {
  const kinds = new Set<TaxKind>(rules.isTaxOnly ? ["other"] : [...TAX_KINDS, currentKind]);
  return [...kinds].map((kind) => ({ value: kind, label: t(`documents.taxKinds.${kind}`) }));
}

/** A type that consists of its tax has no net for a rate to apply to. */
export function getTaxCodeOptions(rules: DocumentType, kind: TaxKind): Option<number>[] {
  return Object.values(OTHER_TAX_CODES[kind])
    .filter(({ ratePercent }) => !rules.isTaxOnly || ratePercent === null)
    .map(({ code, label }) => ({ value: code, label, code: String(code) }));
}
