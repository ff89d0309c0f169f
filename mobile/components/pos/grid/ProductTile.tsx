import { memo } from "react";
import { View } from "react-native";

import { HStack, Icon, Text, Touchable } from "@/components/ui";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { t } from "@/lib/i18n";
import { isMeasuredUnit } from "@/lib/pos/basket";
import type { CatalogProduct } from "@/lib/pos/catalog";
import { formatLineQuantity, formatUnitPrice } from "@/lib/pos/receipt";
import { useBasketQuantity } from "@/lib/pos/use-basket";
import { type ColorName, createStyles, sizes, spacing, useTheme } from "@/lib/theme";

export const TILE_HEIGHT = 96;
const STRIPE_COLORS: ColorName[] = ["success", "warning", "danger", "info", "accent"];

/** Null is the open-price item. */
export type SelectProduct = (product: CatalogProduct | null) => void;

interface ProductTileProps {
  product: CatalogProduct;
  /** All categories. The index of the product's own picks the colour of its stripe. */
  categories: string[];
  onSelect: SelectProduct;
}

/** They share one line, so the tile keeps its height. A narrow screen has no room for both a weight and its price. */
function PriceAndQuantity({ product, quantity }: { product: CatalogProduct; quantity: string }) {
  const styles = useStyles();
  const { retail_price_cents: priceCents, unit } = product;
  const isPriceHidden = (useIsNarrow() && isMeasuredUnit(unit)) || priceCents === 0;
  return (
    <HStack gap="xs" justify="space-between">
      <Text color="textSecondary" isTabular numberOfLines={1} adjustsFontSizeToFit style={styles.price}>
        {!isPriceHidden && formatUnitPrice(priceCents, unit)}
      </Text>
      <View style={styles.quantity}>
        <Text variant="badge" color="textOnSelected" isTabular>
          {formatLineQuantity(quantity, unit)}
        </Text>
      </View>
    </HStack>
  );
}

export const ProductTile = memo(function ProductTile({ product, categories, onSelect }: ProductTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const quantity = useBasketQuantity(product.id);
  const stripeColor = STRIPE_COLORS[categories.indexOf(product.category) % STRIPE_COLORS.length] ?? "inputBorder";
  const priceCents = product.retail_price_cents;
  const priceText = priceCents === 0 ? t("pos.grid.askPrice") : formatUnitPrice(priceCents, product.unit);
  const label = [product.name, priceText, quantity && t("pos.grid.inBasket", { quantity })].filter(Boolean).join(", ");

  return (
    <Touchable
      aria-label={label}
      onPress={() => onSelect(product)}
      style={[styles.tile, quantity !== undefined && styles.selected, { borderLeftColor: colors[stripeColor] }]}
    >
      <Text variant={isNarrow ? "captionStrong" : "bodyStrong"} numberOfLines={3}>
        {product.name}
      </Text>
      {quantity === undefined ? (
        <Text color="textSecondary" isTabular>
          {priceText}
        </Text>
      ) : (
        <PriceAndQuantity product={product} quantity={quantity} />
      )}
    </Touchable>
  );
});

export function OpenPriceTile({ onSelect }: { onSelect: SelectProduct }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t("pos.grid.openPrice")}
      onPress={() => onSelect(null)}
      style={[styles.tile, styles.openPrice]}
    >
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
  price: { flexShrink: 1 },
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
