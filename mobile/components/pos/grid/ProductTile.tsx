import { memo } from "react";
import { View } from "react-native";

import { Icon, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import type { CatalogProduct } from "@/lib/pos/catalog";
import { formatLineQuantity, formatUnitPrice } from "@/lib/pos/receipt";
import { useBasketQuantity } from "@/lib/pos/use-basket";
import { type ColorName, createStyles, sizes, spacing, useTheme } from "@/lib/theme";

const TILE_HEIGHT = 96;

interface ProductTileProps {
  product: CatalogProduct;
  stripeColor: ColorName;
  onPress: (product: CatalogProduct) => void;
}

export const ProductTile = memo(function ProductTile({ product, stripeColor, onPress }: ProductTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const quantity = useBasketQuantity(product.id);
  const priceCents = product.retail_price_cents;
  const priceText = priceCents === 0 ? t("pos.grid.askPrice") : formatUnitPrice(priceCents, product.unit);
  const label = [product.name, priceText, quantity && t("pos.grid.inBasket", { quantity })].filter(Boolean).join(", ");

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(product)}
      style={[styles.tile, quantity !== undefined && styles.selected, { borderLeftColor: colors[stripeColor] }]}
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {product.name}
      </Text>
      <View style={styles.priceLine}>
        <Text color="textSecondary" isTabular>
          {priceText}
        </Text>
        {quantity !== undefined && (
          <View style={styles.quantity}>
            <Text variant="badge" color="textOnSelected" isTabular>
              {formatLineQuantity(quantity, product.unit)}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

export function OpenPriceTile({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={t("pos.grid.openPrice")} onPress={onPress} style={[styles.tile, styles.openPrice]}>
      <Icon name="add" color="accentText" size={sizes.iconLarge} />
      <Text variant="bodyStrong" color="accentText" align="center">
        {t("pos.grid.openPrice")}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    margin: spacing.xs,
    padding: spacing.md,
    gap: spacing.xs,
    justifyContent: "space-between",
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderLeftWidth: spacing.xs,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accentTint },
  priceLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  quantity: {
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xxs,
    backgroundColor: colors.selected,
  },
  openPrice: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.background,
    borderLeftWidth: sizes.border,
    borderStyle: "dashed",
    borderColor: colors.inputBorder,
  },
}));
