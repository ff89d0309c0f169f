import { captureScreen, expect, openApp, setStandInMode, signInToDemo, test } from "../support";
import { askQuestion, createCustomer } from "../support/reports";

test("assistant", async ({ page }) => {
  const account = await signInToDemo();
  await account.api.delete("/assistant/messages");
  await openApp(page, account, "/assistant");
  await expect(page.getByText("Τι θέλετε να μάθετε;")).toBeVisible();
  await captureScreen(page, "assistant-empty");

  await askQuestion(page, "Τι πούλησα αυτόν τον μήνα;");
  await expect(page.getByRole("link", { name: "Αναφορά πωλήσεων" })).toBeVisible();
  await askQuestion(page, "poso apothema exei to A-100");
  await expect(page.getByRole("link", { name: "Καρτέλα είδους" })).toBeVisible();
  await captureScreen(page, "assistant");

  await setStandInMode("model", "offline");
  await askQuestion(page, "Ποιος μου χρωστά;");
  await expect(page.getByText("Ο βοηθός δεν είναι διαθέσιμος")).toBeVisible();
  await captureScreen(page, "assistant-unavailable");
});

test("assistant choices and failure", async ({ page, account }) => {
  await createCustomer(account, "Παπαδόπουλος Α.Ε.");
  await createCustomer(account, "Παπαδοπούλου Ελένη");
  await openApp(page, account, "/assistant");
  await askQuestion(page, "υπόλοιπο Παπαδόπουλου");
  await expect(page.getByText("Ποια εννοείτε;")).toBeVisible();

  await page.route("**/api/v1/assistant/messages", (route) => route.abort());
  await askQuestion(page, "ΦΠΑ Δεκεμβρίου");
  await expect(page.getByRole("button", { name: "Δοκιμάστε ξανά" })).toBeVisible();
  await captureScreen(page, "assistant-choices");
});
