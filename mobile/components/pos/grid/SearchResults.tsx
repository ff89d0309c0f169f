import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, ScrollView, type ScrollViewInstance, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Text, VStack } from "@/components/ui";
import { type Catalog, searchProducts } from "@/lib/pos/catalog";
import { createStyles, spacing } from "@/lib/theme";

import { OpenPriceTile, ProductTile, type SelectProduct } from "./ProductTile";
import { setSearchText, useSearchStore } from "./search-store";

interface SearchResultsProps {
  catalog: Catalog;
  columnCount: number;
  /** The rows that fill the view. */
  rowCount: number;
  onSelect: SelectProduct;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentOffset.y > 0 && contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
}

/** Renders one screenful, and more on scroll. A virtualized list would measure its tiles again on every keystroke. */
export function SearchResults({ catalog, columnCount, rowCount, onSelect }: SearchResultsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const products = useSearchStore(useShallow(({ searchText }) => searchProducts(catalog, searchText)));
  const [paging, setPaging] = useState({ products, pageCount: 1 });
  const pageCount = paging.products === products ? paging.pageCount : 1;
  const shownProducts = products.slice(0, pageCount * rowCount * columnCount);
  const cellStyle = { width: `${100 / columnCount}%` } as const;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [products]);

  const selectResult = useCallback<SelectProduct>(
    (product) => {
      onSelect(product);
      setSearchText("");
    },
    [onSelect],
  );

  function showMoreNearEnd(event: NativeScrollEvent): void {
    if (shownProducts.length < products.length && isNearEnd(event)) setPaging({ products, pageCount: pageCount + 1 });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => showMoreNearEnd(nativeEvent)}
      style={styles.overlay}
      contentContainerStyle={styles.content}
    >
      {shownProducts.map((product, index) => (
        // The index as key reuses the tiles, which is faster than mounting new ones.
        <View key={index} style={cellStyle}>
          <ProductTile product={product} categories={catalog.categories} onSelect={selectResult} />
        </View>
      ))}
      {products.length === 0 && (
        <>
          <VStack gap="xs" style={styles.message}>
            <Text role="heading" variant="title">
              {t("pos.grid.noResultsTitle")}
            </Text>
            <Text color="textSecondary">{t("pos.grid.noResultsMessage")}</Text>
          </VStack>
          <View style={cellStyle}>
            <OpenPriceTile onSelect={selectResult} />
          </View>
        </>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: "absolute", inset: 0, backgroundColor: colors.background },
  content: { flexDirection: "row", flexWrap: "wrap", padding: spacing.md },
  message: { width: "100%", padding: spacing.xs, paddingBottom: spacing.sm },
}));
