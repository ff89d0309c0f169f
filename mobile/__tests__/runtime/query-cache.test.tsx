import { dehydrate, hydrate, QueryObserver } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Text } from "react-native";

import { createPage, renderScreen } from "@/__tests__/support";
import { useDocumentsQuery } from "@/lib/api/documents";
import { invalidateResources } from "@/lib/api/invalidation";
import { createQueryClient, serializeRecentQueries } from "@/lib/api/query-client";

const LIST_KEY = ["documents", "list"];

function storeAndRestore(data: unknown) {
  const storedClient = createQueryClient();
  storedClient.setQueryData(LIST_KEY, data);
  const json = serializeRecentQueries({ timestamp: 0, buster: "", clientState: dehydrate(storedClient) });
  const restoredClient = createQueryClient();
  hydrate(restoredClient, JSON.parse(json).clientState);
  return restoredClient.getQueryState(LIST_KEY);
}

function DocumentCount() {
  return <Text>{useDocumentsQuery({}).data?.length ?? "loading"}</Text>;
}

async function hideListAndChangeIt() {
  const { api, queryClient } = await renderScreen(DocumentCount, { api: { "GET /documents": createPage([]) } });
  await screen.findByText("0");
  await act(async () => router.push("/other"));
  api.routes["GET /documents"] = createPage([{ id: "document-1" }]);
  await act(async () => invalidateResources(queryClient, ["documents"]));
  return api;
}

beforeEach(() => jest.useFakeTimers());

test("a stored list keeps only its first page", () => {
  const state = storeAndRestore({ pages: ["first", "second"], pageParams: [null, "cursor"] });

  expect(state?.data).toEqual({ pages: ["first"], pageParams: [null] });
});

test("a restored query is stale, however recent", () => {
  expect(storeAndRestore("data")?.isInvalidated).toBe(true);
});

test("a change during a query's first fetch is fetched afterwards", async () => {
  const queryClient = createQueryClient();
  const queryFn = jest
    .fn()
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500, "queued")))
    .mockResolvedValue("transmitted");
  new QueryObserver(queryClient, { queryKey: ["documents", "detail"], queryFn }).subscribe(jest.fn());

  invalidateResources(queryClient, ["documents"]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(queryClient.getQueryData(["documents", "detail"])).toBe("transmitted");
});

test("a list on a hidden screen is not refetched", async () => {
  const api = await hideListAndChangeIt();

  expect(api.getRequests("GET /documents")).toHaveLength(1);
});

test("a list that changed while hidden is refetched when shown", async () => {
  await hideListAndChangeIt();

  await act(async () => router.back());

  expect(await screen.findByText("1")).toBeOnTheScreen();
});
