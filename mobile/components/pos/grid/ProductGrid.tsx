import { useRouter } from "expo-router";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui";
import { useCanWrite } from "@/lib/navigation/access";
import { type Catalog, type CatalogProduct } from "@/lib/pos/catalog";
import { spacing } from "@/lib/theme";

import { type ProductFilter, ProductFilterChips } from "./ProductFilterChips";
import type { SelectProduct } from "./ProductTile";
import { useSearchStore } from "./search-store";
import { SearchResults } from "./SearchResults";
import { TileList } from "./TileList";
import { useGridSize } from "./use-grid-size";

const MIN_BEST_SELLERS_TO_START = 8;

interface ProductGridProps {
  catalog: Catalog;
  bestSellerIds: string[];
  onSelect: SelectProduct;
}

function filterProducts(catalog: Catalog, filter: ProductFilter, bestSellerIds: string[]): CatalogProduct[] {
  if (filter === "all") return catalog.products;
  if (filter === "bestSellers") return bestSellerIds.flatMap((id) => catalog.productsById.get(id) ?? []);
  return catalog.products.filter(({ category }) => category === filter.category);
}

function EmptyCatalog({ onSelectOpenPrice }: { onSelectOpenPrice: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  return (
    <EmptyState
      icon="pricetag-outline"
      title={t("pos.grid.emptyTitle")}
      message={t("pos.grid.emptyMessage")}
      action={{ label: t("pos.grid.openPrice"), variant: "secondary", onPress: onSelectOpenPrice }}
      secondaryAction={canWrite && { label: t("pos.grid.addProduct"), onPress: () => router.push("/products/new") }}
    />
  );
}

export function ProductGrid({ catalog, onSelect, ...props }: ProductGridProps) {
  // The order is fixed while the screen is mounted, so a tile never moves under the cashier's finger.
  const [bestSellerIds] = useState(props.bestSellerIds);
  const [filter, setFilter] = useState<ProductFilter>(
    bestSellerIds.length >= MIN_BEST_SELLERS_TO_START ? "bestSellers" : "all",
  );
  const isSearching = useSearchStore(({ searchText }) => searchText.trim() !== "");
  const { columnCount, rowCount, handleLayout } = useGridSize();
  const products = useMemo(() => filterProducts(catalog, filter, bestSellerIds), [catalog, filter, bestSellerIds]);

  if (catalog.products.length === 0) return <EmptyCatalog onSelectOpenPrice={() => onSelect(null)} />;
  // The results cover the grid, which keeps its tiles and its scroll position for when the search ends.
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View aria-hidden={isSearching} style={styles.grid}>
        <View style={styles.chips}>
          <ProductFilterChips
            categories={catalog.categories}
            hasBestSellers={bestSellerIds.length > 0}
            filter={filter}
            onChange={setFilter}
          />
        </View>
        <TileList
          // A new filter starts at the top.
          key={JSON.stringify(filter)}
          products={products}
          columnCount={columnCount}
          categories={catalog.categories}
          onSelect={onSelect}
        />
      </View>
      {isSearching && (
        <SearchResults catalog={catalog} columnCount={columnCount} rowCount={rowCount} onSelect={onSelect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  grid: { flex: 1, paddingTop: spacing.sm },
  chips: { paddingHorizontal: spacing.lg },
});
