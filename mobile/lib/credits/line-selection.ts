import { z } from "zod";

import type { RemainingLine } from "@/lib/api/document-links";
import type { Schemas } from "@/lib/api/types";
import { quantitySchema } from "@/lib/forms/schemas";
import { compareQuantities } from "@/lib/tax";

/** Decimal strings by line ID. A line that is absent or zero is not selected. */
export type LineQuantities = Record<string, string>;

export type LimitField = "creditable_quantity" | "convertible_quantity" | "returnable_quantity";

export function hasQuantity(quantity: string | undefined): quantity is string {
  return Number(quantity ?? 0) > 0;
}

export function getOpenLines(lines: readonly RemainingLine[], limitField: LimitField): RemainingLine[] {
  return lines.filter((item) => hasQuantity(item[limitField]));
}

export function selectAllLines(lines: readonly RemainingLine[], limitField: LimitField): LineQuantities {
  return Object.fromEntries(lines.map((item) => [item.line.id, item[limitField]]));
}

export function buildLineQuantities(
  lines: readonly RemainingLine[],
  quantities: LineQuantities,
): Schemas["LineQuantityRequest"][] {
  return lines.flatMap(({ line }) => {
    const quantity = quantities[line.id];
    return hasQuantity(quantity) ? [{ source_line_id: line.id, quantity }] : [];
  });
}

export function createQuantitySchema(limit: string, limitMessage: string) {
  return z.object({
    quantity: quantitySchema.refine((quantity) => compareQuantities(quantity, limit) <= 0, limitMessage),
  });
}
