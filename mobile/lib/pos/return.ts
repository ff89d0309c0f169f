import { parseQuantity } from "@/lib/format";
import { compareQuantities, prorateAmount } from "@/lib/tax";

import type { ReceiptLine } from "./receipt";

/** The entered quantity of each chosen line, by line ID. */
export type ReturnQuantities = Record<string, string | undefined>;

export function getFullReturnQuantity(line: ReceiptLine): string {
  return String(Number(line.returnable_quantity));
}

export function isReturnQuantityValid(line: ReceiptLine, quantity = ""): boolean {
  if (quantity === "") return true;
  return (
    parseQuantity(quantity) !== null &&
    Number(quantity) >= 0 &&
    compareQuantities(quantity, line.returnable_quantity) <= 0
  );
}

/** The lines with a valid, positive quantity, each with its share of what remains of the line. */
export function getReturnedLines(lines: readonly ReceiptLine[], quantities: ReturnQuantities) {
  return lines.flatMap((line) => {
    const quantity = quantities[line.id] ?? "";
    if (!isReturnQuantityValid(line, quantity) || Number(quantity) === 0) return [];
    const cents = prorateAmount({
      remainingCents: line.returnable_cents,
      quantity,
      remainingQuantity: line.returnable_quantity,
    });
    return [{ lineId: line.id, quantity, cents }];
  });
}
