import type { Schemas } from "@/lib/api/types";
import { toAthensDate } from "@/lib/format";
import { calculateTotals, DEFAULT_TRANSPORT_TYPE, type DocumentType, SALE_PURPOSE } from "@/lib/tax";

import { TrialError } from "../handler";
import { createId, getRecord } from "../records";
import type { TrialState } from "../state";
import { sumBy } from "./amounts";
import { buildCreditLine, buildCreditTaxes, buildLine, buildTax } from "./lines";
import { findGoodsSource, getRules } from "./links";
import type { TrialDocument } from "./state";

export type DocumentInput = Schemas["DocumentInputRequest"];

const EMPTY_ADDRESS = { street: "", number: "", postal_code: "", city: "" };
const NO_REGISTRATION = {
  mark: null,
  uid: null,
  qr_url: null,
  download_url: null,
  cancellation_mark: null,
  transmission_failure: null,
  error_code: null,
  error_message: null,
};

function selectAddress(...candidates: (Schemas["DocumentAddressRequest"] | null | undefined)[]) {
  return { ...EMPTY_ADDRESS, ...candidates.find((address) => Object.values(address ?? {}).some(Boolean)) };
}

function buildShipment(state: TrialState, input: DocumentInput, rules: DocumentType, contact?: Schemas["Contact"]) {
  if (!(rules.requiresShipment || rules.requiresReceivingPurpose || (rules.allowsShipment && input.shipment)))
    return null;
  const shipment = input.shipment ?? {};
  const isReceiving = rules.requiresReceivingPurpose;
  const destination = state.warehouses.find(({ id }) => id === shipment.destination_warehouse_id);
  return {
    movement_purpose: isReceiving ? null : (shipment.movement_purpose ?? SALE_PURPOSE),
    receiving_purpose: shipment.receiving_purpose ?? null,
    purpose_title: shipment.purpose_title ?? "",
    transport_type: isReceiving ? null : (shipment.transport_type ?? DEFAULT_TRANSPORT_TYPE),
    vehicle_number: shipment.vehicle_number ?? "",
    carrier_tax_id: shipment.carrier_tax_id ?? "",
    dispatch_date: shipment.dispatch_date ?? null,
    dispatch_time: shipment.dispatch_time ?? null,
    loading_address: isReceiving ? EMPTY_ADDRESS : selectAddress(shipment.loading_address, state.company.address),
    delivery_address: isReceiving
      ? EMPTY_ADDRESS
      : selectAddress(shipment.delivery_address, (destination ?? contact)?.address),
    destination_warehouse_id: destination?.id ?? null,
    driver_id: shipment.driver_id ?? null,
    is_recipient_non_obligated: shipment.is_recipient_non_obligated ?? false,
    transit_state: "none",
  } satisfies Schemas["Shipment"];
}

function copyParty({
  name,
  tax_id,
  country,
  tax_office,
  email,
  address,
}: Schemas["Contact"]): Schemas["DocumentParty"] {
  return { name, tax_id, country, tax_office, email, address };
}

function getDefaultMethod(rules: DocumentType, hasContact: boolean): Schemas["PaymentMethod"] {
  if (rules.group === "card_receipt") return "card";
  const isPaidAtOnce = rules.group === "retail" || rules.group === "self_supply";
  return isPaidAtOnce || (!hasContact && rules.counterparty === "optional") ? "cash" : "credit";
}

function getSide(rules: DocumentType): Schemas["DocumentSide"] {
  if (rules.salesSign) return "income";
  return rules.purchasesSign ? "expense" : "none";
}

/** The warehouse to propose for a document that follows `source`. Null if it has been archived. */
export function getActiveWarehouseId(state: TrialState, source: TrialDocument | undefined): string | null {
  return state.warehouses.find(({ id, is_archived }) => id === source?.warehouse_id && !is_archived)?.id ?? null;
}

/** Creates the draft with `input.id`, or replaces it. */
export function saveDraft(state: TrialState, input: DocumentInput, now = new Date()): TrialDocument {
  const index = state.documents.findIndex(({ id }) => id === input.id);
  if (index >= 0 && state.documents[index]?.status !== "draft") {
    throw new TrialError("document_state_invalid", { status: 409 });
  }
  const original = input.related_document_id ? getRecord(state.documents, input.related_document_id) : undefined;
  const contactId = input.contact_id ?? original?.contact_id ?? null;
  const contact = contactId ? getRecord(state.contacts, contactId) : undefined;
  const type = {
    document_type: input.document_type,
    is_self_billing: (original ?? input).is_self_billing ?? false,
    original_type: original?.document_type ?? null,
  };
  const rules = getRules(type);
  const creditedDocument = original && getRules(original).creditType === rules.code ? original : undefined;

  const lines = (input.lines ?? []).map((line, lineIndex) =>
    creditedDocument
      ? buildCreditLine(state, line, creditedDocument, lineIndex)
      : buildLine(state, line, rules, contactId),
  );
  const netCents = sumBy(lines, (line) => line.net_cents);
  const otherTaxes = creditedDocument
    ? buildCreditTaxes(state, creditedDocument, netCents)
    : (input.other_taxes ?? []).map((tax) => buildTax(tax, netCents));
  const totals = calculateTotals(
    lines.map((line) => ({ netCents: line.net_cents, vatCents: line.vat_cents })),
    otherTaxes.map((tax) => ({ kind: tax.kind, amountCents: tax.amount_cents })),
  );
  const method = rules.hasPayment ? (input.payment_method ?? getDefaultMethod(rules, contact !== undefined)) : null;
  const shipment = buildShipment(state, input, rules, contact);
  const returnsMovedGoods = lines.some((line) => line.link === "credit" && findGoodsSource(state, line.source_line_id));

  const draft: TrialDocument = {
    ...type,
    ...NO_REGISTRATION,
    id: input.id ?? createId(state),
    status: "draft",
    origin: "editor",
    is_void: false,
    series_id: input.series_id ?? null,
    series_code: input.series_id ? getRecord(state.series, input.series_id).code : "",
    number: null,
    external_number: input.external_number ?? "",
    issue_date: (rules.isRecorded && input.issue_date) || toAthensDate(now),
    listed_at: now.toISOString(),
    issued_at: null,
    due_date: method === "credit" ? (input.due_date ?? null) : null,
    contact_id: contactId,
    counterparty_name: contact?.name ?? "",
    // A credit names the taxpayer of its original, even if the contact has changed since.
    counterparty: creditedDocument?.counterparty ?? (contact ? copyParty(contact) : null),
    related_document_id: original?.id ?? null,
    warehouse_id: input.warehouse_id ?? getActiveWarehouseId(state, original),
    payment_method: method,
    notes: input.notes ?? "",
    table_number: input.table_number ?? "",
    goods_returned: rules.isCredit && (input.goods_returned ?? returnsMovedGoods),
    cancels_original: false,
    side: getSide(rules),
    sign: rules.isCredit ? -1 : 1,
    prices_include_vat: rules.pricesIncludeVat,
    net_cents: totals.netCents,
    vat_cents: totals.vatCents,
    gross_cents: totals.grossCents,
    lines,
    other_taxes: otherTaxes,
    payments: [],
    shipment,
    has_shipment: shipment !== null,
  };
  state.documents.splice(index >= 0 ? index : state.documents.length, 1, draft);
  return draft;
}
