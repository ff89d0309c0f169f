import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, toneColors, useTheme, type Tone } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Button, type ButtonProps } from "../controls/Button";

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle",
  accent: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Pick<ButtonProps, "label" | "onPress" | "icon" | "isLoading">;
  children?: ReactNode;
}

export function Notice({ tone = "info", icon, title, message, action, children }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: colors[background], borderColor: colors[foreground] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {children}
        {action && (
          <View style={styles.action}>
            <Button variant="secondary" size="small" {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: spacing.sm, padding: spacing.md, borderLeftWidth: sizes.stripe },
  content: { flex: 1, gap: spacing.xs },
  action: { alignItems: "flex-start", marginTop: spacing.xs },
});
