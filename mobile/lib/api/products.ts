import { useQuery } from "@tanstack/react-query";

import { api, type ApiQuery } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type Product = Schemas["Product"];
export type ProductFilters = Omit<ApiQuery<"/products">, "cursor">;

// Keeps the request line under gunicorn's default limit of 4,094 bytes.
const MAX_IDS_PER_REQUEST = 80;

export function useProductsQuery(filters: ProductFilters, { enabled = true } = {}) {
  return useCursorQuery({
    queryKey: ["products", "list", filters],
    fetchPage: (cursor, signal) => api.get("/products", { query: { ...filters, cursor }, signal }),
    enabled,
  });
}

/** The query is disabled while `id` is empty. */
export function useProductQuery(id: string | null | undefined) {
  return useQuery({
    queryKey: ["products", "detail", id],
    queryFn: () => api.get("/products/{id}", { path: { id: id ?? "" } }),
    enabled: Boolean(id),
  });
}

export function useProductCategoriesQuery() {
  return useQuery({
    queryKey: ["products", "categories"],
    queryFn: async () => (await api.get("/products/categories")).categories,
  });
}

type PricingFilters = Pick<ProductFilters, "price_list_id" | "warehouse_id">;

/** Resolves to the products that exist, archived ones included, in no particular order. */
export async function fetchProductsByIds(ids: readonly string[], filters: PricingFilters = {}): Promise<Product[]> {
  const requests = [];
  for (let start = 0; start < ids.length; start += MAX_IDS_PER_REQUEST) {
    const pageIds = ids.slice(start, start + MAX_IDS_PER_REQUEST);
    requests.push(api.get("/products", { query: { ...filters, ids: pageIds.join(","), page_size: pageIds.length } }));
  }
  return (await Promise.all(requests)).flatMap((page) => page.results);
}

export async function fetchProductByBarcode(barcode: string, filters: PricingFilters = {}): Promise<Product | null> {
  const { results } = await api.get("/products", { query: { ...filters, barcode } });
  return results[0] ?? null;
}

const CHANGED_RESOURCES = ["products", "stock", "price-lists"];

export function useCreateProduct() {
  return useApiMutation({
    mutationFn: (body: Schemas["ProductCreateRequest"]) => api.post("/products", { body }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useUpdateProduct() {
  return useApiMutation({
    mutationFn: ({ id, ...body }: { id: string } & Schemas["PatchedProductUpdateRequest"]) =>
      api.patch("/products/{id}", { path: { id }, body }),
    invalidates: CHANGED_RESOURCES,
  });
}

export function useDeleteProduct() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/products/{id}", { path: { id } }),
    invalidates: CHANGED_RESOURCES,
  });
}
