import { readFile } from "node:fs/promises";

import { createCompanyAccount, expect, openApp, setStandInMode, test } from "../support";
import { pressButton } from "../support/document-editor";
import { addMember } from "../support/members";
import { createCustomer, issueSale } from "../support/reports";

test("the dashboard follows a new sale without a reload", async ({ page, account }) => {
  await openApp(page, account);
  await expect(page.getByText("1 από 4 βήματα έτοιμα")).toBeVisible();

  await issueSale(account, (await createCustomer(account, "Καφέ Ακρόπολη")).id, 15_000);

  await expect(page.getByText("Πωλήσεις σήμερα με ΦΠΑ · 150,00 € καθαρά")).toBeVisible();
  await expect(page.getByRole("button", { name: /^ΦΠΑ τριμήνου/ })).toContainText("36,00 €");
  await expect(page.getByText("βήματα έτοιμα")).toBeHidden();
});

test("the VAT figure leads to its documents and their CSV file", async ({ page, account }) => {
  await issueSale(account, (await createCustomer(account, "=1+1")).id, 15_000);
  await openApp(page, account);

  await pressButton(page, /^ΦΠΑ τριμήνου/);
  await expect(page.getByLabel("333 · Εκροές 24%, φόρος: 36,00\u00a0€")).toBeVisible();
  await pressButton(page, /^ΦΠΑ 24%/);
  await expect(page.getByRole("button", { name: /^=1\+1/ })).toContainText("ΦΠΑ 36,00 €");
  const downloadPromise = page.waitForEvent("download");
  await pressButton(page, "Εξαγωγή CSV");

  const csvText = await readFile(await (await downloadPromise).path(), "utf8");
  expect(csvText).toMatch(/^\ufeffΗμερομηνία;.*\r\n.*;'=1\+1;.*;150,00;36,00;186,00;/);
});

test("retry all sends what waited for the provider", async ({ page, account }) => {
  await setStandInMode("provider", "offline");
  await issueSale(account, (await createCustomer(account, "Καφέ Ακρόπολη")).id, 1_000);
  await openApp(page, account, "/transmissions");
  await expect(page.getByText("Ο πάροχος δεν απάντησε.")).toBeVisible();

  await setStandInMode("provider", "accept");
  await pressButton(page, "Επανάληψη όλων τώρα");

  await expect(page.getByText("Όλα έχουν διαβιβαστεί")).toBeVisible();
});

test("an accountant opens a client from the overview and locks its period", async ({ page, account }) => {
  const accountant = await addMember(account, "accountant");
  const client = await createCompanyAccount({ name: "Φούρνος Αφοί Γεωργίου" });
  const invitation = await client.api.post("/invitations", { email: accountant.user.email, role: "accountant" });
  await accountant.api.post(`/received-invitations/${invitation.id}/accept`);
  await issueSale(client, (await createCustomer(client, "Καφέ Ακρόπολη")).id, 10_000);
  await openApp(page, accountant, "/overview");

  await pressButton(page, /^Φούρνος Αφοί Γεωργίου\s*24,00/);
  await expect(page.getByRole("heading", { name: "Φούρνος Αφοί Γεωργίου" })).toBeVisible();
  await page.getByRole("button", { name: "Αναφορές" }).first().click();
  await pressButton(page, /^Κλείδωμα περιόδου/);
  await pressButton(page, /^Κλείδωμα$/);

  await expect(page.getByText("Η περίοδος κλειδώθηκε")).toBeVisible();
  expect((await client.api.get("/company")).lock_date).not.toBeNull();
});
