import { expect, type Page } from "@playwright/test";

export const CONTACTS_CSV = [
  "Πελατολόγιο 2026",
  "",
  "ΕΠΩΝΥΜΙΑ;Α.Φ.Μ.;ΔΙΕΥΘΥΝΣΗ;ΠΟΛΗ;ΥΠΟΛΟΙΠΟ",
  "Παπαδόπουλος Α.Ε.;700000011;Κηφισίας 210;Χαλάνδρι;1.240,50",
  "Νικολάου Μαρία;;Σόλωνος 45;Αθήνα;",
].join("\r\n");

export const PRODUCTS_CSV = [
  "Κωδικός;Περιγραφή;Μ.Μ.;ΦΠΑ;Τιμή;Απόθεμα",
  "0010;Φέτα ΠΟΠ;kg;13;12,90;45,5",
  "A-100;Ελαιόλαδο 5L;τεμ;13;44,50;14",
].join("\r\n");

/** Screens lower in the stack stay in the page, so only visible matches count. */
export async function expectText(page: Page, text: string | RegExp) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function fillField(page: Page, name: string, value: string) {
  await page.getByRole("textbox", { name, exact: true }).fill(value);
}

export async function fillSearch(page: Page, text: string) {
  await page.getByRole("searchbox").last().fill(text);
}

export async function pickFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Επιλογή (άλλου )?αρχείου$/ }).click();
  await (await fileChooser).setFiles({ name, mimeType: "text/csv", buffer });
}
