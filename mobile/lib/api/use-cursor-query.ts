import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

/** A refetch loads every page again, one after another, so a list relies on live events between refetches. */
const LIST_STALE_TIME_MS = 10 * 60 * 1000;

export interface CursorPage<Row> {
  results: Row[];
  next?: string | null;
}

export type CursorQueryResult<Row> = UseInfiniteQueryResult<Row[]>;

interface CursorQueryOptions<Row> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<CursorPage<Row>>;
  enabled?: boolean;
  /** Pass 0 for a list that no live event refreshes. */
  staleTime?: number;
  refetchInterval?: number;
}

function flattenPages<Row>({ pages }: InfiniteData<CursorPage<Row>>): Row[] {
  return pages.flatMap((page) => page.results);
}

/**
 * `data` holds the rows of all loaded pages. The previous rows stay visible while a changed `queryKey` loads.
 * A list on a hidden screen is not refetched until the screen is shown again.
 */
export function useCursorQuery<Row>({
  queryKey,
  fetchPage,
  ...options
}: CursorQueryOptions<Row>): CursorQueryResult<Row> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    staleTime: LIST_STALE_TIME_MS,
    // Events may have been missed in the background.
    refetchOnWindowFocus: "always",
    subscribed: isFocused,
    ...options,
  });
}
