import { FlashList } from "@shopify/flash-list";
import { useRouter } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow, EmptyState, NoResultsState } from "@/components/ui";
import { useCanWrite } from "@/lib/navigation/access";
import { sumQuantitiesByProduct } from "@/lib/pos/basket";
import { type Catalog, type CatalogProduct, searchProducts } from "@/lib/pos/catalog";
import { useBasketLines } from "@/lib/pos/use-basket";
import { type ColorName, spacing } from "@/lib/theme";

import { OpenPriceTile, ProductTile } from "./ProductTile";

const MIN_TILE_WIDTH = 170;
const MIN_COLUMN_COUNT = 2;
const MIN_BEST_SELLERS_TO_START = 8;
const STRIPE_COLORS: ColorName[] = ["success", "warning", "danger", "info", "accent"];
const OPEN_PRICE_CELL = { id: "open-price" } as const;
const NO_SCROLL_ANCHORING = { disabled: true };

type Filter = "all" | "bestSellers" | { category: string };

interface ProductGridProps {
  catalog: Catalog;
  bestSellerIds: string[];
  searchText: string;
  onClearSearch: () => void;
  /** Null is the open-price item. */
  onSelect: (product: CatalogProduct | null) => void;
}

function filterProducts(catalog: Catalog, filter: Filter, bestSellerIds: string[]): CatalogProduct[] {
  if (filter === "all") return catalog.products;
  if (filter === "bestSellers") return bestSellerIds.flatMap((id) => catalog.productsById.get(id) ?? []);
  return catalog.products.filter(({ category }) => category === filter.category);
}

export function ProductGrid({ catalog, searchText, onClearSearch, onSelect, ...props }: ProductGridProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const lines = useBasketLines();
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  // The order is fixed while the screen is mounted, so a tile never moves under the cashier's finger.
  const [bestSellerIds] = useState(props.bestSellerIds);
  const [filter, setFilter] = useState<Filter>(
    bestSellerIds.length >= MIN_BEST_SELLERS_TO_START ? "bestSellers" : "all",
  );
  const isSearching = searchText.trim() !== "";

  const cells = useMemo(
    () =>
      isSearching
        ? searchProducts(catalog, searchText)
        : [OPEN_PRICE_CELL, ...filterProducts(catalog, filter, bestSellerIds)],
    [catalog, isSearching, searchText, filter, bestSellerIds],
  );
  const quantities = sumQuantitiesByProduct(
    lines.map(({ productId, quantity }) => ({ product_id: productId, quantity })),
  );

  if (catalog.products.length === 0) {
    return (
      <EmptyState
        icon="pricetag-outline"
        title={t("pos.grid.emptyTitle")}
        message={t("pos.grid.emptyMessage")}
        action={{ label: t("pos.grid.openPrice"), variant: "secondary", onPress: () => onSelect(null) }}
        secondaryAction={canWrite && { label: t("pos.grid.addProduct"), onPress: () => router.push("/products/new") }}
      />
    );
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) =>
        setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.floor(nativeEvent.layout.width / MIN_TILE_WIDTH)))
      }
    >
      {!isSearching && (bestSellerIds.length > 0 || catalog.categories.length > 0) && (
        <View style={styles.chips}>
          <ChipRow>
            {bestSellerIds.length > 0 && (
              <Chip
                label={t("pos.grid.bestSellers")}
                isSelected={filter === "bestSellers"}
                onPress={() => setFilter("bestSellers")}
              />
            )}
            <Chip label={t("common.all")} isSelected={filter === "all"} onPress={() => setFilter("all")} />
            {catalog.categories.map((category) => (
              <Chip
                key={category}
                label={category}
                isSelected={typeof filter === "object" && filter.category === category}
                onPress={() => setFilter({ category })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {cells.length === 0 ? (
        <NoResultsState onClearFilters={onClearSearch} />
      ) : (
        <FlashList
          // A new filter starts at the top.
          key={`${columnCount}:${isSearching || JSON.stringify(filter)}`}
          data={cells}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          contentContainerStyle={styles.grid}
          renderItem={({ item }) =>
            "name" in item ? (
              <ProductTile
                product={item}
                stripeColor={
                  STRIPE_COLORS[catalog.categories.indexOf(item.category) % STRIPE_COLORS.length] ?? "inputBorder"
                }
                quantity={quantities.get(item.id)}
                onPress={onSelect}
              />
            ) : (
              <OpenPriceTile onPress={() => onSelect(null)} />
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingTop: spacing.sm },
  chips: { paddingHorizontal: spacing.lg },
  grid: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
