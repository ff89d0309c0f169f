/** Credits, conversions and documents of a previous program. */
import { useQuery } from "@tanstack/react-query";

import { useDocumentMutation } from "./documents";
import { api } from "./request";
import type { Schemas } from "./types";

export type DocumentRemainder = Schemas["DocumentRemainder"];
export type RemainingLine = Schemas["RemainingLine"];

/** Reads once and never from the cache, so that a form's limits are current and do not move while it is open. */
export function useRemainderQuery(id: string) {
  return useQuery({
    queryKey: ["document-remainder", id],
    queryFn: () => api.get("/documents/{id}/remainder", { path: { id } }),
    staleTime: "static",
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useIssueCredit(id: string) {
  return useDocumentMutation((body: Schemas["DocumentCreditRequest"]) =>
    api.post("/documents/{id}/credit", { path: { id }, body }),
  );
}

export function useConvertDocument(id: string) {
  return useDocumentMutation(
    (body: Schemas["DocumentConversionRequest"]) => api.post("/documents/{id}/convert", { path: { id }, body }),
    ["documents"],
  );
}

export function useRegisterPreviousDocument() {
  return useDocumentMutation(
    (body: Schemas["PreviousDocumentRequest"]) => api.post("/documents/previous", { body }),
    ["documents"],
  );
}
