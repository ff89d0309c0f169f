import { useWindowDimensions } from "react-native";

const MIN_TWO_COLUMN_WIDTH = 350;

/** True on a small phone or with large text, where two amounts or buttons do not fit side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
