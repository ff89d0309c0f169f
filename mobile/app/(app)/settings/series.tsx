import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SeriesRow } from "@/components/series/SeriesRow";
import { SeriesSheet } from "@/components/series/SeriesSheet";
import { Button, EmptyState, QueryList, Screen, Text } from "@/components/ui";
import { useSeriesQuery, type Series } from "@/lib/api/series";
import { hasSiblings, sortSeries } from "@/lib/series/series-form";

export default function SeriesScreen() {
  const { t } = useTranslation();
  const seriesQuery = useSeriesQuery();
  const [sheet, setSheet] = useState<{ series: Series | null } | null>(null);
  const seriesList = seriesQuery.data && sortSeries(seriesQuery.data);

  return (
    <Screen
      title={t("settings.screens.series")}
      isScrollable={false}
      footer={<Button icon="add" label={t("series.add")} onPress={() => setSheet({ series: null })} />}
    >
      <QueryList
        query={{ ...seriesQuery, data: seriesList }}
        getSectionTitle={(series) => t(series.kind === "standard" ? "series.standardSeries" : "series.registerSeries")}
        renderItem={(series) => (
          <SeriesRow
            series={series}
            hasSiblings={hasSiblings(series, seriesList ?? [])}
            onPress={() => setSheet({ series })}
          />
        )}
        emptyState={
          <EmptyState icon="list-outline" title={t("series.emptyTitle")} message={t("series.emptyMessage")} />
        }
        footer={
          seriesList?.length ? (
            <Text variant="caption" color="textSecondary">
              {t("series.note")}
            </Text>
          ) : null
        }
      />
      {sheet && <SeriesSheet series={sheet.series} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
