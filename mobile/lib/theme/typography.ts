import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import type { TextStyle } from "react-native";

const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

/** Returns true once the fonts have loaded, or have failed and the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(fontAssets);
  return isLoaded || error !== null;
}

function createTextStyle(fontFamily: keyof typeof fontAssets, fontSize: number, lineHeight: number, letterSpacing = 0) {
  return { fontFamily, fontSize, lineHeight, letterSpacing } satisfies TextStyle;
}

export const typography = {
  figure: createTextStyle("Inter_800ExtraBold", 34, 40, -0.8),
  heading: createTextStyle("Inter_700Bold", 20, 26, -0.3),
  title: createTextStyle("Inter_800ExtraBold", 19, 24, -0.3),
  titleCompact: createTextStyle("Inter_800ExtraBold", 17, 21, -0.3),
  button: createTextStyle("Inter_700Bold", 16, 20, -0.1),
  input: createTextStyle("Inter_400Regular", 16, 22),
  body: createTextStyle("Inter_400Regular", 15, 20, -0.1),
  bodyStrong: createTextStyle("Inter_600SemiBold", 15, 20, -0.1),
  caption: createTextStyle("Inter_400Regular", 13, 18),
  captionStrong: createTextStyle("Inter_600SemiBold", 13, 18),
  label: createTextStyle("Inter_700Bold", 12, 16, 0.4),
  badge: createTextStyle("Inter_600SemiBold", 12, 16),
  tab: createTextStyle("Inter_600SemiBold", 11, 14, -0.2),
};

export type TextVariant = keyof typeof typography;
