import { use } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, useTheme, type ColorName } from "@/lib/theme";

import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { OnBrandContext } from "../controls/on-brand";

export interface Bar {
  /** The short text under the bar. */
  label: string;
  /** Negative values are drawn as the baseline. */
  value: number;
  /** The bar's full name and formatted value. */
  accessibilityLabel: string;
  color?: ColorName;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** The bar drawn in gold. */
  highlightedIndex?: number;
  height?: number;
  onBarPress?: (index: number) => void;
}

const MAX_LABEL_COUNT = 8;
const LABEL_WIDTH = 56;

export function BarChart({ bars, highlightedIndex, height = 120, onBarPress }: BarChartProps) {
  const { colors } = useTheme();
  const isOnBrand = use(OnBrandContext);
  const defaultColor = isOnBrand ? "brandSurface" : "inputBorder";
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);

  return (
    <View style={[styles.chart, { gap: labelInterval > 2 ? spacing.xxs : spacing.xs }]}>
      {bars.map((bar, index) => {
        const barHeight = Math.max(spacing.xxs, (bar.value / maxValue) * height);
        const color = bar.color ?? (index === highlightedIndex ? "accent" : defaultColor);
        const content = (
          <>
            <View style={[styles.track, { height }]}>
              <View style={{ height: barHeight, backgroundColor: colors[color] }} />
            </View>
            <View style={styles.label}>
              <Text variant="tab" color={isOnBrand ? "textOnBrandSecondary" : "textSecondary"} align="center">
                {index % labelInterval === 0 ? bar.label : ""}
              </Text>
            </View>
          </>
        );
        return onBarPress ? (
          <Touchable
            key={index}
            aria-label={bar.accessibilityLabel}
            onPress={() => onBarPress(index)}
            style={styles.column}
          >
            {content}
          </Touchable>
        ) : (
          <View key={index} accessible role="img" aria-label={bar.accessibilityLabel} style={styles.column}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  column: { flex: 1, gap: spacing.xs },
  track: { justifyContent: "flex-end" },
  label: { width: LABEL_WIDTH, alignSelf: "center", pointerEvents: "none" },
});
