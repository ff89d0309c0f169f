import type { Schemas } from "@/lib/api/types";
import { normalizeSearchText } from "@/lib/format";
import type { RegisterProfile } from "@/lib/offline/register-snapshot";
import { type BasketLine, createLine } from "@/lib/pos/basket";
import { buildCatalog, type CatalogProduct, mergeProducts } from "@/lib/pos/catalog";
import { buildLocalReceipt, type Receipt } from "@/lib/pos/receipt";
import { toServerSearchText } from "@/lib/pos/search-text";
import { useTillStore } from "@/lib/store/till";

export const COMPANY_ID = "company-1";

export const PROFILE: RegisterProfile = {
  register: {
    id: "register-1",
    code: "Τ1",
    device_name: "Tablet",
    terminal_id: "TID-1",
    warehouse_id: null,
    created_at: "2027-01-01T08:00:00Z",
  },
  issuer: {
    name: "Παντοπωλείο Ελιά",
    tax_id: "700000011",
    tax_office: "ΚΕΦΟΔΕ Αττικής",
    activity: "",
    phone: "",
    address: { street: "Ερμού", number: "12", postal_code: "10563", city: "Αθήνα" },
  },
  vat_regime: "normal",
  allow_negative_stock: false,
  stock_warehouse_id: "warehouse-1",
  has_card_gateway: true,
  next_numbers: { "11.1": 1, "11.2": 1 },
  best_seller_ids: [],
  server_time: "2027-01-10T10:00:00Z",
  clockOffsetMs: 0,
};

export function createProduct(name: string, fields: Partial<Schemas["PosProduct"]> = {}): CatalogProduct {
  const { code = name, barcode = "" } = fields;
  return {
    id: `product-${code}`,
    code,
    name,
    kind: "goods",
    unit: 1,
    unit_name: "",
    vat_category: 1,
    exemption_code: null,
    retail_price_cents: 749,
    barcode,
    category: "",
    track_stock: false,
    is_archived: false,
    search_text: toServerSearchText(`${code} ${name} ${barcode}`),
    sortKey: normalizeSearchText(name),
    ...fields,
  };
}

export const COFFEE = createProduct("Καφές φίλτρου", { code: "3050", barcode: "5201234567890", category: "Καφές" });
export const FETA = createProduct("Φέτα ΠΟΠ", { code: "00220", unit: 2, vat_category: 2, retail_price_cents: 1290 });

export function createCatalog(...products: CatalogProduct[]) {
  return buildCatalog(mergeProducts([], products));
}

export function createBasketLine(product: CatalogProduct, fields: Partial<BasketLine> = {}): BasketLine {
  return { ...createLine(`line-${product.id}`, product, false), ...fields };
}

/** A transmitted receipt for 3 × 3,50 €, paid in cash. */
export function createReceipt(
  documentFields: Partial<Receipt["document"]> = {},
  fields: Partial<Receipt> = {},
): Receipt {
  const line = { description: "Μέλι", quantity: "3", unit_price_cents: 350, vat_category: 2 };
  const sale = {
    id: "receipt-1",
    register_id: "register-1",
    number: 7,
    sold_at: "2027-01-10T10:00:00Z",
    lines: [line],
  };
  const receipt = buildLocalReceipt({ ...sale, document_type: "11.1" }, PROFILE);
  return {
    ...receipt,
    document: {
      ...receipt.document,
      status: "transmitted",
      mark: "400001",
      qr_url: "https://example.test/qr",
      ...documentFields,
    },
    lines: receipt.lines.map((receiptLine) => ({
      ...receiptLine,
      returnable_quantity: "3.000",
      returnable_cents: 1050,
    })),
    is_returnable: true,
    ...fields,
  };
}

export const REGISTER_ROUTES = {
  "POST /pos/registers": PROFILE,
  "GET /pos/products": { products: [COFFEE, FETA], next_after_id: null, product_count: 2, next_updated_since: "" },
  "GET /pos/registers/{id}/stock": { quantities: {}, next_updated_since: "" },
};

beforeEach(() => useTillStore.setState({ tills: {} }));
