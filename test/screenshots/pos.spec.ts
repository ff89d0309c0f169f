import { captureScreen, expect, openApp, setStandInMode, signInToDemo, test } from "../support";
import { COFFEE, openPayment, tapButton } from "../support/pos";

test("selling", async ({ page, context }) => {
  await openApp(page, await signInToDemo(), "/pos");
  await tapButton(page, "Όλα");
  for (const name of [/^Ελαιόλαδο 1L,/, /^Γάλα φρέσκο/, /^Γάλα φρέσκο/, /^Γραβιέρα/]) await tapButton(page, name);
  await page.getByRole("textbox", { name: "Ποσότητα" }).fill("0,45");
  await captureScreen(page, "pos-weight");
  await tapButton(page, "Προσθήκη");
  await captureScreen(page, "pos-grid");

  await page.getByRole("searchbox").fill("ελ");
  await captureScreen(page, "pos-search");
  await page.getByRole("searchbox").fill("ανανάς");
  await captureScreen(page, "pos-search-empty");
  await page.getByRole("searchbox").clear();

  await tapButton(page, "Σάρωση barcode");
  await captureScreen(page, "pos-scanner");
  await tapButton(page, "Κλείσιμο");
  await tapButton(page, "Ελεύθερη τιμή");
  await captureScreen(page, "pos-open-price");
  await tapButton(page, "Κλείσιμο");

  await tapButton(page, /^Καλάθι/);
  await tapButton(page, "Επεξεργασία: Ελαιόλαδο 1L");
  await page.getByRole("textbox", { name: "Έκπτωση", exact: true }).fill("10");
  await captureScreen(page, "pos-line");
  await tapButton(page, "Αποθήκευση");
  await captureScreen(page, "pos-basket");

  await tapButton(page, "Κάρτα");
  await captureScreen(page, "pos-payment-card");
  await page.getByRole("radio", { name: "Μικτή" }).click();
  await tapButton(page, "5");
  await captureScreen(page, "pos-payment-split");
  await page.getByRole("radio", { name: "Μετρητά" }).click();
  await page.getByRole("radio", { name: "25 €" }).click();
  await captureScreen(page, "pos-payment-cash");

  await context.setOffline(true);
  await tapButton(page, "Έκδοση απόδειξης");
  await expect(page.getByText("Αναμονή ΜΑΡΚ")).toBeVisible();
  await captureScreen(page, "pos-receipt-offline");
  await context.setOffline(false);
  await expect(page.getByText(/^ΜΑΡΚ \d+$/)).toBeVisible();
  await captureScreen(page, "pos-receipt");

  const download = page.waitForEvent("download");
  await tapButton(page, "Εκτύπωση");
  await (await download).saveAs("build/screenshots/pos-printout.html");

  await tapButton(page, "Επιστροφή");
  await tapButton(page, /^Αύξηση.*Γάλα/);
  await tapButton(page, /^Αύξηση.*Γραβιέρα/);
  await captureScreen(page, "pos-return");
  await tapButton(page, /^Επιστροφή \d/);
  await expect(page.getByRole("heading", { name: /^Επιστροφή Τ/ })).toBeVisible();
  await captureScreen(page, "pos-return-receipt");
});

test("history and shifts", async ({ page }) => {
  const account = await signInToDemo();
  await openApp(page, account, "/pos/receipts");
  await expect(page.getByText("Διαβιβάστηκε").filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, "pos-receipts");

  await page.goto("/pos/shift");
  await expect(page.getByText("Δεν υπάρχει ανοιχτή βάρδια")).toBeVisible();
  await captureScreen(page, "pos-shift-none");
  await tapButton(page, "Ιστορικό βαρδιών");
  await expect(page.getByText("Χωρίς διαφορά").first()).toBeVisible();
  await captureScreen(page, "pos-shifts");
  await page.getByRole("button", { name: /^Τ1 / }).first().click();
  await expect(page.getByLabel(/^Αναμενόμενα μετρητά/)).toBeVisible();
  await captureScreen(page, "pos-shift");
  await tapButton(page, "Πίσω");
  await page
    .getByRole("button", { name: /Έλλειμμα/ })
    .first()
    .click();
  await expect(page.getByText(/^Μετρήθηκαν/)).toBeVisible();
  await captureScreen(page, "pos-shift-closed");

  await page.goto("/pos/registers");
  await tapButton(page, /Tablet πάγκου/);
  await captureScreen(page, "pos-registers");
});

test("a new company", async ({ page, account }) => {
  await openApp(page, account, "/pos");
  await expect(page.getByText("Δεν έχετε είδη ακόμη")).toBeVisible();
  await captureScreen(page, "pos-empty");

  const product = await account.api.post("/products", {
    code: "1",
    name: "Φέτα ΠΟΠ",
    vat_category: 2,
    retail_price_cents: 1290,
    track_stock: true,
  });
  const { results: registers } = await account.api.get("/pos/registers");
  await account.api.post("/pos/cash-sales", {
    id: crypto.randomUUID(),
    register_id: registers[0].id,
    document_type: "11.1",
    number: 3,
    sold_at: new Date().toISOString(),
    is_offline: true,
    lines: [
      { product_id: product.id, description: product.name, quantity: "2", unit_price_cents: 1290, vat_category: 2 },
    ],
  });

  await page.route("**/api/v1/pos/{card-sales,operations/**}", (route) => route.abort());
  await tapButton(page, /^Φέτα ΠΟΠ,/);
  await tapButton(page, /^Καλάθι/);
  await tapButton(page, "Κάρτα");
  await page.getByRole("textbox", { name: "Κωδικός έγκρισης" }).fill("123456");
  await tapButton(page, "Έκδοση απόδειξης");
  await expect(page.getByText(/^Επιβεβαίωση πληρωμής/)).toBeVisible();
  await captureScreen(page, "pos-frozen");

  await page.goto("/pos/review");
  await expect(page.getByText("Έλλειμμα αποθέματος")).toBeVisible();
  await captureScreen(page, "pos-review");
});

test("scale settings and a rejected receipt", async ({ page, account }) => {
  await account.api.post("/products", COFFEE);
  await openApp(page, account, "/pos");
  await tapButton(page, "Περισσότερες ενέργειες");
  await captureScreen(page, "pos-menu");
  await tapButton(page, /Ετικέτες ζυγαριάς/);
  await page.getByRole("radio", { name: "Αξία" }).click();
  await captureScreen(page, "pos-scale");
  await tapButton(page, "Αποθήκευση");

  await setStandInMode("provider", "reject");
  await openPayment(page, "Μετρητά");
  await tapButton(page, "Έκδοση απόδειξης");
  await expect(page.getByText("Ο πάροχος απέρριψε την απόδειξη")).toBeVisible();
  await captureScreen(page, "pos-receipt-rejected");
});

test("linking a terminal and turning the basket into an invoice", async ({ page, account }) => {
  await account.api.post("/products", COFFEE);
  await openApp(page, account, "/pos");
  await openPayment(page, "Κάρτα");
  await tapButton(page, "Σύνδεση τερματικού");
  await page.getByRole("textbox", { name: /Αναγνωριστικό τερματικού/ }).fill(String(Date.now()).slice(-8));
  await tapButton(page, "Αποθήκευση");
  await expect(page.getByRole("button", { name: /^Χρέωση/ })).toBeVisible();
  await captureScreen(page, "pos-payment-terminal");

  await tapButton(page, "Πίσω");
  await tapButton(page, "Ενέργειες καλαθιού");
  await tapButton(page, /^Μετατροπή σε τιμολόγιο/);
  await expect(page).toHaveURL(/\/documents\/.+\/edit/);
  await expect(page.getByText(/^7,49/).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, "pos-invoice", { phoneOnly: true });
});
