import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Row, showToast } from "@/components/ui";
import { useResolveReviewItem } from "@/lib/api/pos";
import type { Schemas } from "@/lib/api/types";
import { widenLabelSpace } from "@/lib/documents/labels";
import { useCanWrite } from "@/lib/navigation/access";
import { createStyles, spacing } from "@/lib/theme";

export function ReviewItemRow({ item }: { item: Schemas["ReviewItem"] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const canWrite = useCanWrite();
  const resolveReviewItem = useResolveReviewItem();
  // Each kind of message uses only the values that its item has.
  const messageValues = {
    label: widenLabelSpace(item.label),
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
    <View style={styles.item}>
      <Row
        tile={{ icon: "flag-outline", tone: item.kind === "unposted_payment" ? "danger" : "warning" }}
        isTileOptional
        title={t(`pos.review.titles.${item.kind}`)}
        subtitle={t(`pos.review.messages.${item.kind}`, messageValues)}
        numberOfLines={5}
        onPress={hasDocument ? () => router.push(`/documents/${item.subject_id}`) : undefined}
      />
      {canWrite && (
        <View style={styles.action}>
          <Button
            variant="secondary"
            size="small"
            icon="checkmark"
            label={t("pos.review.resolve")}
            onPress={resolveItem}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  item: { backgroundColor: colors.surface },
  action: { alignItems: "flex-end", paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
