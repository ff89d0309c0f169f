import { expect, test } from "../support";
import { expectText } from "../support/catalog";
import { fillProof } from "../support/delivery";
import { chooseCustomerAndProduct, pressButton } from "../support/document-editor";
import { tapButton } from "../support/pos";
import { askQuestion } from "../support/reports";
import { openTab, openTrial } from "../support/trial";

const SAMPLE_TEXT_BY_MODULE = {
  Παραστατικά: /^ΧΘΕΣ$/,
  Ταμείο: "Κουλούρι",
  Διακίνηση: "Ακτή Μιαούλη",
  Επαφές: "ΑΦΜ 700000176",
  Είδη: "B-230 · Γαλακτοκομικά",
  Τιμοκατάλογοι: "3 ειδικές τιμές",
  Αποθήκη: "σε διακίνηση",
  Πληρωμές: /^Ληξιπρόθεσμα$/,
  Τράπεζες: /GR\d\d/,
  Αναφορές: "Ε3",
  Διαβιβάσεις: /διαβιβ/,
  Βοηθός: "Ποιος μου χρωστά;",
  Ρυθμίσεις: "Ιστορικό ενεργειών",
};

test("the trial opens every module with no network request", async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  const requestedUrls = await openTrial(page);
  await expectText(page, "Απαιτήσεις");

  for (const [moduleName, sampleText] of Object.entries(SAMPLE_TEXT_BY_MODULE)) {
    await openTab(page, moduleName);
    await expect.soft(page.getByText(sampleText).filter({ visible: true }).first(), moduleName).toBeVisible();
  }

  expect(requestedUrls).toEqual([]);
});

test("stock follows the visitor's invoice, sale and delivery", async ({ page }) => {
  const requestedUrls = await openTrial(page);

  await pressButton(page, "Νέο τιμολόγιο");
  await chooseCustomerAndProduct(page);
  await pressButton(page, /^Έκδοση$/);
  await expect(page.getByRole("button", { name: "Κοινοποίηση" })).toBeVisible();

  await page.goto("/pos");
  await tapButton(page, "Καφές");
  await tapButton(page, /^Καφές φίλτρου,/);
  await tapButton(page, /^Καλάθι/);
  await tapButton(page, "Μετρητά");
  await tapButton(page, "Έκδοση απόδειξης");
  await expectText(page, "Νέα πώληση");

  await page.goto("/deliveries");
  await pressButton(page, /Καφέ Ακρόπολη/);
  await tapButton(page, "Περισσότερες ενέργειες");
  await tapButton(page, "Παράδοση");
  await fillProof(page, "Άννα Σταύρου");
  await pressButton(page, "Ολοκλήρωση παράδοσης");
  await expectText(page, "Άννα Σταύρου");
  await expect(page.getByRole("img", { name: /Φωτογραφία/ })).toBeVisible();

  await page.goto("/assistant");
  await askQuestion(page, "Απόθεμα του 3050");

  // 60 at first, less 6 on the delivery note, 1 invoiced and 1 sold.
  await expectText(page, /έχει απόθεμα 52\sτεμ/);
  expect(requestedUrls).toEqual([]);
});

test("a disabled action offers sign-in, which deletes the trial's data", async ({ page }) => {
  await openTrial(page);
  await page.goto("/settings/plan");
  await pressButton(page, "Αναβάθμιση σε Επιχειρηματικό");

  await page.getByRole("alertdialog").getByRole("button", { name: "Σύνδεση" }).click();

  await expect(page.getByRole("button", { name: "Δωρεάν δοκιμή" })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/trial|Ελιά|4000-9000/);
});
