import type { Schemas } from "@/lib/api/types";

import { answerQuestion } from "../assistant/answers";
import { parseQuestion } from "../assistant/question";
import type { TrialHandlers } from "../handler";
import { createId, paginate } from "../records";

export const assistantHandlers: TrialHandlers = {
  "GET /assistant/messages": ({ state, query }) => paginate(state.assistantMessages, query),
  "DELETE /assistant/messages": ({ state }) => {
    state.assistantMessages = [];
  },
  "POST /assistant/messages": ({ state, body: { id = createId(state), text, record_ids: selectedIds } }) => {
    const question = parseQuestion(state, text, selectedIds);
    const dates = { date_from: question.period?.dateFrom ?? null, date_to: question.period?.dateTo ?? null };
    const message: Schemas["AssistantMessage"] = {
      id,
      created_at: new Date().toISOString(),
      question: text,
      selected_records: selectedIds?.length ? question.records : [],
      status: "answered",
      query: "unsupported",
      arguments: { ...dates, contact_name: null, product_code: null, product_name: null },
      subject: "",
      facts: [],
      link: null,
      choices: [],
      ...answerQuestion(state, question),
    };
    state.assistantMessages = [message, ...state.assistantMessages.filter((other) => other.id !== id)];
    return message;
  },
};
