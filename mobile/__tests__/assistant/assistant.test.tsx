import { screen } from "@testing-library/react-native";

import { confirmDialog, pressButton, typeText } from "@/__tests__/account/fixtures";
import { createPage, NETWORK_FAILURE, renderScreen, type FakeRequest, type FakeRoutes } from "@/__tests__/support";
import AssistantScreen from "@/app/(app)/(tabs)/assistant";
import type { AssistantMessage } from "@/lib/api/assistant";
import type { Role } from "@/lib/store/session";

const ASK_ROUTE = "POST /assistant/messages";
const MESSAGE: AssistantMessage = {
  id: "message-1",
  created_at: "2027-01-10T10:00:00Z",
  question: "υπόλοιπο Παπαδόπουλου",
  selected_records: [],
  status: "answered",
  text: "Σας οφείλει 186,00 €.",
  query: "contact_balance",
  arguments: { date_from: null, date_to: null, contact_name: null, product_code: null, product_name: null },
  subject: "Παπαδόπουλος Α.Ε.",
  facts: [{ label: "Υπόλοιπο", value: "186,00 €", amount_cents: 18_600 }],
  link: { label: "Καρτέλα", path: "/contacts/7/statement" },
  choices: [],
};

function answerQuestion({ body }: FakeRequest): AssistantMessage {
  return { ...MESSAGE, id: body.id, question: body.text };
}

function renderAssistant(history: AssistantMessage[], api: FakeRoutes = {}, role: Role = "admin") {
  const routes = { "GET /assistant/messages": createPage(history), [ASK_ROUTE]: answerQuestion, ...api };
  return renderScreen(AssistantScreen, { api: routes, role });
}

async function sendQuestion(text: string) {
  await screen.findByText("Τι θέλετε να μάθετε;");
  await typeText("Ερώτηση", text);
  await pressButton("Αποστολή");
}

test("shows the answer with its figures and subject", async () => {
  await renderAssistant([]);

  await sendQuestion("υπόλοιπο Παπαδόπουλου");

  expect(await screen.findByLabelText(/^Υπόλοιπο: 186,00/)).toBeOnTheScreen();
  expect(screen.getByText("Παπαδόπουλος Α.Ε.")).toBeOnTheScreen();
});

test("shows a typing indicator until the answer arrives", async () => {
  await renderAssistant([], { [ASK_ROUTE]: () => new Promise(() => {}) });

  await sendQuestion("ΦΠΑ");

  expect(await screen.findByRole("progressbar", { name: "Ο βοηθός ετοιμάζει την απάντηση" })).toBeOnTheScreen();
});

test("keeps a question that failed and resends it with the same ID", async () => {
  const { api } = await renderAssistant([], { [ASK_ROUTE]: () => NETWORK_FAILURE });
  await sendQuestion("ΦΠΑ");
  await screen.findByRole("alert");
  api.routes[ASK_ROUTE] = answerQuestion;

  await pressButton("Δοκιμάστε ξανά");

  await screen.findByText("Σας οφείλει 186,00 €.");
  const [firstRequest, secondRequest] = api.getRequests(ASK_ROUTE);
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

test("replaces an unavailable answer on retry", async () => {
  await renderAssistant([{ ...MESSAGE, status: "unavailable", text: "Ο βοηθός δεν είναι διαθέσιμος." }]);

  await pressButton("Δοκιμάστε ξανά");

  expect(await screen.findByText("Σας οφείλει 186,00 €.")).toBeOnTheScreen();
  expect(screen.queryByText("Ο βοηθός δεν είναι διαθέσιμος.")).toBeNull();
});

test("repeats the question with the chosen record", async () => {
  const choices = [{ id: "contact-2", kind: "contact", name: "Παπαδοπούλου Ελένη", code: "" }];
  const { api } = await renderAssistant([{ ...MESSAGE, status: "needs_choice", text: "Ποια;", facts: [], choices }]);

  await pressButton(/Παπαδοπούλου Ελένη/);

  await screen.findByText("Σας οφείλει 186,00 €.");
  expect(api.getRequests(ASK_ROUTE)[0]?.body).toMatchObject({ text: MESSAGE.question, record_ids: ["contact-2"] });
});

test("suggests only the questions of the role", async () => {
  await renderAssistant([], {}, "driver");

  expect(await screen.findByRole("button", { name: "Τι παραδόσεις έχω σήμερα;" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "ΦΠΑ τριμήνου" })).toBeNull();
});

test("clears the history after confirmation", async () => {
  const { api } = await renderAssistant([MESSAGE], { "DELETE /assistant/messages": null });
  await pressButton("Διαγραφή συνομιλίας");
  api.routes["GET /assistant/messages"] = createPage([]);

  await confirmDialog("Διαγραφή");

  expect(await screen.findByText("Τι θέλετε να μάθετε;")).toBeOnTheScreen();
  expect(api.getRequests("DELETE /assistant/messages")).toHaveLength(1);
});
