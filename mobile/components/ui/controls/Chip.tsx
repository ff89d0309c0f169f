import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { createStyles, sizes, spacing } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** "chevron-down" for a chip that opens a sheet, "close" for one that removes a filter. */
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, isSelected, icon, trailingIcon, accessibilityLabel }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "textOnSelected" : "text";
  return (
    <Touchable aria-label={accessibilityLabel ?? label} aria-selected={isSelected} onPress={onPress}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={sizes.iconSmall} />}
      </View>
    </Touchable>
  );
}

/** Scrolls its chips sideways, past the screen's gutter. */
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** The content width of a 320-point screen. */
const MAX_CHIP_WIDTH = 288;

const useStyles = createStyles((colors) => ({
  chip: {
    // The margin is part of the touch target.
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    marginVertical: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
