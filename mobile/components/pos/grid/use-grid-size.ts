import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { TILE_HEIGHT } from "./ProductTile";

const MIN_TILE_WIDTH = 170;
const MIN_COLUMN_COUNT = 2;
const INITIAL_ROW_COUNT = 6;

/** How many tiles fill the view that `handleLayout` measures. */
export function useGridSize() {
  const [columnCount, setColumnCount] = useState(MIN_COLUMN_COUNT);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setColumnCount(Math.max(MIN_COLUMN_COUNT, Math.floor(layout.width / MIN_TILE_WIDTH)));
    setRowCount(Math.max(1, Math.ceil(layout.height / TILE_HEIGHT)));
  }

  return { columnCount, rowCount, handleLayout };
}
