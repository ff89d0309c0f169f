import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import type { Period } from "@/lib/format";

import { api, type ApiQuery } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type Dashboard = Schemas["Dashboard"];
export type SalesGrouping = NonNullable<ApiQuery<"/reports/sales">["group_by"]>;
export type AgingSide = NonNullable<ApiQuery<"/reports/aging">["side"]>;
export type JournalFilters = Omit<ApiQuery<"/reports/journal/totals">, "date_from" | "date_to">;

export function toPeriodQuery({ dateFrom, dateTo }: Period) {
  return { date_from: dateFrom, date_to: dateTo };
}

/** A report is not persisted: it can be large, and each period is a query of its own. */
function useReportQuery<Report>(name: string, query: object, fetchReport: () => Promise<Report>) {
  const subscribed = useIsFocused();
  return useQuery({
    queryKey: ["reports", name, query],
    queryFn: fetchReport,
    subscribed,
    meta: { isPersisted: false },
  });
}

/** While another screen covers the dashboard, a change only marks it as stale. */
export function useDashboardQuery() {
  return useQuery({
    queryKey: ["reports", "dashboard"],
    queryFn: () => api.get("/dashboard"),
    subscribed: useIsFocused(),
  });
}

export function useRecentDocumentsQuery(documentCount: number) {
  return useQuery({
    queryKey: ["documents", "recent", documentCount],
    queryFn: async () => (await api.get("/documents", { query: { page_size: documentCount } })).results,
    subscribed: useIsFocused(),
  });
}

export function useVatReportQuery(period: Period) {
  const query = toPeriodQuery(period);
  return useReportQuery("vat", query, () => api.get("/reports/vat", { query }));
}

export function useE3ReportQuery(period: Period) {
  const query = toPeriodQuery(period);
  return useReportQuery("e3", query, () => api.get("/reports/e3", { query }));
}

export function useTaxReportQuery(period: Period) {
  const query = toPeriodQuery(period);
  return useReportQuery("taxes", query, () => api.get("/reports/taxes", { query }));
}

export function useSalesReportQuery(period: Period, grouping: SalesGrouping) {
  const query = { ...toPeriodQuery(period), group_by: grouping };
  return useReportQuery("sales", query, () => api.get("/reports/sales", { query }));
}

export function useAgingReportQuery(side: AgingSide) {
  return useReportQuery("aging", { side }, () => api.get("/reports/aging", { query: { side } }));
}

export function useStockReportQuery() {
  return useReportQuery("stock", {}, () => api.get("/reports/stock"));
}

export function useJournalTotalsQuery(period: Period, filters: JournalFilters) {
  const query = { ...toPeriodQuery(period), ...filters };
  return useReportQuery("journal-totals", query, () => api.get("/reports/journal/totals", { query }));
}

export function useJournalQuery(period: Period, filters: JournalFilters) {
  const query = { ...toPeriodQuery(period), ...filters };
  return useCursorQuery({
    queryKey: ["reports", "journal", query],
    fetchPage: (cursor, signal) => api.get("/reports/journal", { query: { ...query, cursor }, signal }),
  });
}

export function useOverviewQuery(period: Period) {
  const query = toPeriodQuery(period);
  return useReportQuery("overview", query, async () => (await api.get("/overview", { query })).companies);
}

export function useTransmissionsQuery() {
  return useCursorQuery({
    queryKey: ["reports", "transmissions"],
    fetchPage: (cursor, signal) => api.get("/transmissions", { query: { cursor }, signal }),
  });
}

export function useRetryTransmissions() {
  return useApiMutation({ mutationFn: () => api.post("/transmissions/retry"), invalidates: ["documents"] });
}

export function useSetLockDate() {
  return useApiMutation({
    mutationFn: (lockDate: string | null) => api.put("/lock-date", { body: { lock_date: lockDate } }),
    invalidates: ["company"],
  });
}
