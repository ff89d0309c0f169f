import { useQuery, useQueryClient } from "@tanstack/react-query";

import type { DownloadRequest } from "./files";
import { api, type ApiQuery } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type Document = Schemas["Document"];
export type DocumentSummary = Schemas["DocumentRow"];
export type DocumentInput = Schemas["DocumentInputRequest"];
export type DocumentFilters = Omit<ApiQuery<"/documents">, "cursor">;

/** The resources that change when a document is posted or reversed. */
const DOCUMENT_RESOURCES = ["documents", "series", "contacts", "products", "stock", "payments", "reports"];

/** Server events normally deliver the outcome. Polling covers a dropped socket. */
const TRANSMISSION_POLL_INTERVAL_MS = 5_000;

function getDocumentKey(id: string) {
  return ["documents", "detail", id];
}

function fetchDocument(id: string): Promise<Document> {
  return api.get("/documents/{id}", { path: { id } });
}

export function useDocumentsQuery(filters: DocumentFilters) {
  return useCursorQuery({
    queryKey: ["documents", "list", filters],
    fetchPage: (cursor, signal) => api.get("/documents", { query: { ...filters, cursor }, signal }),
  });
}

export function useDocumentQuery(id: string) {
  return useQuery({
    queryKey: getDocumentKey(id),
    queryFn: () => fetchDocument(id),
    refetchInterval: ({ state }) => state.data?.transmission?.status === "pending" && TRANSMISSION_POLL_INTERVAL_MS,
  });
}

/** Reads the document once and never from the cache, so that an editor cannot start from outdated content. */
export function useDocumentSnapshotQuery(id: string) {
  return useQuery({
    queryKey: ["document-snapshot", id],
    queryFn: () => fetchDocument(id),
    staleTime: "static",
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Stores the returned document, so that its screen opens without loading. */
export function useDocumentMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Document>,
  invalidates: readonly string[] = DOCUMENT_RESOURCES,
) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidates,
    onSuccess: (document) => {
      // It is stored as stale, because the transmission may have finished while this reply was in flight.
      queryClient.setQueryData(getDocumentKey(document.id), document, { updatedAt: 0 });
    },
  });
}

export function useCreateDocument() {
  return useDocumentMutation((body: DocumentInput) => api.post("/documents", { body }), ["documents"]);
}

export function useUpdateDocument() {
  return useDocumentMutation(
    ({ id, body }: { id: string; body: DocumentInput }) => api.put("/documents/{id}", { path: { id }, body }),
    ["documents"],
  );
}

export function useIssueDocument() {
  return useDocumentMutation((id: string) => api.post("/documents/{id}/issue", { path: { id } }));
}

export function useRetryDocument() {
  return useDocumentMutation((id: string) => api.post("/documents/{id}/retry", { path: { id } }));
}

export function useCancelDocument() {
  return useDocumentMutation(({ id, refundMethod }: { id: string; refundMethod?: Schemas["PaymentMethod"] }) =>
    api.post("/documents/{id}/cancel", { path: { id }, body: { refund_method: refundMethod } }),
  );
}

export function useResolveDocument(id: string) {
  return useDocumentMutation((mark: string | null) =>
    api.post("/documents/{id}/resolve", { path: { id }, body: { mark } }),
  );
}

export function useDuplicateDocument() {
  return useDocumentMutation(
    (id: string) => api.post("/documents/{id}/duplicate", { path: { id }, body: {} }),
    ["documents"],
  );
}

export function useDeleteDraft() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/documents/{id}", { path: { id } }),
    invalidates: ["documents"],
  });
}

export function useEmailDocument(id: string) {
  return useApiMutation({
    mutationFn: (body: Schemas["EmailRequestRequest"]) => api.post("/documents/{id}/email", { path: { id }, body }),
    invalidates: ["documents"],
  });
}

export function getDocumentPdfRequest(id: string, title: string): DownloadRequest {
  const fileStem = title.replace(/[^\p{L}\p{N}]+/gu, "-");
  return { url: "/documents/{id}/pdf", path: { id }, name: `${fileStem}.pdf` };
}
