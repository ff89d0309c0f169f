import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { ComponentType } from "react";

import { confirmDialog, createCompany, pressButton } from "@/__tests__/account/fixtures";
import { createErrorReply, createPage, renderScreen, type FakeRoutes } from "@/__tests__/support";
import OverviewScreen from "@/app/(app)/overview";
import AgingReportScreen from "@/app/(app)/reports/aging";
import E3ReportScreen from "@/app/(app)/reports/e3";
import JournalScreen from "@/app/(app)/reports/journal";
import LockDateScreen from "@/app/(app)/reports/lock-date";
import SalesReportScreen from "@/app/(app)/reports/sales";
import StockReportScreen from "@/app/(app)/reports/stock";
import TaxReportScreen from "@/app/(app)/reports/taxes";
import VatReportScreen from "@/app/(app)/reports/vat";
import TransmissionsScreen from "@/app/(app)/transmissions";
import type { Schemas } from "@/lib/api/types";
import { useSessionStore } from "@/lib/store/session";

import { createTransmission } from "./fixtures";

const PERIOD = { dateFrom: "2026-12-01", dateTo: "2026-12-31" };
const PERIOD_QUERY = { date_from: "2026-12-01", date_to: "2026-12-31" };
const AMOUNTS = { net_cents: 10_000, vat_cents: 2_400, gross_cents: 12_400 };
const VAT_REPORT: Schemas["VatReport"] = {
  output_rows: [{ code: 1, net_cents: 10_000, vat_cents: 2_400 }],
  exempt_rows: [],
  input_rows: [],
  special_input_rows: [{ vat_treatment: "eu_goods", net_cents: 5_000, vat_cents: 1_200 }],
  output_vat_cents: 2_400,
  self_assessed_vat_cents: 1_200,
  unassigned_net_cents: 0,
  input_vat_cents: 0,
  non_deductible_vat_cents: 0,
  payable_cents: 2_400,
  boxes: [{ number: 303, amount_cents: 10_000 }],
  late_document_count: 0,
  late_vat_cents: 0,
  untransmitted_document_count: 3,
};

function renderReport(Screen: ComponentType, api: FakeRoutes, params: Record<string, string> = {}) {
  const url = `/?${new URLSearchParams({ ...PERIOD, ...params })}`;
  return renderScreen(Screen, { url, api: { "GET /company": createCompany(), ...api } });
}

describe("VAT", () => {
  test("shows return boxes and the untransmitted count", async () => {
    await renderReport(VatReportScreen, { "GET /reports/vat": VAT_REPORT });

    expect(await screen.findByLabelText(/^303 · Εκροές 24%: 100,00/)).toBeOnTheScreen();
    expect(screen.getByText("3 παραστατικά της περιόδου δεν έχουν διαβιβαστεί")).toBeOnTheScreen();
  });

  test("opens the documents of a rate", async () => {
    const { getSearchParams } = await renderReport(VatReportScreen, { "GET /reports/vat": VAT_REPORT });

    await pressButton(/^ΦΠΑ 24%/);

    expect(getSearchParams()).toMatchObject({ ...PERIOD, side: "income", vat_category: "1" });
  });

  test("opens the documents of EU purchases", async () => {
    const { getSearchParams } = await renderReport(VatReportScreen, { "GET /reports/vat": VAT_REPORT });

    await pressButton(/^Αγαθά από ΕΕ/);

    expect(getSearchParams()).toMatchObject({ side: "expense", vat_treatment: "eu_goods" });
  });

  test("offers to lock a past period", async () => {
    const pastPeriod = { dateFrom: "2025-03-01", dateTo: "2025-03-31" };
    const { getSearchParams } = await renderReport(VatReportScreen, { "GET /reports/vat": VAT_REPORT }, pastPeriod);

    await pressButton(/Κλείδωμα περιόδου.*31\/03\/2025/);

    expect(getSearchParams()).toMatchObject(pastPeriod);
  });

  test("exports the period that is shown", async () => {
    const routes = { "GET /reports/vat": VAT_REPORT, "GET /reports/vat/csv": new ArrayBuffer(1) };
    const { api, devices } = await renderReport(VatReportScreen, routes);
    await pressButton(/Προηγούμενη/);

    await pressButton("Εξαγωγή CSV");

    await waitFor(() => expect(devices.sharing.shareFile).toHaveBeenCalled());
    expect(api.getRequests("GET /reports/vat/csv")[0]?.query).toEqual({
      date_from: "2026-11-01",
      date_to: "2026-11-30",
    });
  });
});

test("sales with no product open the lines that name none", async () => {
  const row = { ...AMOUNTS, date_from: null, date_to: null, record_id: null, name: "", code: "", quantity: null };
  const report = { totals: { ...AMOUNTS, document_count: 1 }, rows: [row], is_truncated: false };
  const { getSearchParams } = await renderReport(
    SalesReportScreen,
    { "GET /reports/sales": report },
    { groupBy: "product" },
  );

  await pressButton(/Γραμμές χωρίς είδος/);

  expect(getSearchParams()).toMatchObject({ is_without_product: "true" });
});

test("grouping one month's sales by month shows its year", async () => {
  const report = { totals: { ...AMOUNTS, document_count: 0 }, rows: [], is_truncated: false };
  const { getSearchParams } = await renderReport(SalesReportScreen, { "GET /reports/sales": report });

  await fireEvent.press(screen.getByRole("radio", { name: "Μήνας" }));

  expect(getSearchParams()).toMatchObject({ dateFrom: "2026-01-01", dateTo: "2026-12-31" });
});

test("the journal sends its route's filters to the server", async () => {
  const routes = {
    "GET /reports/journal": createPage([]),
    "GET /reports/journal/totals": { income: AMOUNTS, expense: AMOUNTS },
  };
  const { api } = await renderReport(JournalScreen, routes, { side: "expense", vat_category: "2", title: "Εισροές" });

  expect(await screen.findByText("Καμία κίνηση στην περίοδο")).toBeOnTheScreen();
  expect(api.getRequests("GET /reports/journal")[0]?.query).toEqual({
    ...PERIOD_QUERY,
    side: "expense",
    vat_category: 2,
  });
});

test("E3 sums a category over its codes", async () => {
  const row = { side: "income", classification_category: "category1_1", net_cents: 10_000 };
  const rows = ["E3_561_001", "E3_561_003"].map((e3_code) => ({ ...row, e3_code }));
  await renderReport(E3ReportScreen, { "GET /reports/e3": { rows } });

  expect(await screen.findByLabelText(/εμπορευμάτων: 200,00/i)).toBeOnTheScreen();
});

test("a withholding is named by its official label", async () => {
  const row = {
    side: "income",
    kind: "withholding",
    code: 3,
    base_cents: 200_000,
    amount_cents: 40_000,
    document_count: 1,
  };
  await renderReport(TaxReportScreen, { "GET /reports/taxes": { rows: [row] } });

  expect(await screen.findByText("Αμοιβές συμβουλών διοίκησης 20%")).toBeOnTheScreen();
});

test("aging switches to payables", async () => {
  const buckets = ["not_due", "days_1_30", "days_31_60", "days_61_90", "over_90", "unallocated", "total"];
  const totals = Object.fromEntries(buckets.map((bucket) => [`${bucket}_cents`, 0]));
  const { api } = await renderReport(AgingReportScreen, { "GET /reports/aging": { totals, rows: [] } });

  await fireEvent.press(screen.getByRole("radio", { name: "Υποχρεώσεις" }));

  expect(await screen.findByText("Δεν οφείλετε σε κανέναν")).toBeOnTheScreen();
  expect(api.getRequests("GET /reports/aging").at(-1)?.query).toEqual({ side: "payable" });
});

test("a truncated report says that its totals are complete", async () => {
  const row = {
    id: "1",
    code: "A",
    name: "Μέλι",
    unit: 1,
    unit_name: "",
    quantity: "2",
    cost_cents: 5,
    value_cents: 10,
  };
  const report = { total_value_cents: 90, product_count: 201, without_cost_count: 0, rows: [row], is_truncated: true };
  await renderReport(StockReportScreen, { "GET /reports/stock": report });

  expect(await screen.findByText(/Τα σύνολα και το αρχείο CSV/)).toBeOnTheScreen();
});

describe("transmissions", () => {
  test("a queued document shows its reason and next attempt", async () => {
    await renderReport(TransmissionsScreen, { "GET /transmissions": createPage([createTransmission()]) });

    expect(await screen.findByText("Ο πάροχος δεν απάντησε.")).toBeOnTheScreen();
    expect(screen.getByText("Επόμενη προσπάθεια στις 12:05 · 2 προσπάθειες")).toBeOnTheScreen();
  });

  test("rejections alone offer no retry", async () => {
    const rejection = createTransmission({ status: "failed", error_code: "999", error_message: "Unknown <type>" });
    await renderReport(TransmissionsScreen, { "GET /transmissions": createPage([rejection]) });

    expect(await screen.findByText("Unknown <type>")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Επανάληψη όλων τώρα" })).toBeNull();
  });
});

describe("overview", () => {
  const company = { id: "company-2", name: "Φούρνος", role: "accountant" };
  const transmissions = { failed_count: 2, pending_count: 0, next_attempt_at: null };
  const overview = { ...company, tax_id: "700000011", lock_date: null, vat_payable_cents: 100, transmissions };
  const companies = [overview, { ...overview, id: "company-3", name: "Κάβα", tax_id: "700000023" }];

  test("selects a company with the user's role in it", async () => {
    await renderReport(OverviewScreen, { "GET /overview": { companies } });
    await pressButton(/Φούρνος.*2 απορρίψεις/);

    await pressButton(/ΦΠΑ περιόδου$/);

    await waitFor(() => expect(useSessionStore.getState().company).toEqual(company));
  });

  test("filters by tax ID", async () => {
    await renderReport(OverviewScreen, { "GET /overview": { companies } });
    await screen.findByText("Φούρνος");

    await fireEvent.changeText(screen.getByRole("searchbox"), "700000023");

    expect(screen.getAllByText(/^(Φούρνος|Κάβα)$/)).toEqual([screen.getByText("Κάβα")]);
  });
});

describe("lock date", () => {
  test("a refusal is shown at the field", async () => {
    const refusal = createErrorReply(409, { code: "lock_date_has_unsettled_documents", attr: "lock_date" });
    await renderReport(LockDateScreen, { "PUT /lock-date": () => refusal });

    await pressButton("Κλείδωμα");

    expect(await screen.findByText(/παραστατικά σε αναμονή ή με απόρριψη/)).toBeOnTheScreen();
  });

  test("proposes the end of the route's period", async () => {
    const { api } = await renderReport(
      LockDateScreen,
      { "PUT /lock-date": {} },
      { dateFrom: "2025-03-01", dateTo: "2025-03-31" },
    );

    await pressButton("Κλείδωμα");

    await waitFor(() => expect(api.getRequests("PUT /lock-date")[0]?.body).toEqual({ lock_date: "2025-03-31" }));
  });

  test("unlocking asks first", async () => {
    const routes = {
      "GET /company": createCompany({ lock_date: "2025-12-31" }),
      "PUT /lock-date": { lock_date: null },
    };
    const { api } = await renderReport(LockDateScreen, routes);
    await pressButton("Ξεκλείδωμα όλων");
    expect(api.getRequests("PUT /lock-date")).toEqual([]);

    await confirmDialog("Άνοιγμα");

    await waitFor(() => expect(api.getRequests("PUT /lock-date")[0]?.body).toEqual({ lock_date: null }));
  });
});
