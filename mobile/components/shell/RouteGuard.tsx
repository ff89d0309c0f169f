import { Redirect, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotAllowedState, Screen, ScreenPlacementContext } from "@/components/ui";
import { canOpenRoute, needsCompany } from "@/lib/navigation/access";
import { getDestinationPath, isDestinationRoute, TABS_BY_ROLE } from "@/lib/navigation/destinations";
import { useRole } from "@/lib/store/session";
import { useIsTablet } from "@/lib/theme";

interface RouteGuardProps {
  routeName: string;
  isTab?: boolean;
  children: ReactNode;
}

function NotAllowedScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t("common.appName")}>
      <NotAllowedState action={{ label: t("navigation.goHome"), onPress: () => router.dismissTo("/") }} />
    </Screen>
  );
}

/** Wraps every signed-in route: it requires a company and a role that may open the route. */
export function RouteGuard({ routeName, isTab, children }: RouteGuardProps) {
  const role = useRole();
  const isTablet = useIsTablet();

  if (role === null) return needsCompany(routeName) ? <Redirect href="/companies" /> : children;

  const isAllowed = canOpenRoute(role, routeName);
  if (!isAllowed && routeName === "index") return <Redirect href={getDestinationPath(TABS_BY_ROLE[role][0])} />;

  // The sidebar links to every destination, so on a tablet none of them needs a back button.
  const isTopLevel = isTab || (isTablet && isDestinationRoute(routeName));
  return (
    <ScreenPlacementContext value={isTopLevel ? "tab" : "stack"}>
      {isAllowed ? children : <NotAllowedScreen />}
    </ScreenPlacementContext>
  );
}
