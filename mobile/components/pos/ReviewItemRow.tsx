import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton, Row, showToast } from "@/components/ui";
import { useResolveReviewItem } from "@/lib/api/pos";
import type { Schemas } from "@/lib/api/types";
import { useCanWrite } from "@/lib/navigation/access";

export function ReviewItemRow({ item }: { item: Schemas["ReviewItem"] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const resolveReviewItem = useResolveReviewItem();
  const title = t(`pos.review.titles.${item.kind}`);
  const hasDocument = item.kind !== "number_gap" && item.kind !== "unposted_payment";

  async function resolveItem() {
    await resolveReviewItem.mutateAsync(item.id);
    showToast(t("pos.review.resolved"));
  }

  return (
    <Row
      tile={{ icon: "flag-outline", tone: item.kind === "unposted_payment" ? "danger" : "warning" }}
      title={title}
      subtitle={t(`pos.review.messages.${item.kind}`, { replace: item })}
      numberOfLines={5}
      onPress={hasDocument ? () => router.push(`/documents/${item.subject_id}`) : undefined}
      trailing={
        canWrite && (
          <IconButton
            icon="checkmark-circle-outline"
            color="accentText"
            label={t("pos.review.resolveItem", { title })}
            onPress={resolveItem}
          />
        )
      }
    />
  );
}
