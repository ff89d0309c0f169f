import type { ReactNode } from "react";

import { QueryFallback, Screen, type QueryState } from "@/components/ui";

interface RecordQueryScreenProps<Data> {
  title: string;
  query: QueryState<Data> & { isFetchedAfterMount: boolean };
  /** Returns a whole screen. */
  children: (data: Data) => ReactNode;
}

/** Shows a loading or error screen until `query` has been fetched, so that a form never starts from stale data. */
export function RecordQueryScreen<Data>({ title, query, children }: RecordQueryScreenProps<Data>) {
  const isRefreshing = !query.isFetchedAfterMount && query.fetchStatus === "fetching";
  if (query.data !== undefined && !isRefreshing) return children(query.data);
  return (
    <Screen title={title} leading="close">
      <QueryFallback query={query} />
    </Screen>
  );
}
