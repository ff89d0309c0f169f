import { readFile } from "node:fs/promises";

import { endOfQuarter, format, subQuarters } from "date-fns";

import { createCompanyAccount, expect, openApp, setStandInMode, test } from "../support";
import { pressButton } from "../support/document-editor";
import { addMember } from "../support/members";
import { createCustomer, issueSale, recordEuPurchase } from "../support/reports";

function getPreviousQuarterEnd(): string {
  return format(endOfQuarter(subQuarters(new Date(), 1)), "yyyy-MM-dd");
}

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

test("an accountant closes a client's quarter from the overview", async ({ page, account }) => {
  const accountant = await addMember(account, "accountant");
  const client = await createCompanyAccount({ name: "Φούρνος Αφοί Γεωργίου" });
  const invitation = await client.api.post("/invitations", { email: accountant.user.email, role: "accountant" });
  await accountant.api.post(`/received-invitations/${invitation.id}/accept`);
  const quarterEnd = getPreviousQuarterEnd();
  await recordEuPurchase(client, 10_000, quarterEnd);
  await openApp(page, accountant, "/overview");

  await test.step("open the previous quarter's VAT", async () => {
    await pressButton(page, /Προηγούμενη/);
    await pressButton(page, /^Φούρνος Αφοί Γεωργίου/);
    await pressButton(page, /ΦΠΑ περιόδου$/);
    await expect(page.getByLabel("364 · Ενδοκοινοτικές αποκτήσεις αγαθών: 100,00\u00a0€")).toBeVisible();
  });

  await test.step("lock the quarter", async () => {
    await pressButton(page, /Κλείδωμα περιόδου/);
    await pressButton(page, /^Κλείδωμα$/);
    await expect(page.getByText("Η περίοδος είναι κλειδωμένη")).toBeVisible();
    expect((await client.api.get("/company")).lock_date).toBe(quarterEnd);
  });

  await test.step("return to the same quarter of the overview", async () => {
    await pressButton(page, "Πίσω");
    await expect(page.getByRole("button", { name: /^Φούρνος Αφοί Γεωργίου.*Κλειδωμένη έως/ })).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`dateTo=${quarterEnd}`));
  });
});
