import type { Schemas } from "@/lib/api/types";
import { removeVat } from "@/lib/tax";

import { type BasketLine, getDiscountCents, getReceiptType } from "./basket";

/** An invoice prices without VAT, so its total can differ from the basket's by rounding. */
export function buildInvoiceDraft(lines: readonly BasketLine[]): Schemas["DocumentInputRequest"] {
  return {
    document_type: getReceiptType(lines) === "11.2" ? "2.1" : "1.1",
    lines: lines.map((line) => ({
      product_id: line.productId,
      description: line.description,
      quantity: line.quantity,
      unit: line.unit,
      unit_price_cents: removeVat(line.unitPriceCents, line.vatCategory),
      discount_cents: removeVat(getDiscountCents(line), line.vatCategory),
      vat_category: line.vatCategory,
      exemption_code: line.exemptionCode,
    })),
  };
}
