import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/__tests__/documents/fixtures";
import { createErrorReply, NETWORK_FAILURE, renderScreen } from "@/__tests__/support";
import CreditScreen from "@/app/(app)/documents/[id]/credit";
import { getToday } from "@/lib/format";

import { createRemainder, createRemainingLine, createSummary } from "./remainders";

const CREDIT_ROUTE = "POST /documents/{id}/credit";
const CREDIT = createSummary({ id: "credit", document_type: "5.1", series_code: "ΠΤ", number: 1 });

function renderCreditScreen(remainder = createRemainder(), reply: object = CREDIT) {
  return renderScreen(CreditScreen, {
    route: "documents/[id]/credit",
    url: "/documents/source/credit",
    api: { "GET /documents/{id}/remainder": remainder, [CREDIT_ROUTE]: reply },
  });
}

async function typeRebate(text: string) {
  await fireEvent.press(await screen.findByText("Έκπτωση"));
  await fireEvent.changeText(screen.getByLabelText("Γιαούρτι"), text);
}

test("proposes a full credit on account with the goods returned, and opens it", async () => {
  const { api, getPathname } = await renderCreditScreen();

  await pressButton("Έκδοση");

  await waitFor(() => expect(getPathname()).toBe("/documents/credit"));
  expect(api.getRequests(CREDIT_ROUTE)[0]?.body).toMatchObject({
    lines: [{ source_line_id: "line", quantity: "3.000" }],
    goods_returned: true,
    payment_method: "credit",
  });
});

test("refunds an anonymous card receipt to the card", async () => {
  const document = createSummary({ document_type: "11.1", contact_id: null });
  const { api } = await renderCreditScreen(createRemainder({ document, payment_method: "card", credit_type: "11.4" }));

  await pressButton("Έκδοση");

  await waitFor(() => expect(api.getRequests(CREDIT_ROUTE)[0]?.body).toMatchObject({ payment_method: "card" }));
});

test("shows a partial credit with its share of VAT and withholding", async () => {
  await renderCreditScreen(createRemainder({ other_taxes: [{ kind: "withholding", code: 3, amount_cents: 210 }] }));

  await pressButton(/Μείωση/);
  await pressButton(/Μείωση/);

  // 3.50 + 0.46 - 0.70
  expect(screen.getByLabelText(/^Ποσό πίστωσης: 3,26/)).toBeOnTheScreen();
});

test("refuses a typed quantity above what the line has left", async () => {
  await renderCreditScreen();
  await pressButton("Γιαούρτι: 3");

  await fireEvent.changeText(screen.getByLabelText("Ποσότητα"), "3,5");
  await pressButton("Έτοιμο");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Έως 3/);
});

test("sends a rebate without quantities or goods", async () => {
  const { api } = await renderCreditScreen();

  await typeRebate("2");
  await pressButton("Έκδοση");

  await waitFor(() => expect(api.getRequests(CREDIT_ROUTE)).toHaveLength(1));
  const { body } = api.getRequests(CREDIT_ROUTE)[0]!;
  expect([body.rebates, body.lines, body.goods_returned]).toEqual([
    [{ source_line_id: "line", amount_cents: 200 }],
    undefined,
    false,
  ]);
});

test("refuses a rebate above the line's value", async () => {
  const { api } = await renderCreditScreen();

  await typeRebate("10,51");
  await pressButton("Έκδοση");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Έως 10,50/);
  expect(api.getRequests(CREDIT_ROUTE)).toEqual([]);
});

test("asks for a selection when nothing is selected", async () => {
  await renderCreditScreen();

  await pressButton(/Αποεπιλογή όλων/);
  await pressButton("Έκδοση");

  expect(await screen.findByText("Επιλέξτε τι θα πιστωθεί.")).toBeOnTheScreen();
});

test("does not offer to return goods that cannot come back", async () => {
  await renderCreditScreen(
    createRemainder({ lines: [createRemainingLine("line", "Μελέτη", { returnable_quantity: "0.000" })] }),
  );

  await screen.findByText("Μελέτη");

  expect(screen.queryByText("Επιστροφή εμπορευμάτων")).toBeNull();
});

test("shows the server's refusal and keeps the form", async () => {
  const refusal = {
    code: "credit_quantity_exceeded",
    attr: "lines.0.quantity",
    params: { remaining_quantity: "1.000" },
  };
  const { getPathname } = await renderCreditScreen(createRemainder(), createErrorReply(400, refusal));

  await pressButton("Έκδοση");

  expect(await screen.findByText(/μπορεί να πιστωθεί ποσότητα έως 1\./)).toBeOnTheScreen();
  expect(getPathname()).toBe("/documents/source/credit");
});

test("repeats the same ID after a lost reply", async () => {
  const { api } = await renderCreditScreen(createRemainder(), NETWORK_FAILURE);
  await pressButton("Έκδοση");
  await screen.findByText(/Δεν υπάρχει σύνδεση με τον διακομιστή/);

  await pressButton("Έκδοση");

  await waitFor(() => expect(api.getRequests(CREDIT_ROUTE)).toHaveLength(2));
  expect(new Set(api.getRequests(CREDIT_ROUTE).map(({ body }) => body.id)).size).toBe(1);
});

test("says so when the document is fully credited", async () => {
  const creditedLine = createRemainingLine("line", "Γιαούρτι", { creditable_net_cents: 0, creditable_vat_cents: 0 });

  await renderCreditScreen(createRemainder({ lines: [creditedLine] }));

  expect(await screen.findByText("Έχει πιστωθεί ολόκληρο")).toBeOnTheScreen();
});

test("a supplier's credit is sent with its number and date", async () => {
  const purchase = createSummary({ document_type: "purchase", status: "issued" });
  const { api } = await renderCreditScreen(createRemainder({ document: purchase, credit_type: "purchase_credit" }));

  await fireEvent.changeText(await screen.findByLabelText("Αρ. πιστωτικού"), "Π-3");
  await pressButton("Καταχώριση");

  await waitFor(() => expect(api.getRequests(CREDIT_ROUTE)).toHaveLength(1));
  expect(api.getRequests(CREDIT_ROUTE)[0]?.body).toMatchObject({ external_number: "Π-3", issue_date: getToday() });
});
