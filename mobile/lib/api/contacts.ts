import { useQuery } from "@tanstack/react-query";

import { api, type ApiQuery } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type Contact = Schemas["Contact"];
export type ContactKind = Schemas["ContactKind"];
export type ContactFilters = Omit<ApiQuery<"/contacts">, "cursor">;

export function useContactsQuery(filters: ContactFilters, { enabled = true } = {}) {
  return useCursorQuery({
    queryKey: ["contacts", "list", filters],
    fetchPage: (cursor, signal) => api.get("/contacts", { query: { ...filters, cursor }, signal }),
    enabled,
  });
}

/** The query is disabled while `id` is empty. */
export function useContactQuery(id: string | null | undefined) {
  return useQuery({
    queryKey: ["contacts", "detail", id],
    queryFn: () => api.get("/contacts/{id}", { path: { id: id ?? "" } }),
    enabled: Boolean(id),
  });
}

// A contact's balance field posts to the ledger, and price lists count their contacts.
const CHANGED_RESOURCES = ["contacts", "payments", "price-lists"];

export function useCreateContact() {
  return useApiMutation({
    mutationFn: (body: Schemas["ContactCreateRequest"]) => api.post("/contacts", { body }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useUpdateContact() {
  return useApiMutation({
    mutationFn: ({ id, ...body }: { id: string } & Schemas["PatchedContactUpdateRequest"]) =>
      api.patch("/contacts/{id}", { path: { id }, body }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useDeleteContact() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/contacts/{id}", { path: { id } }),
    invalidates: CHANGED_RESOURCES,
  });
}
