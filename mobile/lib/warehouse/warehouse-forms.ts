import { z } from "zod";

import type { Product } from "@/lib/api/products";
import type { StockOperationKind } from "@/lib/api/stock";
import { optionalAddressSchema } from "@/lib/contacts/contact-form";
import { positiveQuantitySchema, quantitySchema } from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";
import { getUnitSymbol } from "@/lib/products/product-labels";

export const warehouseSchema = z.object({
  name: z.string().trim().min(1).max(100),
  address: optionalAddressSchema,
  is_default: z.boolean(),
});

export function createOperationSchema(kind: StockOperationKind) {
  const lineSchema = z.object({
    product_id: z.string(),
    productName: z.string(),
    unitSymbol: z.string(),
    // A count may find nothing.
    quantity: kind === "adjustment" ? quantitySchema : positiveQuantitySchema,
  });
  return z
    .object({
      warehouse_id: z.string(),
      destination_warehouse_id: z.string().nullable(),
      note: z.string().trim().max(200),
      lines: z.array(lineSchema).min(1, t("warehouse.operation.noLines")),
    })
    .refine((operation) => operation.warehouse_id !== operation.destination_warehouse_id, {
      path: ["destination_warehouse_id"],
      error: t("errors.same_warehouse"),
    });
}

export type OperationValues = z.infer<ReturnType<typeof createOperationSchema>>;

export function createOperationLine(product: Product): OperationValues["lines"][number] {
  return { product_id: product.id, productName: product.name, unitSymbol: getUnitSymbol(product), quantity: "" };
}
