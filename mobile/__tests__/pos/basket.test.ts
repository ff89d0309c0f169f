import { createLine, getBasketTotals, getReceiptType, putLine } from "@/lib/pos/basket";
import { applyKeypadKey, getQuickAmounts } from "@/lib/pos/cash";
import { buildInvoiceDraft } from "@/lib/pos/invoice";
import { createReceiptPrintout } from "@/lib/pos/receipt-printout";

import { COFFEE, createBasketLine, createReceipt, FETA } from "./fixtures";

test("the customer pays the shelf prices", () => {
  const lines = [
    createBasketLine(COFFEE, { quantity: "2", unitPriceCents: 196, vatCategory: 2 }),
    createBasketLine(COFFEE, { quantity: "2", unitPriceCents: 4 }),
  ];

  expect(getBasketTotals(lines)).toMatchObject({ grossCents: 400, netCents: 353, vatCents: 47 });
});

test.each([
  [COFFEE, ["2"]],
  [FETA, ["1", "1"]],
])("adding $name twice gives the quantities %j", (product, expectedQuantities) => {
  const lines = putLine([createBasketLine(product)], createBasketLine(product, { key: "second" }));

  expect(lines.map(({ quantity }) => quantity)).toEqual(expectedQuantities);
});

test.each([
  [{ percent: "10" }, 674],
  [{ cents: 49 }, 700],
  [{ cents: 5_000 }, 0],
])("the discount %j on 7,49 € leaves %d cents", (discount, expectedCents) => {
  expect(getBasketTotals([createBasketLine(COFFEE, { discount })]).grossCents).toBe(expectedCents);
});

test("an exempt company sells without VAT", () => {
  expect(createLine("key", COFFEE, true)).toMatchObject({ vatCategory: 7, exemptionCode: 15 });
});

test("only a basket of services alone is a service receipt", () => {
  const service = createBasketLine(COFFEE, { kind: "service" });

  expect([getReceiptType([service]), getReceiptType([service, createBasketLine(FETA)])]).toEqual(["11.2", "11.1"]);
});

test("an invoice from the basket prices without VAT", () => {
  const draft = buildInvoiceDraft([createBasketLine(COFFEE, { unitPriceCents: 1240 })]);

  expect(draft).toMatchObject({ document_type: "1.1", lines: [{ unit_price_cents: 1000 }] });
});

test("a free line stays free on an invoice from the basket", () => {
  const line = createBasketLine(COFFEE, { quantity: "3", unitPriceCents: 199, discount: { percent: "100" } });

  expect(buildInvoiceDraft([line]).lines).toMatchObject([{ unit_price_cents: 160, discount_cents: 480 }]);
});

test.each([
  [1841, [1900, 2000, 5000]],
  [2038, [2100, 2500, 5000]],
  [2000, [5000, 10_000, 20_000]],
])("the quick amounts for %d cents are %j", (dueCents, expectedAmounts) => {
  expect(getQuickAmounts(dueCents)).toEqual(expectedAmounts);
});

test("the keypad ignores a second comma and a third decimal", () => {
  expect([",", "5", ",", "0", "1"].reduce(applyKeypadKey, "")).toBe("0,50");
});

test("a printout shows markup in a name as text", () => {
  const receipt = createReceipt();
  receipt.lines[0]!.description = "<img src=x>";

  expect(createReceiptPrintout(receipt).html).toContain("&#60;img src=x&#62;");
});

test("an offline printout has the pending MARK and the statutory notice, and no QR code", () => {
  const { html } = createReceiptPrintout(
    createReceipt({ status: "queued", mark: "", qr_url: "", transmission_failure: 1 }),
  );

  expect(html).toMatch(/Αναμονή ΜΑΡΚ[^]*Απώλεια Διασύνδεσης Οντότητας - Παρόχου · Transmission Failure_1/);
  expect(html).not.toContain("<svg");
});
