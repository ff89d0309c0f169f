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

/** Records a purchase of goods from a German supplier, without VAT. */
export async function recordEuPurchase({ api }: Account, netCents: number, issueDate: string) {
  const supplier = await api.post("/contacts", {
    kind: "supplier",
    name: "Müller GmbH",
    country: "DE",
    tax_id: "136695976",
    address: ADDRESS,
  });
  const draft = await api.post("/documents", {
    document_type: "purchase",
    contact_id: supplier.id,
    external_number: "RE-7",
    issue_date: issueDate,
    payment_method: "credit",
    lines: [
      { description: "Εμπορεύματα", quantity: "1", unit_price_cents: netCents, vat_category: 7, exemption_code: 14 },
    ],
  });
  return api.post(`/documents/${draft.id}/issue`);
}

export async function askQuestion(page: Page, text: string) {
  await page.getByRole("textbox", { name: "Ερώτηση" }).fill(text);
  await page.getByRole("button", { name: "Αποστολή", exact: true }).click();
}
