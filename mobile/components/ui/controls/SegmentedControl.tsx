import { View } from "react-native";

import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { createStyles, sizes, spacing } from "@/lib/theme";

import { Icon } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import type { Option } from "./option";

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "textOnSelected" : "text";
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isNarrow ? styles.labelWidth : styles.equalWidth, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} color={color} />}
            <Text
              variant={options.length > 2 ? "captionStrong" : "bodyStrong"}
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { flexDirection: "row", gap: sizes.border, padding: sizes.border, backgroundColor: colors.border },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    minHeight: sizes.input - 2 * sizes.border,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
