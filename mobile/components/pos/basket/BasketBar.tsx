import { useTranslation } from "react-i18next";

import { HStack, Icon, Text, Touchable } from "@/components/ui";
import { countItems, getBasketTotals } from "@/lib/pos/basket";
import { useBasketLines } from "@/lib/pos/use-basket";
import { createStyles, sizes, spacing } from "@/lib/theme";

export function BasketBar({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const lines = useBasketLines();
  const countText = t("pos.itemCount", { count: countItems(lines) });
  const totalText = t("pos.basket.open", { cents: getBasketTotals(lines).grossCents });

  return (
    <Touchable aria-label={`${totalText}, ${countText}`} onPress={onPress} style={styles.bar}>
      <HStack>
        <Icon name="basket" color="textOnAccent" />
        <Text variant="button" color="textOnAccent">
          {countText}
        </Text>
      </HStack>
      <Text variant="button" color="textOnAccent" align="right" isTabular style={styles.total}>
        {totalText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accent,
  },
  total: { flex: 1 },
}));
