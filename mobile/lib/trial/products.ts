import type { Schemas } from "@/lib/api/types";
import { addVat, DEFAULT_UNIT, OTHER_UNIT, removeVat, STANDARD_VAT_CATEGORY } from "@/lib/tax";

import { TrialError } from "./handler";
import { createId } from "./records";
import type { TrialState } from "./state";
import { postStock } from "./stock";

type Product = Schemas["Product"];

function generateCode(state: TrialState): string {
  const numbers = state.products.filter(({ code }) => /^\d{1,7}$/.test(code)).map(({ code }) => Number(code));
  return String(Math.max(0, ...numbers) + 1).padStart(5, "0");
}

export function updateProduct(state: TrialState, product: Product, fields: Schemas["PatchedProductUpdateRequest"]) {
  Object.assign(product, fields);
  product.code ||= generateCode(state);
  if (product.unit !== OTHER_UNIT) product.unit_name = "";
  for (const field of ["code", "barcode"] as const) {
    const other = state.products.find(
      (item) => item !== product && item[field] !== "" && item[field] === product[field],
    );
    const code = field === "code" ? "duplicate_product_code" : "duplicate_barcode";
    if (other) throw new TrialError(code, { field, params: { name: other.name } });
  }
  if (!product.track_stock && Number(product.stock_quantity) !== 0) {
    throw new TrialError("product_has_stock", { field: "track_stock" });
  }
  return product;
}

export function addProduct(state: TrialState, request: Schemas["ProductCreateRequest"], createdAt?: string): Product {
  const { id, opening_stock: openingStock, warehouse_id: warehouseId, ...fields } = request;
  const vatCategory = fields.vat_category ?? STANDARD_VAT_CATEGORY;
  const product: Product = {
    id: id ?? createId(state),
    code: "",
    name: fields.name,
    kind: "goods",
    unit: DEFAULT_UNIT,
    unit_name: "",
    vat_category: vatCategory,
    exemption_code: null,
    retail_price_cents: addVat(fields.wholesale_price_cents ?? 0, vatCategory),
    wholesale_price_cents: removeVat(fields.retail_price_cents ?? 0, vatCategory),
    list_price_cents: null,
    cost_cents: 0,
    barcode: "",
    category: "",
    track_stock: false,
    low_stock_level: null,
    stock_quantity: "0",
    transit_quantity: "0",
    income_category: "",
    e3_code: "",
    is_archived: false,
  };
  state.products.push(product);
  updateProduct(state, product, openingStock ? { ...fields, track_stock: true } : fields);
  postStock(state, [{ productId: product.id, quantity: openingStock ?? "0", warehouseId }], {
    reason: "opening",
    createdAt,
  });
  return product;
}
