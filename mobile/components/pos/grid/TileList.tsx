import { FlashList, type FlashListRef, type ListRenderItemInfo } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { CatalogProduct } from "@/lib/pos/catalog";
import { type ColorName, spacing } from "@/lib/theme";

import { OpenPriceTile, ProductTile } from "./ProductTile";

const MIN_TILE_WIDTH = 170;
const MIN_COLUMN_COUNT = 2;
/** FlashList lays out every item of its data, so it gets them a page at a time. */
const PAGE_SIZE = 120;
/** About one row. Every tile within this distance of the viewport renders again on each keystroke. */
const DRAW_DISTANCE = 100;
const STRIPE_COLORS: ColorName[] = ["success", "warning", "danger", "info", "accent"];
const NO_SCROLL_ANCHORING = { disabled: true };

/** Null is the open-price item. */
export type TileItem = CatalogProduct | null;

interface TileListProps {
  items: TileItem[];
  /** A new value starts the list at the top. */
  listKey: unknown;
  categories: string[];
  onSelect: (item: TileItem) => void;
}

export const TileList = memo(function TileList({ items, listKey, categories, onSelect }: TileListProps) {
  const listRef = useRef<FlashListRef<TileItem>>(null);
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  const [paging, setPaging] = useState({ listKey, itemCount: PAGE_SIZE });
  const itemCount = paging.listKey === listKey ? paging.itemCount : PAGE_SIZE;
  const data = useMemo(() => items.slice(0, itemCount), [items, itemCount]);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [listKey]);

  const renderTile = useCallback(
    ({ item }: ListRenderItemInfo<TileItem>) => {
      if (item === null) return <OpenPriceTile onPress={() => onSelect(null)} />;
      const stripeColor = STRIPE_COLORS[categories.indexOf(item.category) % STRIPE_COLORS.length] ?? "inputBorder";
      return <ProductTile product={item} stripeColor={stripeColor} onPress={onSelect} />;
    },
    [categories, onSelect],
  );

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) =>
        setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.floor(nativeEvent.layout.width / MIN_TILE_WIDTH)))
      }
    >
      <FlashList
        key={columnCount}
        ref={listRef}
        data={data}
        numColumns={columnCount}
        renderItem={renderTile}
        drawDistance={DRAW_DISTANCE}
        onEndReached={() => itemCount < items.length && setPaging({ listKey, itemCount: itemCount + PAGE_SIZE })}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
