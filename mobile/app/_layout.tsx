import "@/lib/i18n";

import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BackgroundTasks } from "@/components/runtime/BackgroundTasks";
import { AppOverlays } from "@/components/shell/AppOverlays";
import { QueryProvider } from "@/lib/api/QueryProvider";
import { useSessionStore } from "@/lib/store/session";
import { useAppFonts, useTheme } from "@/lib/theme";

export { AppErrorBoundary as ErrorBoundary } from "@/components/shell/ErrorBoundaries";

export default function RootLayout() {
  const areFontsLoaded = useAppFonts();
  const { colors, isDark } = useTheme();
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  // In landscape the camera cutout or the navigation bar is at the side. Screens apply the top and bottom insets.
  const insets = useSafeAreaInsets();
  const contentStyle = { paddingLeft: insets.left, paddingRight: insets.right, backgroundColor: colors.brand };

  useEffect(() => {
    if (areFontsLoaded) {
      hideSplashScreen();
    }
  }, [areFontsLoaded]);

  if (!areFontsLoaded) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
          <StatusBar style="light" />
          <QueryProvider>
            {isSignedIn && <BackgroundTasks />}
            <Stack screenOptions={{ headerShown: false, contentStyle }}>
              <Stack.Protected guard={isSignedIn}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(auth)" />
              </Stack.Protected>
            </Stack>
          </QueryProvider>
          <AppOverlays />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
