import type { Page } from "@playwright/test";

import { type Account, ADDRESS, createEmail, createTaxId } from "./accounts";

export const IBAN = "GR16 0110 1250 0000 0001 2300 695";

/** Issues ΤΠΥ 1 on credit, for 2.080,00 € after withholding. */
export async function issueInvoiceOnCredit({ api }: Account) {
  const contact = await api.post("/contacts", {
    kind: "customer",
    name: "Παπαδόπουλος Α.Ε.",
    tax_id: createTaxId(),
    country: "GR",
    address: ADDRESS,
    email: createEmail(),
  });
  const invoice = await api.post("/documents", {
    document_type: "2.1",
    contact_id: contact.id,
    payment_method: "credit",
    lines: [{ description: "Μελέτη", quantity: "1", unit_price_cents: 200000, vat_category: 1 }],
    other_taxes: [{ kind: "withholding", code: 3 }],
  });
  return { contact, invoice: await api.post(`/documents/${invoice.id}/issue`) };
}

/** Returns a statement in Eurobank's layout with the rest of that invoice, identical deposits and a fee. */
export function buildStatement(date: string) {
  const rows = [
    ["ΠΡΟΜΗΘΕΙΑ ΕΜΒΑΣΜΑΤΟΣ", "-2,50", "1.177,50"],
    ["ΚΑΤΑΘΕΣΗ ΜΕΤΡΗΤΩΝ", "50,00", "1.180,00"],
    ["ΚΑΤΑΘΕΣΗ ΜΕΤΡΗΤΩΝ", "50,00", "1.130,00"],
    ["ΕΜΒΑΣΜΑ PAPADOPOULOS AE TPY 1", "1.080,00", "1.080,00"],
  ];
  const lines = rows.map((row) => [date, date, ...row].join(";"));
  return ["ΗΜ/ΝΙΑ ΚΙΝΗΣΗΣ;ΗΜ/ΝΙΑ ΑΞΙΑΣ;ΠΕΡΙΓΡΑΦΗ;ΠΟΣΟ;ΥΠΟΛΟΙΠΟ", ...lines].join("\r\n");
}

export async function pickStatementFile(page: Page, text: string, buttonName: string | RegExp = "Επιλογή αρχείου") {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName }).click();
  await (await fileChooser).setFiles({ name: "κινήσεις.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}
