import { use } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { sizes, useTheme, type ColorName } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Touchable } from "../base/Touchable";
import { OnBrandContext } from "./on-brand";
import { useAsyncPress, type PressHandler } from "./use-async-press";

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  size?: number;
  isLoading?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, size = sizes.iconLarge, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const defaultColor = use(OnBrandContext) ? "textOnBrand" : "textSecondary";
  const iconColor = color ?? defaultColor;
  const { handlePress, isBusy } = useAsyncPress(onPress, props.isLoading);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={props.disabled}
      onPress={handlePress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[iconColor]} />
      ) : (
        <Icon name={icon} color={iconColor} size={size} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
