import type { Page } from "@playwright/test";

import {
  ADDRESS,
  createEmail,
  createTaxId,
  expect,
  openApp,
  receiveSignInCode,
  setStandInMode,
  test,
} from "../support";
import {
  addFreeTextLine,
  chooseCustomerAndProduct,
  chooseOption,
  createCustomerAndProduct,
  CUSTOMER_NAME,
  expectAmount,
  expectStatus,
  issueInvoice,
  pressButton,
  PRODUCT_NAME,
} from "../support/document-editor";
import { extractPdfText, readPdfPageImage } from "../support/pdf";
import { decodeQrCode } from "../support/qr-code";

async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole("textbox", { name, exact: true }).first().fill(value);
  }
}

async function signUpWithCompanyAndProvider(page: Page) {
  const email = createEmail();
  await page.goto("/");
  await fillFields(page, { Email: email });
  const code = await receiveSignInCode(email, () => pressButton(page, "Αποστολή κωδικού"));
  await page.getByLabel("Κωδικός σύνδεσης").fill(code);

  await pressButton(page, "Νέα εταιρεία");
  await fillFields(page, { ΑΦΜ: createTaxId(), Επωνυμία: "Παντοπωλείο Ελιά" });
  await chooseOption(page, "ΔΟΥ", "Α' Αθηνών");
  await fillFields(page, { Οδός: "Ερμού", Αριθμός: "12", "Τ.Κ.": "10563", Πόλη: "Αθήνα" });
  await pressButton(page, "Δημιουργία εταιρείας");

  await page.getByRole("tab", { name: "Μενού" }).click();
  await page.getByText("Λογαριασμός, εταιρεία και εμφάνιση").click();
  await pressButton(page, "Πάροχος");
  await page.getByLabel("Όνομα χρήστη").fill("test");
  await page.getByLabel("Κλειδί συνδρομής").fill("test-key");
  await pressButton(page, "Αποθήκευση");
  await expect(page.getByText("Αποθηκεύτηκε")).toBeVisible();
}

test("acceptance 2: an invoice of three units shows its totals and takes number 1", async ({ page, account }) => {
  await createCustomerAndProduct(account);
  await openApp(page, account, "/documents/new?type=1.1");

  await chooseCustomerAndProduct(page);
  await pressButton(page, PRODUCT_NAME);
  await fillFields(page, { Ποσότητα: "3" });
  await pressButton(page, "Έτοιμο");
  await expectAmount(page, "Πληρωτέο", "37,20");
  await pressButton(page, "Έκδοση");

  await expect(page.getByRole("heading", { name: "ΤΠ 1" })).toBeVisible();
  await expectAmount(page, "Καθαρή αξία", "30,00");
  await expectAmount(page, "ΦΠΑ 24%", "7,20");
  await expectAmount(page, "Σύνολο", "37,20");
});

test("acceptance 3: a new user's first invoice is transmitted, and its PDF has the MARK and QR", async ({ page }) => {
  await signUpWithCompanyAndProvider(page);
  await page.goto("/documents");
  await pressButton(page, "Νέο παραστατικό");

  await pressButton(page, "Επιλογή πελάτη");
  await pressButton(page, /^Νέα επαφή/);
  await fillFields(page, { Επωνυμία: CUSTOMER_NAME, ΑΦΜ: createTaxId() });
  await pressButton(page, "Αποθήκευση");
  await pressButton(page, "Προσθήκη γραμμής");
  await pressButton(page, "Νέο είδος");
  await fillFields(page, { Όνομα: PRODUCT_NAME, "Τιμή χωρίς ΦΠΑ": "10" });
  await pressButton(page, "Αποθήκευση");
  await expectAmount(page, "Πληρωτέο", "12,40");
  await pressButton(page, "Έκδοση");

  await expectStatus(page, "Διαβιβάστηκε");
  const mark = await page.getByText(/^4\d{14}$/).innerText();
  const pdfResponse = page.waitForResponse(
    (response) => response.url().endsWith("/pdf") && response.request().method() === "GET",
  );
  await pressButton(page, /^PDF$/);

  expect(await extractPdfText(await (await pdfResponse).body())).toContain(mark);
  await expect(async () => expect(await decodeQrCode(await readPdfPageImage(page))).toMatch(/^http/)).toPass();
});

test("acceptance 4: a rejected invoice shows the message, and is transmitted once fixed", async ({ page, account }) => {
  await createCustomerAndProduct(account);
  await setStandInMode("provider", "reject");
  await openApp(page, account, "/documents/new?type=1.1");
  await chooseCustomerAndProduct(page);
  await pressButton(page, "Έκδοση");

  await expectStatus(page, "Απορρίφθηκε");
  await pressButton(page, "Το μήνυμα του παρόχου");
  await expect(page.getByRole("alert").getByText("is not allowed for this <invoiceType>")).toBeVisible();

  await pressButton(page, "Διόρθωση και επανυποβολή");
  await pressButton(page, PRODUCT_NAME);
  await pressButton(page, "Χαρακτηρισμός Ε3");
  await chooseOption(page, "Κατηγορία", "Πώληση Προϊόντων");
  await pressButton(page, "Έτοιμο");
  await pressButton(page, /^Επανυποβολή/);

  await expectStatus(page, "Διαβιβάστηκε");
  await expect(page.getByRole("heading", { name: "ΤΠ 1", exact: true })).toBeVisible();
});

test("a one-line invoice to a known customer takes six taps from the dashboard", async ({ page, account }) => {
  await issueInvoice(account);
  await openApp(page, account);
  const buttonNames = ["Νέο τιμολόγιο", "Επιλογή πελάτη", CUSTOMER_NAME, "Προσθήκη γραμμής", PRODUCT_NAME, "Έκδοση"];

  for (const name of buttonNames) await pressButton(page, name);

  await expect(page.getByRole("heading", { name: "ΤΠ 2" })).toBeVisible();
});

test("a service invoice with withholding is transmitted with its payable amount", async ({ page, account }) => {
  await createCustomerAndProduct(account);
  await openApp(page, account, "/documents/new");

  await chooseOption(page, "Τύπος παραστατικού", /^Τιμολόγιο υπηρεσιών$/);
  await pressButton(page, "Επιλογή πελάτη");
  await pressButton(page, CUSTOMER_NAME);
  await addFreeTextLine(page, "Μελέτη εγκατάστασης", "2000");
  await pressButton(page, "Λοιποί φόροι");
  await chooseOption(page, "Κατηγορία", /Αμοιβές.*20%/);
  await pressButton(page, "Έτοιμο");
  await expectAmount(page, "Πληρωτέο", "2.080,00");
  await pressButton(page, "Έκδοση");

  await expectStatus(page, "Διαβιβάστηκε");
  await expectAmount(page, "Παρακράτηση 20%", "−400,00");
  await expectAmount(page, "Σύνολο", "2.080,00");
});

test("a supplier's invoice is recorded, and its number is refused a second time", async ({ page, account }) => {
  await account.api.post("/contacts", {
    kind: "supplier",
    name: "Δέλτα Τρόφιμα",
    tax_id: createTaxId(),
    address: ADDRESS,
  });
  async function recordPurchase() {
    await openApp(page, account, "/documents/new?type=purchase");
    await pressButton(page, "Επιλογή προμηθευτή");
    await pressButton(page, "Δέλτα Τρόφιμα");
    await fillFields(page, { "Αρ. παραστατικού": "Α-512" });
    await addFreeTextLine(page, "Αναλώσιμα", "100");
    await pressButton(page, "Καταχώριση");
  }

  await recordPurchase();
  await expectStatus(page, "Καταχωρίστηκε");
  await recordPurchase();

  await expect(page.getByRole("alert").filter({ hasText: "ήδη" }).first()).toBeVisible();
});
