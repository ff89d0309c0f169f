import { useQuery } from "@tanstack/react-query";

import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";

export type Series = Schemas["Series"];

const PAGE_SIZE = 200;

async function fetchAllSeries(signal: AbortSignal): Promise<Series[]> {
  const series: Series[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get("/series", { query: { cursor, page_size: PAGE_SIZE }, signal });
    series.push(...page.results);
    cursor = page.next ?? undefined;
  } while (cursor !== undefined);
  return series;
}

export function useSeriesQuery() {
  return useQuery({ queryKey: ["series"], queryFn: ({ signal }) => fetchAllSeries(signal) });
}

export function useCreateSeries() {
  return useApiMutation({
    mutationFn: (body: Schemas["SeriesInputRequest"]) => api.post("/series", { body }),
    invalidates: ["series"],
  });
}

export function useUpdateSeries() {
  return useApiMutation({
    mutationFn: ({ id, ...body }: Schemas["PatchedSeriesChangesRequest"] & { id: string }) =>
      api.patch("/series/{id}", { path: { id }, body }),
    invalidates: ["series"],
  });
}
