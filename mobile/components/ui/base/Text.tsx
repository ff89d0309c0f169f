import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { typography, useTheme, type ColorName, type TextVariant } from "@/lib/theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Gives all digits one width, so that amounts line up in a column. */
  isTabular?: boolean;
}

/** A figure is large already, and does not grow. */
const MAX_FONT_SCALE = 1.6;

export function Text({ variant = "body", color = "text", align, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "figure" ? 1 : MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });
