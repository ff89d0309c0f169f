import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { Text } from "react-native";

import { createPage, type FakeRequest, renderScreen } from "@/__tests__/support";
import { apiClient } from "@/lib/api/client";
import { useCursorQuery } from "@/lib/api/use-cursor-query";

function ListScreen() {
  const query = useCursorQuery<string>({
    queryKey: ["contacts"],
    fetchPage: async (cursor) => (await apiClient.get("/contacts", { params: { cursor } })).data,
  });
  return (
    <>
      <FlashList data={query.data} renderItem={({ item }) => <Text onPress={() => router.push("/a/b")}>{item}</Text>} />
      <Text onPress={() => query.fetchNextPage()}>more</Text>
    </>
  );
}

test("a cursor query appends the next page to its rows", async () => {
  const getPage = ({ query }: FakeRequest) => (query.cursor ? createPage(["second"]) : createPage(["first"], "next"));
  const { getPathname } = await renderScreen(ListScreen, { api: { "GET /contacts": getPage } });
  await screen.findByText("first");

  await fireEvent.press(screen.getByText("more"));

  expect(await screen.findByText("second")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("first"));
  expect(getPathname()).toBe("/a/b");
});
