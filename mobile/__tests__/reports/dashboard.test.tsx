import { screen } from "@testing-library/react-native";

import { pressButton } from "@/__tests__/account/fixtures";
import { createErrorReply, createPage, renderScreen } from "@/__tests__/support";
import DashboardScreen from "@/app/(app)/(tabs)/index";
import type { Dashboard } from "@/lib/api/reports";
import type { Role } from "@/lib/store/session";

import { createTransmission } from "./fixtures";

const TODAY_SALES = { date: "2027-01-10", net_cents: 10_000, vat_cents: 1_200, gross_cents: 11_200 };
const DASHBOARD: Dashboard = {
  daily_sales: [TODAY_SALES],
  today_sales: TODAY_SALES,
  week_ago_sales: { ...TODAY_SALES, date: "2027-01-03", gross_cents: 10_000 },
  receivables: { total_cents: 842_015, overdue_cents: 0, overdue_count: 0 },
  vat_regime: "normal",
  vat_period: "quarterly",
  vat_payable_cents: 110_640,
  provider_status: "active",
  transmissions: { pending_count: 0, failed_count: 0, next_attempt_at: null },
  first_failure: null,
  low_stock: { product_count: 0, product_names: [] },
  pos_review_count: 0,
  delivery_review_count: 0,
  setup: { has_provider: true, has_contact: true, has_product: true, has_document: true },
};
const NEW_COMPANY = { setup: { has_provider: false, has_contact: true, has_product: false, has_document: false } };

function renderDashboard(overrides: Partial<Dashboard> = {}, role: Role = "admin") {
  const api = { "GET /dashboard": { ...DASHBOARD, ...overrides }, "GET /documents": createPage([]) };
  return renderScreen(DashboardScreen, { api, role });
}

test("shows today's sales with the change since last week", async () => {
  await renderDashboard();

  expect(await screen.findByText("112,00 €")).toBeOnTheScreen();
  expect(screen.getByText("+12% σε μία εβδομάδα")).toBeOnTheScreen();
});

test("shows negative VAT as a credit balance", async () => {
  await renderDashboard({ vat_payable_cents: -5_000 });

  expect(await screen.findByRole("button", { name: /ΦΠΑ τριμήνου.*50,00.*Πιστωτικό/ })).toBeOnTheScreen();
});

test("opens a single rejected document directly", async () => {
  const { getPathname } = await renderDashboard({
    transmissions: { ...DASHBOARD.transmissions, failed_count: 1 },
    first_failure: createTransmission({ status: "failed" }),
  });

  await pressButton(/1 παραστατικό απορρίφθηκε/);

  expect(getPathname()).toBe("/documents/document-1");
});

test("names two low products and counts the rest", async () => {
  await renderDashboard({ low_stock: { product_count: 5, product_names: ["Φέτα ΠΟΠ", "Μέλι"] } });

  expect(await screen.findByText("Φέτα ΠΟΠ, Μέλι και 3 ακόμη")).toBeOnTheScreen();
});

test("leads a new company to its next set-up step", async () => {
  const { getPathname } = await renderDashboard(NEW_COMPANY);
  expect(await screen.findByText("1 από 4 βήματα έτοιμα")).toBeOnTheScreen();

  await pressButton(/Σύνδεση με τον πάροχο/);

  expect(getPathname()).toBe("/settings/provider");
});

test("offers an accountant reports in place of writing actions", async () => {
  await renderDashboard(NEW_COMPANY, "accountant");

  expect(await screen.findByRole("button", { name: "Όλες οι εταιρείες" })).toBeOnTheScreen();
  expect(screen.queryByText(/Νέο τιμολόγιο|βήματα έτοιμα/)).toBeNull();
});

test("recovers from a failed load", async () => {
  const { api } = await renderScreen(DashboardScreen, {
    api: { "GET /dashboard": () => createErrorReply(400, { code: "invalid" }), "GET /documents": createPage([]) },
  });
  await screen.findByRole("button", { name: "Δοκιμάστε ξανά" });
  api.routes["GET /dashboard"] = DASHBOARD;

  await pressButton("Δοκιμάστε ξανά");

  expect(await screen.findByText("8.420,15 €")).toBeOnTheScreen();
});
