import { captureScreen, createEmail, expect, openApp, receiveSignInCode, signIn, signInToDemo, test } from "../support";

test("sign-in", async ({ page }) => {
  const email = createEmail();
  await page.goto("/");
  await page.getByLabel("Email").fill(email);
  await captureScreen(page, "sign-in");

  await page.route("**/auth/code", (route) => route.abort(), { times: 1 });
  await page.getByRole("button", { name: "Αποστολή κωδικού" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await captureScreen(page, "sign-in-unreachable");

  const code = await receiveSignInCode(email, () => page.getByRole("button", { name: "Δοκιμάστε ξανά" }).click());
  await page.getByLabel("Κωδικός σύνδεσης").fill(code.slice(0, 4));
  await captureScreen(page, "sign-in-code");

  for (const expectedText of ["απομένουν: 4", "απομένουν: 3", "απομένουν: 2", "απομένουν: 1", "κλειδώθηκε"]) {
    await page.getByLabel("Κωδικός σύνδεσης").fill(code === "000000" ? "111111" : "000000");
    await expect(page.getByText(expectedText)).toBeVisible();
  }
  await captureScreen(page, "sign-in-locked");
});

test("first company", async ({ page, account }) => {
  const newUser = await signIn();
  await openApp(page, newUser);
  await expect(page.getByText("Καλώς ήρθατε")).toBeVisible();
  await captureScreen(page, "companies-empty");

  await account.api.post("/invitations", { email: newUser.user.email, role: "accountant" });
  await page.reload();
  await expect(page.getByRole("button", { name: "Αποδοχή" })).toBeVisible();
  await captureScreen(page, "companies-invitation");

  await page.getByRole("button", { name: "Νέα εταιρεία" }).click();
  await page.getByLabel("ΑΦΜ", { exact: true }).fill("123456789");
  await page.getByLabel("Επωνυμία").fill("Καφεκοπτείο Άρωμα Ο.Ε.");
  await captureScreen(page, "company-setup");
  await page.getByRole("button", { name: "Σειρά για άλλον τύπο" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "company-setup-series");
});

test("upgrade prompt", async ({ page, account }) => {
  await account.api.patch("/company", { name: "Ξενοδοχειακές και Τουριστικές Επιχειρήσεις Νοτίου Αιγαίου Α.Ε." });
  await openApp(page, account, "/companies");
  await expect(page.getByRole("button", { name: /Επιλεγμένη/ })).toBeVisible();
  await captureScreen(page, "companies");
  await page.getByRole("button", { name: "Νέα εταιρεία" }).click();
  await captureScreen(page, "companies-upgrade");
});

test("settings", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/settings");
  await expect(page.getByText("Ενεργός")).toBeVisible();
  await captureScreen(page, "settings");

  const screens = [
    { name: "company", label: "Στοιχεία εταιρείας", text: "Στοιχεία επιχείρησης" },
    { name: "provider", label: "Πάροχος myDATA", text: "Η διαβίβαση είναι ενεργή" },
    { name: "members", label: "Χρήστες και ρόλοι", text: "Ιδιοκτήτης" },
    { name: "plan", label: "Πρόγραμμα", text: "Τρέχον" },
    { name: "audit", label: "Ιστορικό ενεργειών", text: "Ελένη Δημητρίου" },
    { name: "profile", label: "Προφίλ", text: "Ονοματεπώνυμο" },
    { name: "devices", label: "Συνδεδεμένες συσκευές", text: "Τελευταία χρήση" },
    { name: "privacy", label: "Απόρρητο", text: "Τι κρατάμε" },
    { name: "delete-account", label: "Διαγραφή λογαριασμού", text: "Κρατήστε πρώτα αντίγραφο" },
  ];
  for (const { name, label, text } of screens) {
    await page.getByRole("button", { name: label }).click();
    const content = name === "company" ? page.getByRole("heading", { name: text }) : page.getByText(text);
    await expect(content.filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, `settings-${name}`);
    await page.getByRole("button", { name: /^(Πίσω|Κλείσιμο)$/ }).click();
  }
});

test("invitation", async ({ page, account }) => {
  await account.api.post("/invitations", { email: createEmail(), role: "cashier" });
  await openApp(page, account, "/settings/members");
  await expect(page.getByText("Ισχύει έως")).toBeVisible();
  await captureScreen(page, "settings-members-invited");
  await page.getByRole("button", { name: "Πρόσκληση χρήστη" }).click();
  await captureScreen(page, "settings-members-invite");
});

test("export", async ({ page }) => {
  await openApp(page, await signInToDemo(), "/settings/export");
  await page.getByRole("button", { name: /Δημιουργία πλήρους εξαγωγής|Νέα πλήρης εξαγωγή/ }).click();
  await expect(page.getByRole("progressbar", { name: "Η εξαγωγή ετοιμάζεται" })).toBeVisible();
  await captureScreen(page, "settings-export-running");
  await expect(page.getByText("Η εξαγωγή είναι έτοιμη")).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, "settings-export");
});
