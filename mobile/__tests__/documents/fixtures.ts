import { fireEvent, screen } from "@testing-library/react-native";

import type { Contact } from "@/lib/api/contacts";
import type { Document } from "@/lib/api/documents";
import type { Product } from "@/lib/api/products";
import type { DraftLine } from "@/lib/documents/draft";

const ADDRESS = { street: "Ερμού", number: "12", postal_code: "10563", city: "Αθήνα" };

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return {
    id: "contact-1",
    kind: "customer",
    name: "Καφέ Ακρόπολη",
    tax_id: "700000011",
    tax_office: "",
    activity: "",
    country: "GR",
    branch_number: 0,
    address: ADDRESS,
    email: "cafe@example.test",
    phone: "",
    payment_terms_days: 30,
    price_list_id: null,
    notes: "",
    balance_cents: 0,
    is_archived: false,
    ...fields,
  };
}

export function buildProduct(fields: Partial<Product> = {}): Product {
  return {
    id: "product-1",
    code: "3050",
    name: "Καφές φίλτρου",
    kind: "goods",
    unit: 1,
    unit_name: "",
    vat_category: 1,
    exemption_code: null,
    retail_price_cents: 1290,
    wholesale_price_cents: 1000,
    list_price_cents: null,
    cost_cents: 600,
    barcode: "",
    category: "",
    track_stock: false,
    low_stock_level: null,
    stock_quantity: "0",
    transit_quantity: "0",
    income_category: "",
    e3_code: "",
    is_archived: false,
    ...fields,
  };
}

export function buildLine(fields: Partial<DraftLine> = {}): DraftLine {
  return {
    id: "line-1",
    product_id: "product-1",
    product_code: "3050",
    description: "Καφές φίλτρου",
    quantity: "3.000",
    unit: 1,
    unit_name: "",
    unit_price_cents: 1000,
    discount_cents: 0,
    discount_percent: null,
    vat_category: 1,
    exemption_code: null,
    classification_category: "category1_1",
    e3_code: "E3_561_001",
    net_cents: 3000,
    vat_cents: 720,
    source_line_id: null,
    link: null,
    ...fields,
  };
}

/** A transmitted invoice of 37.20 €. */
export function buildDocument(fields: Partial<Document> = {}): Document {
  const { id: contactId, name, tax_id, country, tax_office, email } = buildContact();
  return {
    id: "document-1",
    document_type: "1.1",
    status: "transmitted",
    origin: "editor",
    is_void: false,
    is_self_billing: false,
    has_shipment: false,
    series_id: "series-1",
    series_code: "ΤΠ",
    number: 144,
    external_number: "",
    issue_date: "2027-01-09",
    issued_at: "2027-01-09T09:42:00Z",
    listed_at: "2027-01-09T09:42:00Z",
    due_date: null,
    contact_id: contactId,
    counterparty_name: name,
    counterparty: { name, tax_id, country, tax_office, email, address: ADDRESS },
    related_document_id: null,
    original_type: null,
    warehouse_id: null,
    payment_method: "credit",
    notes: "",
    table_number: "",
    goods_returned: false,
    cancels_original: false,
    side: "income",
    sign: 1,
    prices_include_vat: false,
    net_cents: 3000,
    vat_cents: 720,
    gross_cents: 3720,
    mark: "400001234567890",
    uid: "5AD65A46FD5498F4",
    qr_url: "https://example.test/qr/1",
    download_url: null,
    cancellation_mark: null,
    transmission_failure: null,
    error_code: null,
    error_message: null,
    lines: [buildLine()],
    other_taxes: [],
    payments: [],
    shipment: null,
    actions: ["cancel", "credit", "duplicate", "email"],
    cancellation_method: "credit",
    is_cancellation_pending: false,
    supplementary_type: null,
    settlement: null,
    transmission: null,
    linked_documents: [],
    history: [],
    ...fields,
  };
}

export function buildDraftDocument(fields: Partial<Document> = {}): Document {
  const actions: Document["actions"] = ["edit", "delete", "issue"];
  return buildDocument({ status: "draft", number: null, mark: null, uid: null, qr_url: null, actions, ...fields });
}

/** A row's accessible name also holds its icon's glyph and its subtitle, so a string matches as a substring. */
function createNameMatcher(name: string | RegExp) {
  return typeof name === "string" ? new RegExp(name.replace(/[()]/g, "\\$&")) : name;
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name: createNameMatcher(name) }));
}

export async function chooseOption(fieldName: string | RegExp, optionName: string | RegExp) {
  await pressButton(fieldName);
  await fireEvent.press(await screen.findByRole("radio", { name: createNameMatcher(optionName) }));
}
