import type { Schemas } from "@/lib/api/types";

import type { TrialState } from "../state";
import { getCancellationMethod, getRemainingQuantities } from "./follow-ups";
import { findDocumentEntry, getSettlementStatus } from "./ledger";
import { findLine, getConversionTypes, getFollowers, getRules, isFinal } from "./links";
import type { TrialDocument } from "./state";

function getLinkedDocuments(state: TrialState, document: TrialDocument): Schemas["LinkedDocument"][] {
  const sourceIds = [
    document.related_document_id,
    ...document.lines.map((line) => findLine(state, line.source_line_id)?.document.id),
  ];
  const sources = state.documents.filter(({ id }) => sourceIds.includes(id));
  return [
    ...sources.map((source) => ({ relation: "source" as const, document: source })),
    ...getFollowers(state, document).map((follower) => ({ relation: "follower" as const, document: follower })),
  ];
}

function getHistory({ issued_at, mark }: TrialDocument): Schemas["DocumentEvent"][] {
  if (issued_at === null) return [];
  const kinds: Schemas["DocumentEventKind"][] = mark ? ["issued", "transmitted"] : ["issued"];
  return kinds.map((kind) => ({ id: kind, kind, created_at: issued_at, user_name: null, message: "" }));
}

/** Adds the fields that depend on other documents and on the ledger. */
export function describeDocument(state: TrialState, document: TrialDocument): Schemas["Document"] {
  const rules = getRules(document);
  const entry = findDocumentEntry(state, document.id);
  const isDraft = document.status === "draft";
  const method = getCancellationMethod(document);
  const isCreditable =
    isFinal(document) &&
    rules.creditType !== null &&
    getRemainingQuantities(state, document, "creditable_quantity").length > 0;
  const isConvertible =
    getConversionTypes(document).length > 0 &&
    getRemainingQuantities(state, document, "convertible_quantity").length > 0;
  const availability: [Schemas["DocumentAction"], boolean][] = [
    ["edit", isDraft],
    ["delete", isDraft],
    ["issue", isDraft],
    ["cancel", method === "credit" ? isCreditable : method !== null],
    ["credit", isCreditable],
    ["convert", isConvertible],
    ["duplicate", !rules.isCredit],
    ["record_payment", Boolean(entry?.open_cents)],
    ["email", !isDraft],
  ];
  return {
    ...document,
    actions: availability.filter(([, isAvailable]) => isAvailable).map(([action]) => action),
    cancellation_method: method,
    is_cancellation_pending: false,
    supplementary_type: null,
    settlement: entry
      ? {
          status: getSettlementStatus(entry),
          total_cents: Math.abs(entry.amount_cents),
          open_cents: Math.abs(entry.open_cents),
          due_date: entry.due_date,
        }
      : null,
    transmission: null,
    linked_documents: getLinkedDocuments(state, document),
    history: getHistory(document),
  };
}
