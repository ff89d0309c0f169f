import type { ApiQuery } from "@/lib/api/request";
import type { Schemas } from "@/lib/api/types";
import { describeLine, getDocumentLabel, getTaxLabel } from "@/lib/documents/labels";
import { formatDate, formatMoney, formatQuantity, joinDetails, matchesSearchText } from "@/lib/format";
import { t } from "@/lib/i18n";
import { createCenteredText, createRow, DIVIDER } from "@/lib/pos/printout";
import { getDocumentType, isCountryAllowed, SUBTRACTED_TAX_KINDS } from "@/lib/tax";

import { describeDocument } from "../books/describe-document";
import { saveDraft } from "../books/drafts";
import { cancelDocument, convertDocument, createCredit, duplicateDocument } from "../books/follow-ups";
import { issueDocument } from "../books/issue";
import { findDocumentEntry, getSettlementStatus } from "../books/ledger";
import {
  getCombinableDocuments,
  getConversionTypes,
  getRemainingLines,
  getRemainingTaxes,
  getRules,
  isFinal,
} from "../books/links";
import { sortNewestFirst, type TrialDocument } from "../books/state";
import { TrialError, type TrialHandlers } from "../handler";
import { createId, getRecord, paginate, removeRecord } from "../records";
import { renderSamplePdf } from "../sample-pdf";
import type { TrialState } from "../state";

function matchesQuery(state: TrialState, document: TrialDocument, query: ApiQuery<"/documents">): boolean {
  // The app sends a list as one comma-separated value or as an array.
  const matchesFilter = (filter: unknown, value: string | null) =>
    !String(filter ?? "") ||
    String(filter)
      .split(",")
      .includes(value ?? "");
  const entry = query.payment && findDocumentEntry(state, document.id);
  const isOpen =
    entry && (query.payment === "open" ? entry.open_cents !== 0 : getSettlementStatus(entry) === "overdue");
  const text = joinDetails(
    getDocumentLabel(document),
    document.counterparty_name,
    document.external_number,
    document.mark,
  );
  return (
    matchesFilter(query.status, document.status) &&
    matchesFilter(query.document_type, document.document_type) &&
    matchesFilter(query.side, document.side) &&
    matchesFilter(query.contact_id, document.contact_id) &&
    document.issue_date >= (query.date_from ?? "") &&
    document.issue_date <= (query.date_to ?? document.issue_date) &&
    (!query.payment || Boolean(isOpen)) &&
    (!query.search || matchesSearchText(text, query.search))
  );
}

export function getDocumentBlocks(document: TrialDocument) {
  const { hasValues } = getRules(document);
  const party = document.counterparty;
  const lineBlocks = document.lines.flatMap((line) => {
    if (!hasValues) return [createRow(line.description, formatQuantity(line.quantity))];
    const valueCents = line.net_cents + (document.prices_include_vat ? line.vat_cents : 0);
    return [createRow(line.description, formatMoney(valueCents)), createRow(describeLine(line))];
  });
  const totalBlocks = [
    DIVIDER,
    createRow(t("trialBooks.columns.net"), formatMoney(document.net_cents)),
    createRow(t("trialBooks.columns.vat"), formatMoney(document.vat_cents)),
    ...document.other_taxes.map((tax) =>
      createRow(getTaxLabel(tax), formatMoney(tax.amount_cents * (SUBTRACTED_TAX_KINDS.includes(tax.kind) ? -1 : 1))),
    ),
    createRow(t("common.total"), formatMoney(document.gross_cents), { isStrong: true }),
  ];
  return [
    createCenteredText(joinDetails(getDocumentLabel(document), formatDate(document.issue_date))),
    party &&
      createCenteredText(joinDetails(party.name, party.tax_id && t("trialBooks.taxId", { taxId: party.tax_id }))),
    DIVIDER,
    ...lineBlocks,
    ...(hasValues ? totalBlocks : []),
  ];
}

function applySeriesChanges(state: TrialState, series: Schemas["Series"], changes: Partial<Schemas["Series"]>) {
  const { code = series.code, starting_number = series.starting_number } = changes;
  if (series.is_used && (code !== series.code || starting_number !== series.starting_number)) {
    throw new TrialError("series_in_use");
  }
  const siblings = state.series.filter((other) => other !== series && other.document_type === series.document_type);
  if (siblings.some((other) => other.code === code)) throw new TrialError("series_code_taken", { field: "code" });
  if (changes.is_default) siblings.forEach((other) => (other.is_default = false));
  return Object.assign(series, changes, !series.is_used && { next_number: starting_number });
}

export const documentHandlers: TrialHandlers = {
  "GET /documents": ({ state, query }) =>
    paginate(sortNewestFirst(state.documents.filter((document) => matchesQuery(state, document, query))), query),
  "POST /documents": ({ state, body }) =>
    describeDocument(state, state.documents.find(({ id }) => id === body.id) ?? saveDraft(state, body)),
  "GET /documents/{id}": ({ state, path }) => describeDocument(state, getRecord(state.documents, path.id)),
  "PUT /documents/{id}": ({ state, path, body }) =>
    describeDocument(state, saveDraft(state, { ...body, id: getRecord(state.documents, path.id).id })),
  "DELETE /documents/{id}": ({ state, path }) => {
    if (getRecord(state.documents, path.id).status !== "draft")
      throw new TrialError("document_state_invalid", { status: 409 });
    removeRecord(state.documents, path.id);
  },
  "POST /documents/{id}/issue": ({ state, path }) =>
    describeDocument(state, issueDocument(state, getRecord(state.documents, path.id))),
  "POST /documents/{id}/credit": ({ state, path, body }) =>
    describeDocument(state, createCredit(state, getRecord(state.documents, path.id), body)),
  "POST /documents/{id}/convert": ({ state, path, body }) =>
    describeDocument(state, convertDocument(state, getRecord(state.documents, path.id), body)),
  "POST /documents/{id}/duplicate": ({ state, path, body }) =>
    describeDocument(state, duplicateDocument(state, getRecord(state.documents, path.id), body.id)),
  "POST /documents/{id}/cancel": ({ state, path, body }) => {
    const document = getRecord(state.documents, path.id);
    cancelDocument(state, document, body.refund_method);
    return describeDocument(state, document);
  },
  "GET /documents/{id}/remainder": ({ state, path }) => {
    const document = getRecord(state.documents, path.id);
    const country = document.counterparty?.country ?? "GR";
    return {
      document,
      lines: getRemainingLines(state, document),
      other_taxes: getRemainingTaxes(state, document),
      payment_method: document.payment_method,
      credit_type: isFinal(document) ? getRules(document).creditType : null,
      conversion_types: getConversionTypes(document).filter((code) => isCountryAllowed(getDocumentType(code), country)),
      combinable_documents: getCombinableDocuments(state, document),
    };
  },
  "GET /documents/{id}/pdf": ({ state, path, devices }) => {
    const document = getRecord(state.documents, path.id);
    return renderSamplePdf(devices, state, { title: getRules(document).title, blocks: getDocumentBlocks(document) });
  },

  "GET /series": ({ state, query }) => paginate(state.series, query),
  "POST /series": ({ state, body: { id, ...values } }) => {
    const isFirst = !state.series.some(({ document_type }) => document_type === values.document_type);
    const flags = { is_default: isFirst, is_archived: false, is_used: false };
    const series: Schemas["Series"] = {
      id: id ?? createId(state),
      kind: "standard",
      starting_number: 1,
      next_number: 1,
      ...flags,
      ...values,
    };
    state.series.push(series);
    return applySeriesChanges(state, series, { is_default: isFirst || series.is_default });
  },
  "PATCH /series/{id}": ({ state, path, body }) => applySeriesChanges(state, getRecord(state.series, path.id), body),
};
