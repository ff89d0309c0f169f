import { Stack } from "expo-router";
import { StyleSheet, View } from "react-native";

import { RouteGuard } from "@/components/shell/RouteGuard";
import { Sidebar } from "@/components/shell/Sidebar";
import { IsPushedTabContext } from "@/components/ui";
import { useSessionStore } from "@/lib/store/session";
import { useIsTablet } from "@/lib/theme";

export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";

// A deep link opens its screen above the tabs, so that going back stays in the app.
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout() {
  const company = useSessionStore((state) => state.company);
  const isTablet = useIsTablet();
  return (
    <View style={styles.shell}>
      {isTablet && company && <Sidebar company={company} />}
      <View style={styles.content}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, navigation, children }) => (
            <IsPushedTabContext value={route.name === "(tabs)" && navigation.getState().routes[0]?.key !== route.key}>
              <RouteGuard routeName={route.name}>{children}</RouteGuard>
            </IsPushedTabContext>
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: "row" },
  content: { flex: 1 },
});
