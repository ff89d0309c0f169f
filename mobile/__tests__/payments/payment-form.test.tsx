import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createErrorReply, createPage, type FakeApi, NETWORK_FAILURE, renderScreen } from "@/__tests__/support";
import NewPaymentScreen from "@/app/(app)/payments/new";
import type { LedgerEntry } from "@/lib/api/payments";

import { buildEntry, CONTACT, PAYMENT } from "./fixtures";

const OLDER_INVOICE = buildEntry("ΤΠ 1", 3000);
const NEWER_INVOICE = buildEntry("ΤΠ 2", 108000, { amount_cents: 208000, status: "partly_paid" });

async function renderForm({
  entry,
  entries = [OLDER_INVOICE, NEWER_INVOICE],
}: { entry?: LedgerEntry; entries?: LedgerEntry[] } = {}) {
  const { api } = await renderScreen(NewPaymentScreen, {
    route: "payments/new",
    url: `/payments/new?contactId=${CONTACT.id}${entry ? "&documentId=document-1" : ""}`,
    api: {
      "GET /contacts/{id}": CONTACT,
      "GET /documents/{id}/ledger-entry": entry ?? null,
      "GET /open-entries": createPage(entries),
      "POST /payments": PAYMENT,
    },
  });
  await screen.findAllByRole("checkbox");
  await waitFor(() => expect(screen.getByRole("button", { name: "Καταχώριση" })).not.toBeBusy());
  return api;
}

async function submitForm(api: FakeApi) {
  const requestCount = api.getRequests("POST /payments").length;
  await fireEvent.press(screen.getByRole("button", { name: "Καταχώριση" }));
  await waitFor(() => expect(api.getRequests("POST /payments")).toHaveLength(requestCount + 1));
  return api.getRequests("POST /payments").at(-1)?.body;
}

test("paying a partly paid document proposes the rest", async () => {
  const api = await renderForm({ entry: NEWER_INVOICE });

  expect(await submitForm(api)).toMatchObject({
    kind: "customer_receipt",
    amount_cents: 108000,
    allocations: [{ entry_id: NEWER_INVOICE.id, amount_cents: 108000 }],
  });
});

test("a typed amount settles the oldest documents first", async () => {
  const api = await renderForm();

  await fireEvent.changeText(screen.getByLabelText("Ποσό"), "50");

  expect((await submitForm(api)).allocations).toEqual([
    { entry_id: OLDER_INVOICE.id, amount_cents: 3000 },
    { entry_id: NEWER_INVOICE.id, amount_cents: 2000 },
  ]);
});

test("ticking documents sums their open amounts", async () => {
  await renderForm();

  await fireEvent.press(screen.getByRole("checkbox", { name: /ΤΠ 1/ }));
  await fireEvent.press(screen.getByRole("checkbox", { name: /ΤΠ 2/ }));

  expect(screen.getByLabelText("Ποσό")).toHaveDisplayValue("1110,00");
});

test("an amount above the ticked documents is announced as unallocated", async () => {
  await renderForm({ entry: OLDER_INVOICE });

  await fireEvent.changeText(screen.getByLabelText("Ποσό"), "50");

  expect(screen.getByText(/20,00.€ θα μείνουν έναντι/)).toBeOnTheScreen();
});

test("paying a credit records a refund", async () => {
  const credit = buildEntry("ΠΤ 1", -12400);
  const api = await renderForm({ entry: credit, entries: [OLDER_INVOICE, credit] });

  expect(await submitForm(api)).toMatchObject({ kind: "customer_refund", amount_cents: 12400 });
});

test("a retry after a lost reply reuses the payment's ID", async () => {
  const api = await renderForm({ entry: OLDER_INVOICE });
  api.routes["POST /payments"] = NETWORK_FAILURE;
  const firstBody = await submitForm(api);
  await screen.findByText(/Δεν υπάρχει σύνδεση/);

  const secondBody = await submitForm(api);

  expect(secondBody.id).toBe(firstBody.id);
});

test("a refused allocation is explained and keeps the form", async () => {
  const api = await renderForm({ entry: OLDER_INVOICE });
  api.routes["POST /payments"] = createErrorReply(400, {
    code: "allocation_exceeds_open",
    attr: "allocations.0.amount_cents",
    params: { open_cents: 1000 },
  });

  await submitForm(api);

  expect(await screen.findByText(/έχει πλέον υπόλοιπο 10,00/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Ποσό")).toHaveDisplayValue("30,00");
});
