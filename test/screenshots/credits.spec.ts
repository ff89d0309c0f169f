import { captureScreen, expect, openApp, signInToDemo, test } from "../support";
import { fillPreviousInvoice } from "../support/credits";
import { createCustomerAndProduct, issueInvoice, pressButton } from "../support/document-editor";

test("credit", async ({ page }) => {
  const demo = await signInToDemo();
  const { results } = await demo.api.get("/documents?document_type=1.1&status=transmitted,cancelled&page_size=200");
  const findId = (status: string) => results.find((row: { status: string }) => row.status === status).id;

  await openApp(page, demo, `/documents/${findId("transmitted")}/credit`);
  await page
    .getByRole("button", { name: /^Μείωση/ })
    .first()
    .click();
  await captureScreen(page, "credit");

  await page.getByText("Έκπτωση", { exact: true }).click();
  await page.getByRole("textbox").first().fill("9999");
  await pressButton(page, /^Έκδοση$/);
  await expect(page.getByRole("alert").first()).toBeVisible();
  await captureScreen(page, "credit-rebate-error");

  await page.goto(`/documents/${findId("cancelled")}/credit`);
  await expect(page.getByText("Δεν εκδίδεται πιστωτικό")).toBeVisible();
  await captureScreen(page, "credit-unavailable");
});

test("conversion", async ({ page }) => {
  const demo = await signInToDemo();
  const { results } = await demo.api.get("/documents?document_type=order");

  await openApp(page, demo, `/documents/${results.at(-1).id}/convert`);
  await expect(page.getByRole("button", { name: "Συνέχεια" })).toBeVisible();
  await captureScreen(page, "conversion");

  await pressButton(page, /^Φέτα ΠΟΠ:/);
  await captureScreen(page, "conversion-quantity", { phoneOnly: true });
});

test("document of a previous program", async ({ page, account }) => {
  await createCustomerAndProduct(account);
  await openApp(page, account, "/documents/previous");
  await fillPreviousInvoice(page);
  await captureScreen(page, "previous-document");
});

test("series", async ({ page, account }) => {
  await openApp(page, await signInToDemo(), "/settings/series");
  await expect(page.getByText("Σειρά ΤΠ ·")).toBeVisible();
  await captureScreen(page, "series");

  await page.getByText("Σειρά ΤΠ ·").click();
  await captureScreen(page, "series-used", { phoneOnly: true });

  await openApp(page, account, "/settings/series");
  await expect(page.getByText("Δεν έχετε σειρές ακόμη")).toBeVisible();
  await captureScreen(page, "series-empty");

  await pressButton(page, "Νέα σειρά");
  await captureScreen(page, "series-new", { phoneOnly: true });
});

test("supplier's credit", async ({ page, account }) => {
  const { document } = await issueInvoice(account, {
    document_type: "expense",
    external_number: "ΤΔΑ 4471",
    lines: [{ description: "Χαρτί εκτυπωτή", unit_price_cents: 8000 }],
  });
  await openApp(page, account, `/documents/${document.id}/credit`);
  await page.getByRole("textbox", { name: "Αρ. πιστωτικού" }).fill("ΠΤ 12");
  await captureScreen(page, "credit-supplier", { phoneOnly: true });
});
