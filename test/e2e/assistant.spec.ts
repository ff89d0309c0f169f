import { UNGROUNDED_AMOUNT } from "../model-fake/app";
import { type Account, expect, openApp, setStandInMode, test } from "../support";
import { pressButton } from "../support/document-editor";
import { askQuestion, createCustomer, issueSale } from "../support/reports";

const QUESTION = "what did I sell this month?";
const SALES_SENTENCE = "πουλήσατε 186,00 € με ΦΠΑ (150,00 € χωρίς ΦΠΑ).";
const MODEL_OPENING = "Κοίταξα τα στοιχεία σας.";
const NET_FACT = "Καθαρή αξία: 150,00\u00a0€";

async function sellGoods(account: Account) {
  const customer = await createCustomer(account, "Παπαδόπουλος Α.Ε.");
  await issueSale(account, customer.id, 15_000);
}

test("acceptance 10: the assistant answers 150 € in Greek and links to its source", async ({ page, account }) => {
  await sellGoods(account);
  await openApp(page, account, "/assistant");

  await askQuestion(page, QUESTION);

  await expect(page.getByText(MODEL_OPENING)).toContainText(SALES_SENTENCE);
  await expect(page.getByLabel(NET_FACT)).toBeVisible();
  await page.getByRole("link", { name: "Αναφορά πωλήσεων" }).click();
  await expect(page.getByText("Με ΦΠΑ 186,00 € · 1 παραστατικό")).toBeVisible();
});

test("an empty company gets no data", async ({ page, account }) => {
  await openApp(page, account, "/assistant");

  await pressButton(page, "Τι πούλησα αυτόν τον μήνα;");

  await expect(page.getByText("Δεν υπάρχουν δεδομένα.")).toBeVisible();
});

test("an unreachable model leaves the figures visible, and retry words them", async ({ page, account }) => {
  await sellGoods(account);
  await setStandInMode("model", "offline");
  await openApp(page, account, "/assistant");

  await askQuestion(page, QUESTION);
  await expect(page.getByText("Ο βοηθός δεν είναι διαθέσιμος")).toBeVisible();
  await expect(page.getByLabel(NET_FACT)).toBeVisible();

  await setStandInMode("model", "answer");
  await pressButton(page, "Δοκιμάστε ξανά");
  await expect(page.getByText(SALES_SENTENCE)).toBeVisible();
  await expect(page.getByText("Ο βοηθός δεν είναι διαθέσιμος")).toBeHidden();
});

test("a reply with an invented number is replaced", async ({ page, account }) => {
  await sellGoods(account);
  await setStandInMode("model", "ungrounded_numbers");
  await openApp(page, account, "/assistant");

  await askQuestion(page, QUESTION);

  await expect(page.getByText(SALES_SENTENCE)).not.toContainText(MODEL_OPENING);
  await expect(page.getByText(UNGROUNDED_AMOUNT)).toBeHidden();
});
