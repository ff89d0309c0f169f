import { expect, getMessages, openApp, test } from "../support";
import { pressButton } from "../support/document-editor";
import { buildStatement, IBAN, issueInvoiceOnCredit, pickStatementFile } from "../support/payments";

test("an invoice is paid in part, then settled from a bank statement", async ({ page, account }) => {
  const { contact, invoice } = await issueInvoiceOnCredit(account);
  const statement = buildStatement(invoice.issue_date);

  await test.step("record a partial payment", async () => {
    await openApp(page, account, `/documents/${invoice.id}`);
    await pressButton(page, "Είσπραξη");
    await expect(page.getByLabel("Ποσό", { exact: true })).toHaveValue("2080,00");
    await page.getByLabel("Ποσό", { exact: true }).fill("1000");
    await pressButton(page, "Καταχώριση");
    await expect(page.getByLabel("Υπόλοιπο: 1.080,00\u00a0€")).toBeVisible();
  });

  await test.step("add an account and import its statement", async () => {
    await page.goto("/banks");
    await pressButton(page, "Νέος λογαριασμός");
    await page.getByLabel("Όνομα").fill("Eurobank");
    await page.getByLabel("IBAN", { exact: true }).fill(IBAN);
    await pressButton(page, "Αποθήκευση");
    await pressButton(page, "Εισαγωγή κινήσεων");
    await pickStatementFile(page, statement);
    await expect(page.getByText("Το υπόλοιπο θα συμφωνεί με αυτό της τράπεζας.")).toBeVisible();
    await pressButton(page, "Εισαγωγή 4 κινήσεων");
  });

  await test.step("confirm the suggested match", async () => {
    await expect(page.getByText("Ταιριάζει: ποσό, αριθμός, επωνυμία")).toBeVisible();
    await pressButton(page, "Επιβεβαίωση: Παπαδόπουλος Α.Ε. · ΤΠΥ 1");
    await expect(page.getByRole("button", { name: "Εκκρεμείς (3)" })).toBeVisible();
  });

  await test.step("the same file adds nothing", async () => {
    await pressButton(page, "Εισαγωγή κινήσεων");
    await pickStatementFile(page, statement);
    await expect(page.getByText("Το αρχείο δεν έχει νέες κινήσεις.")).toBeVisible();
  });

  await test.step("the contact's statement is settled and is emailed", async () => {
    await page.goto(`/contacts/${contact.id}/statement`);
    await expect(page.getByText(/^Υπόλοιπο [\d.,]+\s€$/)).toHaveText([/ 0,00/, / 1\.080,00/, / 2\.080,00/]);
    await pressButton(page, "Email");
    await pressButton(page, "Αποστολή");
    await expect(page.getByText("Το email στάλθηκε")).toBeVisible();
    const [message] = await getMessages(contact.email);
    expect(message.text).toContain("Το υπόλοιπο είναι 0,00 €.");
    expect(message.attachments).toEqual(["Καρτέλα_Παπαδόπουλος_Α.Ε.pdf"]);
  });
});

test("a reversed payment reopens its invoice", async ({ page, account }) => {
  const { contact } = await issueInvoiceOnCredit(account);
  await openApp(page, account, "/payments");
  await pressButton(page, "Νέα είσπραξη ή πληρωμή");
  await page.getByRole("button", { name: /^Πελάτης ή προμηθευτής/ }).click();
  await page.getByRole("dialog").getByText(contact.name).click();
  await page.getByRole("checkbox", { name: /ΤΠΥ 1/ }).click();
  await pressButton(page, "Καταχώριση");
  await expect(page.getByText("Όλα εξοφλημένα")).toBeVisible();

  await pressButton(page, "Ιστορικό");
  await page.getByRole("button", { name: /Παπαδόπουλος/ }).click();
  await pressButton(page, "Αντιλογισμός");
  await page.getByRole("alertdialog").getByRole("button", { name: "Αντιλογισμός" }).click();
  await expect(page.getByText("Αντιλογισμένη").filter({ visible: true })).toBeVisible();
  await pressButton(page, "Πίσω");
  await pressButton(page, "Ανοιχτά");

  await expect(page.getByRole("button", { name: /2\.080,00.*ΤΠΥ 1/ })).toBeVisible();
});
