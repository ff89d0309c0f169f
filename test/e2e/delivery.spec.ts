import type { Page } from "@playwright/test";

import { type Account, ADDRESS, createTaxId, expect, openApp, STAND_IN_URLS, test } from "../support";
import { fillProof } from "../support/delivery";
import { addMember } from "../support/members";
import { decodeQrCode } from "../support/qr-code";

const CUSTOMER_ADDRESS = { street: "Αδριανού", number: "12", postal_code: "10555", city: "Αθήνα" };

function createCustomer({ api }: Account) {
  const fields = { kind: "customer", name: "Καφέ Ακρόπολη", country: "GR", address: CUSTOMER_ADDRESS };
  return api.post("/contacts", { ...fields, tax_id: createTaxId() });
}

/** Returns a new driver and the transmitted notes assigned to them. */
async function createRound(admin: Account, noteCount: number) {
  const driver = await addMember(admin, "driver");
  const [carrier] = await admin.api.get("/notes/carriers");
  const customer = await createCustomer(admin);
  const notes = [];
  for (let index = 0; index < noteCount; index += 1) {
    const { id } = await admin.api.post("/documents", {
      document_type: "9.3",
      contact_id: customer.id,
      lines: [{ description: "Καφές φίλτρου", quantity: "6" }],
      shipment: { vehicle_number: "ΙΚΑ-1234", driver_id: carrier.id },
    });
    await admin.api.post(`/documents/${id}/issue`);
    await expect.poll(async () => (await admin.api.get(`/notes/${id}`)).status).toBe("transmitted");
    notes.push(await admin.api.get(`/notes/${id}`));
  }
  return { driver, notes };
}

function pollNote(admin: Account, noteId: string) {
  return expect.poll(() => admin.api.get(`/notes/${noteId}`), { timeout: 20_000 });
}

async function getProviderStatus(mark: string) {
  const documents: { mark: string; delivery_status: string }[] = await (
    await fetch(`${STAND_IN_URLS.provider}/documents`)
  ).json();
  return documents.find((document) => document.mark === mark)?.delivery_status;
}

/** Only the API becomes unreachable, so that the app itself can still be reloaded. */
async function disconnectApi(page: Page) {
  await page.route("**/api/v1/**", (route) => route.abort());
  return () => page.unroute("**/api/v1/**");
}

test("one group QR lists all three assigned notes", async ({ page, account }) => {
  const { driver, notes } = await createRound(account, 3);
  await openApp(page, driver);

  await page.getByRole("button", { name: "Επιλογή όλων" }).click();
  await page.getByRole("button", { name: "Ομαδικό QR (3)" }).click();
  const url = await decodeQrCode(await page.getByRole("img", { name: "Κωδικός QR των δελτίων" }).screenshot());

  await page.goto(url!);
  for (const note of notes) {
    await expect(page.getByRole("row", { name: note.label })).toContainText(note.mark);
  }
});

test("a refused camera permission shows the prompt and leaves the note in transit", async ({ page, account }) => {
  const { driver, notes } = await createRound(account, 1);
  await page.addInitScript(() => localStorage.setItem("dev.camera-permission", "denied"));
  await openApp(page, driver);

  await page.getByRole("button", { name: "Παράδοση ΔΑ 1" }).click();
  await expect(page.getByText("Χρειάζεται πρόσβαση στην κάμερα")).toBeVisible();
  await expect(page.getByRole("button", { name: "Άνοιγμα ρυθμίσεων" })).toBeVisible();
  await page.getByRole("button", { name: "Ολοκλήρωση παράδοσης" }).click();

  await expect(page.getByText("Τραβήξτε μια φωτογραφία της παράδοσης.")).toBeVisible();
  await pollNote(account, notes[0].id).toMatchObject({ delivery_status: "in_transit", outcomes: [] });
});

test("a proof taken offline survives a restart and arrives once", async ({ page, account }) => {
  const { driver, notes } = await createRound(account, 1);
  await openApp(page, driver);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(notes[0].mark);
  const reconnectApi = await disconnectApi(page);

  await page.getByRole("button", { name: "Παράδοση ΔΑ 1" }).click();
  await fillProof(page, "Άννα Σταύρου");
  await page.getByRole("button", { name: "Ολοκλήρωση παράδοσης" }).click();
  await expect(page.getByText("Η παράδοση καταχωρίστηκε")).toBeVisible();
  await expect(page).toHaveURL(/\/deliveries$/);
  await page.reload();
  await expect(page.getByText("Στη συσκευή")).toBeVisible();
  await reconnectApi();

  await pollNote(account, notes[0].id).toMatchObject({
    delivery_status: "delivered",
    outcomes: [{ receiver_name: "Άννα Σταύρου" }],
  });
  await expect(page.getByText("Στη συσκευή")).toBeHidden();
  await expect.poll(() => getProviderStatus(notes[0].mark)).toBe("DeliveredByCarrier");
});

test("a refusal is reported to the provider as a completed return", async ({ page, account }) => {
  const { driver, notes } = await createRound(account, 1);
  await openApp(page, driver, `/notes/${notes[0].id}/deliver`);

  await page.getByRole("button", { name: "Μη παράδοση" }).click();
  await page.getByRole("button", { name: "Ο παραλήπτης έλειπε" }).click();
  await page.getByRole("button", { name: "Καταχώριση μη παράδοσης" }).click();

  await pollNote(account, notes[0].id).toMatchObject({ delivery_status: "refused" });
  await expect.poll(() => getProviderStatus(notes[0].mark)).toBe("Completed");
});

test("a note that the office issues reaches the driver's open list", async ({ page, browser, account }) => {
  const driver = await addMember(account, "driver");
  await createCustomer(account);
  await account.api.post("/products", {
    code: "3050",
    name: "Καφές φίλτρου",
    vat_category: 1,
    wholesale_price_cents: 1000,
  });
  const driverPage = await browser.newPage();
  await openApp(driverPage, driver);
  await expect(driverPage.getByText("Δεν έχετε παραδόσεις")).toBeVisible();
  await openApp(page, account, "/notes/new?type=9.3");

  await page.getByRole("button", { name: "Παραλήπτης", exact: true }).click();
  await page.getByRole("button", { name: "Καφέ Ακρόπολη" }).click();
  await page.getByRole("button", { name: "Προσθήκη είδους" }).click();
  await page.getByRole("button", { name: "Καφές φίλτρου" }).click();
  await page.getByRole("button", { name: "Οδηγός" }).click();
  await page.getByRole("radio", { name: driver.user.email }).click();
  await page.getByLabel("Αριθμός κυκλοφορίας").fill("ΙΚΑ-1234");
  await page.getByRole("button", { name: "Έκδοση" }).click();

  await expect(page.getByText(/^4\d{14}$/).first()).toBeVisible();
  await expect(driverPage.getByRole("button", { name: "Παράδοση ΔΑ 1" })).toBeVisible();
  expect(await driver.api.get("/notes/assigned")).toMatchObject([
    { loading_address: ADDRESS, delivery_address: CUSTOMER_ADDRESS, lines: [{ product_code: "3050" }] },
  ]);
  await driverPage.close();
});

test("an order becomes a note and then an invoice, and its goods leave the stock once", async ({ page, account }) => {
  const customer = await createCustomer(account);
  const product = await account.api.post("/products", {
    code: "3050",
    name: "Καφές φίλτρου",
    vat_category: 1,
    wholesale_price_cents: 1000,
    track_stock: true,
    opening_stock: "10",
  });
  const lines = [{ product_id: product.id, quantity: "3", unit_price_cents: 900 }];
  const order = await account.api.post("/documents", { document_type: "order", contact_id: customer.id, lines });
  await account.api.post(`/documents/${order.id}/issue`);
  await openApp(page, account, `/documents/${order.id}/convert?type=9.3`);

  await page.getByRole("button", { name: "Συνέχεια" }).click();
  await page.getByLabel("Αριθμός κυκλοφορίας").fill("ΙΚΑ-1234");
  await page.getByRole("button", { name: "Έκδοση" }).click();
  await page.getByRole("button", { name: "Τιμολόγηση" }).click();
  await page.getByRole("button", { name: "Συνέχεια" }).click();
  await page.getByRole("button", { name: "Έκδοση" }).click();

  await expect
    .poll(async () => (await account.api.get("/documents?document_type=1.1")).results)
    .toMatchObject([{ status: "transmitted", net_cents: 2700 }]);
  expect(Number((await account.api.get(`/products/${product.id}`)).stock_quantity)).toBe(7);
});
