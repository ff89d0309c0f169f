import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { fetchProductsByIds } from "./products";
import { api, type ApiQuery } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type StockMovement = Schemas["StockMovement"];
export type StockOperationKind = Schemas["StockOperationKind"];

export function useProductStockQuery(productId: string) {
  return useQuery({
    queryKey: ["stock", "levels", productId],
    queryFn: async () => (await api.get("/products/{id}/stock", { path: { id: productId } })).levels,
  });
}

/** The data is the quantity of each product in the warehouse, by product ID. */
export function useWarehouseQuantitiesQuery(warehouseId: string, productIds: string[]) {
  return useQuery({
    queryKey: ["stock", "quantities", warehouseId, productIds],
    queryFn: async () => {
      const products = await fetchProductsByIds(productIds, { warehouse_id: warehouseId });
      return Object.fromEntries(products.map((product) => [product.id, product.stock_quantity]));
    },
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function useStockMovementsQuery(filters: Omit<ApiQuery<"/stock-movements">, "cursor">) {
  return useCursorQuery({
    queryKey: ["stock", "movements", filters],
    fetchPage: (cursor, signal) => api.get("/stock-movements", { query: { ...filters, cursor }, signal }),
  });
}

export function usePostStockOperation() {
  return useApiMutation({
    mutationFn: (body: Schemas["StockOperationRequest"]) => api.post("/stock-movements", { body }),
    invalidates: ["stock", "products"],
  });
}
