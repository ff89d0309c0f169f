import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { createStyles, sizes, spacing } from "@/lib/theme";

import { SectionLabel } from "../content/Section";
import { ScrollBody } from "../layout/ScrollBody";
import { useRefreshControl } from "../layout/use-refresh-control";

export interface GroupedListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /**
   * Returns a `Row`. The list draws the borders. In a long list, wrap it in `useCallback`: its rows then do not render
   * again on each keystroke of a search or with each loaded page.
   */
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title share a heading. */
  getSectionTitle?: (item: Item) => string | undefined;
  /** Scrolls with the list, and stays above the empty state. */
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
}

// New rows arrive at the top of these lists and must become visible, so the scroll position is not anchored.
const NO_SCROLL_ANCHORING = { disabled: true };

interface CellProps<Item> extends Pick<GroupedListProps<Item>, "renderItem"> {
  item: Item;
  isFirst: boolean;
  startsSection: boolean;
  sectionTitle: string | undefined;
}

function Cell<Item>({ item, renderItem, isFirst, startsSection, sectionTitle }: CellProps<Item>) {
  const styles = useStyles();
  return (
    <View style={startsSection && !isFirst && styles.sectionStart}>
      {startsSection && sectionTitle ? (
        <View style={styles.sectionLabel}>
          <SectionLabel title={sectionTitle} />
        </View>
      ) : null}
      <View style={[styles.cell, startsSection && styles.firstCell]}>{renderItem(item)}</View>
    </View>
  );
}

// `memo` drops a component's type parameter.
const MemoizedCell = memo(Cell) as typeof Cell;

/** A virtualized list of bordered rows. Use `QueryList` for server data. */
export function GroupedList<Item>(props: GroupedListProps<Item>) {
  const { items, getKey, renderItem, getSectionTitle, header, footer, emptyState, onEndReached, onRefresh } = props;
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);

  if (items.length === 0) {
    return (
      <ScrollBody avoidsKeyboard={false} onRefresh={onRefresh} contentStyle={styles.content}>
        {header}
        {emptyState}
      </ScrollBody>
    );
  }

  function renderCell({ item, index }: ListRenderItemInfo<Item>) {
    const previousItem = items[index - 1];
    const sectionTitle = getSectionTitle?.(item);
    const startsSection = previousItem === undefined || getSectionTitle?.(previousItem) !== sectionTitle;
    return (
      <MemoizedCell
        item={item}
        renderItem={renderItem}
        isFirst={index === 0}
        startsSection={startsSection}
        sectionTitle={sectionTitle}
      />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { padding: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  sectionStart: { paddingTop: spacing.lg },
  sectionLabel: { paddingBottom: spacing.md },
  cell: { borderWidth: sizes.border, borderTopWidth: 0, borderColor: colors.border },
  firstCell: { borderTopWidth: sizes.border },
}));
