import type { Schemas } from "@/lib/api/types";
import { getDocumentLabel, getTaxLabel } from "@/lib/documents/labels";
import { addDaysToDate, formatDate, getPeriod, getToday, type Period } from "@/lib/format";
import { t } from "@/lib/i18n";
import type { trialBooks } from "@/lib/i18n/el/trialBooks";
import { CATEGORY_LABELS, compareQuantities, E3_LABELS, getVatCategory, VAT_EXEMPTION_REASONS } from "@/lib/tax";

import { groupBy, sumAmounts } from "../books/amounts";
import { getAgingReport, getOpenTotals } from "../books/ledger";
import { getE3Rows, getJournalLines, getStockReport, getTaxRows, getVatReport } from "../books/reports";
import { getReportLines, getSalesReport, type ReportLine } from "../books/sales";
import { sortNewestFirst } from "../books/state";
import type { TrialHandlers } from "../handler";
import { createCsvFile, paginate } from "../records";
import type { TrialState } from "../state";

type CsvRow = (string | number | null)[];

const CHART_DAY_COUNT = 7;
const LOW_STOCK_NAME_COUNT = 2;
const NO_TRANSMISSIONS = { pending_count: 0, failed_count: 0, next_attempt_at: null };

function getQueryPeriod({ date_from, date_to }: { date_from?: string; date_to?: string }): Period {
  return { dateFrom: date_from ?? getPeriod("month").dateFrom, dateTo: date_to ?? getToday() };
}

function createTable(columns: (keyof typeof trialBooks.columns)[], rows: CsvRow[]) {
  return createCsvFile(
    columns.map((name) => t(`trialBooks.columns.${name}`)),
    rows,
  );
}

function convertCents(...amounts: number[]): number[] {
  return amounts.map((cents) => cents / 100);
}

function getJournalDocuments(lines: readonly ReportLine[]) {
  const rows = groupBy(lines, (line) => line.document).map((group) => ({
    ...group[0].document,
    ...sumAmounts(group),
    number: group[0].document.number ?? 0,
  }));
  return sortNewestFirst(rows);
}

function getDashboard(state: TrialState): Schemas["Dashboard"] {
  const { company } = state;
  const today = getToday();
  const getDaySales = (daysAgo: number) => {
    const date = addDaysToDate(today, -daysAgo);
    return { date, ...sumAmounts(getReportLines(state, { dateFrom: date, dateTo: date }, "income")) };
  };
  const lowStockProducts = state.products.filter(
    ({ track_stock, is_archived, stock_quantity, low_stock_level }) =>
      track_stock &&
      !is_archived &&
      low_stock_level !== null &&
      compareQuantities(stock_quantity, low_stock_level) <= 0,
  );
  return {
    daily_sales: Array.from({ length: CHART_DAY_COUNT }, (_, index) => getDaySales(CHART_DAY_COUNT - 1 - index)),
    today_sales: getDaySales(0),
    week_ago_sales: getDaySales(CHART_DAY_COUNT),
    receivables: getOpenTotals(state, "receivable"),
    vat_regime: company.vat_regime,
    vat_period: company.vat_period,
    vat_payable_cents: getVatReport(state, getPeriod(company.vat_period === "monthly" ? "month" : "quarter"))
      .payable_cents,
    provider_status: company.provider_status,
    transmissions: NO_TRANSMISSIONS,
    first_failure: null,
    low_stock: {
      product_count: lowStockProducts.length,
      product_names: lowStockProducts.slice(0, LOW_STOCK_NAME_COUNT).map(({ name }) => name),
    },
    pos_review_count: 0,
    delivery_review_count: 0,
    setup: { has_provider: true, has_contact: true, has_product: true, has_document: true },
  };
}

export const reportHandlers: TrialHandlers = {
  "GET /dashboard": ({ state }) => getDashboard(state),
  "GET /transmissions": () => paginate([]),
  "GET /overview": ({ state, query }) => {
    const vatCents = getVatReport(state, getQueryPeriod(query)).payable_cents;
    return { companies: [{ ...state.company, transmissions: NO_TRANSMISSIONS, vat_payable_cents: vatCents }] };
  },

  "GET /reports/vat": ({ state, query }) => getVatReport(state, getQueryPeriod(query)),
  "GET /reports/vat/csv": ({ state, query }) => {
    const report = getVatReport(state, getQueryPeriod(query));
    const buildRows = (
      side: "income" | "expense",
      rows: Schemas["VatRow"][],
      getLabel = (code: number) => getVatCategory(code).label,
    ) =>
      rows.map((row) => [
        t(`trialBooks.sides.${side}`),
        getLabel(row.code),
        ...convertCents(row.net_cents, row.vat_cents),
      ]);
    return createTable(
      ["section", "description", "net", "vat"],
      [
        ...buildRows("income", report.output_rows),
        ...buildRows("income", report.exempt_rows, (code) => VAT_EXEMPTION_REASONS[code] ?? ""),
        ...buildRows("expense", report.input_rows),
        [t("common.total"), t("trialBooks.vatPayable"), null, ...convertCents(report.payable_cents)],
      ],
    );
  },

  "GET /reports/e3": ({ state, query }) => ({ rows: getE3Rows(state, getQueryPeriod(query)) }),
  "GET /reports/e3/csv": ({ state, query }) =>
    createTable(
      ["section", "code", "description", "category", "net"],
      getE3Rows(state, getQueryPeriod(query)).map((row) => [
        t(`trialBooks.sides.${row.side}`),
        row.e3_code,
        E3_LABELS[row.e3_code] ?? null,
        CATEGORY_LABELS[row.classification_category] ?? null,
        ...convertCents(row.net_cents),
      ]),
    ),

  "GET /reports/taxes": ({ state, query }) => ({ rows: getTaxRows(state, getQueryPeriod(query)) }),
  "GET /reports/taxes/csv": ({ state, query }) =>
    createTable(
      ["section", "description", "code", "base", "amount"],
      getTaxRows(state, getQueryPeriod(query)).map((row) => [
        t(`trialBooks.sides.${row.side}`),
        getTaxLabel(row),
        row.code,
        ...convertCents(row.base_cents, row.amount_cents),
      ]),
    ),

  "GET /reports/sales": ({ state, query }) => getSalesReport(state, getQueryPeriod(query), query.group_by),
  "GET /reports/sales/csv": ({ state, query }) =>
    createTable(
      ["description", "net", "vat", "gross"],
      getSalesReport(state, getQueryPeriod(query), query.group_by).rows.map((row) => [
        row.date_from ? formatDate(row.date_from) : row.name || t("trialBooks.sides.none"),
        ...convertCents(row.net_cents, row.vat_cents, row.gross_cents),
      ]),
    ),

  "GET /reports/aging": ({ state, query }) => getAgingReport(state, query.side),
  "GET /reports/aging/csv": ({ state, query }) =>
    createTable(
      ["name", "notDue", "days30", "days60", "days90", "over90", "unallocated", "total"],
      getAgingReport(state, query.side).rows.map((row) => [
        row.contact_name,
        ...convertCents(row.not_due_cents, row.days_1_30_cents, row.days_31_60_cents, row.days_61_90_cents),
        ...convertCents(row.over_90_cents, row.unallocated_cents, row.total_cents),
      ]),
    ),

  "GET /reports/stock": ({ state }) => getStockReport(state),
  "GET /reports/stock/csv": ({ state }) =>
    createTable(
      ["code", "description", "quantity", "cost", "total"],
      getStockReport(state).rows.map((row) => [
        row.code,
        row.name,
        Number(row.quantity),
        ...convertCents(row.cost_cents, row.value_cents),
      ]),
    ),

  "GET /reports/journal": ({ state, query }) =>
    paginate(getJournalDocuments(getJournalLines(state, getQueryPeriod(query), query)), query),
  "GET /reports/journal/totals": ({ state, query }) => {
    const lines = getJournalLines(state, getQueryPeriod(query), query);
    const sumSide = (side: string) => sumAmounts(lines.filter(({ document }) => document.side === side));
    return { income: sumSide("income"), expense: sumSide("expense") };
  },
  "GET /reports/journal/csv": ({ state, query }) =>
    createTable(
      ["date", "section", "document", "name", "net", "vat", "gross"],
      getJournalDocuments(getJournalLines(state, getQueryPeriod(query), query))
        .reverse()
        .map((row) => [
          formatDate(row.issue_date),
          t(`trialBooks.sides.${row.side}`),
          row.external_number || getDocumentLabel(row),
          row.counterparty_name,
          ...convertCents(row.net_cents, row.vat_cents, row.gross_cents),
        ]),
    ),
};
