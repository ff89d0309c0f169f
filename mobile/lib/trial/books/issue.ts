import type { Schemas } from "@/lib/api/types";
import { getDocumentLabel } from "@/lib/documents/labels";
import { addDaysToDate, toAthensDate } from "@/lib/format";
import {
  compareQuantities,
  EXEMPT_VAT_CATEGORY,
  INTERNAL_TRANSFER_PURPOSE,
  isCountryAllowed,
  isValidTaxId,
} from "@/lib/tax";

import { TrialError } from "../handler";
import { createId, getRecord } from "../records";
import type { TrialState } from "../state";
import { postGoods, takeGoods } from "./goods";
import { addEntry, allocateEntries, findDocumentEntry, payEntry } from "./ledger";
import { findLine, getGoodsDirection, getRemainingLine, getRules, isPosted } from "./links";
import type { TrialDocument, TrialLine } from "./state";

const COUNTRY_ERROR_CODES: Record<string, string> = {
  greek: "contact_must_be_greek",
  eu: "contact_must_be_in_eu",
  non_eu: "contact_must_be_outside_eu",
};

export interface IssueOptions {
  now?: Date;
  /** The number that a register gave to its sale. */
  number?: number;
  payments?: Schemas["DocumentPayment"][];
  /** False for the sample's history, whose stock levels are given. */
  movesStock?: boolean;
}

function checkCounterparty(document: TrialDocument): void {
  const rules = getRules(document);
  const party = document.counterparty;
  const options = { field: "contact_id" };
  if (!party) {
    const isInternal = document.shipment?.movement_purpose === INTERNAL_TRANSFER_PURPOSE;
    if (rules.counterparty !== "optional" && !isInternal) throw new TrialError("contact_required", options);
    if (document.payment_method === "credit") throw new TrialError("credit_requires_contact", options);
  } else if (!isCountryAllowed(rules, party.country)) {
    throw new TrialError(COUNTRY_ERROR_CODES[rules.counterparty] ?? "invalid", options);
  } else if (
    rules.sendsCounterparty &&
    (party.tax_id || rules.hasValues) &&
    !isValidTaxId(party.tax_id, party.country)
  ) {
    throw new TrialError("contact_tax_id_invalid", options);
  }
}

function checkLine(state: TrialState, document: TrialDocument, line: TrialLine, index: number): void {
  if (line.net_cents < 0) throw new TrialError("discount_exceeds_value", { field: `lines.${index}.discount_cents` });
  if (line.vat_category === EXEMPT_VAT_CATEGORY && line.exemption_code === null) {
    throw new TrialError("exemption_code_required", { field: `lines.${index}.exemption_code` });
  }
  const source = line.link === "conversion" ? findLine(state, line.source_line_id) : undefined;
  const isReturn = source && getGoodsDirection(source.document) * getGoodsDirection(document) < 0;
  const remainingQuantity = source && !isReturn && getRemainingLine(state, source.line).convertible_quantity;
  if (remainingQuantity && compareQuantities(line.quantity, remainingQuantity) > 0) {
    const params = { remaining_quantity: remainingQuantity };
    throw new TrialError("conversion_quantity_exceeded", { field: `lines.${index}.quantity`, params });
  }
}

function checkSupplierFields(state: TrialState, document: TrialDocument): void {
  const original = state.documents.find(({ id }) => id === document.related_document_id);
  if (original && document.issue_date < original.issue_date) {
    throw new TrialError("date_before_original", { field: "issue_date", params: { date: original.issue_date } });
  }
  if (!document.contact_id) return;
  const supplierNumber = document.external_number.toUpperCase();
  if (!supplierNumber) throw new TrialError("required", { field: "external_number" });
  const duplicate = state.documents.find(
    (other) =>
      isPosted(other) &&
      other.contact_id === document.contact_id &&
      other.sign === document.sign &&
      other.external_number.toUpperCase() === supplierNumber,
  );
  if (duplicate) {
    const params = { label: getDocumentLabel(duplicate) };
    throw new TrialError("supplier_number_duplicate", { field: "external_number", params });
  }
}

function checkWarehouses(state: TrialState, { warehouse_id, shipment }: TrialDocument): void {
  const idsByField = { warehouse_id, "shipment.destination_warehouse_id": shipment?.destination_warehouse_id };
  for (const [field, id] of Object.entries(idsByField)) {
    if (id && getRecord(state.warehouses, id).is_archived) throw new TrialError("warehouse_archived", { field });
  }
}

/** Checks the common mistakes. The rules that only AADE cares about are left to a real account. */
function checkDocument(state: TrialState, document: TrialDocument): void {
  const rules = getRules(document);
  if (rules.requiresOriginal && !document.related_document_id) {
    throw new TrialError("original_required", { field: "related_document_id" });
  }
  checkCounterparty(document);
  if (rules.isRecorded) checkSupplierFields(state, document);
  if (getGoodsDirection(document)) checkWarehouses(state, document);
  if (document.lines.length === 0) throw new TrialError("lines_required", { field: "lines" });
  document.lines.forEach((line, index) => checkLine(state, document, line, index));
  if (rules.hasPayment && document.gross_cents <= 0) throw new TrialError("total_is_zero", { field: "lines" });
}

function takeNumber(state: TrialState, document: TrialDocument, givenNumber?: number): void {
  const { document_type } = document;
  let series = state.series.find((row) =>
    document.series_id ? row.id === document.series_id : row.is_default && row.document_type === document_type,
  );
  if (!series) {
    const code = getRules(document).seriesCode;
    const flags = { is_default: true, is_archived: false, is_used: false };
    series = {
      id: createId(state),
      document_type,
      code,
      kind: "standard",
      starting_number: 1,
      next_number: 1,
      ...flags,
    };
    state.series.push(series);
  }
  document.series_id = series.id;
  document.series_code = series.code;
  document.number = givenNumber ?? series.next_number;
  series.next_number = Math.max(series.next_number, document.number + 1);
  series.is_used = true;
}

function postToLedger(state: TrialState, document: TrialDocument): void {
  const rules = getRules(document);
  if (!rules.balanceSign || !document.contact_id) return;
  const entry = addEntry(state, {
    contact_id: document.contact_id,
    kind: "document",
    side: rules.side === "expense" ? "payable" : "receivable",
    date: document.issue_date,
    due_date: document.due_date ?? document.issue_date,
    amount_cents: rules.balanceSign * document.gross_cents,
    document_id: document.id,
    label: document.external_number || getDocumentLabel(document),
    description: rules.name,
  });
  for (const { method, amount_cents } of document.payments) {
    if (method !== "credit" && rules.group !== "card_receipt") {
      payEntry(state, entry, { method, amount_cents, date: entry.date, document_id: document.id });
    }
  }
  const originalEntry = rules.isCredit && findDocumentEntry(state, document.related_document_id);
  if (originalEntry) allocateEntries(state, entry, originalEntry);
}

/** Numbers and posts a draft. Nothing is transmitted, so its status is "issued" and it has no MARK. */
export function issueDocument(state: TrialState, document: TrialDocument, options: IssueOptions = {}): TrialDocument {
  if (document.number !== null) return document;
  const { now = new Date(), movesStock = true } = options;
  const rules = getRules(document);
  const method = document.payment_method;
  checkDocument(state, document);

  takeNumber(state, document, options.number);
  document.status = "issued";
  document.issued_at = document.listed_at = now.toISOString();
  if (!rules.isRecorded) document.issue_date = toAthensDate(now);
  if (method === "credit" && document.contact_id) {
    const termsDays = rules.isCredit ? 0 : getRecord(state.contacts, document.contact_id).payment_terms_days;
    document.due_date ??= addDaysToDate(document.issue_date, termsDays);
  }
  if (document.shipment?.movement_purpose) {
    document.shipment.dispatch_date ??= document.issue_date;
    document.shipment.transit_state = "in_transit";
  }
  document.payments =
    options.payments ?? (method ? [{ method, amount_cents: document.gross_cents, reference: "" }] : []);
  const stockChanges = takeGoods(state, document);
  if (movesStock) postGoods(state, document, stockChanges);
  postToLedger(state, document);
  return document;
}
