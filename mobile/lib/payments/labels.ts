import type { LedgerEntry, Payment, PaymentKind, Side } from "@/lib/api/payments";
import { joinDetails } from "@/lib/format";
import { t } from "@/lib/i18n";

export function isIncomingPayment({ kind }: Pick<Payment, "kind">): boolean {
  return kind === "customer_receipt" || kind === "supplier_refund";
}

export function getPaymentKind(side: Side, isIncoming: boolean): PaymentKind {
  if (side === "receivable") return isIncoming ? "customer_receipt" : "customer_refund";
  return isIncoming ? "supplier_refund" : "supplier_payment";
}

/** False for an open payment or credit, which reduces a debt. */
export function isDebt(entry: Pick<LedgerEntry, "amount_cents" | "side">): boolean {
  return entry.amount_cents > 0 === (entry.side === "receivable");
}

export function getContactName(record: Pick<Payment, "contact_name">): string {
  return record.contact_name ?? t("payments.retailCustomer");
}

/** "ΤΠ 144", "Είσπραξη" or "Αρχικό υπόλοιπο". */
export function getEntryName(entry: LedgerEntry): string {
  if (entry.kind === "document" && entry.label) return entry.label;
  if (entry.kind === "payment" && entry.payment_kind) return t(`payments.kinds.${entry.payment_kind}`);
  return t(`payments.entryKinds.${entry.kind}`);
}

/** The document's type, or the payment's method. */
export function describeEntry(entry: LedgerEntry): string {
  return joinDetails(entry.description, entry.payment_method && t(`common.paymentMethods.${entry.payment_method}`));
}

/** Returns undefined for an opening balance or a correction, which have no screen. */
export function getEntryPath(entry: LedgerEntry): string | undefined {
  if (entry.payment_id) return `/payments/${entry.payment_id}`;
  return entry.document_id ? `/documents/${entry.document_id}` : undefined;
}
