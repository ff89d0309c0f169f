import { screen } from "@testing-library/react-native";

import { renderScreen } from "@/__tests__/support";
import MenuScreen from "@/app/(app)/(tabs)/menu";
import { RouteGuard } from "@/components/shell/RouteGuard";
import { TabBar } from "@/components/shell/TabBar";
import { Text } from "@/components/ui";
import type { Role } from "@/lib/store/session";

function renderGuardedRoute(routeName: string, role: Role | null) {
  return renderScreen(
    () => (
      <RouteGuard routeName={routeName}>
        <Text>Περιεχόμενο</Text>
      </RouteGuard>
    ),
    { role },
  );
}

test.each<[Role, string[]]>([
  ["admin", ["Αρχική", "Παραστατικά", "Ταμείο", "Βοηθός", "Μενού"]],
  ["cashier", ["Ταμείο", "Βοηθός", "Μενού"]],
  ["driver", ["Διακίνηση", "Βοηθός", "Μενού"]],
])("the tabs of role %s", async (role, expectedLabels) => {
  await renderScreen(() => <TabBar activeRouteName="menu" />, { role });

  expect(screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)).toEqual(expectedLabels);
});

test.each<[Role, string]>([
  ["cashier", "/pos"],
  ["driver", "/deliveries"],
])("role %s starts at %s", async (role, expectedPathname) => {
  const { getPathname } = await renderGuardedRoute("index", role);

  expect(getPathname()).toBe(expectedPathname);
});

test.each<[Role, string]>([
  ["cashier", "contacts/index"],
  ["driver", "documents/[id]/index"],
  ["accountant", "documents/[id]/edit"],
  ["backoffice", "settings/provider"],
])("role %s is refused the route %s", async (role, routeName) => {
  await renderGuardedRoute(routeName, role);

  expect(screen.getByText("Δεν έχετε πρόσβαση")).toBeOnTheScreen();
});

test("an accountant may read a document", async () => {
  await renderGuardedRoute("documents/[id]/index", "accountant");

  expect(screen.getByText("Περιεχόμενο")).toBeOnTheScreen();
});

test("a user with no company is sent to the company picker", async () => {
  const { getPathname } = await renderGuardedRoute("documents", null);

  expect(getPathname()).toBe("/companies");
});

test("the menu of a driver holds no back-office module", async () => {
  await renderScreen(MenuScreen, { role: "driver" });

  const labels = screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(["Πίσω", expect.stringContaining("Αλλαγή εταιρείας"), "Ρυθμίσεις"]);
});
