import type { DocumentSummary } from "@/lib/api/documents";
import { formatMoney, formatPercent, formatQuantity, joinDetails } from "@/lib/format";
import { t } from "@/lib/i18n";
import { formatQuantityWithUnit } from "@/lib/products/product-labels";
import { DEFAULT_UNIT, getDocumentType, getVatCategory, OTHER_TAX_CODES, type TaxKind } from "@/lib/tax";

import type { DraftLine } from "./draft";

const EN_SPACE = "\u2002";

/** After a series code that ends in a digit, a normal space would make "Τ1 27" read as "Τ127". */
export function widenLabelSpace(label: string): string {
  return label.replace(/(\d) (\d+)$/, `$1${EN_SPACE}$2`);
}

/** "ΤΠ 144", or "Πρόχειρο" for a document with no number yet. */
export function getDocumentLabel({ series_code, number }: Pick<DocumentSummary, "series_code" | "number">): string {
  if (number === null) return t("documents.draft");
  return widenLabelSpace(`${series_code} ${number}`.trim());
}

export function getTypeName(document: Pick<DocumentSummary, "document_type" | "is_self_billing">): string {
  const { name } = getDocumentType(document.document_type);
  return document.is_self_billing ? t("documents.selfBilledType", { name }) : name;
}

export function getCounterpartyName(
  document: Pick<DocumentSummary, "counterparty_name" | "document_type" | "number">,
): string {
  if (document.counterparty_name) return document.counterparty_name;
  const { group, counterparty, pricesIncludeVat } = getDocumentType(document.document_type);
  if (pricesIncludeVat) return t("documents.retailCustomer");
  if (group === "self_supply") return t("documents.ownUse");
  if (group !== "delivery_note" || document.number === null) return t("documents.noContact");
  // A type that needs a recipient is issued without one only for the company's own movement.
  return t(counterparty === "optional" ? "delivery.noRecipient" : "documents.ownMovement");
}

/** Delivery and receiving notes have no amounts, and screens of their own. */
export function isNoteType(typeCode: string): boolean {
  return !getDocumentType(typeCode).hasValues;
}

export function getDocumentPath(document: Pick<DocumentSummary, "id" | "document_type">): string {
  return `/${isNoteType(document.document_type) ? "notes" : "documents"}/${document.id}`;
}

export function getVatLabel(vatCategory: number): string {
  const { ratePercent } = getVatCategory(vatCategory);
  if (ratePercent === 0) return t("documents.totals.noVat");
  return t("documents.totals.vatAtRate", { rate: formatPercent(ratePercent) });
}

/** "Παρακράτηση 20%". */
export function getTaxLabel({ kind, code }: { kind: TaxKind; code: number | null }): string {
  const ratePercent = code === null ? null : OTHER_TAX_CODES[kind][code]?.ratePercent;
  const kindLabel = t(`documents.taxKinds.${kind}`);
  return ratePercent ? `${kindLabel} ${formatPercent(ratePercent)}` : kindLabel;
}

type DescribedLine = Pick<
  DraftLine,
  | "quantity"
  | "unit"
  | "unit_name"
  | "unit_price_cents"
  | "discount_cents"
  | "discount_percent"
  | "vat_category"
  | "link"
>;

/** "5 ώρες × 40,00 € · έκπτωση 10% · ΦΠΑ 24%". */
export function describeLine(line: DescribedLine): string {
  if (line.link === "rebate") return joinDetails(t("documents.line.discount"), getVatLabel(line.vat_category));
  const quantity =
    line.unit === DEFAULT_UNIT ? formatQuantity(line.quantity) : formatQuantityWithUnit(line.quantity, line);
  const discount = line.discount_percent ? formatPercent(line.discount_percent) : formatMoney(line.discount_cents);
  return joinDetails(
    `${quantity} × ${formatMoney(line.unit_price_cents)}`,
    line.discount_cents > 0 && t("documents.totals.discount", { discount }),
    getVatLabel(line.vat_category),
  );
}
