import type { Page } from "@playwright/test";

import { expect, openApp, setStandInMode, test } from "../support";
import { addMember } from "../support/members";
import { COFFEE, getApprovedAmounts, getReceipts, openPayment, openRegister, tapButton } from "../support/pos";

const API_REQUESTS = "**/api/v1/**";

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Lets the next POST to `path` reach the server, and drops its reply. */
async function dropNextReply(page: Page, path: string) {
  await page.route(
    `**/api/v1${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test("acceptance 5: an offline cash sale shows a pending MARK and transmits on reconnect", async ({
  page,
  context,
  account,
}) => {
  await openRegister(page, account);
  await context.setOffline(true);

  // These are all the taps of a one-item exact-cash sale: three here and one below.
  await openPayment(page, "Μετρητά");
  await tapButton(page, "Έκδοση απόδειξης");

  await expect(page.getByText("Αναμονή ΜΑΡΚ")).toBeVisible();
  await expect(getVisibleText(page, "Εκτός σύνδεσης · 1 απόδειξη σε αναμονή")).toBeVisible();
  expect(await getReceipts(account)).toEqual([]);

  await context.setOffline(false);

  await expect(page.getByText(/^ΜΑΡΚ \d+$/)).toBeVisible();
  await expect(page.getByLabel("Κωδικός QR της απόδειξης")).toBeVisible();
  expect(await getReceipts(account)).toMatchObject([{ number: 1, status: "transmitted", gross_cents: 749 }]);
});

test("acceptance 6: a declined card shows an error, keeps the basket and issues nothing", async ({ page, account }) => {
  await openRegister(page, account);
  await setStandInMode("card", "decline");

  await openPayment(page, "Κάρτα");
  await tapButton(page, /^Χρέωση/);

  await expect(page.getByRole("alert").filter({ hasText: "Η κάρτα απορρίφθηκε" })).toBeVisible();
  await tapButton(page, "Πίσω");
  await expect(page.getByRole("button", { name: `Επεξεργασία: ${COFFEE.name}` })).toBeVisible();
  expect(await getReceipts(account)).toEqual([]);
});

test("the app restarts and sells with the server unreachable", async ({ page, account }) => {
  await openRegister(page, account);
  await page.route(API_REQUESTS, (route) => route.abort());
  await tapButton(page, new RegExp(`^${COFFEE.name},`));

  await page.reload();
  await tapButton(page, /^Καλάθι/);
  await tapButton(page, "Μετρητά");
  await tapButton(page, "Έκδοση απόδειξης");
  await expect(page.getByText("Αναμονή ΜΑΡΚ")).toBeVisible();
  await page.reload();
  await page.unroute(API_REQUESTS);

  await expect(page.getByText(/^ΜΑΡΚ \d+$/)).toBeVisible();
  expect(await getReceipts(account)).toHaveLength(1);
});

test("a cash sale whose reply is lost has one receipt", async ({ page, account }) => {
  await openRegister(page, account);
  await dropNextReply(page, "/pos/cash-sales");

  await openPayment(page, "Μετρητά");
  await tapButton(page, "Έκδοση απόδειξης");

  await expect(page.getByText(/^ΜΑΡΚ \d+$/)).toBeVisible();
  expect(await getReceipts(account)).toHaveLength(1);
});

test("a card sale whose gateway and server replies are both lost has one charge and one receipt", async ({
  page,
  account,
}) => {
  const terminalId = await openRegister(page, account);
  await setStandInMode("card", "timeout_after_approve");
  await dropNextReply(page, "/pos/card-sales");

  await openPayment(page, "Κάρτα");
  await tapButton(page, /^Χρέωση/);
  await tapButton(page, "Προβολή απόδειξης");

  await expect(page.getByText("Απόδειξη Τ1Κ 1")).toBeVisible();
  expect(await getApprovedAmounts("charges", terminalId)).toEqual([749]);
  expect(await getReceipts(account)).toHaveLength(1);
});

test("a card sale is returned to the card", async ({ page, account }) => {
  const terminalId = await openRegister(page, account);
  await openPayment(page, "Κάρτα");
  await tapButton(page, /^Χρέωση/);

  await tapButton(page, "Επιστροφή");
  await tapButton(page, "Όλα");
  await tapButton(page, /^Επιστροφή 7,49/);

  await expect(page.getByRole("heading", { name: "Επιστροφή Τ1Κ 1" })).toBeVisible();
  await expect.poll(() => getReceipts(account)).toMatchObject([{ document_type: "11.4", status: "transmitted" }, {}]);
  expect(await getApprovedAmounts("refunds", terminalId)).toEqual([749]);
});

test("a price label is charged its printed amount once the company has chosen price labels", async ({
  page,
  account,
}) => {
  await account.api.post("/products", {
    code: "220",
    name: "Φέτα",
    unit: 2,
    vat_category: 2,
    retail_price_cents: 1290,
  });
  await account.api.put("/pos/scale-settings", { price_label_prefixes: [21] });
  await openApp(page, account, "/pos");
  await expect(page.getByText("Φέτα")).toBeVisible();

  await page.getByRole("searchbox").pressSequentially("2100220003459\n");
  await tapButton(page, /^Καλάθι/);
  await tapButton(page, "Μετρητά");
  await tapButton(page, "Έκδοση απόδειξης");

  await expect.poll(() => getReceipts(account)).toMatchObject([{ gross_cents: 345, status: "transmitted" }]);
});

test("search finds a product by a word inside its name", async ({ page, account }) => {
  await openRegister(page, account);

  await page.getByRole("searchbox").fill("φιλτρου");

  await expect(page.getByRole("button", { name: new RegExp(`^${COFFEE.name},`) })).toBeVisible();
});

test("scrolling the search results reaches those past the first screenful", async ({ page, account }) => {
  for (let number = 10; number < 50; number += 1) {
    await account.api.post("/products", { ...COFFEE, code: String(number), name: `Καφές ${number}` });
  }
  await openApp(page, account, "/pos");
  await page.getByRole("searchbox").fill("καφ");
  await page.getByRole("button", { name: /^Καφές 10,/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole("button", { name: /^Καφές 49,/ })).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});

test("a keyboard scanner adds one barcode after another", async ({ page, account }) => {
  await openRegister(page, account);

  await page.getByRole("searchbox").pressSequentially(`${COFFEE.code}\n`.repeat(3), { delay: 10 });

  await expect(page.getByText("3 είδη")).toBeVisible();
});

test("a cashier opens on the POS, works a shift and counts the drawer", async ({ page, account }) => {
  await account.api.post("/products", COFFEE);
  await openApp(page, await addMember(account, "cashier"));
  await openPayment(page, "Μετρητά");
  await tapButton(page, "Έκδοση απόδειξης");
  await tapButton(page, "Νέα πώληση");

  await tapButton(page, "Περισσότερες ενέργειες");
  await tapButton(page, "Βάρδια");
  await tapButton(page, "Αρχικά μετρητά");
  await page.getByRole("textbox", { name: "Ποσό" }).fill("50");
  await tapButton(page, "Επιβεβαίωση");
  await expect(page.getByLabel(/^Αναμενόμενα μετρητά: 57,49/)).toBeVisible();
  await tapButton(page, "Κλείσιμο βάρδιας");
  await page.getByRole("textbox", { name: "Καταμέτρηση" }).fill("57");
  await tapButton(page, "Επιβεβαίωση");

  await expect(page.getByLabel(/^Διαφορά: −0,49/)).toBeVisible();
});
