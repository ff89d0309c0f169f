import type { DocumentRemainder, RemainingLine } from "@/lib/api/document-links";
import type { DocumentSummary } from "@/lib/api/documents";

export function createSummary(fields: Partial<DocumentSummary> = {}): DocumentSummary {
  return {
    id: "source",
    document_type: "1.1",
    status: "transmitted",
    origin: "editor",
    is_void: false,
    is_self_billing: false,
    has_shipment: false,
    series_code: "ΤΠ",
    number: 7,
    external_number: "",
    issue_date: "2027-01-08",
    listed_at: "2027-01-08T10:00:00Z",
    contact_id: "contact",
    counterparty_name: "Καφέ Ακρόπολη",
    sign: 1,
    net_cents: 1050,
    gross_cents: 1187,
    ...fields,
  };
}

/** Three units of 3.50 at 13%, none of them used. */
export function createRemainingLine(
  id = "line",
  description = "Γιαούρτι",
  fields: Partial<RemainingLine> = {},
): RemainingLine {
  return {
    line: {
      id,
      description,
      product_id: "product",
      product_code: "B-230",
      quantity: "3.000",
      unit: 1,
      unit_name: "",
      unit_price_cents: 350,
      discount_cents: 0,
      discount_percent: null,
      vat_category: 2,
      exemption_code: null,
      classification_category: "category1_1",
      e3_code: "E3_561_001",
      net_cents: 1050,
      vat_cents: 137,
      source_line_id: null,
      link: null,
    },
    convertible_quantity: "3.000",
    creditable_quantity: "3.000",
    returnable_quantity: "3.000",
    creditable_net_cents: 1050,
    creditable_vat_cents: 137,
    ...fields,
  };
}

export function createRemainder(fields: Partial<DocumentRemainder> = {}): DocumentRemainder {
  return {
    document: createSummary(),
    lines: [createRemainingLine()],
    other_taxes: [],
    payment_method: "credit",
    credit_type: "5.1",
    conversion_types: [],
    combinable_documents: [],
    ...fields,
  };
}
