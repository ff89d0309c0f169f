import { useQueryClient, type InfiniteData } from "@tanstack/react-query";

import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery, type CursorPage } from "./use-cursor-query";

export type AssistantMessage = Schemas["AssistantMessage"];
export type AssistantRecord = Schemas["AssistantRecord"];

export interface Question {
  id: string;
  text: string;
  selectedRecords: AssistantRecord[];
}

type History = InfiniteData<CursorPage<AssistantMessage>>;

const HISTORY_KEY = ["assistant"];
const PAGE_SIZE = 20;
/** Longer than the server's wait for its language model. */
const ANSWER_TIMEOUT_MS = 60_000;

/** Puts `message` in place of its earlier version, or else first. */
function storeMessage(history: History, message: AssistantMessage): History {
  const isNew = !history.pages.some((page) => page.results.some(({ id }) => id === message.id));
  const pages = history.pages.map((page, pageIndex) => {
    const results = page.results.map((other) => (other.id === message.id ? message : other));
    return { ...page, results: isNew && pageIndex === 0 ? [message, ...results] : results };
  });
  return { ...history, pages };
}

/** The messages, newest first. */
export function useAssistantHistoryQuery() {
  return useCursorQuery({
    queryKey: HISTORY_KEY,
    fetchPage: (cursor, signal) => api.get("/assistant/messages", { query: { cursor, page_size: PAGE_SIZE }, signal }),
  });
}

export function useAskQuestion() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ id, text, selectedRecords }: Question) =>
      api.post("/assistant/messages", {
        body: { id, text, record_ids: selectedRecords.map((record) => record.id) },
        timeout: ANSWER_TIMEOUT_MS,
      }),
    onSuccess: async (message) => {
      const history = queryClient.getQueryData<History>(HISTORY_KEY);
      // A fetch that started before the answer was stored would drop it.
      await queryClient.cancelQueries({ queryKey: HISTORY_KEY });
      if (history) queryClient.setQueryData(HISTORY_KEY, storeMessage(history, message));
      else await queryClient.refetchQueries({ queryKey: HISTORY_KEY });
    },
  });
}

export function useClearAssistantHistory() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => api.delete("/assistant/messages"),
    onSuccess: () => queryClient.resetQueries({ queryKey: HISTORY_KEY }),
  });
}
