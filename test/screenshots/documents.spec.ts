import { captureScreen, expect, openApp, setStandInMode, signInToDemo, test } from "../support";
import {
  addFreeTextLine,
  chooseCustomerAndProduct,
  chooseOption,
  createCustomerAndProduct,
  expectStatus,
  issueInvoice,
  pressButton,
  PRODUCT_NAME,
} from "../support/document-editor";
import { getPdfPage } from "../support/pdf";

test("document list", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/documents");
  await expectStatus(page, "Διαβιβάστηκε");
  await captureScreen(page, "documents-list");

  await pressButton(page, "Περίοδος");
  await captureScreen(page, "documents-period");
  await pressButton(page, "Κλείσιμο");

  await page.setViewportSize({ width: 1180, height: 820 });
  await page
    .getByRole("button", { name: /Τιμολόγιο.*Διαβιβάστηκε/ })
    .first()
    .click();
  await expect(page.getByRole("button", { name: "Κοινοποίηση" })).toBeVisible();
  await captureScreen(page, "documents-list-selected");
});

test("document list states", async ({ page, account }) => {
  await openApp(page, account, "/documents");
  await expect(page.getByText("Δεν έχετε παραστατικά ακόμη")).toBeVisible();
  await captureScreen(page, "documents-empty");

  await page.route("**/api/v1/documents?*status=failed*", () => undefined);
  await openApp(page, account, "/documents?status=failed");
  await expect(page.getByRole("progressbar", { name: "Φόρτωση" }).first()).toBeVisible();
  await captureScreen(page, "documents-loading");

  await page.route("**/api/v1/documents?*status=queued*", (route) => route.abort());
  await openApp(page, account, "/documents?status=queued");
  await expect(page.getByRole("button", { name: "Δοκιμάστε ξανά" })).toBeVisible();
  await captureScreen(page, "documents-error");
});

test("document editor", async ({ page, account }) => {
  await createCustomerAndProduct(account);
  await openApp(page, account, "/documents/new");
  await pressButton(page, "Έκδοση");
  await expect(page.getByRole("alert").first()).toBeVisible();
  await captureScreen(page, "documents-editor-errors");

  await pressButton(page, "Τύπος παραστατικού");
  await captureScreen(page, "documents-type-picker");
  await page.getByRole("radio", { name: /^Τιμολόγιο υπηρεσιών$/ }).click();
  await chooseCustomerAndProduct(page);
  await addFreeTextLine(page, "Μελέτη εγκατάστασης", "800");
  await pressButton(page, "Λοιποί φόροι");
  await chooseOption(page, "Κατηγορία", /Αμοιβές.*20%/);
  await captureScreen(page, "documents-tax");
  await pressButton(page, "Έτοιμο");
  await expect(page.getByText("Αποθηκεύτηκε")).toBeVisible();
  await captureScreen(page, "documents-editor");

  await pressButton(page, PRODUCT_NAME);
  await captureScreen(page, "documents-line");
});

test("transmitted document and its PDF", async ({ page, account }) => {
  const { document } = await issueInvoice(account);
  await openApp(page, account, `/documents/${document.id}`);
  await expectStatus(page, "Διαβιβάστηκε");
  await captureScreen(page, "documents-view");

  await pressButton(page, "Περισσότερες ενέργειες");
  await captureScreen(page, "documents-actions");
  await pressButton(page, "Ακύρωση παραστατικού");
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await captureScreen(page, "documents-cancel");
  await pressButton(page, "Διατήρηση");

  await pressButton(page, "PDF");
  await expect(getPdfPage(page)).toBeVisible();
  await captureScreen(page, "documents-pdf");
});

for (const [mode, title] of [
  ["reject", "Ο πάροχος απέρριψε το παραστατικό"],
  ["offline", "Ο πάροχος δεν απαντά"],
]) {
  test(`document with the provider in mode ${mode}`, async ({ page, account }) => {
    await setStandInMode("provider", mode);
    const { document } = await issueInvoice(account);
    await openApp(page, account, `/documents/${document.id}`);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `documents-provider-${mode}`);
  });
}
