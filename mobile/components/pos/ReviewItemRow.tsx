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
  // Each kind of message uses only the values that its item has.
  const messageValues = {
    label: item.label,
    product_name: item.product_name,
    quantity: item.quantity ?? "0",
    amount_cents: item.amount_cents ?? 0,
    first_number: item.first_number ?? 0,
    last_number: item.last_number ?? 0,
  };
  const hasDocument = item.kind !== "number_gap" && item.kind !== "unposted_payment";

  async function resolveItem() {
    await resolveReviewItem.mutateAsync(item.id);
    showToast(t("pos.review.resolved"));
  }

  return (
    <Row
      tile={{ icon: "flag-outline", tone: item.kind === "unposted_payment" ? "danger" : "warning" }}
      isTileOptional
      title={title}
      subtitle={t(`pos.review.messages.${item.kind}`, messageValues)}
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
