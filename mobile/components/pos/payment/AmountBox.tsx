import { View } from "react-native";

import { Text } from "@/components/ui";
import { formatMoney } from "@/lib/format";
import { createStyles, sizes, spacing, type Tone, toneColors, useTheme } from "@/lib/theme";

interface AmountBoxProps {
  label: string;
  cents: number;
  /** Without a tone the box looks like an input. */
  tone?: Tone;
}

export function AmountBox({ label, cents, tone }: AmountBoxProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const palette = tone && toneColors[tone];
  const tintStyle = palette && { backgroundColor: colors[palette.background], borderColor: colors[palette.background] };

  return (
    <View accessible aria-label={`${label}: ${formatMoney(cents)}`} aria-live="polite" style={[styles.box, tintStyle]}>
      <Text variant="caption" color={palette?.foreground ?? "textSecondary"}>
        {label}
      </Text>
      <Text variant="heading" color={palette?.foreground} numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(cents)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
}));
