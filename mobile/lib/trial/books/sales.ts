import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval";
import { parseISO } from "date-fns/parseISO";

import type { Schemas } from "@/lib/api/types";
import { getPeriod, type Period, toIsoDate } from "@/lib/format";
import { addQuantities } from "@/lib/tax";

import type { TrialState } from "../state";
import { negateQuantity } from "../stock";
import { groupBy, sumAmounts } from "./amounts";
import { isPosted } from "./links";
import type { TrialDocument, TrialLine } from "./state";

/** A line of an income or expense document. A credit's amounts and quantity are negative. */
export type ReportLine = TrialLine & { document: TrialDocument };

const EMPTY_ROW = { date_from: null, date_to: null, record_id: null, name: "", code: "", quantity: null };

export function getReportDocuments(state: TrialState, { dateFrom, dateTo }: Period): TrialDocument[] {
  return state.documents.filter(
    (document) =>
      isPosted(document) &&
      document.side !== "none" &&
      document.issue_date >= dateFrom &&
      document.issue_date <= dateTo,
  );
}

export function getReportLines(state: TrialState, period: Period, side?: Schemas["DocumentSide"]): ReportLine[] {
  const documents = getReportDocuments(state, period).filter((document) => !side || document.side === side);
  return documents.flatMap((document) =>
    document.lines.map((line) => {
      const quantity = line.link === "rebate" ? "0" : line.quantity;
      return {
        ...line,
        document,
        net_cents: line.net_cents * document.sign,
        vat_cents: line.vat_cents * document.sign,
        quantity: document.sign < 0 ? negateQuantity(quantity) : quantity,
      };
    }),
  );
}

function getSalesByDate(lines: readonly ReportLine[], { dateFrom, dateTo }: Period, unit: "day" | "month") {
  const interval = { start: parseISO(dateFrom), end: parseISO(dateTo) };
  return (unit === "day" ? eachDayOfInterval(interval) : eachMonthOfInterval(interval)).map(toIsoDate).map((start) => {
    const end = unit === "day" ? start : getPeriod("month", 0, start).dateTo;
    return {
      ...EMPTY_ROW,
      ...sumAmounts(lines.filter(({ document }) => document.issue_date >= start && document.issue_date <= end)),
      date_from: start < dateFrom ? dateFrom : start,
      date_to: end > dateTo ? dateTo : end,
    };
  });
}

function getSalesByRecord(
  state: TrialState,
  lines: readonly ReportLine[],
  isByProduct: boolean,
): Schemas["SalesRow"][] {
  const rows = groupBy(lines, (line) => (isByProduct ? line.product_id : line.document.contact_id)).map((group) => {
    const product = isByProduct ? state.products.find(({ id }) => id === group[0].product_id) : undefined;
    const contact = isByProduct ? undefined : state.contacts.find(({ id }) => id === group[0].document.contact_id);
    return {
      ...EMPTY_ROW,
      ...sumAmounts(group),
      record_id: (product ?? contact)?.id ?? null,
      name: (product ?? contact)?.name ?? "",
      code: product?.code ?? contact?.tax_id ?? "",
      quantity: product ? group.map((line) => line.quantity).reduce(addQuantities) : null,
    };
  });
  return rows.sort((first, second) => second.net_cents - first.net_cents);
}

export function getSalesReport(
  state: TrialState,
  period: Period,
  grouping: "day" | "month" | "product" | "customer" = "day",
): Schemas["SalesReport"] {
  const lines = getReportLines(state, period, "income");
  const isByDate = grouping === "day" || grouping === "month";
  return {
    totals: { ...sumAmounts(lines), document_count: new Set(lines.map((line) => line.document)).size },
    rows: isByDate ? getSalesByDate(lines, period, grouping) : getSalesByRecord(state, lines, grouping === "product"),
    is_truncated: false,
  };
}
