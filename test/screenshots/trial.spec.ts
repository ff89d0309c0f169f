import { captureScreen, test } from "../support";
import { expectText } from "../support/catalog";
import { askQuestion } from "../support/reports";
import { openTab, openTrial } from "../support/trial";

test("trial", async ({ page }) => {
  await openTrial(page);
  await expectText(page, "Απαιτήσεις");
  await captureScreen(page, "trial-dashboard");

  await openTab(page, "Βοηθός");
  await askQuestion(page, "Τι πούλησα αυτόν τον μήνα;");
  await expectText(page, "Αναφορά πωλήσεων");
  await captureScreen(page, "trial-assistant", { phoneOnly: true });

  await page.getByRole("button", { name: "Έξοδος" }).last().click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Έξοδος" }).click();
  await expectText(page, "Δωρεάν δοκιμή");
  await captureScreen(page, "trial-entry", { phoneOnly: true });
});
