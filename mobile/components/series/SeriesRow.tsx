import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/ui";
import type { Series } from "@/lib/api/series";
import { joinDetails } from "@/lib/format";
import { getDocumentType } from "@/lib/tax";

function SeriesBadge({ series }: { series: Series }) {
  const { t } = useTranslation();
  if (series.is_archived) return <Badge icon="archive-outline" label={t("series.archived")} />;
  return series.is_default ? <Badge icon="checkmark-circle" tone="success" label={t("series.default")} /> : null;
}

export function SeriesRow({ series, onPress }: { series: Series; onPress: () => void }) {
  const { t } = useTranslation();
  const title = t("series.named", { code: series.code });
  const nextNumber = t("series.nextNumber", { number: series.next_number });
  if (series.kind !== "standard") {
    return <Row title={title} subtitle={joinDetails(getDocumentType(series.document_type).name, nextNumber)} />;
  }
  return (
    <Row
      title={title}
      titleColor={series.is_archived ? "textSecondary" : undefined}
      subtitle={nextNumber}
      accessory={<SeriesBadge series={series} />}
      hasChevron
      onPress={onPress}
    />
  );
}
