import * as fc from "fast-check";

import {
  formatMoney,
  formatMoneyInput,
  formatQuantity,
  MAX_AMOUNT_CENTS,
  parseMoney,
  parseQuantity,
} from "@/lib/format";

test.each([
  [0, "0,00\u00A0€"],
  [5, "0,05\u00A0€"],
  [123456, "1.234,56\u00A0€"],
  [-12400, "−124,00\u00A0€"],
  [MAX_AMOUNT_CENTS, "999.999.999,99\u00A0€"],
])("formatMoney formats %d cents as %s", (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test.each([
  ["12,5", 1250],
  ["12.5", 1250],
  [",5", 50],
  ["1,", 100],
  ["1.234,56 €", 123456],
  ["-0,29", -29],
  ["1.15", 115],
])("parseMoney reads %s as %d cents", (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each(["", ",", "abc", "1.234", "1,234", "1,2,3", "12.34,5", "1e5", "1000000000"])(
  "parseMoney refuses %j",
  (text) => {
    expect(parseMoney(text)).toBeNull();
  },
);

test("parseMoney inverts formatMoneyInput", () => {
  const amounts = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
  fc.assert(
    fc.property(amounts, (cents) => parseMoney(formatMoneyInput(cents)) === cents),
    { seed: 1 },
  );
});

test.each([
  ["3.000", "3"],
  ["0.450", "0,45"],
  ["1200.5", "1.200,5"],
  ["-100", "−100"],
])("formatQuantity formats %s as %s", (quantity, expected) => {
  expect(formatQuantity(quantity)).toBe(expected);
});

test.each([
  ["0,450", "0.45"],
  ["007", "7"],
  ["1.5", "1.5"],
  ["1,2345", null],
  ["1234567890", null],
])("parseQuantity reads %s as %s", (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});
