import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type Warehouse = Schemas["Warehouse"];

// Forms offer the first page as options, so it holds as many warehouses as the API allows.
const PAGE_SIZE = 200;
const CHANGED_RESOURCES = ["warehouses", "stock"];

/** The default warehouse is first. Archived warehouses are included. */
export function useWarehousesQuery() {
  return useCursorQuery({
    queryKey: ["warehouses"],
    fetchPage: (cursor, signal) => api.get("/warehouses", { query: { cursor, page_size: PAGE_SIZE }, signal }),
  });
}

/** The warehouses that can take new movements, the default first. Empty until they load. */
export function useActiveWarehouses(): Warehouse[] {
  return useWarehousesQuery().data?.filter((warehouse) => !warehouse.is_archived) ?? [];
}

export function useCreateWarehouse() {
  return useApiMutation({
    mutationFn: (body: Schemas["WarehouseCreateRequest"]) => api.post("/warehouses", { body }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useUpdateWarehouse() {
  return useApiMutation({
    mutationFn: ({ id, ...body }: { id: string } & Schemas["PatchedWarehouseUpdateRequest"]) =>
      api.patch("/warehouses/{id}", { path: { id }, body }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useDeleteWarehouse() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/warehouses/{id}", { path: { id } }),
    invalidates: CHANGED_RESOURCES,
  });
}
