import "@/lib/i18n";

import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { BackgroundTasks } from "@/components/runtime/BackgroundTasks";
import { AppOverlays } from "@/components/shell/AppOverlays";
import { QueryProvider } from "@/lib/api/QueryProvider";
import { useSessionStore } from "@/lib/store/session";
import { useAppFonts, useTheme } from "@/lib/theme";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function RootLayout() {
  const areFontsLoaded = useAppFonts();
  const { colors, isDark } = useTheme();
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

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
            <Stack screenOptions={{ headerShown: false }}>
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
