import { captureScreen, expect, openApp, signInToDemo, test } from "../support";
import { CONTACTS_CSV, expectText, fillField, fillSearch, pickFile, PRODUCTS_CSV } from "../support/catalog";
import { pressButton } from "../support/document-editor";

test("contacts", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/contacts");
  await expectText(page, "Καφέ Ακρόπολη");
  await captureScreen(page, "contacts-list");

  await pressButton(page, /Ταβέρνα Το Λιμάνι/);
  await expectText(page, "Εστίαση και ξενοδοχεία");
  await captureScreen(page, "contacts-detail");

  await pressButton(page, "Επεξεργασία");
  await fillField(page, "ΑΦΜ", "123456789");
  await pressButton(page, "Αποθήκευση");
  await expectText(page, "Ο ΑΦΜ δεν είναι έγκυρος");
  await captureScreen(page, "contacts-form");
});

test("products", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/products");
  await expectText(page, "Γάλα φρέσκο 1L");
  await captureScreen(page, "products-list");

  await page.setViewportSize({ width: 1180, height: 820 });
  await fillSearch(page, "ελαιολαδο");
  await pressButton(page, /Ελαιόλαδο 5L/);
  await expectText(page, "Κεντρική αποθήκη");
  await captureScreen(page, "products-list-selected");

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByText("Κεντρική αποθήκη")).toHaveCount(0);
  await pressButton(page, /Ελαιόλαδο 5L/);
  await expectText(page, "Κεντρική αποθήκη");
  await captureScreen(page, "products-detail");

  await pressButton(page, "Όλες οι κινήσεις");
  await expectText(page, "Όλες οι αποθήκες");
  await captureScreen(page, "products-movements");

  await page.goto("/products/new");
  await fillField(page, "Τιμή χωρίς ΦΠΑ", "10");
  await page.getByRole("switch").click();
  await captureScreen(page, "products-form");
});

test("price lists", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/price-lists");
  await expectText(page, "5 ειδικές τιμές");
  await captureScreen(page, "price-lists");

  await pressButton(page, /Εστίαση και ξενοδοχεία/);
  await expectText(page, "Φέτα ΠΟΠ");
  await captureScreen(page, "price-lists-detail");

  await pressButton(page, /^Ισχύει για/);
  await expectText(page, "Ταβέρνα Το Λιμάνι");
  await captureScreen(page, "price-lists-contacts");

  await pressButton(page, "Κλείσιμο");
  await pressButton(page, "Προσθήκη τιμής");
  await expectText(page, "Γάλα φρέσκο 1L");
  await captureScreen(page, "products-picker");
});

test("warehouse", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/warehouse");
  await expectText(page, "Γάλα φρέσκο 1L");
  await captureScreen(page, "warehouse-stock");

  await pressButton(page, "Νέα κίνηση");
  await pressButton(page, /^Απογραφή/);
  await pressButton(page, "Προσθήκη είδους");
  await pressButton(page, /Γάλα φρέσκο 1L/);
  await fillField(page, "Γάλα φρέσκο 1L", "120");
  await expectText(page, "Διαφορά");
  await captureScreen(page, "warehouse-count");

  await page.goto("/warehouse/movements");
  await expectText(page, "Κατάστημα");
  await captureScreen(page, "warehouse-movements");

  await page.goto("/warehouse/locations");
  await expectText(page, "Προεπιλογή");
  await captureScreen(page, "warehouse-locations");
});

test("search", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/search");
  await expectText(page, "Βρείτε οτιδήποτε");
  await captureScreen(page, "search-prompt");

  await fillSearch(page, "καφε");
  await expectText(page, "Καφές φίλτρου");
  await captureScreen(page, "search-results");
});

test("imports", async ({ page, account }) => {
  await openApp(page, account, "/imports/contacts");
  await expectText(page, "Φέρτε τις επαφές σας");
  await captureScreen(page, "imports-prompt");

  await pickFile(page, "Πελάτες 2026.csv", Buffer.from(CONTACTS_CSV.replace("700000011", "123456789")));
  await expectText(page, "1 σφάλμα στο αρχείο");
  await captureScreen(page, "imports-errors");

  await page.goto("/imports/products");
  await pickFile(page, "Είδη.csv", Buffer.from(PRODUCTS_CSV));
  await expectText(page, "Νέες εγγραφές");
  await captureScreen(page, "imports-preview");

  await pressButton(page, /^Εισαγωγή$/);
  await expectText(page, "Η εισαγωγή ολοκληρώθηκε");
  await captureScreen(page, "imports-done");
});

test("catalogue states", async ({ page, account }) => {
  await openApp(page, account, "/contacts");
  await expectText(page, "Καμία επαφή ακόμη");
  await captureScreen(page, "contacts-empty");

  await page.route("**/api/v1/products?*", () => undefined);
  await page.goto("/products");
  await expect(page.getByRole("progressbar", { name: "Φόρτωση" }).first()).toBeVisible();
  await captureScreen(page, "products-loading");

  await page.goto(`/contacts/${account.user.id}`);
  await expectText(page, "δεν βρέθηκε");
  await captureScreen(page, "contacts-error");
});
