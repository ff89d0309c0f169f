import { StyleSheet, View } from "react-native";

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

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: "62%" },
});
