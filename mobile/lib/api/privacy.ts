import { useQuery, useQueryClient } from "@tanstack/react-query";

import { COMPANY_HEADER } from "./client";
import type { DownloadRequest } from "./files";
import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";

const PROGRESS_INTERVAL_MS = 1_000;

type CompanyExport = Schemas["CompanyExport"];

/** Account deletion exports each owned company, so these calls name the company instead of using the selected one. */
export type ExportedCompany = Pick<Schemas["Company"], "id" | "tax_id">;

function getHeaders(company: ExportedCompany) {
  return { [COMPANY_HEADER]: company.id };
}

export function isExportUnfinished(companyExport: CompanyExport | null | undefined): boolean {
  return companyExport?.status === "queued" || companyExport?.status === "running";
}

/** `data` is null when the company has no export. An unfinished one is polled. */
export function useLatestExportQuery(company: ExportedCompany) {
  return useQuery({
    queryKey: ["exports", company.id],
    queryFn: async () =>
      (await api.get("/exports", { query: { page_size: 1 }, headers: getHeaders(company) })).results[0] ?? null,
    refetchInterval: ({ state }) => isExportUnfinished(state.data) && PROGRESS_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}

export function useStartExport(company: ExportedCompany) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => api.post("/exports", { headers: getHeaders(company) }),
    onSuccess: (companyExport) => queryClient.setQueryData(["exports", company.id], companyExport),
  });
}

export function getArchiveRequest(company: ExportedCompany, exportId: string): DownloadRequest {
  return {
    url: "/exports/{id}/archive",
    path: { id: exportId },
    headers: getHeaders(company),
    name: `tefteri-${company.tax_id}.zip`,
    streamedMimeType: "application/zip",
  };
}

export function getTaxRecordsRequest(company: ExportedCompany): DownloadRequest {
  return {
    url: "/tax-records",
    headers: getHeaders(company),
    name: `tax-records-${company.tax_id}.csv`,
    streamedMimeType: "text/csv",
  };
}

export function useDeletionPreviewQuery() {
  return useQuery({
    queryKey: ["company", "deletion-preview"],
    queryFn: () => api.get("/account/deletion-preview"),
    // The user decides on these figures, so an earlier visit's are never shown.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useDeleteAccount() {
  return useApiMutation({ mutationFn: (confirmation: string) => api.delete("/account", { body: { confirmation } }) });
}
