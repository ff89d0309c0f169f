import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/__tests__/documents/fixtures";
import { createPage, renderScreen, type FakeRequest } from "@/__tests__/support";
import ConvertScreen from "@/app/(app)/documents/[id]/convert";
import { getInitialTypeCode } from "@/lib/credits/conversion";

import { createRemainder, createRemainingLine, createSummary } from "./remainders";

const CONVERT_ROUTE = "POST /documents/{id}/convert";

const NOTE_REMAINDER = createRemainder({
  document: createSummary({ document_type: "9.3", series_code: "ΔΑ" }),
  lines: [createRemainingLine("line", "Γιαούρτι", { convertible_quantity: "2.000" })],
  conversion_types: ["1.1", "10.1"],
  combinable_documents: [
    {
      document: createSummary({ id: "other", document_type: "9.3", series_code: "ΔΑ", number: 8 }),
      lines: [createRemainingLine("other-line", "Φέτα")],
    },
  ],
});

function renderConvertScreen(remainder = NOTE_REMAINDER, query = "") {
  return renderScreen(ConvertScreen, {
    route: "documents/[id]/convert",
    url: `/documents/source/convert${query}`,
    api: {
      "GET /series": createPage([]),
      "GET /documents/{id}/remainder": remainder,
      [CONVERT_ROUTE]: ({ body }: FakeRequest) => createSummary({ id: "draft", document_type: body.document_type }),
    },
  });
}

test("converts what the source has left and opens the draft", async () => {
  const { api, getPathname } = await renderConvertScreen();

  await pressButton("Συνέχεια");

  await waitFor(() => expect(getPathname()).toBe("/documents/draft/edit"));
  expect(api.getRequests(CONVERT_ROUTE)[0]?.body.lines).toEqual([{ source_line_id: "line", quantity: "2.000" }]);
});

test("adds another note of the contact to the invoice", async () => {
  const { api } = await renderConvertScreen();

  await pressButton(/^Επιλογή όλων: Μαζί με ΔΑ 8/);
  await pressButton("Συνέχεια");

  await waitFor(() => expect(api.getRequests(CONVERT_ROUTE)[0]?.body.lines).toHaveLength(2));
});

test("a return is limited by the goods that are out, and opens the note editor", async () => {
  const { api, getPathname } = await renderConvertScreen(NOTE_REMAINDER, "?type=10.1");

  await pressButton("Συνέχεια");

  await waitFor(() => expect(getPathname()).toBe("/notes/draft/edit"));
  expect(api.getRequests(CONVERT_ROUTE)[0]?.body.lines).toEqual([{ source_line_id: "line", quantity: "3.000" }]);
});

test("says so when nothing is left", async () => {
  const lines = [createRemainingLine("line", "Γιαούρτι", { convertible_quantity: "0.000" })];

  await renderConvertScreen(createRemainder({ lines, conversion_types: ["9.1"] }));

  expect(await screen.findByText("Δεν απομένει κάτι για μετατροπή")).toBeOnTheScreen();
});

test("proposes the company's usual invoice", () => {
  expect(getInitialTypeCode(["order", "1.1", "2.1"], ["quote", "2.1"])).toBe("2.1");
});

test("proposes the intra-EU kind of the usual invoice for an EU contact", () => {
  expect(getInitialTypeCode(["order", "1.2", "2.2"], ["quote", "2.1"])).toBe("2.2");
});
