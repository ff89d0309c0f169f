import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, sizes, spacing, toneColors, useTheme } from "@/lib/theme";

import { Icon } from "../base/Icon";
import { SlideIn } from "../base/SlideIn";
import { Text } from "../base/Text";
import { TONE_ICONS } from "../content/Notice";
import { useToastStore, type Toast } from "./toast-store";

/** It ignores touches, so it never blocks the control under it. */
export function ToastView({ message, tone }: Toast) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const clearance = useToastStore((state) => state.clearance);
  const { foreground, background } = toneColors[tone];
  // The minimum clears the footer of a sheet.
  const bottom = insets.bottom + Math.max(clearance, sizes.button + 2 * spacing.md) + spacing.md;

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.container, { bottom }]}>
      <SlideIn
        distance={spacing.lg}
        role="alert"
        style={[styles.toast, { backgroundColor: colors[background], borderColor: colors[foreground] }]}
      >
        <Icon name={TONE_ICONS[tone]} color={foreground} />
        <View style={styles.message}>
          <Text variant="bodyStrong">{message}</Text>
        </View>
      </SlideIn>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(() => ({
  container: { position: "absolute", left: spacing.lg, right: spacing.lg, alignItems: "center", pointerEvents: "none" },
  toast: {
    width: "100%",
    maxWidth: sizes.dialogWidth,
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderLeftWidth: sizes.stripe,
  },
  message: { flex: 1 },
}));
