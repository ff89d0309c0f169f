import type { Page } from "@playwright/test";

import { ADDRESS, createEmail, createTaxId, expect, openApp, receiveSignInCode, signIn, test } from "../support";
import { addMember } from "../support/members";

async function signInThroughScreens(page: Page, email: string) {
  await page.getByLabel("Email").fill(email);
  const code = await receiveSignInCode(email, () => page.getByRole("button", { name: "Αποστολή κωδικού" }).click());
  await page.getByLabel("Κωδικός σύνδεσης").fill(code);
}

async function fillCompanyForm(page: Page, taxId: string, name: string) {
  await page.getByLabel("ΑΦΜ", { exact: true }).fill(taxId);
  await page.getByLabel("Επωνυμία").fill(name);
  await page.getByLabel("Οδός").fill(ADDRESS.street);
  await page.getByLabel("Αριθμός", { exact: true }).fill(ADDRESS.number);
  await page.getByLabel("Τ.Κ.").fill(ADDRESS.postal_code);
  await page.getByLabel("Πόλη").fill(ADDRESS.city);
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name }).click();
}

test("acceptance 1: a new account's company form refuses an invalid tax ID", async ({ page }) => {
  await page.goto("/");
  await signInThroughScreens(page, createEmail());
  await clickButton(page, "Νέα εταιρεία");

  await fillCompanyForm(page, "123456789", "Καφεκοπτείο Άρωμα");
  await clickButton(page, "Δημιουργία εταιρείας");

  await expect(page.getByText("Ο ΑΦΜ δεν είναι έγκυρος")).toBeVisible();
  await expect(page.getByLabel("Επωνυμία")).toHaveValue("Καφεκοπτείο Άρωμα");
});

test("a new user sets up a company with a series and connects the provider", async ({ page }) => {
  await openApp(page, await signIn());
  await clickButton(page, "Νέα εταιρεία");
  await fillCompanyForm(page, createTaxId(), "Καφεκοπτείο Άρωμα");
  await page.getByLabel("Πρώτος αριθμός").first().fill("501");
  await clickButton(page, "Δημιουργία εταιρείας");

  await page.getByRole("tab", { name: "Μενού" }).click();
  await clickButton(page, /^Ρυθμίσεις/);
  await clickButton(page, /Πάροχος myDATA.*Εκκρεμεί/);
  await page.getByLabel("Όνομα χρήστη").fill("aroma");
  await page.getByLabel("Κλειδί συνδρομής").fill("aroma-key");
  await clickButton(page, "Αποθήκευση");

  await expect(page.getByRole("button", { name: /Πάροχος myDATA.*Ενεργός/ })).toBeVisible();
  await clickButton(page, "Σειρές παραστατικών");
  await expect(page.getByText("501")).toBeVisible();
});

test("acceptance 11: a second company on the basic plan shows the upgrade prompt", async ({ page, account }) => {
  await openApp(page, account, "/companies");
  await expect(page.getByRole("button", { name: account.company!.name })).toBeVisible();

  await clickButton(page, "Νέα εταιρεία");

  await expect(page.getByRole("dialog", { name: "Χρειάζεται αναβάθμιση" })).toBeVisible();
  await clickButton(page, "Αναβάθμιση σε Επιχειρηματικό");
  await expect(page.getByRole("button", { name: "Δημιουργία εταιρείας" })).toBeVisible();
});

test("switching company shows nothing of the previous one", async ({ page, account }) => {
  await account.api.post("/contacts", { kind: "customer", name: "Πελάτης της πρώτης" });
  await account.api.put("/plan", { plan: "enterprise" });
  await account.api.post("/companies", { tax_id: createTaxId(), name: "Δεύτερη Ο.Ε.", address: ADDRESS });
  await openApp(page, account, "/menu");
  await page.getByText("Πελάτες και προμηθευτές").click();
  await expect(page.getByText("Πελάτης της πρώτης")).toBeVisible();
  await clickButton(page, "Πίσω");

  await clickButton(page, /Αλλαγή εταιρείας/);
  await clickButton(page, /Δεύτερη Ο\.Ε\./);
  await page.getByRole("tab", { name: "Μενού" }).click();
  await page.getByText("Πελάτες και προμηθευτές").click();

  await expect(page.getByText("Καμία επαφή ακόμη")).toBeVisible();
  await expect(page.getByText("Πελάτης της πρώτης")).toHaveCount(0);
});

test("an invited user accepts at sign-in and gets the role's tabs", async ({ page, account }) => {
  const email = createEmail();
  await openApp(page, account, "/settings/members");
  await clickButton(page, "Πρόσκληση χρήστη");
  await page.getByLabel("Email").fill(email);
  await page.getByRole("radio", { name: /^Οδηγός/ }).click();
  await clickButton(page, "Αποστολή πρόσκλησης");
  await expect(page.getByRole("button", { name: email })).toBeVisible();

  await page.goto("/settings");
  await clickButton(page, "Αποσύνδεση");
  await page.getByRole("alertdialog").getByRole("button", { name: "Αποσύνδεση" }).click();
  await signInThroughScreens(page, email);
  await clickButton(page, "Αποδοχή");

  await expect(page.getByRole("tab")).toHaveText([/Διακίνηση/, /Βοηθός/, /Μενού/]);
});

test("a role change and a removal reach the member's open app", async ({ page, account }) => {
  const clerk = await addMember(account, "backoffice");
  const [, member] = (await account.api.get("/members")).results;
  await openApp(page, clerk, "/menu");
  await expect(page.getByRole("tab", { name: "Ταμείο" })).toBeVisible();

  await account.api.put(`/members/${member.id}/role`, { role: "driver" });
  await expect(page.getByRole("tab", { name: "Διακίνηση" })).toBeVisible();

  await account.api.delete(`/members/${member.id}`);
  await expect(page.getByText("Καλώς ήρθατε στο Tefteri")).toBeVisible();
});

test("acceptance 12: after deleting the account, the same email starts an empty app", async ({ page, account }) => {
  const { email } = account.user;
  await openApp(page, account, "/settings");
  await clickButton(page, "Διαγραφή λογαριασμού");
  await expect(page.getByText("για πέντε χρόνια")).toBeVisible();
  await Promise.all([page.waitForEvent("download"), clickButton(page, "Φορολογικά στοιχεία σε CSV")]);
  await clickButton(page, "Δημιουργία πλήρους εξαγωγής");
  await Promise.all([page.waitForEvent("download"), clickButton(page, "Λήψη αρχείου ZIP")]);

  await page.getByLabel("Το email σας").fill(email);
  await clickButton(page, "Οριστική διαγραφή");
  await expect(page.getByRole("heading", { name: "Σύνδεση" })).toBeVisible();
  await signInThroughScreens(page, email);

  await expect(page.getByText("Καλώς ήρθατε στο Tefteri")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(account.company!.id);
});
