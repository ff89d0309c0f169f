import { matchBarcode } from "@/lib/pos/barcode";
import { createLine, getBasketTotals, getReceiptType, putLine } from "@/lib/pos/basket";
import { applyKeypadKey, getQuickAmounts } from "@/lib/pos/cash";
import { searchProducts } from "@/lib/pos/catalog";
import { buildInvoiceDraft } from "@/lib/pos/invoice";
import { createReceiptPrintout } from "@/lib/pos/receipt-printout";

import { COFFEE, createBasketLine, createCatalog, createProduct, createReceipt, FETA } from "./fixtures";

test("the customer pays the shelf prices", () => {
  const lines = [
    createBasketLine(COFFEE, { quantity: "2", unitPriceCents: 196, vatCategory: 2 }),
    createBasketLine(COFFEE, { quantity: "2", unitPriceCents: 4 }),
  ];

  expect(getBasketTotals(lines)).toMatchObject({ grossCents: 400, netCents: 353, vatCents: 47 });
});

test("a scale label gives the product and its weight", () => {
  const match = matchBarcode(createCatalog(FETA), "2100220003459");

  expect(match?.quantity).toBe("0.345");
  expect(getBasketTotals([createBasketLine(match!.product, { quantity: match!.quantity })])).toMatchObject({
    grossCents: 445,
    netCents: 394,
    vatCents: 51,
  });
});

test.each([
  ["a wrong check digit", FETA, "2100220003450"],
  ["a product that is not sold by weight", createProduct("Κουλούρι", { code: "00220" }), "2100220003459"],
  ["an archived product", { ...COFFEE, is_archived: true }, COFFEE.barcode],
])("a scan with %s matches nothing", (_name, product, barcode) => {
  expect(matchBarcode(createCatalog(product), barcode)).toBeNull();
});

test("a UPC-A barcode matches when it is read as EAN-13", () => {
  const product = createProduct("Σάλτσα", { barcode: "012345678905" });

  expect(matchBarcode(createCatalog(product), "0012345678905")?.product.name).toBe("Σάλτσα");
});

test("search ignores accents and lists names that start with the text first", () => {
  const catalog = createCatalog(createProduct("Ελληνικός καφές"), COFFEE, FETA);

  expect(searchProducts(catalog, "ΚΑΦΕΣ").map(({ name }) => name)).toEqual(["Καφές φίλτρου", "Ελληνικός καφές"]);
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
