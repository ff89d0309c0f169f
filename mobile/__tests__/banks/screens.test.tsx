import { fireEvent, screen } from "@testing-library/react-native";

import { ACCOUNT, buildMovement, buildSuggestion, PAYMENT } from "@/__tests__/payments/fixtures";
import { createErrorReply, createFakeDevices, createPage, renderScreen } from "@/__tests__/support";
import BankAccountRoute from "@/app/(app)/banks/[id]";
import StatementImportScreen from "@/app/(app)/banks/[id]/import";
import BankMovementRoute from "@/app/(app)/banks/movements/[id]";
import NewBankAccountScreen from "@/app/(app)/banks/new";
import type { BankMovement, StatementPreview } from "@/lib/api/banks";
import type { Role } from "@/lib/store/session";

const MATCH_ROUTE = "POST /bank-movements/{id}/match";
const PREVIEW: StatementPreview = {
  table: {
    columns: [],
    source_columns: [],
    mapping: {},
    missing_column_keys: [],
    header_row_number: 1,
    decimal_mark: "comma",
    row_count: 5,
    error_count: 0,
    cell_errors: [],
  },
  layout: "alpha",
  new_count: 3,
  duplicate_count: 2,
  locked_count: 0,
  incoming_cents: 5000,
  outgoing_cents: 0,
  balance_difference_cents: null,
  movements: [],
};

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

function renderAccount(movements: BankMovement[], role: Role = "admin") {
  return renderScreen(BankAccountRoute, {
    role,
    route: "banks/[id]/index",
    url: `/banks/${ACCOUNT.id}`,
    api: { "GET /bank-accounts/{id}": ACCOUNT, "GET /bank-movements": createPage(movements), [MATCH_ROUTE]: null },
  });
}

function renderMovement(movement: BankMovement) {
  return renderScreen(BankMovementRoute, {
    route: "banks/movements/[id]",
    url: `/banks/movements/${movement.id}`,
    api: {
      "GET /bank-movements/{id}": movement,
      "GET /bank-movements/{id}/payments": createPage([PAYMENT]),
      [MATCH_ROUTE]: null,
    },
  });
}

async function pickStatementFile(previewReply: object) {
  const devices = createFakeDevices();
  const file = { uri: "file:///statement.csv", name: "statement.csv", mimeType: "text/csv", sizeBytes: 100 };
  jest.mocked(devices.filePicker.pickFile).mockResolvedValue(file);
  await renderScreen(StatementImportScreen, {
    devices,
    route: "banks/[id]/import",
    url: `/banks/${ACCOUNT.id}/import`,
    api: { "POST /bank-accounts/{id}/import/preview": previewReply },
  });
  await pressButton("Επιλογή αρχείου");
}

test("an IBAN with a wrong check digit is refused at its field", async () => {
  await renderScreen(NewBankAccountScreen);

  await fireEvent.changeText(screen.getByLabelText("IBAN"), "GR16 0110 1250 0000 0001 2300 696");
  await pressButton("Αποθήκευση");

  expect(await screen.findByText(/Ο IBAN δεν είναι έγκυρος/)).toBeOnTheScreen();
});

test("one tap confirms a suggestion for the amount that the user saw", async () => {
  const { api } = await renderAccount([buildMovement("1", { suggestions: [buildSuggestion("ΤΠ 1", false)] })]);

  await pressButton(/^Επιβεβαίωση: Παπαδόπουλος/);

  await screen.findByText("Η κίνηση αντιστοιχίστηκε");
  expect(api.getRequests(MATCH_ROUTE)[0]?.body).toEqual({
    allocations: [{ entry_id: "entry-ΤΠ 1", amount_cents: 5000 }],
    expected_remaining_cents: 5000,
  });
});

test("confirming all leaves out uncertain suggestions", async () => {
  const { api } = await renderAccount(
    [true, false, true].map((isConfident, index) =>
      buildMovement(String(index), { suggestions: [buildSuggestion(`ΤΠ ${index}`, isConfident)] }),
    ),
  );

  await pressButton("Επιβεβαίωση όλων");

  await screen.findByText("Αντιστοιχίστηκαν 2 κινήσεις");
  expect(api.getRequests(MATCH_ROUTE).map((request) => request.path.id)).toEqual(["0", "2"]);
});

test("an accountant sees movements without suggestions or import", async () => {
  await renderAccount([buildMovement("1", { suggestions: [buildSuggestion("ΤΠ 1", true)] })], "accountant");

  await screen.findByText("ΕΜΒΑΣΜΑ");

  expect(screen.queryByRole("button", { name: /Επιβεβαίωση|Εισαγωγή/ })).toBeNull();
});

test("a recorded payment is linked by its ID", async () => {
  const { api } = await renderMovement(buildMovement("1"));

  await pressButton(/Καταχωρισμένες πληρωμές/);
  await fireEvent.press(await screen.findByRole("checkbox", { name: /Παπαδόπουλος/ }));
  await pressButton(/^Αντιστοίχιση 50,00/);

  await screen.findByText("Η κίνηση αντιστοιχίστηκε");
  expect(api.getRequests(MATCH_ROUTE)[0]?.body.payment_ids).toEqual([PAYMENT.id]);
});

test("unmatching warns that it reverses the payment that the match recorded", async () => {
  await renderMovement(
    buildMovement("1", { status: "matched", matches: [{ payment: PAYMENT, created_payment: true }] }),
  );

  await pressButton("Αναίρεση αντιστοίχισης");

  expect(await screen.findByText(/θα αντιλογιστεί/)).toBeOnTheScreen();
});

test("the preview offers to import only the new movements", async () => {
  await pickStatementFile(PREVIEW);

  expect(await screen.findByRole("button", { name: "Εισαγωγή 3 κινήσεων" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Υπάρχουν ήδη: 2")).toBeOnTheScreen();
});

test("the preview warns of a balance that differs from the bank's", async () => {
  await pickStatementFile({ ...PREVIEW, balance_difference_cents: 1500 });

  expect(await screen.findByText(/διαφέρει κατά \+15,00/)).toBeOnTheScreen();
});

test("an unreadable file is named and cannot be imported", async () => {
  await pickStatementFile(createErrorReply(400, { code: "file_unreadable", attr: "file" }));

  expect(await screen.findByText("statement.csv")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Εισαγωγή/ })).toBeNull();
});
