import type { Page } from "@playwright/test";

import { type Account, ADDRESS, createTaxId } from "./accounts";

export async function createCustomer({ api }: Account, name: string) {
  return api.post("/contacts", { kind: "customer", name, tax_id: createTaxId(), address: ADDRESS });
}

/** Issues a 1.1 invoice on credit, of one line at 24% VAT. */
export async function issueSale({ api }: Account, contactId: string, netCents: number) {
  const draft = await api.post("/documents", {
    document_type: "1.1",
    contact_id: contactId,
    payment_method: "credit",
    lines: [{ description: "Εμπορεύματα", quantity: "1", unit_price_cents: netCents, vat_category: 1 }],
  });
  return api.post(`/documents/${draft.id}/issue`);
}

export async function askQuestion(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Ερώτηση" }).fill(text);
  await page.getByRole("button", { name: "Αποστολή", exact: true }).click();
}
