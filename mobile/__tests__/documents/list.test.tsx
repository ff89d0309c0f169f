import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createPage, renderScreen } from "@/__tests__/support";
import DocumentListScreen from "@/app/(app)/(tabs)/documents";
import type { Document } from "@/lib/api/documents";

import { buildDocument, chooseOption, pressButton } from "./fixtures";

async function renderList(documents: Document[], options: Parameters<typeof renderScreen>[1] = {}) {
  const result = await renderScreen(DocumentListScreen, {
    route: "documents",
    url: "/documents",
    api: { "GET /documents": createPage(documents), "GET /documents/{id}": buildDocument() },
    ...options,
  });
  return { ...result, getLastQuery: () => result.api.getRequests("GET /documents").at(-1)?.query };
}

test("a credit's row shows a negative total", async () => {
  await renderList([buildDocument({ document_type: "5.1", sign: -1 })]);

  expect(await screen.findByText("−37,20 €")).toBeOnTheScreen();
});

test("search text reaches the server", async () => {
  const { getLastQuery } = await renderList([buildDocument()]);

  await fireEvent.changeText(screen.getByLabelText("Αναζήτηση"), "ΤΠ 144");

  await waitFor(() => expect(getLastQuery()).toMatchObject({ search: "ΤΠ 144" }));
});

test("the status chip filters the list", async () => {
  const { getLastQuery } = await renderList([buildDocument()]);

  await chooseOption("Κατάσταση", "Απορρίφθηκε");

  await waitFor(() => expect(getLastQuery()).toMatchObject({ status: ["failed"] }));
});

test("a link's filters apply, and can be cleared when nothing matches", async () => {
  const { getLastQuery } = await renderList([], { url: "/documents?status=queued,failed&dateFrom=2027-01-01" });
  await waitFor(() => expect(getLastQuery()).toMatchObject({ status: ["queued", "failed"], date_from: "2027-01-01" }));

  await pressButton("Καθαρισμός φίλτρων");

  await waitFor(() => expect(getLastQuery()).toEqual({ search: "" }));
});

test("an accountant is not offered a new document", async () => {
  await renderList([], { role: "accountant" });
  await screen.findByText("Δεν έχετε παραστατικά ακόμη");

  expect(screen.queryByRole("button", { name: "Νέο παραστατικό" })).toBeNull();
});

test("a delivery note opens its own screen", async () => {
  const { getPathname } = await renderList([buildDocument({ document_type: "9.3" })]);

  await pressButton(/Καφέ Ακρόπολη/);

  expect(getPathname()).toBe("/notes/document-1");
});

test("a tablet shows the selected document beside the list", async () => {
  const { getPathname } = await renderList([buildDocument()], { isTablet: true });

  await pressButton(/Καφέ Ακρόπολη/);

  expect(await screen.findByText("400001234567890")).toBeOnTheScreen();
  expect(getPathname()).toBe("/documents");
});

test("an issued note with no recipient is listed as the company's own movement", async () => {
  await renderList([buildDocument({ document_type: "9.3", contact_id: null, counterparty_name: "" })]);

  expect(await screen.findByText("Εσωτερική διακίνηση")).toBeOnTheScreen();
});
