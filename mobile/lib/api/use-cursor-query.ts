import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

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

/** `data` holds the rows of all loaded pages. The previous rows stay visible while a changed `queryKey` loads. */
export function useCursorQuery<Row>({
  queryKey,
  fetchPage,
  ...options
}: CursorQueryOptions<Row>): CursorQueryResult<Row> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    ...options,
  });
}
