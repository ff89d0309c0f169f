/** Credits, cancellation, conversion and copies of an issued document. */
import type { Schemas } from "@/lib/api/types";
import { getDocumentLabel } from "@/lib/documents/labels";
import { t } from "@/lib/i18n";
import {
  addVat,
  type DocumentType,
  getDocumentType,
  OTHER_RECEIVING_PURPOSE,
  prorateAmount,
  RETURN_PURPOSE,
} from "@/lib/tax";

import { TrialError } from "../handler";
import type { TrialState } from "../state";
import { reverseStock } from "../stock";
import { sumBy } from "./amounts";
import { getActiveWarehouseId, saveDraft } from "./drafts";
import { returnShipment } from "./goods";
import { issueDocument, type IssueOptions } from "./issue";
import { removeDocumentEntries } from "./ledger";
import { findLine, getConversionTypes, getFollowers, getRemainingLines, getRules, isFinal, isPosted } from "./links";
import type { TrialDocument } from "./state";

type LineQuantity = Schemas["LineQuantityRequest"];

export function getRemainingQuantities(
  state: TrialState,
  document: TrialDocument,
  field: "convertible_quantity" | "creditable_quantity",
): LineQuantity[] {
  return getRemainingLines(state, document)
    .map((item) => ({ source_line_id: item.line.id, quantity: item[field] }))
    .filter(({ quantity }) => Number(quantity) > 0);
}

function createCreditDraft(
  state: TrialState,
  original: TrialDocument,
  { lines, rebates, ...request }: Schemas["DocumentCreditRequest"],
  now?: Date,
): TrialDocument {
  const { creditType } = getRules(original);
  if (!creditType || !isFinal(original)) throw new TrialError("document_state_invalid", { status: 409 });
  const rebateLines = (rebates ?? []).map(({ source_line_id, amount_cents }) => ({
    source_line_id,
    unit_price_cents: amount_cents,
    is_rebate: true,
  }));
  const quantities = lines ?? (rebates ? [] : getRemainingQuantities(state, original, "creditable_quantity"));
  if (quantities.length + rebateLines.length === 0) throw new TrialError("nothing_to_credit");
  const input = {
    ...request,
    document_type: creditType,
    related_document_id: original.id,
    payment_method: request.payment_method ?? (original.contact_id ? "credit" : original.payment_method),
    lines: [...quantities, ...rebateLines],
  };
  return saveDraft(state, input, now);
}

export function createCredit(
  state: TrialState,
  original: TrialDocument,
  request: Schemas["DocumentCreditRequest"],
  options: IssueOptions = {},
): TrialDocument {
  return issueDocument(state, createCreditDraft(state, original, request, options.now), options);
}

export function getCancellationMethod(document: TrialDocument): Schemas["CancellationMethod"] | null {
  if (!isFinal(document)) return null;
  const { isTransmitted, creditType } = getRules(document);
  if (isTransmitted && creditType) return "credit";
  return document.shipment?.transit_state === "delivered" ? null : "void";
}

export function cancelDocument(
  state: TrialState,
  document: TrialDocument,
  refundMethod?: Schemas["PaymentMethod"] | null,
) {
  const method = getCancellationMethod(document);
  if (method === null) throw new TrialError("document_state_invalid", { status: 409 });
  if (method === "credit") {
    const credit = createCreditDraft(state, document, { payment_method: refundMethod });
    credit.cancels_original = true;
    issueDocument(state, credit);
    returnShipment(state, document);
  } else {
    const follower = getRules(document).group !== "pre_sale" && getFollowers(state, document).find(isPosted);
    if (follower) throw new TrialError("document_has_followers", { params: { label: getDocumentLabel(follower) } });
    reverseStock(state, document.id);
    removeDocumentEntries(state, document.id);
    document.is_void = true;
    if (document.shipment) document.shipment.transit_state = "returned";
  }
  document.status = "cancelled";
}

function buildConvertedLine(state: TrialState, { source_line_id, quantity }: LineQuantity, typeCode: string) {
  const source = findLine(state, source_line_id);
  if (!source) throw new TrialError("not_found", { status: 404 });
  const { product_id, description, unit, unit_name } = source.line;
  const line = { source_line_id, quantity, product_id, description, unit, unit_name };
  // A delivery note has no prices, so its invoice takes those of the order behind it.
  const priced = getRules(source.document).hasValues ? source.line : findLine(state, source.line.source_line_id)?.line;
  const rules = getDocumentType(typeCode);
  if (!priced || !rules.hasValues) return line;
  const convertPrice = (cents: number) => (rules.pricesIncludeVat ? addVat(cents, priced.vat_category) : cents);
  const discountShare = { remainingCents: priced.discount_cents, quantity, remainingQuantity: priced.quantity };
  return {
    ...line,
    unit_price_cents: convertPrice(priced.unit_price_cents),
    discount_cents: convertPrice(prorateAmount(discountShare)),
    discount_percent: priced.discount_percent,
    ...(rules.defaultExemptionCode === null && {
      vat_category: priced.vat_category,
      exemption_code: priced.exemption_code,
    }),
  };
}

function copyTaxes({ other_taxes }: TrialDocument): Schemas["OtherTaxInputRequest"][] {
  return other_taxes.map((tax) => ({ ...tax, base_cents: tax.has_custom_base ? tax.base_cents : null }));
}

/** A typed amount or base belongs to the whole source, so each conversion takes the share of the net it converts. */
function prorateTaxes(source: TrialDocument, quantities: LineQuantity[]): Schemas["OtherTaxInputRequest"][] {
  const convertedNetCents = sumBy(source.lines, ({ id, net_cents, quantity: remainingQuantity }) => {
    const quantity = quantities.find(({ source_line_id }) => source_line_id === id)?.quantity ?? "0";
    return prorateAmount({ remainingCents: net_cents, quantity, remainingQuantity });
  });
  const share = { quantity: String(convertedNetCents), remainingQuantity: String(source.net_cents) };
  const prorateCents = (cents?: number | null) =>
    cents && source.net_cents ? prorateAmount({ remainingCents: cents, ...share }) : cents;
  return copyTaxes(source).map((tax) => ({
    ...tax,
    base_cents: prorateCents(tax.base_cents),
    amount_cents: prorateCents(tax.amount_cents),
  }));
}

/** Proposes the purpose of a note that takes goods back from a customer or sends them back to a supplier. */
function buildReturnShipment(source: TrialDocument, rules: DocumentType): Schemas["ShipmentInputRequest"] | null {
  if (rules.requiresReceivingPurpose) {
    return { receiving_purpose: OTHER_RECEIVING_PURPOSE, purpose_title: t("delivery.editor.returnPurposeTitle") };
  }
  return rules.requiresShipment && getRules(source).side === "expense" ? { movement_purpose: RETURN_PURPOSE } : null;
}

export function convertDocument(
  state: TrialState,
  source: TrialDocument,
  request: Schemas["DocumentConversionRequest"],
) {
  if (!getConversionTypes(source).includes(request.document_type)) {
    throw new TrialError("document_state_invalid", { status: 409 });
  }
  const quantities = request.lines ?? getRemainingQuantities(state, source, "convertible_quantity");
  if (quantities.length === 0) throw new TrialError("nothing_to_convert");
  const rules = getDocumentType(request.document_type);
  return saveDraft(state, {
    ...request,
    contact_id: source.contact_id,
    related_document_id: rules.requiresOriginal ? source.id : null,
    warehouse_id: getActiveWarehouseId(state, source),
    notes: source.notes,
    lines: quantities.map((quantity) => buildConvertedLine(state, quantity, request.document_type)),
    other_taxes: prorateTaxes(source, quantities),
    shipment: buildReturnShipment(source, rules),
  });
}

export function duplicateDocument(state: TrialState, source: TrialDocument, id?: string | null): TrialDocument {
  const { document_type, contact_id, warehouse_id, payment_method, notes, is_self_billing, shipment } = source;
  return saveDraft(state, {
    ...{ id, document_type, contact_id, warehouse_id, payment_method, notes, is_self_billing },
    lines: source.lines.map((line) => ({ ...line, source_line_id: null })),
    other_taxes: copyTaxes(source),
    shipment: shipment && { ...shipment, dispatch_date: null, dispatch_time: null },
  });
}
