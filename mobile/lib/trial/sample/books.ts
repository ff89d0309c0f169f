/** Six months of the sample shop's trade, ending today. It moves no stock, so the sample's stock levels stand. */
import type { Schemas } from "@/lib/api/types";
import { addDaysToDate, getToday, toGreekUpperCase } from "@/lib/format";
import { isValidTaxId } from "@/lib/tax";

import { type DocumentInput, saveDraft } from "../books/drafts";
import { createCredit } from "../books/follow-ups";
import { issueDocument } from "../books/issue";
import { findDocumentEntry, payEntry } from "../books/ledger";
import { getRules } from "../books/links";
import type { TrialDocument, TrialEntry } from "../books/state";
import { createId, getRecord } from "../records";
import type { TrialState } from "../state";

const DAY_COUNT = 182;
const DAY_MS = 86_400_000;
const OPEN_DAY_COUNT = 24;
const FIRST_MARK = 400_000_000_000_000;

/** Returns the item that `seed` selects. Multiplying by a prime scatters consecutive seeds. */
function pickItem<Item>(items: readonly Item[], seed: number): Item {
  const item = items[((seed * 7919) % 104_729) % items.length];
  if (item === undefined) throw new RangeError("items must not be empty");
  return item;
}

function getPastTime(daysAgo: number): Date {
  // Noon keeps the date the same across a clock change.
  return daysAgo === 0 ? new Date() : new Date(Date.parse(`${getToday()}T10:00:00Z`) - daysAgo * DAY_MS);
}

function addSampleMark(state: TrialState, document: TrialDocument): TrialDocument {
  if (getRules(document).isTransmitted) {
    document.status = "transmitted";
    document.mark = String(FIRST_MARK + state.documents.length);
  }
  return document;
}

function issueSample(state: TrialState, daysAgo: number, input: DocumentInput): TrialDocument {
  const now = getPastTime(daysAgo);
  return addSampleMark(state, issueDocument(state, saveDraft(state, input, now), { now, movesStock: false }));
}

function addTrade(state: TrialState): void {
  const isGreek = ({ country, tax_id }: Schemas["Contact"]) => country === "GR" && isValidTaxId(tax_id, country);
  const customers = state.contacts.filter((contact) => isGreek(contact) && contact.kind !== "supplier");
  const suppliers = state.contacts.filter((contact) => isGreek(contact) && contact.kind === "supplier");
  const goods = state.products.filter((product) => product.kind === "goods" && product.vat_category < 7);
  const buildLines = (seed: number, quantities: number[]) =>
    quantities.map((quantity, index) => ({
      product_id: pickItem(goods, seed * 3 + index).id,
      quantity: String(quantity + (seed % 5)),
    }));
  const buildSale = (typeCode: string, seed: number) => ({
    document_type: typeCode,
    contact_id: pickItem(customers, seed).id,
    lines: buildLines(seed + 1, [12, 6, 18]),
  });

  for (let daysAgo = DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    issueSample(state, daysAgo, { document_type: "11.1", lines: buildLines(daysAgo, [3, 1]) });
    if (daysAgo % 3 === 0 || daysAgo < 8) issueSample(state, daysAgo, buildSale("1.1", daysAgo));
    if (daysAgo % 12 === 4) {
      const purchase = { document_type: "purchase", contact_id: pickItem(suppliers, daysAgo).id };
      issueSample(state, daysAgo, {
        ...purchase,
        external_number: `ΤΔΑ-${9000 - daysAgo}`,
        lines: buildLines(daysAgo, [48, 60, 36]),
      });
    }
    if (daysAgo % 60 === 5) {
      const lines = [{ description: "Υπηρεσίες τροφοδοσίας εκδήλωσης", unit_price_cents: 60_000 }];
      issueSample(state, daysAgo, {
        ...buildSale("2.1", daysAgo),
        lines,
        other_taxes: [{ kind: "withholding", code: 3 }],
      });
    }
    if (daysAgo === 9) {
      const invoice = issueSample(state, daysAgo, buildSale("1.1", 2));
      const lines = invoice.lines.slice(0, 1).map(({ id }) => ({ source_line_id: id, quantity: "2" }));
      addSampleMark(state, createCredit(state, invoice, { lines }, { now: getPastTime(daysAgo), movesStock: false }));
    }
  }
  issueSample(state, 3, buildSale("quote", 4));
  issueSample(state, 2, buildSale("order", 5));
  issueSample(state, 1, buildSale("order", 6));
}

function addBankMovement(state: TrialState, entry: TrialEntry, date: string, paymentId: string | null): void {
  const contactName = toGreekUpperCase(getRecord(state.contacts, entry.contact_id).name).replaceAll(".", "");
  state.bankMovements.push({
    id: createId(state),
    account_id: pickItem(state.bankAccounts, 0).id,
    date,
    amount_cents: entry.amount_cents,
    description: `${entry.amount_cents > 0 ? "ΕΜΒΑΣΜΑ" : "ΠΡΟΣ"} ${contactName} ${entry.label}`,
    paymentId,
    suggestedEntryId: paymentId ? null : entry.id,
  });
}

/** Pays most older documents through the bank, leaves some overdue, and leaves three transfers to be matched. */
function addPayments(state: TrialState): void {
  const today = getToday();
  state.bankAccounts.push({
    id: createId(state),
    name: "Λογαριασμός όψεως",
    iban: "GR1601101250000000012300695",
    opening_balance_cents: 640_000,
    is_printed: true,
    is_archived: false,
  });
  const entries = state.documents.flatMap(({ id, contact_id }) => (contact_id && findDocumentEntry(state, id)) || []);
  const lastPaidDate = addDaysToDate(today, -OPEN_DAY_COUNT);
  entries.forEach((entry, index) => {
    if (entry.date > lastPaidDate || index % 11 === 10) return;
    const date = addDaysToDate(entry.date, OPEN_DAY_COUNT - 4);
    const payment = payEntry(state, entry, {
      method: "bank",
      amount_cents: Math.abs(entry.open_cents),
      date,
      document_id: null,
    });
    addBankMovement(state, entry, date, payment.id);
  });
  const unpaidEntries = entries.filter((entry) => entry.date > lastPaidDate && entry.open_cents > 0);
  unpaidEntries
    .slice(0, 3)
    .forEach((entry, index) => addBankMovement(state, entry, addDaysToDate(today, index - 2), null));
}

/** Needs the sample's contacts and products. */
export function addSampleBooks(state: TrialState): void {
  addTrade(state);
  addPayments(state);
}
