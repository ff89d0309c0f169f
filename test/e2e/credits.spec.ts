import { expect, openApp, test } from "../support";
import { createTransmittedInvoice, fillPreviousInvoice } from "../support/credits";
import {
  chooseOption,
  createCustomerAndProduct,
  expectAmount,
  expectStatus,
  issueInvoice,
  pressButton,
} from "../support/document-editor";

test("acceptance 7: a credit links to its invoice and lowers the customer's balance", async ({ page, account }) => {
  const { customer, document } = await createTransmittedInvoice(account);
  await openApp(page, account, `/documents/${document.id}`);

  await pressButton(page, /^Πιστωτικό$/);
  await pressButton(page, /^Μείωση/);
  await expectAmount(page, "Ποσό πίστωσης", "24,80");
  await pressButton(page, /^Έκδοση$/);

  await expect(page.getByRole("heading", { name: "ΠΤ 1" })).toBeVisible();
  await expectStatus(page, "Διαβιβάστηκε");
  // The settlement section also names the invoice. The linked documents follow it.
  await page.getByRole("button", { name: /ΤΠ 1/ }).last().click();
  await expect(page.getByRole("heading", { name: "ΤΠ 1" })).toBeVisible();
  await page.goto(`/contacts/${customer.id}`);
  await expect(page.getByText("12,40 €").first()).toBeVisible();
  expect((await account.api.get(`/contacts/${customer.id}`)).balance_cents).toBe(1240);
});

test("an order is invoiced in two parts, and never a third time", async ({ page, account }) => {
  const { document: order } = await issueInvoice(account, { document_type: "order" });
  await openApp(page, account, `/documents/${order.id}`);

  await pressButton(page, /^Μετατροπή$/);
  await pressButton(page, /^Μείωση/);
  await pressButton(page, "Συνέχεια");
  await pressButton(page, /^Έκδοση$/);
  await expect(page.getByRole("heading", { name: "ΤΠ 1" })).toBeVisible();
  await expectAmount(page, "Σύνολο", "24,80");

  await page.goto(`/documents/${order.id}/convert`);
  await pressButton(page, "Συνέχεια");
  await pressButton(page, /^Έκδοση$/);
  await expect(page.getByRole("heading", { name: "ΤΠ 2" })).toBeVisible();
  await expectAmount(page, "Σύνολο", "12,40");

  await page.goto(`/documents/${order.id}/convert`);
  await expect(page.getByText("Δεν απομένει κάτι για μετατροπή")).toBeVisible();
});

test("an invoice of a previous program is registered and credited", async ({ page, account }) => {
  await createCustomerAndProduct(account);
  await openApp(page, account, "/documents/previous");

  await fillPreviousInvoice(page);
  await pressButton(page, "Συνέχεια");
  await expectAmount(page, "Ποσό πίστωσης", "124,00");
  await pressButton(page, /^Έκδοση$/);

  await expect(page.getByRole("heading", { name: "ΠΤ 1" })).toBeVisible();
  await expectStatus(page, "Διαβιβάστηκε");
});

test("a new series continues the numbering of a previous program", async ({ page, account }) => {
  await openApp(page, account, "/settings/series");

  await pressButton(page, "Νέα σειρά");
  await chooseOption(page, "Τύπος παραστατικού", /^Τιμολόγιο πώλησης$/);
  await page.getByRole("textbox", { name: "Κωδικός σειράς" }).fill("Α");
  await page.getByRole("textbox", { name: "Πρώτος αριθμός" }).fill("813");
  await pressButton(page, "Αποθήκευση");
  await expect(page.getByText("Επόμενος αριθμός 813")).toBeVisible();

  expect((await issueInvoice(account)).document).toMatchObject({ series_code: "Α", number: 813 });
});
