import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createPage, type FakeRoutes, NETWORK_FAILURE, renderScreen } from "@/__tests__/support";
import ReceiptRoute from "@/app/(app)/pos/receipts/[id]/index";
import ReturnRoute from "@/app/(app)/pos/receipts/[id]/return";
import ReceiptListRoute from "@/app/(app)/pos/receipts/index";
import RegisterListRoute from "@/app/(app)/pos/registers";
import ReviewRoute from "@/app/(app)/pos/review";
import CurrentShiftRoute from "@/app/(app)/pos/shift";
import { addOutboxItem } from "@/lib/offline/outbox";
import { useTillStore } from "@/lib/store/till";

import { COMPANY_ID, createReceipt, PROFILE, REGISTER_ROUTES } from "./fixtures";

const SHIFT_REPORT = {
  shift: {
    id: "shift-1",
    register_id: "register-1",
    register_code: "Τ1",
    opened_by_name: "Μαρία",
    opened_at: "2027-01-10T06:00:00Z",
    closed_at: null,
    opening_float_cents: 5000,
    expected_cash_cents: null,
    counted_cash_cents: null,
  },
  summary: {
    sale_count: 1,
    sales_cents: 749,
    return_count: 0,
    returns_cents: 0,
    payment_totals: [{ method: "cash", amount_cents: 749 }],
    vat_totals: [{ vat_category: 1, net_cents: 604, vat_cents: 145 }],
    expected_cash_cents: 5749,
  },
  cash_movements: [],
};
const SHIFT_ROUTES = {
  ...REGISTER_ROUTES,
  "GET /pos/shifts": createPage([SHIFT_REPORT.shift]),
  "GET /pos/shifts/{id}": SHIFT_REPORT,
};

const RESOLVE_ROUTE = "POST /pos/operations/{id}/resolve";

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

function renderReceipt(Route: typeof ReceiptRoute, api: FakeRoutes = {}) {
  return renderScreen(Route, {
    route: "[id]",
    url: "/receipt-1",
    api: { ...REGISTER_ROUTES, "GET /pos/receipts/{id}": createReceipt(), ...api },
  });
}

async function submitFullReturn(routes: FakeRoutes) {
  const { api } = await renderReceipt(ReturnRoute, routes);
  await pressButton("Όλα");
  await pressButton("Επιστροφή 10,50 €");
  await screen.findByText("Δεν γνωρίζουμε ακόμη το αποτέλεσμα");
  return api;
}

async function reloadTills() {
  const storedTills = await AsyncStorage.getItem("tills");
  await useTillStore.setState({ tills: {} });
  await AsyncStorage.setItem("tills", storedTills!);
  await useTillStore.persist.rehydrate();
}

function queueSale() {
  const lines = [{ description: "Μέλι", quantity: "1", unit_price_cents: 350, vat_category: 2 }];
  const payload = {
    id: "sale-1",
    register_id: "register-1",
    document_type: "11.1",
    number: 4,
    sold_at: "2027-01-10T10:00:00Z",
    lines,
  };
  return addOutboxItem({ id: "sale-1", kind: "cash-sale", companyId: COMPANY_ID, userId: "user-1", payload });
}

test("a receipt prints on an 80 mm page with its MARK and QR code", async () => {
  const { devices } = await renderReceipt(ReceiptRoute);

  await pressButton("Εκτύπωση");

  expect(devices.printing.printHtml).toHaveBeenCalledWith(
    expect.stringMatching(/<svg[^]*ΜΑΡΚ 400001/),
    expect.objectContaining({ width: 227 }),
  );
});

test("a rejected receipt explains the provider's error in Greek", async () => {
  await renderReceipt(ReceiptRoute, {
    "GET /pos/receipts/{id}": createReceipt({ status: "failed", mark: "", error_code: "217" }),
  });

  expect(await screen.findByText("Μια γραμμή χωρίς ΦΠΑ δεν έχει αιτία απαλλαγής.")).toBeOnTheScreen();
});

test("a receipt shows how much of a line has been returned", async () => {
  const receipt = createReceipt();
  receipt.lines[0]!.returnable_quantity = "1.000";

  await renderReceipt(ReceiptRoute, { "GET /pos/receipts/{id}": receipt });

  expect(await screen.findByText("3 × 3,50 € · Επιστροφή 2")).toBeOnTheScreen();
});

test("a partial return sends the chosen quantity", async () => {
  const { api } = await renderReceipt(ReturnRoute, { "POST /pos/returns": { status: "succeeded" } });

  await pressButton(/^Αύξηση/);
  await pressButton("Επιστροφή 3,50 €");

  expect(api.getRequests("POST /pos/returns")[0]?.body).toMatchObject({
    lines: [{ line_id: "0", quantity: "1" }],
    refund_method: "cash",
  });
});

test("one tap returns the whole weight of a weighed line", async () => {
  const receipt = createReceipt();
  Object.assign(receipt.lines[0]!, { unit: 2, returnable_quantity: "0.450" });
  await renderReceipt(ReturnRoute, { "GET /pos/receipts/{id}": receipt });

  await pressButton(/^Αύξηση/);

  expect(screen.getByLabelText("Ποσότητα που επιστρέφεται")).toHaveDisplayValue("0,45");
});

test("a refund on the shop's own terminal asks for its code before any request", async () => {
  const receipt = createReceipt({}, { card_refundable_cents: 1050, refund_needs_approval_code: true });
  const { api } = await renderReceipt(ReturnRoute, { "GET /pos/receipts/{id}": receipt });

  await pressButton("Όλα");
  await pressButton("Επιστροφή 10,50 €");

  expect(screen.getByText("Συμπληρώστε τον κωδικό έγκρισης της συναλλαγής.")).toBeOnTheScreen();
  expect(api.getRequests("POST /pos/returns")).toEqual([]);
});

test("a return with a lost reply is resolved by its ID after a restart", async () => {
  const firstApi = await submitFullReturn({ "POST /pos/returns": NETWORK_FAILURE });
  await screen.unmount();
  await reloadTills();
  const { api } = await renderReceipt(ReturnRoute, { [RESOLVE_ROUTE]: { status: "succeeded" } });

  await pressButton("Έλεγχος αποτελέσματος");

  const returnId = firstApi.getRequests("POST /pos/returns")[0]?.body.id;
  await waitFor(() => expect(api.getRequests(RESOLVE_ROUTE).map(({ path }) => path.id)).toEqual([returnId]));
  expect(api.getRequests("POST /pos/returns")).toEqual([]);
});

test("a pending refund that the gateway then declines can be entered again", async () => {
  await submitFullReturn({ "POST /pos/returns": { status: "pending" }, [RESOLVE_ROUTE]: { status: "declined" } });

  await pressButton("Έλεγχος αποτελέσματος");

  expect(await screen.findByRole("button", { name: "Επιστροφή 10,50 €" })).toBeOnTheScreen();
});

test("the history lists waiting sales when the server is unreachable", async () => {
  await queueSale();

  await renderScreen(ReceiptListRoute, { api: { ...REGISTER_ROUTES, "GET /pos/receipts": NETWORK_FAILURE } });

  expect(await screen.findByText("Τ1 4")).toBeOnTheScreen();
});

test("cash that leaves the drawer is sent as a negative amount", async () => {
  const route = "POST /pos/shifts/{id}/cash-movements";
  const { api } = await renderScreen(CurrentShiftRoute, { api: { ...SHIFT_ROUTES, [route]: SHIFT_REPORT } });

  await pressButton("Ανάληψη");
  await fireEvent.changeText(screen.getByLabelText("Ποσό"), "15");
  await pressButton("Επιβεβαίωση");

  await waitFor(() => expect(api.getRequests(route)[0]?.body.amount_cents).toBe(-1500));
});

test("a withdrawal above the expected cash is refused before any request", async () => {
  const { api } = await renderScreen(CurrentShiftRoute, { api: SHIFT_ROUTES });

  await pressButton("Ανάληψη");
  await fireEvent.changeText(screen.getByLabelText("Ποσό"), "57,50");
  await pressButton("Επιβεβαίωση");

  expect(await screen.findByText(/^Στο συρτάρι αναμένονται 57,49/)).toBeOnTheScreen();
  expect(api.getRequests("POST /pos/shifts/{id}/cash-movements")).toEqual([]);
});

test("a deposit may exceed the expected cash", async () => {
  const route = "POST /pos/shifts/{id}/cash-movements";
  const { api } = await renderScreen(CurrentShiftRoute, { api: { ...SHIFT_ROUTES, [route]: SHIFT_REPORT } });

  await pressButton("Κατάθεση");
  await fireEvent.changeText(screen.getByLabelText("Ποσό"), "100");
  await pressButton("Επιβεβαίωση");

  await waitFor(() => expect(api.getRequests(route)[0]?.body.amount_cents).toBe(10000));
});

test("a shift cannot close while sales wait on the device", async () => {
  await queueSale();

  await renderScreen(CurrentShiftRoute, { api: SHIFT_ROUTES });

  expect(await screen.findByRole("button", { name: "Κλείσιμο βάρδιας" })).toBeDisabled();
});

test("a register's terminal can be changed", async () => {
  const route = "PUT /pos/registers/{id}";
  const { api } = await renderScreen(RegisterListRoute, {
    api: { ...REGISTER_ROUTES, "GET /pos/registers": createPage([PROFILE.register]), [route]: {} },
  });

  await pressButton(/Tablet/);
  await fireEvent.changeText(screen.getByLabelText(/Αναγνωριστικό τερματικού/), "TID-2");
  await pressButton("Αποθήκευση");

  await waitFor(() => expect(api.getRequests(route)[0]?.body).toEqual({ terminal_id: "TID-2", warehouse_id: null }));
});

test("a gap in the numbers is explained in the review list", async () => {
  const item = {
    id: "item-1",
    created_at: "2027-01-10T10:00:00Z",
    kind: "number_gap",
    label: "Τ1",
    first_number: 4,
    last_number: 6,
  };

  await renderScreen(ReviewRoute, { api: { "GET /pos/review-items": createPage([item]) } });

  expect(await screen.findByText(/Σειρά Τ1: λείπουν αριθμοί από 4 έως 6/)).toBeOnTheScreen();
});
