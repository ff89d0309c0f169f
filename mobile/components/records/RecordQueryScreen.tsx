import { useState, type ReactNode } from "react";

import { QueryScreen, type QueryState } from "@/components/ui";

interface RecordQueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  /** Returns a whole screen. */
  children: (data: Data) => ReactNode;
}

/** Waits for a running fetch, so that a form never starts from stale data. Later fetches leave the form mounted. */
export function RecordQueryScreen<Data>({ title, query, children }: RecordQueryScreenProps<Data>) {
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && query.data !== undefined && query.fetchStatus !== "fetching") setHasLoaded(true);

  return (
    <QueryScreen title={title} leading="close" query={hasLoaded ? query : { ...query, data: undefined }}>
      {children}
    </QueryScreen>
  );
}
