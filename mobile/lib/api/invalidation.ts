import type { QueryClient } from "@tanstack/react-query";

/** The dashboard and the reports are computed from these resources. */
const REPORT_SOURCES = ["documents", "payments", "stock", "products", "contacts", "pos", "notes", "company"];

/** Refetches the queries whose key starts with one of `resources`, and the reports that depend on them. */
export function invalidateResources(queryClient: QueryClient, resources: Iterable<string>): void {
  const staleResources = new Set(resources);
  if (REPORT_SOURCES.some((resource) => staleResources.has(resource))) {
    staleResources.add("reports");
  }
  staleResources.forEach((resource) => void queryClient.invalidateQueries({ queryKey: [resource] }));
}
