import { expect, type Page } from "@playwright/test";

import { type Account, ADDRESS, createTaxId } from "./accounts";

export const CUSTOMER_NAME = "Καφέ Ακρόπολη";
export const PRODUCT_NAME = "Καφές φίλτρου";

/** Creates a customer and a product of 10.00 € plus 24% VAT. */
export async function createCustomerAndProduct({ api }: Account) {
  const customer = await api.post("/contacts", {
    kind: "customer",
    name: CUSTOMER_NAME,
    tax_id: createTaxId(),
    address: ADDRESS,
    email: `customer-${createTaxId()}@example.test`,
    payment_terms_days: 30,
  });
  const product = await api.post("/products", { name: PRODUCT_NAME, vat_category: 1, wholesale_price_cents: 1000 });
  return { customer, product };
}

/** Issues a 1.1 invoice of three units through the API. */
export async function issueInvoice(account: Account, fields = {}) {
  const { customer, product } = await createCustomerAndProduct(account);
  const draft = await account.api.post("/documents", {
    document_type: "1.1",
    contact_id: customer.id,
    lines: [{ product_id: product.id, quantity: "3" }],
    ...fields,
  });
  return { customer, document: await account.api.post(`/documents/${draft.id}/issue`) };
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name }).click();
}

export async function chooseOption(page: Page, fieldName: string | RegExp, optionName: string | RegExp) {
  await pressButton(page, fieldName);
  await page.getByRole("radio", { name: optionName }).first().click();
}

export async function chooseCustomerAndProduct(page: Page) {
  await pressButton(page, "Επιλογή πελάτη");
  await pressButton(page, CUSTOMER_NAME);
  await pressButton(page, "Προσθήκη γραμμής");
  await pressButton(page, PRODUCT_NAME);
}

export async function addFreeTextLine(page: Page, description: string, price: string) {
  await pressButton(page, "Προσθήκη γραμμής");
  await pressButton(page, "Ελεύθερη περιγραφή");
  await page.getByRole("textbox", { name: "Περιγραφή" }).fill(description);
  await page.getByRole("textbox", { name: /^Τιμή/ }).fill(price);
  await pressButton(page, "Έτοιμο");
}

/** `amount` is formatted, without the euro sign. */
export async function expectAmount(page: Page, label: string, amount: string) {
  await expect(page.getByRole("group", { name: `${label}: ${amount} €`, exact: true })).toBeVisible();
}

export async function expectStatus(page: Page, status: string) {
  await expect(page.getByText(status, { exact: true }).filter({ visible: true }).first()).toBeVisible();
}
