import type { QueryClient } from "@tanstack/react-query";

/** The dashboard and the reports are computed from these resources. */
const REPORT_SOURCES = ["documents", "payments", "stock", "products", "contacts", "pos", "notes", "company"];

async function invalidateResource(queryClient: QueryClient, resource: string): Promise<void> {
  // Invalidation restarts a refetch but joins a first fetch, whose reply may be older than the change.
  const firstFetches = queryClient
    .getQueryCache()
    .findAll({ queryKey: [resource], fetchStatus: "fetching", predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey: [resource] });
  if (firstFetches.length > 0) {
    await queryClient.invalidateQueries({ predicate: (query) => firstFetches.includes(query) });
  }
}

/** Refetches the queries whose key starts with one of `resources`, and the reports that depend on them. */
export function invalidateResources(queryClient: QueryClient, resources: Iterable<string>): void {
  const staleResources = new Set(resources);
  if (REPORT_SOURCES.some((resource) => staleResources.has(resource))) {
    staleResources.add("reports");
  }
  staleResources.forEach((resource) => void invalidateResource(queryClient, resource));
}
