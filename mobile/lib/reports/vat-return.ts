import type { Schemas } from "@/lib/api/types";

/** The first box of each line of the Φ2 form, in its order, and the box of that line's VAT. */
const FORM_LINES: [number: number, vatNumber?: number][] = [
  [301, 331],
  [302, 332],
  [303, 333],
  [304, 334],
  [305, 335],
  [306, 336],
  [307, 337],
  [342],
  [345],
  [348],
  [349],
  [310],
  [311],
  [312],
  [361, 381],
  [362, 382],
  [363, 383],
  [364, 384],
  [365, 385],
  [366, 386],
  [367, 387],
  [470],
  [480],
];
const TOTAL_NUMBERS = [307, 311, 312, 367, 470, 480];

export interface ReturnLine {
  number: number;
  isTotal: boolean;
  amountBox?: Schemas["ReturnBox"];
  vatBox?: Schemas["ReturnBox"];
}

/** Returns the lines that have at least one of `boxes`. */
export function getReturnLines(boxes: Schemas["ReturnBox"][]): ReturnLine[] {
  const findBox = (number?: number) => boxes.find((box) => box.number === number);
  return FORM_LINES.map(([number, vatNumber]) => ({
    number,
    isTotal: TOTAL_NUMBERS.includes(number),
    amountBox: findBox(number),
    vatBox: findBox(vatNumber),
  })).filter((line) => line.amountBox ?? line.vatBox);
}
