import { StyleSheet, View } from "react-native";

import { sizes, spacing, toneColors, useTheme, type Tone } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A full-width strip under the header, for a state of the whole app. */
export function Banner({ icon, message, tone = "warning", action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={sizes.iconSmall} />
      <Text variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
