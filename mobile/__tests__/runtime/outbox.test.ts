import { QueryClient } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { createErrorReply, type FakeRequest, NETWORK_FAILURE } from "@/__tests__/support/fake-api";
import { createFakeDevices } from "@/__tests__/support/fake-devices";
import { startTestSession } from "@/__tests__/support/session";
import { apiClient } from "@/lib/api/client";
import { addOutboxItem, useOutboxStore } from "@/lib/offline/outbox";
import { flushOutbox, type OutboxHandler } from "@/lib/offline/outbox-sender";

const handler: OutboxHandler = {
  kind: "test",
  roles: ["cashier"],
  invalidates: [],
  send: (item, { headers }) => apiClient.post("/items", { id: item.id }, { headers }),
};

async function addItems(ids: string[], owner = { companyId: "company-1", userId: "user-1" }) {
  for (const id of ids) {
    await addOutboxItem({ id, kind: "test", payload: null, ...owner });
  }
}

const flushHandlers = (handlers = [handler]) =>
  flushOutbox(handlers, { files: createFakeDevices().files, queryClient: new QueryClient() });
const getWaitingIds = () => useOutboxStore.getState().items.map(({ id }) => id);

test("items are sent in order after a restart", async () => {
  const api = startTestSession({ "POST /items": {} });
  await addItems(["c", "a", "b"]);
  useOutboxStore.setState(useOutboxStore.getInitialState());

  await flushHandlers();

  expect(api.getRequests("POST /items").map(({ body }) => body.id)).toEqual(["c", "a", "b"]);
  expect(getWaitingIds()).toEqual([]);
});

test("concurrent flushes send an item once", async () => {
  const api = startTestSession({ "POST /items": {} });
  await addItems(["a"]);

  await Promise.all([flushHandlers(), flushHandlers()]);

  expect(api.getRequests("POST /items")).toHaveLength(1);
});

test("a lost connection stops the flush and keeps every item", async () => {
  const api = startTestSession({ "POST /items": NETWORK_FAILURE });
  await addItems(["a", "b"]);

  await flushHandlers();

  expect(api.getRequests("POST /items")).toHaveLength(1);
  expect(getWaitingIds()).toEqual(["a", "b"]);
});

test("a refused item stays with its message and does not block later ones", async () => {
  const refusal = createErrorReply(400, { code: "invalid" });
  startTestSession({ "POST /items": ({ body }: FakeRequest) => (body.id === "a" ? refusal : {}) });
  await addItems(["a", "b"]);

  await flushHandlers();

  expect(useOutboxStore.getState().items).toMatchObject([{ id: "a", errorMessage: "Η τιμή δεν είναι έγκυρη." }]);
});

test("an item goes to its own company after a company switch", async () => {
  const api = startTestSession({ "POST /items": {} });
  await addItems(["a"], { companyId: "company-2", userId: "user-1" });

  await flushHandlers();

  expect(api.getRequests("POST /items")[0]?.headers["X-Company-Id"]).toBe("company-2");
});

test.each([
  ["cashier", "company-1", []],
  ["driver", "company-1", ["a"]],
  ["cashier", "company-2", ["a"]],
] as const)("a %s handles another user's item of %s and leaves %j", async (role, companyId, expectedIds) => {
  startTestSession({ "POST /items": {} }, role);
  await addItems(["a"], { companyId, userId: "user-2" });

  await flushHandlers();

  expect(getWaitingIds()).toEqual(expectedIds);
});

test("an upload that fails at network level does not block items of another kind", async () => {
  startTestSession({ "POST /items": ({ body }: FakeRequest) => (body.id === "photo" ? NETWORK_FAILURE : {}) });
  await addOutboxItem({ id: "photo", kind: "upload", payload: null, companyId: "company-1", userId: "user-1" });
  await addItems(["a"]);

  await flushHandlers([{ ...handler, kind: "upload" }, handler]);

  expect(getWaitingIds()).toEqual(["photo"]);
});

describe("uploads", () => {
  const uploadHandler: OutboxHandler = { ...handler, isUpload: ({ id }) => id.startsWith("photo") };

  test("follow the other items", async () => {
    const api = startTestSession({ "POST /items": {} });
    await addItems(["photo", "a"]);

    await flushHandlers([uploadHandler]);

    expect(api.getRequests("POST /items").map(({ body }) => body.id)).toEqual(["a", "photo"]);
  });

  test("do not delay an item that is queued while one is in progress", async () => {
    const uploadReply = Promise.withResolvers<object>();
    const api = startTestSession({
      "POST /items": ({ body }: FakeRequest) => (body.id === "photo" ? uploadReply.promise : {}),
    });
    await addItems(["photo"]);
    const firstFlush = flushHandlers([uploadHandler]);
    await waitFor(() => expect(api.getRequests("POST /items")).toHaveLength(1));

    await addItems(["a"]);
    const secondFlush = flushHandlers([uploadHandler]);

    await waitFor(() => expect(getWaitingIds()).toEqual(["photo"]));
    uploadReply.resolve({});
    await Promise.all([firstFlush, secondFlush]);
  });

  test("are not blocked by an earlier one that always times out", async () => {
    startTestSession({ "POST /items": ({ body }: FakeRequest) => (body.id === "photo-1" ? NETWORK_FAILURE : {}) });
    await addItems(["photo-1", "photo-2"]);

    await flushHandlers([uploadHandler]);
    await flushHandlers([uploadHandler]);

    expect(getWaitingIds()).toEqual(["photo-1"]);
  });
});
