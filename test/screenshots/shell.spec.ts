import { captureScreen, expect, openApp, signInToDemo, test } from "../support";

test("menu", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/menu");
  await expect(page.getByRole("button", { name: "Επαφές" })).toBeVisible();
  await captureScreen(page, "shell-menu");
});

test("route outside the role", async ({ page }) => {
  await openApp(page, await signInToDemo("driver"), "/documents/new");
  await expect(page.getByRole("heading", { name: "Δεν έχετε πρόσβαση" })).toBeVisible();
  await captureScreen(page, "shell-not-allowed");
});

test("unknown address", async ({ page, account }) => {
  await openApp(page, account, "/unknown");
  await expect(page.getByRole("heading", { name: "Η οθόνη δεν βρέθηκε" })).toBeVisible();
  await captureScreen(page, "shell-not-found");
});

test("tablet sidebar", async ({ page, account }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, account, "/documents");
  for (const name of ["Επαφές", "Είδη", "Βοηθός", "Αναφορές", "Παραστατικά"]) {
    await page.getByRole("tab", { name }).click();
    await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
    await expect(page.getByRole("button", { name: "Πίσω" })).toBeHidden();
  }
  await page.getByRole("button", { name: "Σύμπτυξη μενού" }).click();
  await captureScreen(page, "shell-collapsed-sidebar");
});
