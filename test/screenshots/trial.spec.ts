import { captureScreen, test } from "../support";
import { expectText } from "../support/catalog";
import { pressButton } from "../support/document-editor";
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

  await pressButton(page, "Έξοδος");
  await page.getByRole("alertdialog").getByRole("button", { name: "Έξοδος" }).click();
  await expectText(page, "Δωρεάν δοκιμή");
  await captureScreen(page, "trial-entry", { phoneOnly: true });
});
