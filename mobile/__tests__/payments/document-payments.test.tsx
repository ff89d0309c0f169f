import { screen } from "@testing-library/react-native";

import { buildDocument } from "@/__tests__/documents/fixtures";
import { renderScreen } from "@/__tests__/support";
import { DocumentPayments } from "@/components/payments/DocumentPayments";
import type { Document } from "@/lib/api/documents";
import type { LedgerEntry } from "@/lib/api/payments";

import { buildEntry } from "./fixtures";

const REMOVE_BUTTON = { name: /^Αναίρεση αντιστοίχισης/ };
const CREDIT_ENTRY = buildEntry("ΠΤ 1", 0);

async function renderSettledDocument(documentFields: Partial<Document>, otherEntry: LedgerEntry) {
  const allocations = [{ id: "allocation-1", amount_cents: 3000, entry: otherEntry }];
  await renderScreen(() => <DocumentPayments document={buildDocument(documentFields)} />, {
    api: { "GET /documents/{id}/ledger-entry": { ...buildEntry("ΤΠ 1", 0), allocations } },
  });
  await screen.findByText(/^30,00/);
}

test("a credit can be detached from an invoice in force", async () => {
  await renderSettledDocument({ status: "transmitted" }, CREDIT_ENTRY);

  expect(screen.getByRole("button", REMOVE_BUTTON)).toBeOnTheScreen();
});

test("a credit cannot be detached from a cancelled invoice", async () => {
  await renderSettledDocument({ status: "cancelled" }, CREDIT_ENTRY);

  expect(screen.queryByRole("button", REMOVE_BUTTON)).toBeNull();
});

test("an invoice cannot be detached from the credit that cancels it", async () => {
  await renderSettledDocument({ cancels_original: true }, buildEntry("ΤΠ 1", 0));

  expect(screen.queryByRole("button", REMOVE_BUTTON)).toBeNull();
});

test("a payment can be detached from a cancelled invoice", async () => {
  const paymentEntry = buildEntry("", 0, { kind: "payment", payment_kind: "customer_receipt", payment_method: "cash" });
  await renderSettledDocument({ status: "cancelled" }, paymentEntry);

  expect(screen.getByRole("button", REMOVE_BUTTON)).toBeOnTheScreen();
});
