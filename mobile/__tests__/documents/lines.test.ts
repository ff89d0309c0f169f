import { adaptLine, addOrMergeLine, createLine } from "@/lib/documents/lines";
import { findTypeForCountry } from "@/lib/documents/type-options";
import { getDocumentType } from "@/lib/tax";

import { buildLine, buildProduct } from "./fixtures";

const createContext = (typeCode: string, isCompanyExempt = false) => ({
  rules: getDocumentType(typeCode),
  isCompanyExempt,
});
const createSetting = (typeCode: string, product = buildProduct()) => ({ context: createContext(typeCode), product });

test.each([
  ["1.1", null, 1000],
  ["11.1", null, 1290],
  ["1.1", 800, 800],
  ["11.1", 800, 992],
  ["purchase", 800, 600],
])("a line of type %s with list price %s is priced at %d cents", (typeCode, listPriceCents, expected) => {
  const line = createLine("id", createContext(typeCode), buildProduct({ list_price_cents: listPriceCents }));

  expect(line.unit_price_cents).toBe(expected);
});

test("an exempt company's line has category 7 and reason 15", () => {
  const line = createLine("id", createContext("1.1", true), buildProduct());

  expect(line).toMatchObject({ vat_category: 7, exemption_code: 15, vat_cents: 0 });
});

test("adding the same product again raises its quantity", () => {
  const context = createContext("1.1");

  const lines = addOrMergeLine([buildLine()], createLine("id", context, buildProduct()), context.rules);

  expect(lines).toMatchObject([{ quantity: "4", net_cents: 4000 }]);
});

test("an unedited price follows a new price list", () => {
  const line = adaptLine(
    buildLine(),
    createSetting("1.1"),
    createSetting("1.1", buildProduct({ list_price_cents: 800 })),
  );

  expect(line).toMatchObject({ unit_price_cents: 800, net_cents: 2400 });
});

test.each([
  ["an edited price", { unit_price_cents: 950 }, 950],
  ["an order's price", { source_line_id: "order-line" }, 1000],
])("%s survives a new price list", (_name, fields, expected) => {
  const next = createSetting("1.1", buildProduct({ list_price_cents: 800 }));

  expect(adaptLine(buildLine(fields), createSetting("1.1"), next).unit_price_cents).toBe(expected);
});

test("a typed price keeps its value when the type becomes retail", () => {
  const line = adaptLine(buildLine({ unit_price_cents: 2000 }), createSetting("1.1"), createSetting("11.1"));

  expect(line).toMatchObject({ unit_price_cents: 2480, net_cents: 6000, vat_cents: 1440 });
});

test("a line takes the exemption and classification of an intra-EU invoice", () => {
  const line = adaptLine(buildLine(), createSetting("1.1"), createSetting("1.2"));

  expect(line).toMatchObject({ vat_category: 7, exemption_code: 14, vat_cents: 0, e3_code: "E3_561_005" });
});

test.each([
  ["1.1", "DE", "1.2"],
  ["2.1", "US", "2.3"],
  ["2.2", "GR", "2.1"],
  ["11.1", "DE", "11.1"],
  ["3.2", "DE", "3.2"],
])("type %s for a contact in %s becomes %s", (typeCode, country, expected) => {
  expect(findTypeForCountry(getDocumentType(typeCode), country).code).toBe(expected);
});
