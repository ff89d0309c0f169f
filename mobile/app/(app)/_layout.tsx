import { Stack } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenErrorBoundary } from "@/components/shell/ErrorBoundaries";
import { RouteGuard } from "@/components/shell/RouteGuard";
import { Sidebar } from "@/components/shell/Sidebar";
import { IsPushedTabContext } from "@/components/ui";
import { useSessionStore } from "@/lib/store/session";
import { useIsTablet } from "@/lib/theme";

// A deep link opens its screen above the tabs, so that going back stays in the app.
export const unstable_settings = { anchor: "(tabs)", screenErrorBoundary: ScreenErrorBoundary };

function StackScreenLayout({ route, children }: PropsWithChildren<{ route: { key: string; name: string } }>) {
  const firstRouteKey = useNavigationState((state) => state.routes[0]?.key);
  return (
    <IsPushedTabContext value={route.name === "(tabs)" && route.key !== firstRouteKey}>
      <RouteGuard routeName={route.name}>{children}</RouteGuard>
    </IsPushedTabContext>
  );
}

export default function AppLayout() {
  const company = useSessionStore((state) => state.company);
  const isTablet = useIsTablet();
  return (
    <View style={styles.shell}>
      {isTablet && company && <Sidebar company={company} />}
      <View style={styles.content}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => <StackScreenLayout route={route}>{children}</StackScreenLayout>}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: "row" },
  content: { flex: 1 },
});
