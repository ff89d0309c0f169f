import type { Page } from "@playwright/test";

import { captureScreen, expect, openApp, signInToDemo, test } from "../support";
import { pressButton } from "../support/document-editor";
import { buildStatement, IBAN, issueInvoiceOnCredit, pickStatementFile } from "../support/payments";

async function captureWhenVisible(page: Page, text: string | RegExp, screenName: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, screenName);
}

test("payments and statement", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/payments");
  await captureWhenVisible(page, /λήξη/, "payments-open");
  await pressButton(page, "Ιστορικό");
  await captureWhenVisible(page, /Επιταγή/, "payments-history");

  await page.getByRole("button", { name: /Επιταγή/ }).click();
  await captureWhenVisible(page, "Αντιστοίχιση με ανοιχτό ποσό", "payment-detail");
  await pressButton(page, "Καρτέλα");
  await captureWhenVisible(page, /^Υπόλοιπο \d/, "contact-statement");
  await pressButton(page, "Είσπραξη ή πληρωμή");
  await page.getByLabel("Ποσό", { exact: true }).fill("100");
  await captureWhenVisible(page, /^από \d/, "payment-new");
});

test("bank account and matching", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/banks");
  await captureWhenVisible(page, "Εθνική Τράπεζα", "banks");
  await page.getByRole("button", { name: /Εθνική Τράπεζα/ }).click();
  await captureWhenVisible(page, /σίγουρες προτάσεις/, "bank-account");

  await page
    .getByRole("button", { name: /^ΕΜΒΑΣΜΑ/ })
    .first()
    .click();
  await captureWhenVisible(page, "Έναντι λογαριασμού", "bank-movement");
  await page.getByRole("button", { name: /^Ανοιχτά παραστατικά/ }).click();
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "bank-match-documents");
});

test("empty states and statement import", async ({ page, account }) => {
  await openApp(page, account, "/payments");
  await captureWhenVisible(page, "Όλα εξοφλημένα", "payments-empty");
  await page.goto("/banks");
  await captureWhenVisible(page, "Κανένας λογαριασμός ακόμη", "banks-empty");
  await pressButton(page, "Νέος λογαριασμός");
  await page.getByLabel("Όνομα").fill("Eurobank");
  await page.getByLabel("IBAN", { exact: true }).fill("GR16 0110");
  await pressButton(page, "Αποθήκευση");
  await captureWhenVisible(page, /Ο IBAN δεν είναι έγκυρος/, "bank-account-new");

  const { invoice } = await issueInvoiceOnCredit(account);
  await page.getByLabel("IBAN", { exact: true }).fill(IBAN);
  await pressButton(page, "Αποθήκευση");
  await pressButton(page, "Εισαγωγή κινήσεων");
  await pickStatementFile(page, "Πότε;Αιτιολογία;Ποσό\n31/02/2026;ΕΜΒΑΣΜΑ;5,00");
  await captureWhenVisible(page, "Άγνωστη μορφή: ελέγξτε τις στήλες", "bank-import-mapping");
  await pickStatementFile(page, buildStatement(invoice.issue_date), /άλλο/i);
  await captureWhenVisible(page, "4 νέες", "bank-import-preview");
});
