import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Text, VStack } from "@/components/ui";
import { type Catalog, searchProducts } from "@/lib/pos/catalog";
import { createStyles, spacing } from "@/lib/theme";

import { setSearchText, useIsSearching, useSearchStore } from "./search-store";
import { type TileItem, TileList } from "./TileList";

const OPEN_PRICE_ITEMS: TileItem[] = [null];

/** It stays mounted, invisible, between searches, because the first layout of a list takes longer than a frame. */
export function SearchResults({ catalog, onSelect }: { catalog: Catalog; onSelect: (item: TileItem) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSearching = useIsSearching();
  const products = useSearchStore(useShallow(({ searchText }) => searchProducts(catalog, searchText)));
  const items = products.length > 0 ? products : OPEN_PRICE_ITEMS;
  const selectResult = useCallback(
    (item: TileItem) => {
      onSelect(item);
      setSearchText("");
    },
    [onSelect],
  );

  return (
    <View aria-hidden={!isSearching} style={[styles.overlay, !isSearching && styles.inactive]}>
      {isSearching && products.length === 0 && (
        <VStack gap="xs" style={styles.message}>
          <Text role="heading" variant="title">
            {t("pos.grid.noResultsTitle")}
          </Text>
          <Text color="textSecondary">{t("pos.grid.noResultsMessage")}</Text>
        </VStack>
      )}
      <TileList items={items} listKey={items} categories={catalog.categories} onSelect={selectResult} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: "absolute", inset: 0, paddingTop: spacing.sm, backgroundColor: colors.background },
  inactive: { opacity: 0, pointerEvents: "none" },
  message: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
