import "@/lib/i18n";

import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ComponentType } from "react";
import { Dimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppOverlays } from "@/components/shell/AppOverlays";
import { createQueryClient } from "@/lib/api/query-client";
import { type Devices, DevicesContext } from "@/lib/devices";
import type { Role } from "@/lib/store/session";

import type { FakeRoutes } from "./fake-api";
import { createFakeDevices } from "./fake-devices";
import { startTestSession } from "./session";

interface RenderOptions {
  api?: FakeRoutes;
  /** Null renders signed out. */
  role?: Role | null;
  /** The screen's route, such as `contacts/[id]/index`. */
  route?: string;
  /** The address that opens the screen, such as `/contacts/7?tab=documents`. */
  url?: string;
  /** Further screens by route. Any other address opens an empty screen. */
  screens?: Record<string, ComponentType>;
  devices?: Devices;
  isTablet?: boolean;
}

/** Renders `Screen` in a router with the app's providers. Jest's fake timers are on afterwards. */
export async function renderScreen(Screen: ComponentType, options: RenderOptions = {}) {
  const { route = "index", url = "/", role = "admin", devices = createFakeDevices() } = options;
  const api = startTestSession(options.api, role);
  const queryClient = createQueryClient();
  const size = options.isTablet ? { width: 1180, height: 820 } : { width: 390, height: 844 };
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });

  function Layout() {
    return (
      <GestureHandlerRootView>
        <DevicesContext value={devices}>
          <QueryClientProvider client={queryClient}>
            <Stack screenOptions={{ headerShown: false }} />
            <AppOverlays />
          </QueryClientProvider>
        </DevicesContext>
      </GestureHandlerRootView>
    );
  }

  const screens = { index: () => null, "[...other]": () => null, ...options.screens, [route]: Screen };
  const routeModules = Object.entries(screens).map(([name, Component]) => [name, () => <Component />]);
  const { getPathname, getSearchParams } = await renderRouter(
    { _layout: Layout, ...Object.fromEntries(routeModules) },
    { initialUrl: url },
  );
  return { api, devices, queryClient, getPathname, getSearchParams };
}
