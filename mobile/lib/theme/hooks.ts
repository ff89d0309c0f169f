import { StyleSheet, useWindowDimensions } from "react-native";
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

export function useTheme(): Theme {
  const scheme = useAppearanceStore(({ themePreference, systemScheme }) =>
    themePreference === "system" ? systemScheme : themePreference,
  );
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

/** True where there is no height to spare: on a small phone, on a phone in landscape, or with large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < sizes.shortWindowHeight;
}
