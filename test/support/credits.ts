import { expect, type Page } from "@playwright/test";

import type { Account } from "./accounts";
import { addFreeTextLine, CUSTOMER_NAME, issueInvoice, pressButton } from "./document-editor";

export async function createTransmittedInvoice(account: Account, fields = {}) {
  const { customer, document } = await issueInvoice(account, fields);
  await expect.poll(async () => (await account.api.get(`/documents/${document.id}`)).status).toBe("transmitted");
  return { customer, document };
}

/** Fills in invoice Α 812 of 100.00 € plus VAT. */
export async function fillPreviousInvoice(page: Page) {
  await page.getByRole("textbox", { name: "Σειρά" }).fill("Α");
  await page.getByRole("textbox", { name: "Αριθμός" }).fill("812");
  await pressButton(page, "Ημερομηνία έκδοσης");
  await pressButton(page, "Έτοιμο");
  await page.getByRole("textbox", { name: "ΜΑΡΚ" }).fill("400001234567890");
  await pressButton(page, "Επιλογή πελάτη");
  await pressButton(page, CUSTOMER_NAME);
  await addFreeTextLine(page, "Καφές σε κόκκους", "100");
}
