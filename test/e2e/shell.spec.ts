import type { Page } from "@playwright/test";

import { API_URL, expect, openApp, signInToDemo, test } from "../support";
import { openTab } from "../support/trial";

/** Leaves every further request of the app unanswered. */
const holdRequests = (page: Page) => page.route(`${API_URL}/**`, () => undefined);

const getDocumentRow = (page: Page) => page.getByText("Διαβιβάστηκε").filter({ visible: true }).first();

test("a screen seen before opens without waiting for the server", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/menu");
  await page.getByRole("button", { name: "Επαφές" }).click();
  const contactRow = page.getByText(/ΑΦΜ \d{9}/).first();
  await expect(contactRow).toBeVisible();
  await page.getByRole("button", { name: "Πίσω" }).click();

  await holdRequests(page);
  await page.getByRole("button", { name: "Επαφές" }).click();

  await expect(contactRow).toBeVisible();
});

test("after a restart, a screen seen before opens without waiting for the server", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/documents");
  await expect(getDocumentRow(page)).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes("pageParams"));

  await holdRequests(page);
  await page.goto("/menu");
  await openTab(page, "Παραστατικά");

  await expect(getDocumentRow(page)).toBeVisible();
});

test.describe("with animations", () => {
  test.use({ reducedMotion: "no-preference" });

  test("dragging a sheet down by its title closes it", async ({ page, account }) => {
    await openApp(page, account, "/settings/members");
    await page.getByRole("button", { name: "Πρόσκληση χρήστη" }).click();
    const title = page.getByRole("heading", { name: "Πρόσκληση χρήστη" });

    await title.hover();
    await page.mouse.down();
    await page.mouse.move(200, 700, { steps: 10 });
    await page.mouse.up();

    await expect(title).toBeHidden();
  });
});
