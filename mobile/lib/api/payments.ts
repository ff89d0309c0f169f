import { skipToken, useQuery } from "@tanstack/react-query";

import { api, type ApiQuery } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type LedgerEntry = Schemas["LedgerEntry"];
export type LedgerEntryDetail = Schemas["LedgerEntryDetail"];
export type Payment = Schemas["Payment"];
export type PaymentDetail = Schemas["PaymentDetail"];
export type PaymentKind = Schemas["PaymentKind"];
export type Side = Schemas["Side"];
export type AllocationInput = Schemas["AllocationInputRequest"];
export type EmailRequest = Schemas["EmailRequestRequest"];
export type StatementPeriod = ApiQuery<"/contacts/{id}/statement">;

/** Everything that shows a balance or an open amount. */
export const LEDGER_RESOURCES = ["payments", "contacts", "documents", "bank", "reports"];

export function usePaymentsQuery(filters: ApiQuery<"/payments">) {
  return useCursorQuery({
    queryKey: ["payments", "list", filters],
    fetchPage: (cursor, signal) => api.get("/payments", { query: { ...filters, cursor }, signal }),
  });
}

export function usePaymentQuery(id: string) {
  return useQuery({ queryKey: ["payments", id], queryFn: () => api.get("/payments/{id}", { path: { id } }) });
}

export function useOpenEntriesQuery(filters: ApiQuery<"/open-entries">) {
  return useCursorQuery({
    queryKey: ["payments", "open", filters],
    fetchPage: (cursor, signal) => api.get("/open-entries", { query: { ...filters, cursor }, signal }),
  });
}

/** The contact's oldest open entries, of both signs. Another contact's entries are never shown while it loads. */
export function useContactOpenEntriesQuery(contactId: string | null) {
  return useQuery({
    queryKey: ["payments", "contact-open", contactId],
    queryFn: contactId
      ? () => api.get("/open-entries", { query: { contact_id: contactId, page_size: 100 } })
      : skipToken,
    meta: { isPersisted: false },
  });
}

export function useLedgerTotalsQuery() {
  return useQuery({ queryKey: ["payments", "totals"], queryFn: () => api.get("/open-entries/totals") });
}

export function useDocumentEntryQuery(id: string | undefined) {
  return useQuery({
    queryKey: ["payments", "document", id],
    queryFn: id ? () => api.get("/documents/{id}/ledger-entry", { path: { id } }) : skipToken,
  });
}

export function useRecordPayment() {
  return useApiMutation({
    mutationFn: (body: Schemas["PaymentInputRequest"]) => api.post("/payments", { body }),
    invalidates: LEDGER_RESOURCES,
  });
}

export function useReversePayment(id: string) {
  return useApiMutation({
    mutationFn: () => api.post("/payments/{id}/reverse", { path: { id } }),
    invalidates: LEDGER_RESOURCES,
  });
}

export function useAllocateEntry(id: string) {
  return useApiMutation({
    mutationFn: (allocations: AllocationInput[]) =>
      api.post("/ledger-entries/{id}/allocate", { path: { id }, body: { allocations } }),
    invalidates: LEDGER_RESOURCES,
  });
}

export function useRemoveAllocation() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/allocations/{id}", { path: { id } }),
    invalidates: LEDGER_RESOURCES,
  });
}

export function useStatementQuery(id: string, period: StatementPeriod) {
  return useQuery({
    queryKey: ["payments", "statement", id, period],
    queryFn: () => api.get("/contacts/{id}/statement", { path: { id }, query: period }),
  });
}

export function useStatementRowsQuery(id: string, period: StatementPeriod) {
  return useCursorQuery({
    queryKey: ["payments", "statement-rows", id, period],
    fetchPage: (cursor) => api.get("/contacts/{id}/statement/rows", { path: { id }, query: { ...period, cursor } }),
  });
}

export function useEmailStatement(id: string, period: StatementPeriod) {
  return useApiMutation({
    mutationFn: (email: EmailRequest) =>
      api.post("/contacts/{id}/statement/email", { path: { id }, body: { ...email, ...period } }),
  });
}

export function useEmailReminder(id: string) {
  return useApiMutation({
    mutationFn: (body: EmailRequest) => api.post("/contacts/{id}/reminder", { path: { id }, body }),
  });
}
