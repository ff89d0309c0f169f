import type { Schemas } from "@/lib/api/types";
import { removeVat } from "@/lib/tax";

import { type BasketLine, getReceiptType, toSaleLine } from "./basket";

function removeLineVat(line: BasketLine): BasketLine {
  const { discount, vatCategory } = line;
  return {
    ...line,
    unitPriceCents: removeVat(line.unitPriceCents, vatCategory),
    discount: discount && "cents" in discount ? { cents: removeVat(discount.cents, vatCategory) } : discount,
  };
}

/** An invoice prices without VAT, so its total can differ from the basket's by rounding. */
export function buildInvoiceDraft(lines: readonly BasketLine[]): Schemas["DocumentInputRequest"] {
  return {
    document_type: getReceiptType(lines) === "11.2" ? "2.1" : "1.1",
    lines: lines.map(removeLineVat).map(toSaleLine),
  };
}
