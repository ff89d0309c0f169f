import { readFile } from "node:fs/promises";

import iconv from "iconv-lite";

import { createTaxId, expect, openApp, test } from "../support";
import { CONTACTS_CSV, expectText, fillField, fillSearch, pickFile, PRODUCTS_CSV } from "../support/catalog";
import {
  chooseCustomerAndProduct,
  chooseOption,
  createCustomerAndProduct,
  CUSTOMER_NAME,
  expectAmount,
  issueInvoice,
  pressButton,
  PRODUCT_NAME,
} from "../support/document-editor";

test("a contact with an opening balance is created, and archived because it cannot be deleted", async ({
  page,
  account,
}) => {
  await openApp(page, account, "/contacts");
  await pressButton(page, "Προσθήκη επαφής");
  await fillField(page, "Επωνυμία", "Παπαδόπουλος Α.Ε.");
  await fillField(page, "ΑΦΜ", createTaxId());
  await fillField(page, "Αρχικό υπόλοιπο", "124,50");
  await pressButton(page, "Αποθήκευση");
  await pressButton(page, /Παπαδόπουλος Α\.Ε\..*124,50/);
  await expectText(page, "Άμεση εξόφληση");

  await pressButton(page, "Περισσότερες ενέργειες");
  await pressButton(page, "Διαγραφή");
  await page.getByRole("alertdialog").getByRole("button", { name: "Διαγραφή" }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Αρχειοθέτηση" }).click();

  await expectText(page, "Η εγγραφή είναι στο αρχείο");
});

test("a product's stock follows its opening stock, a transfer and a count", async ({ page, account }) => {
  await account.api.post("/warehouses", { name: "Κατάστημα" });
  await openApp(page, account, "/products");
  await pressButton(page, "Προσθήκη είδους");
  await fillField(page, "Όνομα", "Ελαιόλαδο 5L");
  await page.getByRole("switch", { name: "Παρακολούθηση αποθέματος" }).click();
  await fillField(page, "Αρχικό απόθεμα", "14");
  await pressButton(page, "Αποθήκευση");
  await pressButton(page, /Ελαιόλαδο 5L/);

  await pressButton(page, /^Μεταφορά$/);
  await fillField(page, "Ελαιόλαδο 5L", "4");
  await pressButton(page, "Αποθήκευση");
  await pressButton(page, /^Απογραφή$/);
  await fillField(page, "Ελαιόλαδο 5L", "9");
  await expectText(page, "Στην αποθήκη: 10 · Διαφορά −1");
  await pressButton(page, "Αποθήκευση");

  await expectText(page, "Υπόλοιπο 13");
});

test("a sale past the stock is blocked with the product and its available quantity", async ({ page, account }) => {
  const { product } = await createCustomerAndProduct(account);
  await account.api.patch(`/products/${product.id}`, { track_stock: true });
  await account.api.post("/stock-movements", { kind: "receipt", lines: [{ product_id: product.id, quantity: "0.5" }] });
  await openApp(page, account, "/documents/new?type=1.1");

  await chooseCustomerAndProduct(page);
  await pressButton(page, /^Έκδοση$/);

  await expectText(page, `Το απόθεμα δεν επαρκεί για «${PRODUCT_NAME}». Διαθέσιμο: 0,5.`);
});

test("a price list's price reaches the editor when its contact is chosen", async ({ page, account }) => {
  await createCustomerAndProduct(account);
  await openApp(page, account, "/price-lists");
  await pressButton(page, "Δημιουργία τιμοκαταλόγου");
  await fillField(page, "Όνομα τιμοκαταλόγου", "Εστίαση");
  await pressButton(page, "Αποθήκευση");
  await pressButton(page, "Προσθήκη τιμής");
  await pressButton(page, PRODUCT_NAME);
  await fillField(page, "Ειδική τιμή χωρίς ΦΠΑ", "8,50");
  await pressButton(page, "Αποθήκευση");
  await expect(page.getByRole("button", { name: /8,50/ })).toBeVisible();

  await pressButton(page, "Επιλέξτε για ποιους ισχύει");
  await pressButton(page, "Προσθήκη πελάτη");
  await pressButton(page, CUSTOMER_NAME);
  await expect(page.getByRole("button", { name: `Αφαίρεση: ${CUSTOMER_NAME}` })).toBeVisible();
  await page.goto("/documents/new?type=1.1");
  await chooseCustomerAndProduct(page);

  await expectAmount(page, "Καθαρή αξία", "8,50");
});

test("one search finds contacts, products and documents without accents", async ({ page, account }) => {
  await issueInvoice(account);
  await openApp(page, account, "/search");

  await fillSearch(page, "ΚΑΦΕ");

  await expect(page.getByRole("button", { name: new RegExp(`${CUSTOMER_NAME}.*ΑΦΜ`) })).toBeVisible();
  await expect(page.getByRole("button", { name: PRODUCT_NAME })).toBeVisible();
  await expect(page.getByRole("button", { name: /Τιμολόγιο/ })).toBeVisible();
});

test("a Windows-1253 file of contacts is imported after its error is fixed, then exported", async ({
  page,
  account,
}) => {
  await openApp(page, account, "/contacts");
  await pressButton(page, "Εισαγωγή από Excel");
  await pickFile(page, "pelates.csv", iconv.encode(CONTACTS_CSV.replace("700000011", "123456789"), "win1253"));
  await expectText(page, "Γραμμή 4, στήλη «Α.Φ.Μ.»");

  await pickFile(page, "pelates.csv", iconv.encode(CONTACTS_CSV, "win1253"));
  await pressButton(page, /^Εισαγωγή$/);
  await pressButton(page, "Προβολή επαφών");
  await expect(page.getByRole("button", { name: /Παπαδόπουλος Α\.Ε\..*1\.240,50/ })).toBeVisible();

  const download = page.waitForEvent("download");
  await pressButton(page, "Περισσότερες ενέργειες");
  await pressButton(page, "Εξαγωγή CSV");
  expect(await readFile(await (await download).path(), "utf8")).toContain("Παπαδόπουλος Α.Ε.;700000011;Πελάτης");
});

test("products are imported with a column that the user maps", async ({ page, account }) => {
  await openApp(page, account, "/imports/products");
  await pickFile(page, "eidi.csv", Buffer.from(PRODUCTS_CSV));

  await chooseOption(page, "Τιμή: Δεν εισάγεται", "Τιμή με ΦΠΑ");
  await expectText(page, "44,50");
  await pressButton(page, /^Εισαγωγή$/);
  await pressButton(page, "Προβολή ειδών");

  await expect(page.getByRole("button", { name: /Φέτα ΠΟΠ.*12,90.*0010.*45,5/ })).toBeVisible();
});
