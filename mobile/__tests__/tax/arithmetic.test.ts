import {
  addQuantities,
  compareQuantities,
  parseThousandths,
  roundHalfAwayFromZero,
  subtractQuantities,
} from "@/lib/tax";

test.each([
  ["0.1", "0.2", "0.3"],
  ["99.5", "0.5", "100"],
  ["0", "0.000", "0"],
])("%s + %s is %s", (left, right, expected) => {
  expect(addQuantities(left, right)).toBe(expected);
});

test("a difference below zero keeps its sign", () => {
  expect(subtractQuantities("1", "1.25")).toBe("-0.25");
});

test("quantities compare by value, not as text", () => {
  expect([compareQuantities("9", "10"), compareQuantities("2.000", "2")]).toEqual([-1, 0]);
});

test("a negative half rounds away from zero", () => {
  expect(roundHalfAwayFromZero(-5n, 2n)).toBe(-3);
});

test.each(["", "1,5", "0.0001", "1e3"])("'%s' is not a quantity", (text) => {
  expect(() => parseThousandths(text)).toThrow(RangeError);
});
