import { useTranslation } from "react-i18next";

import { ReviewItemRow } from "@/components/pos/ReviewItemRow";
import { EmptyState, QueryList, Screen } from "@/components/ui";
import { useReviewItemsQuery } from "@/lib/api/pos";
import { formatDayHeading, toAthensDate } from "@/lib/format";

export default function ReviewRoute() {
  const { t } = useTranslation();
  const itemsQuery = useReviewItemsQuery();
  return (
    <Screen title={t("pos.review.title")} isScrollable={false}>
      <QueryList
        query={itemsQuery}
        renderItem={(item) => <ReviewItemRow item={item} />}
        getSectionTitle={(item) => formatDayHeading(toAthensDate(item.created_at))}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t("pos.review.emptyTitle")}
            message={t("pos.review.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
