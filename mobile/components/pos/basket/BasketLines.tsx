import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { Divider, EmptyState, HStack, Stepper, Text, Touchable, VStack } from "@/components/ui";
import { formatMoney } from "@/lib/format";
import { type BasketLine, getDiscountCents, getLineAmounts, isMeasuredUnit } from "@/lib/pos/basket";
import { formatLineQuantity, formatUnitPrice } from "@/lib/pos/receipt";
import { useBasketLines, useTillActions } from "@/lib/pos/use-basket";
import { addQuantities } from "@/lib/tax";
import { createStyles, spacing } from "@/lib/theme";

import { LineSheet } from "./LineSheet";

interface BasketRowProps {
  line: BasketLine;
  onEdit: (line: BasketLine) => void;
}

const BasketRow = memo(function BasketRow({ line, onEdit }: BasketRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { putLine, removeLine } = useTillActions();
  const step = isMeasuredUnit(line.unit) ? "0.1" : "1";
  const discountCents = getDiscountCents(line);

  function changeQuantity(difference: string) {
    const quantity = addQuantities(line.quantity, difference);
    if (Number(quantity) > 0) putLine({ ...line, quantity });
    else removeLine(line.key);
  }

  return (
    <VStack gap="xs" style={styles.row}>
      <Touchable
        aria-label={t("pos.basket.editLine", { name: line.description })}
        onPress={() => onEdit(line)}
        style={StyleSheet.absoluteFill}
        pressedStyle={styles.pressed}
      />
      <HStack align="flex-start" style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.fill}>
          {line.description}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatMoney(getLineAmounts(line).grossCents)}
        </Text>
      </HStack>
      <HStack style={styles.controls}>
        <VStack gap="xxs" flex={1} style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {formatUnitPrice(line.unitPriceCents, line.unit)}
          </Text>
          {discountCents > 0 && (
            <Text variant="captionStrong" color="success">
              {t("pos.basket.discountAmount", { cents: discountCents })}
            </Text>
          )}
        </VStack>
        <Stepper
          label={line.description}
          valueText={formatLineQuantity(line.quantity, line.unit)}
          onDecrease={() => changeQuantity(`-${step}`)}
          onIncrease={() => changeQuantity(step)}
          onValuePress={() => onEdit(line)}
        />
      </HStack>
    </VStack>
  );
});

/** The newest line is first, so that it stays in view in a long basket. */
export function BasketLines() {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = useBasketLines();
  const [editedLine, setEditedLine] = useState<BasketLine | null>(null);

  return (
    <>
      <FlatList
        data={[...lines].reverse()}
        renderItem={({ item }) => <BasketRow line={item} onEdit={setEditedLine} />}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={lines.length > 0 ? Divider : undefined}
        ListEmptyComponent={
          <EmptyState icon="basket-outline" title={t("pos.basket.emptyTitle")} message={t("pos.basket.emptyMessage")} />
        }
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {editedLine && <LineSheet line={editedLine} onClose={() => setEditedLine(null)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pressed: { backgroundColor: colors.neutralTint },
  // The row's button lies under the text, so that the stepper is not nested in it.
  text: { pointerEvents: "none" },
  controls: { pointerEvents: "box-none" },
  fill: { flex: 1 },
}));
