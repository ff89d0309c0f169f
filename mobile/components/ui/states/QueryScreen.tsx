import type { ReactNode } from "react";

import { Screen, type ScreenProps } from "../layout/Screen";
import { getDisplayedData, QueryFallback, type QueryState } from "./QueryView";
import { HeroSkeleton } from "./Skeleton";

interface QueryScreenProps<Data> extends Pick<ScreenProps, "title" | "leading"> {
  query: QueryState<Data>;
  /** Reserves the space of a `HeroFigure` while loading. */
  hasHero?: boolean;
  /** Returns the whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/** Like `QueryView`, for a screen whose header or footer also depends on the data. */
export function QueryScreen<Data>({ query, hasHero, children, ...screenProps }: QueryScreenProps<Data>) {
  const data = getDisplayedData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...screenProps} header={hasHero && !query.error && <HeroSkeleton />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
