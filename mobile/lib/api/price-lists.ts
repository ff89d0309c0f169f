import { useQuery } from "@tanstack/react-query";

import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type PriceList = Schemas["PriceList"];
export type PriceListItem = Schemas["PriceListItem"];

// Forms offer the first page as options, so it holds as many lists as the API allows.
const PAGE_SIZE = 200;
const CHANGED_RESOURCES = ["price-lists", "products", "contacts"];

export function usePriceListsQuery() {
  return useCursorQuery({
    queryKey: ["price-lists", "list"],
    fetchPage: (cursor, signal) => api.get("/price-lists", { query: { cursor, page_size: PAGE_SIZE }, signal }),
  });
}

export function usePriceListQuery(id: string) {
  return useQuery({
    queryKey: ["price-lists", "detail", id],
    queryFn: () => api.get("/price-lists/{id}", { path: { id } }),
  });
}

export function usePriceListItemsQuery(id: string, search: string) {
  return useCursorQuery({
    queryKey: ["price-lists", "items", id, search],
    fetchPage: (cursor, signal) =>
      api.get("/price-lists/{id}/items", { path: { id }, query: { search, cursor }, signal }),
  });
}

export function useCreatePriceList() {
  return useApiMutation({
    mutationFn: (body: Schemas["PriceListCreateRequest"]) => api.post("/price-lists", { body }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useRenamePriceList() {
  return useApiMutation({
    mutationFn: ({ id, name }: { id: string; name: string }) =>
      api.patch("/price-lists/{id}", { path: { id }, body: { name } }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useDeletePriceList() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/price-lists/{id}", { path: { id } }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useSetListPrice(id: string) {
  return useApiMutation({
    mutationFn: ({ product_id, price_cents }: Schemas["ProductPriceRequest"]) =>
      api.put("/price-lists/{id}/items/{product_id}", { path: { id, product_id }, body: { price_cents } }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useRemoveListPrice(id: string) {
  return useApiMutation({
    mutationFn: (productId: string) =>
      api.delete("/price-lists/{id}/items/{product_id}", { path: { id, product_id: productId } }),
    invalidates: CHANGED_RESOURCES,
  });
}
