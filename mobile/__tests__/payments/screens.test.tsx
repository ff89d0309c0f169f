import { fireEvent, screen } from "@testing-library/react-native";

import { createPage, renderScreen } from "@/__tests__/support";
import ContactStatementScreen from "@/app/(app)/contacts/[id]/statement";
import PaymentsScreen from "@/app/(app)/payments";
import PaymentScreen from "@/app/(app)/payments/[id]";
import type { Role } from "@/lib/store/session";

import { buildEntry, CONTACT, PAYMENT } from "./fixtures";

const INVOICE = buildEntry("ΤΠ 1", 3000);
const TOTALS = { total_cents: 3000, overdue_cents: 3000, overdue_count: 1 };

async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole("button", { name })).at(-1)!);
}

function renderPayment(role: Role = "admin") {
  return renderScreen(PaymentScreen, {
    role,
    route: "payments/[id]",
    url: `/payments/${PAYMENT.id}`,
    api: {
      "GET /payments/{id}": PAYMENT,
      "GET /open-entries": createPage([INVOICE]),
      "POST /payments/{id}/reverse": PAYMENT,
      "POST /ledger-entries/{id}/allocate": PAYMENT.entry,
    },
  });
}

function renderStatement() {
  return renderScreen(ContactStatementScreen, {
    route: "contacts/[id]/statement",
    url: `/contacts/${CONTACT.id}/statement`,
    api: {
      "GET /contacts/{id}": CONTACT,
      "GET /contacts/{id}/statement": {
        opening_cents: 1000,
        debit_cents: 3000,
        credit_cents: 0,
        closing_cents: 4000,
        receivable: TOTALS,
      },
      "GET /contacts/{id}/statement/rows": createPage([{ entry: INVOICE, balance_cents: 4000 }]),
      "POST /contacts/{id}/reminder": null,
    },
  });
}

test("the list opens on the view and side that its address names", async () => {
  const { api } = await renderScreen(PaymentsScreen, {
    route: "payments/index",
    url: "/payments?view=overdue&side=payable",
    api: { "GET /open-entries": createPage([]), "GET /open-entries/totals": { receivable: TOTALS, payable: TOTALS } },
  });

  expect(await screen.findByText("Κανένα ανοιχτό παραστατικό δεν έχει περάσει τη λήξη του.")).toBeOnTheScreen();
  expect(api.getRequests("GET /open-entries")[0]?.query).toMatchObject({ side: "payable", is_overdue: true });
});

test("an unallocated payment is applied up to the document's open amount", async () => {
  const { api } = await renderPayment();

  await pressButton(/Αντιστοίχιση με ανοιχτό ποσό/);
  await fireEvent.press(await screen.findByRole("checkbox", { name: /ΤΠ 1/ }));
  await pressButton(/^Αντιστοίχιση 30,00/);

  await screen.findByText("Η αντιστοίχιση έγινε");
  expect(api.getRequests("POST /ledger-entries/{id}/allocate")[0]?.body).toEqual({
    allocations: [{ entry_id: INVOICE.id, amount_cents: 3000 }],
  });
});

test("a reversal is sent only after its confirmation", async () => {
  const { api } = await renderPayment();

  await pressButton("Αντιλογισμός");
  await screen.findByText("Αντιλογισμός της κίνησης;");
  expect(api.getRequests("POST /payments/{id}/reverse")).toHaveLength(0);
  await pressButton("Αντιλογισμός");

  await screen.findByText("Έγινε αντιλογισμός");
  expect(api.getRequests("POST /payments/{id}/reverse")).toHaveLength(1);
});

test("an accountant cannot reverse a payment", async () => {
  await renderPayment("accountant");

  await screen.findByText(CONTACT.name);

  expect(screen.queryByRole("button", { name: "Αντιλογισμός" })).toBeNull();
});

test("the statement shows the opening and the running balance", async () => {
  await renderStatement();

  expect(await screen.findByRole("button", { name: /ΤΠ 1.*Υπόλοιπο 40,00/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/Προηγούμενο υπόλοιπο: 10,00/)).toBeOnTheScreen();
});

test("a reminder goes to the contact's address by default", async () => {
  const { api } = await renderStatement();

  await pressButton("Υπενθύμιση");
  await pressButton("Αποστολή");

  await screen.findByText("Το email στάλθηκε");
  expect(api.getRequests("POST /contacts/{id}/reminder")[0]?.body).toEqual({ email: CONTACT.email, message: "" });
});
