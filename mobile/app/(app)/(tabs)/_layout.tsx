import { Tabs } from "expo-router/js-tabs";

import { RouteGuard } from "@/components/shell/RouteGuard";
import { TabBar } from "@/components/shell/TabBar";

export default function TabsLayout() {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar activeRouteName={state.routes[state.index]?.name} />}
      screenLayout={({ route, children }) => (
        <RouteGuard routeName={route.name} isTab>
          {children}
        </RouteGuard>
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="documents" />
      <Tabs.Screen name="pos" />
      <Tabs.Screen name="deliveries" />
      <Tabs.Screen name="assistant" />
      <Tabs.Screen name="menu" />
    </Tabs>
  );
}
