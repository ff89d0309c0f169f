import { ActivityIndicator, StyleSheet } from "react-native";

import { sizes, spacing, useTheme, type ColorName } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { useAsyncPress, type PressHandler } from "./use-async-press";

const VARIANTS = {
  primary: { background: "accent", border: "accent", text: "textOnAccent", icon: "textOnAccent" },
  secondary: { background: "surface", border: "border", text: "text", icon: "accentText" },
  solid: { background: "selected", border: "selected", text: "textOnSelected", icon: "textOnSelected" },
  danger: { background: "danger", border: "danger", text: "surface", icon: "surface" },
  dangerOutline: { background: "surface", border: "border", text: "danger", icon: "danger" },
  link: { background: null, border: null, text: "accentText", icon: "accentText" },
} satisfies Record<
  string,
  { background: ColorName | null; border: ColorName | null; text: ColorName; icon: ColorName }
>;

export interface ButtonProps {
  label: string;
  /** May return a promise: the button then shows progress and ignores presses until it settles. */
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  size?: "regular" | "small";
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = "primary", size = "regular", icon, isLoading, disabled } = props;
  const { colors } = useTheme();
  const { handlePress, isBusy } = useAsyncPress(onPress, isLoading);
  const palette = VARIANTS[variant];
  const frameStyle = palette.background && {
    backgroundColor: colors[palette.background],
    borderColor: colors[palette.border],
    borderWidth: sizes.border,
    paddingHorizontal: size === "small" ? spacing.md : spacing.sm,
  };

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, styles[size], frameStyle]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[palette.text]} /> : null}
      {!isBusy && icon ? <Icon name={icon} color={palette.icon} /> : null}
      <Text
        variant={size === "regular" && variant !== "link" ? "button" : "bodyStrong"}
        color={palette.text}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
