import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/ui";
import type { Series } from "@/lib/api/series";
import { getTypeTileText } from "@/lib/documents/type-options";
import { joinDetails } from "@/lib/format";
import { getDocumentType } from "@/lib/tax";

interface SeriesRowProps {
  series: Series;
  /** Being the default is worth a badge only when the type has another series. */
  hasSiblings: boolean;
  onPress: () => void;
}

export function SeriesRow({ series, hasSiblings, onPress }: SeriesRowProps) {
  const { t } = useTranslation();
  const documentType = getDocumentType(series.document_type);
  return (
    <Row
      tile={{ text: getTypeTileText(documentType), tone: series.is_archived ? "neutral" : "accent" }}
      isTileOptional
      title={documentType.name}
      subtitle={joinDetails(
        t("series.named", { code: series.code }),
        t("series.nextNumber", { number: series.next_number }),
      )}
      onPress={series.kind === "standard" ? onPress : undefined}
    >
      {series.is_archived && <Badge icon="archive-outline" label={t("series.archived")} />}
      {series.is_default && hasSiblings && <Badge icon="checkmark-circle" tone="success" label={t("series.default")} />}
    </Row>
  );
}
