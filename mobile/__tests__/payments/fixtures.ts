import type { BankAccount, BankMovement, MatchSuggestion } from "@/lib/api/banks";
import type { LedgerEntry, LedgerEntryDetail, PaymentDetail } from "@/lib/api/payments";

export const CONTACT = {
  id: "contact-1",
  name: "Παπαδόπουλος Α.Ε.",
  kind: "customer",
  email: "info@example.test",
  balance_cents: 0,
};

export function buildEntry(label: string, openCents: number, overrides: Partial<LedgerEntry> = {}): LedgerEntryDetail {
  return {
    id: `entry-${label}`,
    contact_id: CONTACT.id,
    contact_name: CONTACT.name,
    kind: "document",
    side: "receivable",
    date: "2026-03-02",
    due_date: "2026-04-01",
    amount_cents: openCents,
    open_cents: openCents,
    status: "open",
    document_id: `document-${label}`,
    label,
    description: "Τιμολόγιο πώλησης",
    payment_id: null,
    payment_kind: null,
    payment_method: null,
    is_reversed: false,
    allocations: [],
    ...overrides,
  };
}

export const PAYMENT: PaymentDetail = {
  id: "payment-1",
  contact_id: CONTACT.id,
  contact_name: CONTACT.name,
  kind: "customer_receipt",
  method: "bank",
  amount_cents: 5000,
  date: "2026-03-05",
  reference: "",
  document_id: null,
  reversed_at: null,
  bank_movement_id: null,
  entry: buildEntry("payment", -5000, { kind: "payment", payment_id: "payment-1", payment_kind: "customer_receipt" }),
};

export const ACCOUNT: BankAccount = {
  id: "account-1",
  name: "Εθνική Τράπεζα",
  iban: "GR1601101250000000012300695",
  opening_balance_cents: 0,
  is_printed: true,
  is_archived: false,
  balance_cents: 124000,
  last_movement_date: "2026-03-05",
  pending_count: 1,
};

export function buildSuggestion(label: string, isConfident: boolean): MatchSuggestion {
  return {
    reasons: isConfident ? ["amount", "name"] : ["amount"],
    is_confident: isConfident,
    payment: null,
    allocations: [{ entry: buildEntry(label, 5000), amount_cents: 5000 }],
  };
}

export function buildMovement(id: string, overrides: Partial<BankMovement> = {}): BankMovement {
  return {
    id,
    account_id: ACCOUNT.id,
    date: "2026-03-05",
    amount_cents: 5000,
    description: "ΕΜΒΑΣΜΑ",
    counterparty_name: "",
    reference: "",
    import_id: null,
    status: "unmatched",
    remaining_cents: 5000,
    matches: [],
    suggestions: [],
    ...overrides,
  };
}
