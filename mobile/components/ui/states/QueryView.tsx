import type { FetchStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { hasErrorCode } from "@/lib/api/errors";

import { ErrorState } from "./ErrorState";
import { ListSkeleton } from "./Skeleton";

/** The part of a TanStack Query result that the state components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  /** Replaces the default skeleton. */
  skeleton?: ReactNode;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
  if (query.error || query.fetchStatus === "paused") return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <ListSkeleton rowCount={4} />;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Cached data stays visible when a refetch fails, unless the record is gone. */
export function getDisplayedData<Data>(query: QueryState<Data>): Data | undefined {
  return hasErrorCode(query.error, "not_found") ? undefined : query.data;
}

/** Renders `children` once there is data, and the query's loading or error state until then. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const data = getDisplayedData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}
