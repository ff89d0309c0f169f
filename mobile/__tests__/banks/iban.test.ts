import { compactIban, formatIban, isValidIban } from "@/lib/banks/iban";

test.each([
  ["gr16 0110 1250 0000 0001 2300 695", true],
  ["DE89-3704-0044-0532-0130-00", true],
  ["GR16 0110 1250 0000 0001 2300 696", false],
  ["GR16 0110 1250 0000 0001 2300 69", false],
  ["", false],
])("the validity of %p is %p", (text, expected) => {
  expect(isValidIban(compactIban(text))).toBe(expected);
});

test("an IBAN is printed in groups of four", () => {
  expect(formatIban("GR1601101250000000012300695")).toBe("GR16 0110 1250 0000 0001 2300 695");
});
