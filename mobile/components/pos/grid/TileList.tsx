import { FlashList } from "@shopify/flash-list";
import { memo } from "react";
import { StyleSheet } from "react-native";

import type { CatalogProduct } from "@/lib/pos/catalog";
import { spacing } from "@/lib/theme";

import { OpenPriceTile, ProductTile, type SelectProduct } from "./ProductTile";

const NO_SCROLL_ANCHORING = { disabled: true };

interface TileListProps {
  products: CatalogProduct[];
  categories: string[];
  columnCount: number;
  onSelect: SelectProduct;
}

/** The open-price tile, then any number of products. */
export const TileList = memo(function TileList({ products, categories, columnCount, onSelect }: TileListProps) {
  return (
    <FlashList
      key={columnCount}
      data={[null, ...products]}
      numColumns={columnCount}
      getItemType={(product) => (product ? "product" : "openPrice")}
      renderItem={({ item }) =>
        item ? (
          <ProductTile product={item} categories={categories} onSelect={onSelect} />
        ) : (
          <OpenPriceTile onSelect={onSelect} />
        )
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
