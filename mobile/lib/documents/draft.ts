/** The editor's state. Its field names follow the API, so that a server error's path names a field here. */
import type { Document, DocumentInput, DocumentSummary } from "@/lib/api/documents";
import type { Schemas } from "@/lib/api/types";
import {
  calculateOtherTax,
  calculateTotals,
  resolveDocumentType,
  type DocumentType,
  type PaymentMethod,
  type TaxKind,
} from "@/lib/tax";

export const MAX_LINE_COUNT = 1000;

/** `id` is a key for rendering only: the server assigns its own on each save. */
export type DraftLine = Schemas["DocumentLine"];

export interface DraftTax {
  kind: TaxKind;
  code: number | null;
  /** Null follows the document's net. */
  base_cents: number | null;
  unit_count: number;
  /** The typed amount. Null when the code's rate or unit amount gives it. */
  amount_cents: number | null;
}

export interface Draft extends Pick<
  Document,
  | "document_type"
  | "is_self_billing"
  | "series_id"
  | "contact_id"
  | "warehouse_id"
  | "external_number"
  | "due_date"
  | "payment_method"
  | "notes"
  | "table_number"
> {
  related_document: DocumentSummary | null;
  issue_date: string | null;
  goods_returned: boolean | null;
  lines: DraftLine[];
  other_taxes: DraftTax[];
  shipment: Schemas["ShipmentInputRequest"] | null;
}

export function createDraft(typeCode: string, values: Partial<Draft> = {}): Draft {
  return {
    document_type: typeCode,
    is_self_billing: false,
    series_id: null,
    contact_id: null,
    related_document: null,
    warehouse_id: null,
    issue_date: null,
    external_number: "",
    due_date: null,
    payment_method: null,
    notes: "",
    table_number: "",
    goods_returned: null,
    lines: [],
    other_taxes: [],
    shipment: null,
    ...values,
  };
}

/** What a linked document takes from its original. */
export function getOriginalFields(original: DocumentSummary) {
  return { related_document: original, contact_id: original.contact_id, is_self_billing: original.is_self_billing };
}

function createDraftTax(tax: Document["other_taxes"][number]): DraftTax {
  const draftTax = {
    kind: tax.kind,
    code: tax.code,
    base_cents: tax.has_custom_base ? tax.base_cents : null,
    unit_count: tax.unit_count,
    amount_cents: null,
  };
  const isComputed = calculateTaxAmount(draftTax, tax.base_cents) === tax.amount_cents;
  return isComputed ? draftTax : { ...draftTax, amount_cents: tax.amount_cents };
}

export function createDraftFromDocument(document: Document): Draft {
  const link = document.linked_documents.find((linked) => linked.document.id === document.related_document_id);
  return {
    document_type: document.document_type,
    is_self_billing: document.is_self_billing,
    series_id: document.series_id,
    contact_id: document.contact_id,
    related_document: link?.document ?? null,
    warehouse_id: document.warehouse_id,
    issue_date: document.issue_date,
    external_number: document.external_number,
    due_date: document.due_date,
    payment_method: document.payment_method,
    notes: document.notes,
    table_number: document.table_number,
    goods_returned: document.goods_returned,
    lines: document.lines,
    other_taxes: document.other_taxes.map(createDraftTax),
    shipment: document.shipment,
  };
}

export function buildLineInput(line: DraftLine): Schemas["LineInputRequest"] {
  const { id: _id, product_code: _productCode, net_cents: _netCents, vat_cents: _vatCents, link, ...input } = line;
  return { ...input, is_rebate: link === "rebate" };
}

export function buildDocumentInput({ related_document, lines, ...fields }: Draft): DocumentInput {
  return { ...fields, related_document_id: related_document?.id ?? null, lines: lines.map(buildLineInput) };
}

export function getDraftRules(draft: Draft): DocumentType {
  return resolveDocumentType(draft.document_type, {
    isSelfBilled: draft.is_self_billing,
    originalCode: draft.related_document?.document_type,
  });
}

/** An editor that was only opened, with at most a contact chosen, leaves no draft behind. */
export function hasContent(draft: Draft): boolean {
  return draft.lines.length > 0 || draft.other_taxes.length > 0 || draft.notes !== "" || draft.external_number !== "";
}

export function calculateTaxAmount(tax: DraftTax, netCents: number): number {
  const amountCents = calculateOtherTax({
    kind: tax.kind,
    code: tax.code,
    baseCents: tax.base_cents ?? netCents,
    unitCount: tax.unit_count,
    enteredCents: tax.amount_cents,
  });
  return amountCents ?? 0;
}

export interface DraftTotals {
  netCents: number;
  grossCents: number;
  /** `other_taxes` in the same order, each with its amount. */
  taxes: (DraftTax & { amount_cents: number })[];
}

export function calculateDraftTotals({ lines, other_taxes }: Pick<Draft, "lines" | "other_taxes">): DraftTotals {
  const lineAmounts = lines.map((line) => ({ netCents: line.net_cents, vatCents: line.vat_cents }));
  const { netCents } = calculateTotals(lineAmounts);
  const taxes = other_taxes.map((tax) => ({ ...tax, amount_cents: calculateTaxAmount(tax, netCents) }));
  const taxAmounts = taxes.map((tax) => ({ kind: tax.kind, amountCents: tax.amount_cents }));
  return { netCents, taxes, grossCents: calculateTotals(lineAmounts, taxAmounts).grossCents };
}

/** The chosen method, or the one that the server applies when none is chosen. */
export function getPaymentMethod(draft: Draft): PaymentMethod {
  if (draft.payment_method) return draft.payment_method;
  const { group, counterparty } = getDraftRules(draft);
  if (group === "card_receipt") return "card";
  const hasNoAccount = draft.contact_id === null && counterparty === "optional";
  return group === "retail" || group === "self_supply" || hasNoAccount ? "cash" : "credit";
}
