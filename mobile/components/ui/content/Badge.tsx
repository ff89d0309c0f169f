import { StyleSheet, View } from "react-native";

import { spacing, toneColors, typography, useTheme, type Tone } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Give every status an icon, so that colour is never its only signal. */
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    // The outer row keeps the badge at its content width inside a column.
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} color={foreground} size={typography.caption.fontSize} />}
        <Text variant="badge" color={foreground} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row" },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.xxs,
  },
});
