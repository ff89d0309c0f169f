import type { IconName } from "@/components/ui";
import type { Role } from "@/lib/store/session";

import { canOpenRoute } from "./access";

interface Destination {
  /** The route's path under app/(app), without a trailing "/index". */
  routeName: string;
  icon: IconName;
  activeIcon: IconName;
}

/** The app's top-level screens, in sidebar order. Each key is also a key of the `navigation` texts. */
export const DESTINATIONS = {
  home: { routeName: "index", icon: "home-outline", activeIcon: "home" },
  documents: { routeName: "documents", icon: "document-text-outline", activeIcon: "document-text" },
  pos: { routeName: "pos", icon: "storefront-outline", activeIcon: "storefront" },
  deliveries: { routeName: "deliveries", icon: "car-outline", activeIcon: "car" },
  contacts: { routeName: "contacts", icon: "people-outline", activeIcon: "people" },
  products: { routeName: "products", icon: "pricetag-outline", activeIcon: "pricetag" },
  priceLists: { routeName: "price-lists", icon: "list-outline", activeIcon: "list" },
  warehouse: { routeName: "warehouse", icon: "cube-outline", activeIcon: "cube" },
  payments: { routeName: "payments", icon: "cash-outline", activeIcon: "cash" },
  banks: { routeName: "banks", icon: "business-outline", activeIcon: "business" },
  reports: { routeName: "reports", icon: "stats-chart-outline", activeIcon: "stats-chart" },
  transmissions: { routeName: "transmissions", icon: "cloud-upload-outline", activeIcon: "cloud-upload" },
  assistant: { routeName: "assistant", icon: "sparkles-outline", activeIcon: "sparkles" },
  settings: { routeName: "settings", icon: "settings-outline", activeIcon: "settings" },
  menu: { routeName: "menu", icon: "grid-outline", activeIcon: "grid" },
} as const satisfies Record<string, Destination>;

export type DestinationName = keyof typeof DESTINATIONS;

/** The first tab is the role's start screen. */
export const TABS_BY_ROLE: Record<Role, [DestinationName, ...DestinationName[]]> = {
  admin: ["home", "documents", "pos", "assistant", "menu"],
  backoffice: ["home", "documents", "pos", "assistant", "menu"],
  accountant: ["home", "documents", "assistant", "menu"],
  cashier: ["pos", "assistant", "menu"],
  driver: ["deliveries", "assistant", "menu"],
};

export function getDestinationPath(name: DestinationName): string {
  return name === "home" ? "/" : `/${DESTINATIONS[name].routeName}`;
}

export function canOpenDestination(role: Role, name: DestinationName): boolean {
  return canOpenRoute(role, DESTINATIONS[name].routeName);
}

export function getSidebarDestinations(role: Role): DestinationName[] {
  const names = Object.keys(DESTINATIONS) as DestinationName[];
  return names.filter((name) => name !== "menu" && canOpenDestination(role, name));
}

/** Returns the destination that `pathname` belongs to, such as "contacts" for "/contacts/42/edit". */
export function findDestination(pathname: string): DestinationName | undefined {
  const firstSegment = pathname.split("/")[1] || "index";
  if (firstSegment === "notes") return "deliveries";
  const names = Object.keys(DESTINATIONS) as DestinationName[];
  return names.find((name) => DESTINATIONS[name].routeName === firstSegment);
}

export function isDestinationRoute(routeName: string): boolean {
  return Object.values(DESTINATIONS).some((destination) => destination.routeName === routeName.replace("/index", ""));
}
