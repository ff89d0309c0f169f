import { matchBarcode } from "@/lib/pos/barcode";
import { getBasketTotals } from "@/lib/pos/basket";
import type { CatalogProduct } from "@/lib/pos/catalog";

import { COFFEE, createBasketLine, createCatalog, createProduct, FETA } from "./fixtures";

/** Item 00220 with the value 345, under the prefix 21. */
const LABEL = "2100220003459";

function scanLabel(product: CatalogProduct, priceLabelPrefixes: number[]) {
  const match = matchBarcode(createCatalog(product), LABEL, priceLabelPrefixes);
  const line = createBasketLine(match!.product, match!.labelValues);
  return { quantity: line.quantity, ...getBasketTotals([line]) };
}

test("a weight label gives the product and its weight", () => {
  expect(scanLabel(FETA, [])).toMatchObject({ quantity: "0.345", grossCents: 445, netCents: 394, vatCents: 51 });
});

test("a label whose prefix is not among the price prefixes is a weight", () => {
  expect(scanLabel(FETA, [22])).toMatchObject({ quantity: "0.345", grossCents: 445 });
});

test.each([
  ["the scale's price per kilogram", { retail_price_cents: 1150 }, "0.3"],
  ["a price at which no weight costs that much", { retail_price_cents: 2890 }, "0.12"],
  ["no price", { retail_price_cents: 0 }, "1"],
  ["a price per piece", { unit: 1, retail_price_cents: 115 }, "3"],
  ["a price per piece that does not divide it", { unit: 1, retail_price_cents: 200 }, "1"],
] as const)("a price label costs its printed amount for a product with %s", (_name, fields, expectedQuantity) => {
  expect(scanLabel({ ...FETA, ...fields }, [21])).toMatchObject({ quantity: expectedQuantity, grossCents: 345 });
});

test("a supplier's label matches the barcode of its first seven digits before an item code", () => {
  const chicken = createProduct("Κοτόπουλο", { unit: 2, barcode: "2100220" });

  expect(matchBarcode(createCatalog(FETA, chicken), LABEL, [])?.product.name).toBe("Κοτόπουλο");
});

test.each([
  ["a wrong check digit", FETA, "2100220003450"],
  ["a product that is not sold by weight", createProduct("Κουλούρι", { code: "00220" }), LABEL],
  ["an archived product", { ...COFFEE, is_archived: true }, COFFEE.barcode],
])("a scan with %s matches nothing", (_name, product, barcode) => {
  expect(matchBarcode(createCatalog(product), barcode, [])).toBeNull();
});

test("a UPC-A barcode matches when it is read as EAN-13", () => {
  const product = createProduct("Σάλτσα", { barcode: "012345678905" });

  expect(matchBarcode(createCatalog(product), "0012345678905", [])?.product.name).toBe("Σάλτσα");
});
