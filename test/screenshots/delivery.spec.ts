import { captureScreen, expect, openApp, signInToDemo, test } from "../support";
import { createTransmittedInvoice } from "../support/credits";
import { drawSignature } from "../support/delivery";
import { chooseOption } from "../support/document-editor";

test("driver", async ({ page }) => {
  await openApp(page, await signInToDemo("driver"));
  await page.getByRole("button", { name: "Επιλογή όλων" }).click();
  await captureScreen(page, "delivery-driver-list");

  await page.getByRole("button", { name: "Ομαδικό QR" }).click();
  await expect(page.getByRole("img", { name: "Κωδικός QR των δελτίων" })).toBeVisible();
  await captureScreen(page, "delivery-group-qr");
  await page.getByRole("button", { name: "Κλείσιμο" }).click();

  await page.getByRole("button", { name: "Καφέ Ακρόπολη" }).click();
  await expect(page.getByRole("button", { name: "Χάρτης" })).toBeVisible();
  await captureScreen(page, "delivery-driver-note");

  await page.getByRole("button", { name: "Παράδοση", exact: true }).click();
  await expect(page.getByRole("button", { name: "Λήψη φωτογραφίας" })).toBeEnabled();
  await captureScreen(page, "delivery-proof");

  await page.getByRole("button", { name: "Υπογραφή παραλήπτη" }).click();
  await drawSignature(page);
  await captureScreen(page, "delivery-signature", { phoneOnly: true });
  await page.getByRole("button", { name: "Έτοιμο" }).click();

  await page.getByRole("button", { name: "Μη παράδοση" }).click();
  await page.getByRole("button", { name: "Ο παραλήπτης έλειπε" }).click();
  await captureScreen(page, "delivery-refusal", { phoneOnly: true });
});

test("driver without a camera or a connection", async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem("dev.camera-permission", "denied"));
  await openApp(page, await signInToDemo("driver"));
  await page.getByRole("button", { name: "Επιλογή όλων" }).click();
  await page.route("**/api/v1/**", (route) => route.abort());

  await page.getByRole("checkbox").first().click();
  await page.getByRole("button", { name: "Ομαδικό QR" }).click();
  await expect(page.getByText("Δεν υπάρχει σύνδεση.")).toBeVisible();
  await captureScreen(page, "delivery-group-qr-offline", { phoneOnly: true });
  await page.getByRole("button", { name: "Κλείσιμο" }).click();

  await page.getByRole("button", { name: "Παράδοση ΔΑ" }).first().click();
  await page.getByRole("button", { name: "Ολοκλήρωση παράδοσης" }).click();
  await captureScreen(page, "delivery-camera-permission", { phoneOnly: true });
});

test("office", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/deliveries");
  await expect(page.getByText("Μεζεδοπωλείο Η Αυλή")).toBeVisible();
  await captureScreen(page, "delivery-office-list");

  await page.getByRole("button", { name: "Μεζεδοπωλείο Η Αυλή" }).click();
  await expect(page.getByRole("img", { name: "Υπογραφή" })).toBeVisible();
  await captureScreen(page, "delivery-office-note");
});

test("editor", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/notes/new?type=9.3");
  await page.getByRole("button", { name: "Παραλήπτης", exact: true }).click();
  await page.getByRole("button", { name: "Καφέ Ακρόπολη" }).click();
  await page.getByRole("button", { name: "Προσθήκη είδους" }).click();
  await page.getByRole("button", { name: "Γραβιέρα Νάξου" }).click();
  await captureScreen(page, "delivery-editor");

  await page.getByRole("button", { name: "Έκδοση" }).click();
  await expect(page.getByLabel("Αριθμός κυκλοφορίας")).toBeFocused();
  await captureScreen(page, "delivery-editor-error", { phoneOnly: true });
});

test("empty", async ({ page, account }) => {
  await openApp(page, account, "/deliveries");
  await expect(page.getByText("Κανένα δελτίο ακόμη")).toBeVisible();
  await captureScreen(page, "delivery-empty");
});

test("internal transfer", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/notes/new?type=9.3");
  await chooseOption(page, "Σκοπός διακίνησης", "Ενδοδιακίνηση");
  await chooseOption(page, "Προς αποθήκη", "Κεντρική αποθήκη");
  await captureScreen(page, "delivery-transfer", { phoneOnly: true });
});

test("loading", async ({ page, account }) => {
  await page.route("**/api/v1/notes*", () => undefined);
  await openApp(page, account, "/deliveries");
  await expect(page.getByRole("progressbar", { name: "Φόρτωση" }).first()).toBeVisible();
  await captureScreen(page, "delivery-loading");
});

test("error", async ({ page, account }) => {
  await page.route("**/api/v1/notes*", (route) => route.abort());
  await openApp(page, account, "/deliveries");
  await expect(page.getByRole("button", { name: "Δοκιμάστε ξανά" })).toBeVisible();
  await captureScreen(page, "delivery-error");
});

test("invoice whose goods were refused", async ({ page, account }) => {
  const { document } = await createTransmittedInvoice(account, { shipment: { vehicle_number: "ΙΚΧ1234" } });
  await account.api.post(`/notes/${document.id}/refusal`, { reason: "Άρνηση παραλαβής" });
  await openApp(page, account, `/documents/${document.id}`);
  await expect(page.getByText("Τα είδη δεν παραδόθηκαν")).toBeVisible();
  await captureScreen(page, "delivery-refused-invoice", { phoneOnly: true });
});
