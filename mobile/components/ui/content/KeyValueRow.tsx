import { StyleSheet, View } from "react-native";

import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { spacing, type ColorName } from "@/lib/theme";

import { Text } from "../base/Text";

interface KeyValueRowProps {
  label: string;
  /** The row renders nothing when it is empty. */
  value: string | null | undefined;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A label and its value, for use in a `Card` or a `RowBlock`. Screen readers announce both as one item. */
export function KeyValueRow({ label, value, valueColor, isTotal }: KeyValueRowProps) {
  const styles = useIsNarrow() ? wrappingStyles : columnStyles;
  if (!value) return null;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <Text variant={isTotal ? "bodyStrong" : "body"} color={isTotal ? "text" : "textSecondary"} style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={valueColor} align="right" isTabular={/\d,\d/.test(value)} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const columnStyles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: "62%" },
});

/** A value that does not fit beside its label moves to the next line. */
const wrappingStyles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
