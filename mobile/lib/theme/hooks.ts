import { useSyncExternalStore } from "react";
import { Appearance, StyleSheet, useWindowDimensions } from "react-native";
import type { ImageStyle, TextStyle, ViewStyle } from "react-native";

import { darkColors, lightColors, type Colors } from "./colors";
import { sizes } from "./metrics";
import { useAppearanceStore } from "./preference";

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

export function useTheme(): Theme {
  // An external store guarantees that all components of one render read the same scheme.
  const systemScheme = useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme());
  const preference = useAppearanceStore((state) => state.themePreference);
  const scheme = preference === "system" ? systemScheme : preference;
  return scheme === "dark" ? darkTheme : lightTheme;
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
