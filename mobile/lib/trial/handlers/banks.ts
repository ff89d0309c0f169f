import type { Schemas } from "@/lib/api/types";
import { matchesSearchText } from "@/lib/format";

import { sumBy } from "../books/amounts";
import { describeEntry, describePayment } from "../books/ledger";
import type { TrialBankAccount, TrialBankMovement } from "../books/state";
import type { TrialHandlers } from "../handler";
import { getRecord, paginate } from "../records";
import type { TrialState } from "../state";

function describeAccount(state: TrialState, account: TrialBankAccount): Schemas["BankAccount"] {
  const movements = state.bankMovements.filter((movement) => movement.account_id === account.id);
  return {
    ...account,
    balance_cents: account.opening_balance_cents + sumBy(movements, (movement) => movement.amount_cents),
    last_movement_date: movements.at(-1)?.date ?? null,
    pending_count: movements.filter((movement) => movement.paymentId === null).length,
  };
}

function describeMovement(
  state: TrialState,
  { paymentId, suggestedEntryId, ...movement }: TrialBankMovement,
): Schemas["BankMovement"] {
  const payment = state.payments.find(({ id }) => id === paymentId);
  const entry = state.entries.find(
    ({ id, open_cents }) => id === suggestedEntryId && open_cents === movement.amount_cents,
  );
  const allocations = entry ? [{ entry: describeEntry(state, entry), amount_cents: Math.abs(entry.open_cents) }] : [];
  return {
    ...movement,
    counterparty_name: "",
    reference: "",
    import_id: null,
    status: payment ? "matched" : "unmatched",
    remaining_cents: payment ? 0 : Math.abs(movement.amount_cents),
    matches: payment ? [{ payment: describePayment(state, payment), created_payment: true }] : [],
    suggestions: entry
      ? [{ reasons: ["amount", "document_number", "name"], is_confident: true, payment: null, allocations }]
      : [],
  };
}

export const bankHandlers: TrialHandlers = {
  "GET /bank-accounts": ({ state }) => state.bankAccounts.map((account) => describeAccount(state, account)),
  "GET /bank-accounts/{id}": ({ state, path }) => describeAccount(state, getRecord(state.bankAccounts, path.id)),
  "GET /bank-movements": ({ state, query }) => {
    const movements = state.bankMovements.filter(
      (movement) =>
        movement.account_id === (query.account_id ?? movement.account_id) &&
        (!query.state || (query.state === "pending") === (movement.paymentId === null)) &&
        matchesSearchText(movement.description, query.search ?? ""),
    );
    return paginate(
      movements.reverse().map((movement) => describeMovement(state, movement)),
      query,
    );
  },
  "GET /bank-movements/{id}": ({ state, path }) => describeMovement(state, getRecord(state.bankMovements, path.id)),
  // Every bank payment of the sample is already matched.
  "GET /bank-movements/{id}/payments": () => paginate([]),
};
