import { z } from "zod";

import type { Product } from "@/lib/api/products";
import { optionalMoneySchema, optionalQuantitySchema } from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";
import {
  addVat,
  DEFAULT_UNIT,
  EXEMPT_VAT_CATEGORY,
  OTHER_UNIT,
  OUTSIDE_VAT_CATEGORY,
  removeVat,
  SMALL_BUSINESS_EXEMPTION_CODE,
  STANDARD_VAT_CATEGORY,
} from "@/lib/tax";

const amountSchema = optionalMoneySchema.transform((cents) => cents ?? 0);
const nullableQuantitySchema = optionalQuantitySchema.transform((text) => text || null);

export function needsExemptionCode(vatCategory: number): boolean {
  return vatCategory === EXEMPT_VAT_CATEGORY || vatCategory === OUTSIDE_VAT_CATEGORY;
}

export const productSchema = z
  .object({
    kind: z.enum(["goods", "service"]),
    name: z.string().trim().min(1).max(200),
    code: z.string().trim().max(50),
    barcode: z.string().trim().max(50),
    category: z.string().trim().max(60),
    unit: z.literal([1, 2, 3, 4, 5, 6, 7]),
    unit_name: z.string().trim().max(30),
    vat_category: z.number(),
    exemption_code: z.number().nullable(),
    wholesale_price_cents: amountSchema,
    retail_price_cents: amountSchema,
    cost_cents: amountSchema,
    track_stock: z.boolean(),
    opening_stock: nullableQuantitySchema,
    warehouse_id: z.string().nullable(),
    low_stock_level: nullableQuantitySchema,
    income_category: z.string(),
    e3_code: z.string(),
  })
  .superRefine((product, context) => {
    if (product.unit === OTHER_UNIT && product.unit_name === "") {
      context.addIssue({ code: "custom", path: ["unit_name"], message: t("validation.required") });
    }
    if (needsExemptionCode(product.vat_category) && product.exemption_code === null) {
      context.addIssue({ code: "custom", path: ["exemption_code"], message: t("validation.required") });
    }
  })
  .transform((product) => {
    const tracksStock = product.kind === "goods" && product.track_stock;
    return { ...product, track_stock: tracksStock, opening_stock: tracksStock ? product.opening_stock : null };
  });

export type ProductFormValues = z.input<typeof productSchema>;
export type ProductFormOutput = z.output<typeof productSchema>;

interface NewProductOptions {
  isCompanyExempt: boolean;
  /** What the user searched for without finding it: a barcode or a name. */
  searchText?: string;
  tracksStock?: boolean;
}

export function getNewProductValues(options: NewProductOptions): ProductFormValues {
  const { isCompanyExempt, searchText = "", tracksStock = false } = options;
  const isBarcode = /^\d{8,14}$/.test(searchText);
  return {
    kind: "goods",
    name: isBarcode ? "" : searchText,
    code: "",
    barcode: isBarcode ? searchText : "",
    category: "",
    unit: DEFAULT_UNIT,
    unit_name: "",
    vat_category: isCompanyExempt ? EXEMPT_VAT_CATEGORY : STANDARD_VAT_CATEGORY,
    exemption_code: isCompanyExempt ? SMALL_BUSINESS_EXEMPTION_CODE : null,
    wholesale_price_cents: null,
    retail_price_cents: null,
    cost_cents: null,
    track_stock: tracksStock,
    opening_stock: "",
    warehouse_id: null,
    low_stock_level: "",
    income_category: "",
    e3_code: "",
  };
}

export function getProductValues(product: Product): ProductFormValues {
  return {
    ...product,
    cost_cents: product.cost_cents || null,
    opening_stock: "",
    warehouse_id: null,
    low_stock_level: product.low_stock_level ?? "",
  };
}

export type PriceFieldName = "wholesale_price_cents" | "retail_price_cents";

export function getOtherPriceField(fieldName: PriceFieldName): PriceFieldName {
  return fieldName === "wholesale_price_cents" ? "retail_price_cents" : "wholesale_price_cents";
}

/** Returns the other price that matches `cents` in `fieldName`, or null while `cents` is empty or invalid. */
export function convertPrice(fieldName: PriceFieldName, cents: number | null, vatCategory: number): number | null {
  if (cents === null || Number.isNaN(cents)) return null;
  return fieldName === "wholesale_price_cents" ? addVat(cents, vatCategory) : removeVat(cents, vatCategory);
}

/** False when the product has a retail price that is set apart from its wholesale price. */
export function arePricesLinked(values: Pick<ProductFormValues, PriceFieldName | "vat_category">): boolean {
  const { wholesale_price_cents: netCents, retail_price_cents: grossCents, vat_category: vatCategory } = values;
  return convertPrice("retail_price_cents", grossCents, vatCategory) === netCents;
}
