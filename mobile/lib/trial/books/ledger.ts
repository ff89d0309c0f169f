import type { Schemas } from "@/lib/api/types";
import { countDaysBetween, getToday } from "@/lib/format";
import { getPaymentKind, isDebt } from "@/lib/payments/labels";

import { createId, getRecord } from "../records";
import type { TrialState } from "../state";
import { groupBy, sumBy } from "./amounts";
import type { TrialEntry, TrialPayment } from "./state";

type Side = Schemas["Side"];
type NewEntry = Pick<TrialEntry, "contact_id" | "kind" | "side" | "date" | "amount_cents"> & Partial<TrialEntry>;

export function addEntry(state: TrialState, values: NewEntry): TrialEntry {
  const entry: TrialEntry = {
    id: createId(state),
    due_date: values.date,
    open_cents: values.amount_cents,
    document_id: null,
    label: "",
    description: "",
    payment_id: null,
    payment_kind: null,
    payment_method: null,
    is_reversed: false,
    ...values,
  };
  state.entries.push(entry);
  getRecord(state.contacts, entry.contact_id).balance_cents += entry.amount_cents;
  return entry;
}

export function allocateEntries(state: TrialState, first: TrialEntry, second: TrialEntry): void {
  if (first.open_cents * second.open_cents >= 0) return;
  const amountCents = Math.min(Math.abs(first.open_cents), Math.abs(second.open_cents));
  for (const entry of [first, second]) entry.open_cents -= Math.sign(entry.open_cents) * amountCents;
  state.allocations.push({ id: createId(state), entryIds: [first.id, second.id], amountCents });
}

/** Records a payment of part or all of `entry`. */
export function payEntry(
  state: TrialState,
  entry: TrialEntry,
  values: Pick<TrialPayment, "method" | "amount_cents" | "date" | "document_id">,
): TrialPayment {
  const { contact_id, side } = entry;
  const kind = getPaymentKind(side, entry.amount_cents > 0);
  const payment = { ...values, id: createId(state), contact_id, kind, reference: "", reversed_at: null };
  state.payments.push(payment);
  const paymentEntry = addEntry(state, {
    contact_id,
    side,
    kind: "payment",
    date: payment.date,
    amount_cents: -Math.sign(entry.amount_cents) * payment.amount_cents,
    document_id: payment.document_id,
    payment_id: payment.id,
    payment_kind: kind,
    payment_method: payment.method,
  });
  allocateEntries(state, entry, paymentEntry);
  return payment;
}

/** Removes a voided document's entry and issue payments, and reopens whatever else settled them. */
export function removeDocumentEntries(state: TrialState, documentId: string): void {
  const entries = state.entries.filter((entry) => entry.document_id === documentId);
  const allocations = state.allocations.filter(({ entryIds }) => entries.some(({ id }) => entryIds.includes(id)));
  for (const { entryIds, amountCents } of allocations) {
    for (const entry of entryIds.map((id) => getRecord(state.entries, id))) {
      entry.open_cents += Math.sign(entry.amount_cents) * amountCents;
    }
  }
  for (const entry of entries) getRecord(state.contacts, entry.contact_id).balance_cents -= entry.amount_cents;
  state.entries = state.entries.filter((entry) => !entries.includes(entry));
  state.allocations = state.allocations.filter((allocation) => !allocations.includes(allocation));
  state.payments = state.payments.filter((payment) => payment.document_id !== documentId);
}

export function setContactBalance(state: TrialState, contact: Schemas["Contact"], balanceCents: number): void {
  if (balanceCents === contact.balance_cents) return;
  const isPayable = contact.kind === "supplier" || (contact.kind === "both" && balanceCents < 0);
  addEntry(state, {
    contact_id: contact.id,
    kind: state.entries.some((entry) => entry.contact_id === contact.id) ? "correction" : "opening_balance",
    side: isPayable ? "payable" : "receivable",
    date: getToday(),
    amount_cents: balanceCents - contact.balance_cents,
  });
}

export function findDocumentEntry(state: TrialState, documentId: string | null): TrialEntry | undefined {
  return state.entries.find((entry) => entry.kind === "document" && entry.document_id === documentId);
}

export function getSettlementStatus(entry: TrialEntry, today = getToday()): Schemas["SettlementStatus"] {
  if (entry.open_cents === 0) return "paid";
  if (isDebt(entry) && entry.due_date < today) return "overdue";
  return entry.open_cents === entry.amount_cents ? "open" : "partly_paid";
}

export function describeEntry(state: TrialState, entry: TrialEntry): Schemas["LedgerEntry"] {
  return {
    ...entry,
    contact_name: getRecord(state.contacts, entry.contact_id).name,
    status: getSettlementStatus(entry),
  };
}

export function describePayment(state: TrialState, payment: TrialPayment): Schemas["Payment"] {
  return { ...payment, contact_name: getRecord(state.contacts, payment.contact_id).name };
}

function sumDebts(entries: readonly TrialEntry[]): number {
  return sumBy(entries, (entry) => (entry.side === "receivable" ? entry.open_cents : -entry.open_cents));
}

export function getOpenTotals(state: TrialState, side: Side, contactId?: string): Schemas["OpenTotals"] {
  const today = getToday();
  const entries = state.entries.filter(
    (entry) => entry.side === side && (!contactId || entry.contact_id === contactId),
  );
  const overdueEntries = entries.filter((entry) => getSettlementStatus(entry, today) === "overdue");
  return {
    total_cents: sumDebts(entries),
    overdue_cents: sumDebts(overdueEntries),
    overdue_count: overdueEntries.length,
  };
}

function getAgingAmounts(entries: readonly TrialEntry[]): Schemas["AgingAmounts"] {
  const today = getToday();
  const sumPastDue = (minDays: number, maxDays: number) =>
    sumDebts(
      entries.filter((entry) => {
        const dayCount = countDaysBetween(entry.due_date, today);
        return isDebt(entry) && dayCount >= minDays && dayCount <= maxDays;
      }),
    );
  return {
    not_due_cents: sumPastDue(-Infinity, 0),
    days_1_30_cents: sumPastDue(1, 30),
    days_31_60_cents: sumPastDue(31, 60),
    days_61_90_cents: sumPastDue(61, 90),
    over_90_cents: sumPastDue(91, Infinity),
    unallocated_cents: sumDebts(entries.filter((entry) => !isDebt(entry))),
    total_cents: sumDebts(entries),
  };
}

export function getAgingReport(state: TrialState, side: Side = "receivable"): Schemas["AgingReport"] {
  const entries = state.entries.filter((entry) => entry.side === side && entry.open_cents !== 0);
  const rows = groupBy(entries, (entry) => entry.contact_id).map((group) => ({
    ...getAgingAmounts(group),
    contact_id: group[0].contact_id,
    contact_name: getRecord(state.contacts, group[0].contact_id).name,
  }));
  rows.sort((first, second) => second.total_cents - first.total_cents);
  return { totals: getAgingAmounts(entries), rows, is_truncated: false };
}
