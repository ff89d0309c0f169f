import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { createFakeDevices } from "@/__tests__/support/fake-devices";
import { startTestSession, TEST_USER } from "@/__tests__/support/session";
import { QueryProvider } from "@/lib/api/QueryProvider";
import { restoreSession, SESSION_STORAGE_KEY, useSessionStore } from "@/lib/store/session";

function Balance({ fetchBalance }: { fetchBalance: () => Promise<string> }) {
  const { data } = useQuery({ queryKey: ["contacts"], queryFn: fetchBalance, staleTime: 0 });
  return <Text>{data ?? "no data"}</Text>;
}

async function renderBalance(fetchBalance: () => Promise<string>) {
  const view = await render(
    <QueryProvider>
      <Balance fetchBalance={fetchBalance} />
    </QueryProvider>,
  );
  // The first interval restores the cache and fetches. The second lets the throttled write finish.
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  return view;
}

const failRequest = () => Promise.reject(new Error("The device is offline."));

beforeEach(() => jest.useFakeTimers());

test("a session survives a restart", async () => {
  const { secureStorage } = createFakeDevices();
  const stopStoring = await restoreSession(secureStorage);
  useSessionStore.getState().signIn({ token: "token", user: TEST_USER });
  await jest.advanceTimersByTimeAsync(0);
  stopStoring();
  useSessionStore.setState(useSessionStore.getInitialState());

  (await restoreSession(secureStorage))();

  expect(useSessionStore.getState()).toMatchObject({ token: "token", user: TEST_USER });
});

test("an unreadable stored session signs out", async () => {
  const { secureStorage } = createFakeDevices();
  await secureStorage.setItem(SESSION_STORAGE_KEY, "{");

  (await restoreSession(secureStorage))();

  expect(useSessionStore.getState()).toMatchObject({ isRestored: true, token: null });
});

test("cached data survives two restarts with no connection", async () => {
  startTestSession();
  await (await renderBalance(async () => "37,20")).unmount();
  await (await renderBalance(failRequest)).unmount();

  await renderBalance(failRequest);

  expect(screen.getByText("37,20")).toBeOnTheScreen();
});

test("another company sees none of the cached data", async () => {
  startTestSession();
  await renderBalance(jest.fn(failRequest as () => Promise<string>).mockResolvedValueOnce("37,20"));

  await act(() => useSessionStore.getState().selectCompany({ id: "company-2", name: "Άλλη", role: "admin" }));

  expect(screen.getByText("no data")).toBeOnTheScreen();
});

test("signing out deletes the stored cache and keeps the outbox", async () => {
  startTestSession();
  await AsyncStorage.setItem("outbox:sale-1", "{}");
  await renderBalance(async () => "37,20");

  await act(() => useSessionStore.getState().signOut());
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(await AsyncStorage.getAllKeys()).toEqual(["outbox:sale-1"]);
});
