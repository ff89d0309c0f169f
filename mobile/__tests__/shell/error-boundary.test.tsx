import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Slot } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { startTestSession } from "@/__tests__/support/session";
import * as appLayout from "@/app/(app)/_layout";
import { Text } from "@/components/ui";
import { createQueryClient } from "@/lib/api/query-client";

function NameScreen() {
  const { data } = useQuery({ queryKey: ["name"], queryFn: async () => "Μαρία" });
  return <Text>{data?.toUpperCase()}</Text>;
}

/** Opens a screen that throws, because its cached reply has the wrong type. */
async function openFailingScreen() {
  startTestSession();
  const queryClient = createQueryClient();
  queryClient.setQueryData(["name"], 42);
  await renderRouter(
    {
      _layout: appLayout,
      "(tabs)/_layout": () => <Slot />,
      "(tabs)/index": () => <Text>Πρώτη οθόνη</Text>,
      name: NameScreen,
    },
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
  );
  await act(async () => router.push("/name"));
}

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
});

test("the user can go back from a screen that failed", async () => {
  await openFailingScreen();

  await fireEvent.press(screen.getByRole("button", { name: "Πίσω" }));

  expect(screen.getByText("Πρώτη οθόνη")).toBeVisible();
});

test("a retry discards the cached reply that the screen failed on", async () => {
  await openFailingScreen();

  await fireEvent.press(screen.getByRole("button", { name: "Δοκιμάστε ξανά" }));

  expect(await screen.findByText("ΜΑΡΊΑ")).toBeOnTheScreen();
});
