import { QueryObserver } from "@tanstack/react-query";

import { setServerUrl } from "@/lib/api/client";
import { FIRST_CONNECTION_TIMEOUT_MS, subscribeToEvents } from "@/lib/api/events";
import { createQueryClient } from "@/lib/api/query-client";

class FakeSocket {
  static instances: FakeSocket[] = [];
  onopen?: () => void;
  onclose?: (() => void) | null;
  onmessage?: (event: { data: string }) => void;
  send = jest.fn();
  close = () => this.onclose?.();

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }
}

function subscribe() {
  const queryClient = createQueryClient();
  const invalidateQueries = jest.spyOn(queryClient, "invalidateQueries");
  const unsubscribe = subscribeToEvents(queryClient, "secret-token", "company-1");
  return { socket: FakeSocket.instances[0]!, queryClient, invalidateQueries, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  setServerUrl("https://api.example.gr");
});

test("the token is sent in the first message and not in the URL", () => {
  const { socket } = subscribe();

  socket.onopen?.();

  expect(socket.url).toBe("wss://api.example.gr/api/v1/events");
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret-token","company_id":"company-1"}');
});

test("a burst of events refetches the resource once", () => {
  const { socket, invalidateQueries } = subscribe();

  socket.onmessage?.({ data: '{"resource":"bank","id":"1"}' });
  socket.onmessage?.({ data: '{"resource":"bank","id":"2"}' });
  jest.advanceTimersByTime(1_000);

  expect(invalidateQueries.mock.calls).toEqual([[{ queryKey: ["bank"] }]]);
});

test("a closed socket reconnects", () => {
  subscribe().socket.close();
  jest.runAllTimers();

  expect(FakeSocket.instances).toHaveLength(2);
});

test("unsubscribing does not reconnect", () => {
  subscribe().unsubscribe();
  jest.runAllTimers();

  expect(FakeSocket.instances).toHaveLength(1);
});

test.each<[string, (socket: FakeSocket) => void]>([
  ["is ready", (socket) => socket.onmessage?.({ data: '{"type":"ready"}' })],
  ["fails", (socket) => socket.close()],
  ["times out", () => jest.advanceTimersByTime(FIRST_CONNECTION_TIMEOUT_MS)],
])("a cached query is refetched once when the first connection %s", async (_outcome, finishConnecting) => {
  const { socket, queryClient } = subscribe();
  const queryFn = jest.fn(async () => "current");
  queryClient.setQueryData(["company"], "cached", { updatedAt: 1 });
  new QueryObserver(queryClient, { queryKey: ["company"], queryFn }).subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  finishConnecting(socket);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
