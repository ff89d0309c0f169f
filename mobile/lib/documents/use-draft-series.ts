import { useSeriesQuery } from "@/lib/api/series";

import type { Draft } from "./draft";

/** `selectedSeries` is undefined while the type has no series: the server creates one at issue. */
export function useDraftSeries({ document_type, series_id }: Draft) {
  const availableSeries = (useSeriesQuery().data ?? []).filter(
    (series) => series.document_type === document_type && series.kind === "standard" && !series.is_archived,
  );
  const selectedSeries = availableSeries.find((series) => (series_id ? series.id === series_id : series.is_default));
  return { availableSeries, selectedSeries };
}
