import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme } from "@/lib/theme";

import { Notice } from "../content/Notice";
import { NoResultsState } from "./EmptyState";
import { GroupedList, type GroupedListProps } from "./GroupedList";
import { QueryFallback, type QueryState } from "./QueryView";
import { ListSkeleton } from "./Skeleton";

/** A query whose data is an array. The paging members come from `useCursorQuery`. */
interface ListQueryState<Item> extends QueryState<readonly Item[]> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

type KeyProps<Item> = Item extends { id: string | number }
  ? { getKey?: (item: Item) => string }
  : { getKey: (item: Item) => string };

interface BaseQueryListProps<Item> extends Pick<
  GroupedListProps<Item>,
  "renderItem" | "getSectionTitle" | "header" | "footer" | "emptyState"
> {
  query: ListQueryState<Item>;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** True while a search or filter applies: an empty list then shows "no results" instead of `emptyState`. */
  isFiltered?: boolean;
  onClearFilters?: () => void;
}

function getId(item: object): string {
  return "id" in item ? String(item.id) : "";
}

function PagingFooter({ query }: { query: ListQueryState<unknown> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchNextPageError && !query.isFetchingNextPage) {
    const retryAction = { label: t("common.retry"), onPress: () => query.fetchNextPage?.() };
    return <Notice tone="warning" message={t("ui.states.loadMoreFailed")} action={retryAction} />;
  }
  return <ActivityIndicator aria-label={t("common.loading")} color={colors.textSecondary} />;
}

/** A virtualized list with every state of its query, paging on scroll and pull to refresh. */
export function QueryList<Item extends object>(props: BaseQueryListProps<Item> & NoInfer<KeyProps<Item>>) {
  const { query, getKey = getId, isFiltered, onClearFilters, emptyState, footer } = props;

  function getEmptyState() {
    if (query.data === undefined) return <QueryFallback query={query} skeleton={<ListSkeleton />} />;
    return isFiltered ? <NoResultsState onClearFilters={onClearFilters} /> : emptyState;
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.();
  }

  return (
    <GroupedList
      items={query.data ?? []}
      getKey={getKey}
      renderItem={props.renderItem}
      getSectionTitle={props.getSectionTitle}
      header={props.header}
      footer={query.hasNextPage ? <PagingFooter query={query} /> : footer}
      emptyState={getEmptyState()}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}
