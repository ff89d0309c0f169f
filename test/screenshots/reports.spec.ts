import type { Page } from "@playwright/test";

import { captureScreen, expect, openApp, setStandInMode, signInToDemo, test } from "../support";
import { createCustomer, issueSale, recordEuPurchase } from "../support/reports";

const TAX_PERIOD = `dateFrom=${new Date().getFullYear() - 1}-01-01&dateTo=${new Date().getFullYear()}-12-31`;

async function captureLoadedScreen(page: Page, name: string, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test("dashboard", async ({ page }) => {
  await openApp(page, await signInToDemo());
  await captureLoadedScreen(page, "dashboard", "ΠΡΟΣΦΑΤΑ");
});

test("dashboard of a new company", async ({ page, account }) => {
  await openApp(page, account);
  await captureLoadedScreen(page, "dashboard-setup", "βήματα έτοιμα");
});

test("dashboard error", async ({ page, account }) => {
  await page.route("**/api/v1/dashboard", (route) => route.abort());
  await openApp(page, account);
  await captureLoadedScreen(page, "dashboard-error", "Δοκιμάστε ξανά");
});

for (const [name, path, text] of [
  ["reports", "/reports", "Καμία περίοδος δεν είναι κλειδωμένη"],
  ["report-vat", "/reports/vat", "ΚΩΔΙΚΟΙ ΔΗΛΩΣΗΣ Φ2"],
  ["report-sales", "/reports/sales", "Πωλήσεις χωρίς ΦΠΑ"],
  ["report-sales-products", "/reports/sales?groupBy=product", "Πωλήσεις χωρίς ΦΠΑ"],
  ["report-e3", "/reports/e3", "Έσοδα χωρίς ΦΠΑ"],
  ["report-taxes", `/reports/taxes?${TAX_PERIOD}`, "Παρακρατήσεις στα έσοδά σας"],
  ["report-journal", "/reports/journal", "Τιμολόγιο πώλησης"],
  ["report-aging", "/reports/aging", "Σας οφείλουν σήμερα"],
  ["report-stock", "/reports/stock", "στην τιμή κόστους"],
  ["report-lock-date", "/reports/lock-date", "Κλείδωμα έως και"],
  ["overview", "/overview", /^ΑΦΜ/],
] as const) {
  test(name, async ({ page }) => {
    await openApp(page, await signInToDemo("accountant"), path);
    await captureLoadedScreen(page, name, text);
  });
}

test("VAT return with an EU purchase", async ({ page, account }) => {
  const invoice = await issueSale(account, (await createCustomer(account, "Καφέ Ακρόπολη")).id, 12_345_678);
  await recordEuPurchase(account, 1_234_500, invoice.issue_date);
  await openApp(page, account, "/reports/vat");
  await captureLoadedScreen(page, "report-vat-reverse-charge", "Με την αντίστροφη χρέωση");
  await page.getByText("Δεν περιλαμβάνονται υπόλοιπα").scrollIntoViewIfNeeded();
  await captureScreen(page, "report-vat-return");
});

test("overview actions", async ({ page }) => {
  await openApp(page, await signInToDemo("accountant"), "/overview");
  await page.getByText(/^ΑΦΜ/).first().click();
  await captureLoadedScreen(page, "overview-actions", "Αρχική της εταιρείας");
});

test("empty report", async ({ page, account }) => {
  await openApp(page, account, "/reports/vat");
  await captureLoadedScreen(page, "report-empty", "Καμία κίνηση στην περίοδο");
});

test("transmissions", async ({ page, account }) => {
  const customer = await createCustomer(account, "Ξενοδοχειακές Επιχειρήσεις Αιγαίου Ανώνυμη Εταιρεία");
  await openApp(page, account, "/transmissions");
  await captureLoadedScreen(page, "transmissions-empty", "Όλα έχουν διαβιβαστεί");
  await setStandInMode("provider", "reject");
  await issueSale(account, customer.id, 10_000);
  await expect(page.getByRole("heading", { name: "Απορρίφθηκαν" })).toBeVisible();
  await setStandInMode("provider", "offline");
  await issueSale(account, customer.id, 20_000);
  await captureLoadedScreen(page, "transmissions", "Ο πάροχος δεν απάντησε.");
});
