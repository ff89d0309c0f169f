import "@/lib/i18n";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { createFakeDevices } from "@/__tests__/support";
import { isUsingNetworkAdapter, setApiAdapter } from "@/lib/api/client";
import { parseApiError } from "@/lib/api/errors";
import { api } from "@/lib/api/request";
import { addOutboxItem, useOutboxStore } from "@/lib/offline/outbox";
import { useSessionStore } from "@/lib/store/session";
import { TRIAL_COMPANY_ID, TRIAL_USER_ID } from "@/lib/trial/identity";
import { connectTrial, startTrial } from "@/lib/trial/session";

let disconnectTrial: () => void;

beforeEach(async () => {
  await AsyncStorage.clear();
  disconnectTrial = connectTrial(createFakeDevices());
  startTrial();
});

afterEach(() => {
  disconnectTrial();
  setApiAdapter(null);
  useSessionStore.getState().signOut();
});

async function findProduct(code: string) {
  const { results } = await api.get("/products", { query: { search: code } });
  return results[0]!;
}

async function getErrorCode(request: Promise<unknown>) {
  return request.then(
    () => null,
    (error: unknown) => parseApiError(error).details[0]?.code,
  );
}

describe("session", () => {
  test("a change survives a restart", async () => {
    const { id } = await api.post("/contacts", { body: { name: "Νέος πελάτης 🫒" } });

    disconnectTrial();
    disconnectTrial = connectTrial(createFakeDevices());

    expect((await api.get("/contacts/{id}", { path: { id } })).name).toBe("Νέος πελάτης 🫒");
  });

  test("the exit restores the network", () => {
    useSessionStore.getState().signOut();

    expect(isUsingNetworkAdapter()).toBe(true);
  });

  test("the exit deletes the trial's data and keeps a real account's outbox", async () => {
    await api.post("/contacts", { body: { name: "Νέος πελάτης" } });
    await addOutboxItem({ id: "real", kind: "cash-sale", companyId: "company-1", userId: "user-1", payload: {} });
    await addOutboxItem({
      id: "sample",
      kind: "cash-sale",
      companyId: TRIAL_COMPANY_ID,
      userId: TRIAL_USER_ID,
      payload: {},
    });

    useSessionStore.getState().signOut();

    await waitFor(() => expect(useOutboxStore.getState().items.map(({ id }) => id)).toEqual(["real"]));
    expect((await AsyncStorage.getAllKeys()).filter((key) => /trial|sample/.test(key))).toEqual([]);
  });

  test("provider settings are refused", async () => {
    const request = api.put("/provider-credentials", { body: { user_id: "user", subscription_key: "key" } });

    expect(await getErrorCode(request)).toBe("trial_disabled");
  });
});

describe("stock", () => {
  test("a refused operation leaves no movement of its earlier lines", async () => {
    const [honey, saffron] = [await findProduct("A-140"), await findProduct("A-150")];
    const lines = [honey, saffron].map(({ id }) => ({ product_id: id, quantity: "5" }));

    expect(await getErrorCode(api.post("/stock-movements", { body: { kind: "issue", lines } }))).toBe(
      "insufficient_stock",
    );
    expect((await findProduct("A-140")).stock_quantity).toBe(honey.stock_quantity);
  });

  test("a refused delivery returns its goods", async () => {
    const { results } = await api.get("/notes", { query: { search: "Παπαδόπουλος", delivery_status: "pending" } });

    await api.post("/notes/{id}/refusal", { path: { id: results[0]!.id }, body: { reason: "Κλειστό" } });

    const honey = await findProduct("A-140");
    expect([honey.stock_quantity, honey.transit_quantity].map(Number)).toEqual([35, 0]);
  });
});

describe("POS", () => {
  const lines = [{ description: "Καφές", quantity: "1", unit_price_cents: 749, vat_category: 1 }];
  const sale = {
    id: "sale-1",
    register_id: "",
    document_type: "11.1" as const,
    lines,
    number: 1,
    sold_at: "",
    tendered_cents: 1000,
  };

  async function getExpectedCashCents() {
    const { results } = await api.get("/pos/shifts", { query: { is_open: true } });
    return (await api.get("/pos/shifts/{id}", { path: { id: results[0]!.id } })).summary.expected_cash_cents;
  }

  test("a cash sale gives change and gets no MARK", async () => {
    await api.post("/pos/cash-sales", { body: sale });

    const receipt = await api.get("/pos/receipts/{id}", { path: { id: sale.id } });
    expect([receipt.change_cents, receipt.document.mark]).toEqual([251, ""]);
  });

  test("a full return restores the drawer", async () => {
    const openingCents = await getExpectedCashCents();
    await api.post("/pos/cash-sales", { body: sale });
    const receipt = await api.get("/pos/receipts/{id}", { path: { id: sale.id } });
    const returnedLines = receipt.lines.map(({ id }) => ({ line_id: id, quantity: "1" }));

    const afterSaleCents = await getExpectedCashCents();
    await api.post("/pos/returns", {
      body: { id: "return-1", register_id: "", receipt_id: sale.id, lines: returnedLines, refund_method: "cash" },
    });

    expect([afterSaleCents, await getExpectedCashCents()]).toEqual([openingCents + 749, openingCents]);
  });
});

describe("assistant", () => {
  test.each([
    ["Τι πούλησα αυτόν τον μήνα;", "sales_for_period"],
    ["πωλήσεις τον προηγούμενο μήνα", "sales_for_period"],
    ["Ποιος μου χρωστά;", "receivables"],
    ["ΦΠΑ προηγούμενου τριμήνου", "vat_for_period"],
    ["Κορυφαία είδη", "top_products"],
    ["Καλύτεροι πελάτες", "top_customers"],
    ["Εκκρεμείς διαβιβάσεις", "pending_transmissions"],
    ["Πόσα μου χρωστάει ο Παπαδόπουλος;", "contact_balance"],
    ["υπόλοιπο του Καφέ Ακρόπολη", "contact_balance"],
    ["poso apothema exei to A-100", "stock_level"],
    ["Πόση φέτα έχω;", "stock_level"],
    ["Τι πούλησα από 3 έως 7 Μαρτίου;", "unsupported"],
    ["Τι καιρό θα κάνει;", "unsupported"],
  ])("%s is read as %s", async (text, expected) => {
    expect((await api.post("/assistant/messages", { body: { text } })).query).toBe(expected);
  });

  test("a stock answer follows a movement", async () => {
    const lines = [{ product_id: (await findProduct("A-150")).id, quantity: "7" }];
    await api.post("/stock-movements", { body: { kind: "receipt", lines } });

    expect((await api.post("/assistant/messages", { body: { text: "απόθεμα κρόκου" } })).text).toMatch(
      /απόθεμα 11\sτεμ/,
    );
  });

  test("an ambiguous name offers its records", async () => {
    const { choices } = await api.post("/assistant/messages", { body: { text: "απόθεμα ελαιόλαδο" } });

    expect(choices.map(({ code }) => code)).toEqual(["A-100", "A-101"]);
  });
});
