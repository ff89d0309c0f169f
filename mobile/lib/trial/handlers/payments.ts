import type { StatementPeriod } from "@/lib/api/payments";
import type { Schemas } from "@/lib/api/types";
import { formatDate, formatMoney, formatSignedMoney, joinDetails, matchesSearchText } from "@/lib/format";
import { t } from "@/lib/i18n";
import { getEntryName } from "@/lib/payments/labels";
import { createCenteredText, createRow, DIVIDER } from "@/lib/pos/printout";

import { sumBy } from "../books/amounts";
import { describeEntry, describePayment, findDocumentEntry, getOpenTotals } from "../books/ledger";
import type { TrialEntry } from "../books/state";
import type { TrialHandlers } from "../handler";
import { createCsvFile, getRecord, paginate } from "../records";
import { renderSamplePdf } from "../sample-pdf";
import type { TrialState } from "../state";

function describeEntryDetail(state: TrialState, entryId: string | undefined): Schemas["LedgerEntryDetail"] {
  const entry = getRecord(state.entries, entryId);
  const allocations = state.allocations
    .filter(({ entryIds }) => entryIds.includes(entry.id))
    .map(({ id, entryIds, amountCents }) => ({
      id,
      amount_cents: amountCents,
      entry: describeEntry(
        state,
        getRecord(
          state.entries,
          entryIds.find((otherId) => otherId !== entry.id),
        ),
      ),
    }));
  return { ...describeEntry(state, entry), allocations };
}

function sortByDate(entries: readonly TrialEntry[], field: "date" | "due_date" = "date"): TrialEntry[] {
  return [...entries].sort((first, second) => first[field].localeCompare(second[field]));
}

function findEntries(state: TrialState, query: { contact_id?: string; side?: string; search?: string }): TrialEntry[] {
  return state.entries.filter(
    (entry) =>
      entry.contact_id === (query.contact_id ?? entry.contact_id) &&
      entry.side === (query.side ?? entry.side) &&
      matchesSearchText(joinDetails(getRecord(state.contacts, entry.contact_id).name, entry.label), query.search ?? ""),
  );
}

/** Returns the period's rows oldest first, and the balance before them. */
function getStatement(state: TrialState, contactId: string, { date_from = "", date_to }: StatementPeriod) {
  const entries = sortByDate(findEntries(state, { contact_id: getRecord(state.contacts, contactId).id }));
  const openingCents = sumBy(entries, (entry) => (entry.date < date_from ? entry.amount_cents : 0));
  let balanceCents = openingCents;
  const rows = entries
    .filter((entry) => entry.date >= date_from && entry.date <= (date_to ?? entry.date))
    .map((entry) => ({ entry: describeEntry(state, entry), balance_cents: (balanceCents += entry.amount_cents) }));
  return { openingCents, rows, closingCents: balanceCents };
}

export const paymentHandlers: TrialHandlers = {
  "GET /payments": ({ state, query }) => {
    const entries = sortByDate(findEntries(state, query).filter((entry) => entry.kind === "payment")).reverse();
    const rows = entries.map((entry) => ({
      ...describePayment(state, getRecord(state.payments, entry.payment_id)),
      unallocated_cents: Math.abs(entry.open_cents),
    }));
    return paginate(rows, query);
  },
  "GET /payments/{id}": ({ state, path }) => ({
    ...describePayment(state, getRecord(state.payments, path.id)),
    entry: describeEntryDetail(state, state.entries.find((entry) => entry.payment_id === path.id)?.id),
    bank_movement_id: state.bankMovements.find((movement) => movement.paymentId === path.id)?.id ?? null,
  }),
  "GET /open-entries": ({ state, query }) => {
    const entries = sortByDate(findEntries(state, query), "due_date")
      .filter(({ open_cents }) => open_cents !== 0 && open_cents > 0 === (query.is_debit ?? open_cents > 0))
      .map((entry) => describeEntry(state, entry));
    return paginate(query.is_overdue ? entries.filter(({ status }) => status === "overdue") : entries, query);
  },
  "GET /open-entries/totals": ({ state }) => ({
    receivable: getOpenTotals(state, "receivable"),
    payable: getOpenTotals(state, "payable"),
  }),
  "GET /ledger-entries/{id}": ({ state, path }) => describeEntryDetail(state, path.id),
  "GET /documents/{id}/ledger-entry": ({ state, path }) =>
    describeEntryDetail(state, findDocumentEntry(state, path.id)?.id),

  "GET /contacts/{id}/statement": ({ state, path, query }) => {
    const { openingCents, rows, closingCents } = getStatement(state, path.id, query);
    return {
      opening_cents: openingCents,
      debit_cents: sumBy(rows, ({ entry }) => Math.max(entry.amount_cents, 0)),
      credit_cents: sumBy(rows, ({ entry }) => Math.max(-entry.amount_cents, 0)),
      closing_cents: closingCents,
      receivable: getOpenTotals(state, "receivable", path.id),
    };
  },
  "GET /contacts/{id}/statement/rows": ({ state, path, query }) =>
    paginate(getStatement(state, path.id, query).rows.reverse(), query),
  "GET /contacts/{id}/statement/csv": ({ state, path, query }) => {
    const { openingCents, rows } = getStatement(state, path.id, query);
    return createCsvFile(
      (["date", "document", "amount", "balance"] as const).map((name) => t(`trialBooks.columns.${name}`)),
      [
        [null, t("payments.statement.opening"), null, openingCents / 100],
        ...rows.map(({ entry, balance_cents }) => [
          formatDate(entry.date),
          getEntryName(entry),
          entry.amount_cents / 100,
          balance_cents / 100,
        ]),
      ],
    );
  },
  "GET /contacts/{id}/statement/pdf": ({ state, path, query, devices }) => {
    const { openingCents, rows, closingCents } = getStatement(state, path.id, query);
    return renderSamplePdf(devices, state, {
      title: t("payments.statement.title"),
      blocks: [
        createCenteredText(getRecord(state.contacts, path.id).name),
        DIVIDER,
        createRow(t("payments.statement.opening"), formatMoney(openingCents)),
        ...rows.map(({ entry }) =>
          createRow(joinDetails(formatDate(entry.date), getEntryName(entry)), formatSignedMoney(entry.amount_cents)),
        ),
        createRow(t("payments.statement.closing"), formatMoney(closingCents), { isStrong: true }),
      ],
    });
  },
};
