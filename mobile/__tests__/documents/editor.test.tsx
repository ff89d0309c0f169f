import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createErrorReply, createPage } from "@/__tests__/support";
import * as labels from "@/lib/documents/labels";
import { DOCUMENT_TYPES } from "@/lib/tax";

import { addProduct, findPayable, renderNewDocument, renderStoredDocument, waitForAutosave } from "./editor-support";
import {
  buildContact,
  buildDocument,
  buildDraftDocument,
  buildLine,
  buildProduct,
  chooseOption,
  pressButton,
} from "./fixtures";

test("issuing saves the draft, issues it and opens the document", async () => {
  const { api, getPathname } = await renderNewDocument("?contactId=contact-1");
  await addProduct();

  await pressButton("Έκδοση");

  await waitFor(() => expect(getPathname()).toBe("/documents/document-1"));
  expect(api.getRequests("POST /documents")[0]?.body).toMatchObject({
    document_type: "1.1",
    contact_id: "contact-1",
    lines: [{ product_id: "product-1", quantity: "1", unit_price_cents: 1000, vat_category: 1 }],
  });
});

test("a new document takes the company's most issued invoice type", async () => {
  const series = { kind: "standard", is_used: true, starting_number: 1 };
  await renderNewDocument("", {
    "GET /series": createPage([
      { ...series, id: "a", code: "ΤΠ", document_type: "1.1", next_number: 3 },
      { ...series, id: "b", code: "ΤΠΥ", document_type: "2.1", next_number: 40 },
    ]),
  });

  expect(await screen.findByText("Τιμολόγιο υπηρεσιών")).toBeOnTheScreen();
});

test("a discount of 20.00 on 200.00 at 24% gives 223.20", async () => {
  await renderStoredDocument(buildDraftDocument({ lines: [buildLine({ quantity: "1" })] }));

  await pressButton(/Καφές φίλτρου/);
  await fireEvent.changeText(screen.getByLabelText("Τιμή χωρίς ΦΠΑ"), "200");
  await fireEvent.press(screen.getByRole("radio", { name: "€" }));
  await fireEvent.changeText(screen.getByLabelText("Έκπτωση"), "20");
  await pressButton("Έτοιμο");

  expect(await findPayable("223,20")).toBeOnTheScreen();
});

test("an exempt line needs its reason", async () => {
  await renderStoredDocument(buildDraftDocument());

  await pressButton(/Καφές φίλτρου/);
  await chooseOption("ΦΠΑ: 24%", "0% (απαλλαγή)");
  await pressButton("Έτοιμο");

  expect(await screen.findByText("Επιλέξτε την αιτία απαλλαγής από τον ΦΠΑ.")).toBeOnTheScreen();
});

test("a stored withholding follows the net when a line changes", async () => {
  const withholding = { kind: "withholding", code: 3, has_custom_base: false, unit_count: 1 } as const;
  await renderStoredDocument(
    buildDraftDocument({ other_taxes: [{ ...withholding, base_cents: 3000, amount_cents: 600 }] }),
  );

  await pressButton(/Καφές φίλτρου/);
  await fireEvent.changeText(screen.getByLabelText("Ποσότητα"), "200");
  await pressButton("Έτοιμο");

  expect(await findPayable("2.080,00")).toBeOnTheScreen();
});

test("choosing an EU customer switches the invoice to its intra-EU type", async () => {
  const contact = buildContact({ country: "DE" });
  await renderNewDocument("", { "GET /contacts": createPage([contact]), "GET /contacts/{id}": contact });

  await pressButton(/Επιλογή πελάτη/);
  await pressButton(/Καφέ Ακρόπολη/);

  expect(await screen.findByText("Τιμολόγιο πώλησης ΕΕ")).toBeOnTheScreen();
});

test("a withholding on a service invoice starts from the freelancer's 20%", async () => {
  await renderStoredDocument(buildDraftDocument({ document_type: "2.1" }));

  await pressButton(/Λοιποί φόροι/);
  await pressButton("Έτοιμο");

  expect(await findPayable("31,20")).toBeOnTheScreen();
});

test.each([
  { type: "quote", contactFields: { country: "DE" }, expectedLine: { vat_category: 7, exemption_code: 14 } },
  { type: "quote", contactFields: { country: "DE", tax_id: "" }, expectedLine: { vat_category: 1 } },
  { type: "purchase", contactFields: { country: "DE" }, expectedLine: { vat_category: 7, exemption_code: 14 } },
  { type: "expense", contactFields: { country: "US" }, expectedLine: { vat_category: 7, exemption_code: 4 } },
  { type: "expense", contactFields: { country: "GR" }, expectedLine: { vat_category: 1 } },
])("a line of a $type for $contactFields proposes $expectedLine", async ({ type, contactFields, expectedLine }) => {
  const { api } = await renderNewDocument(`?type=${type}&contactId=contact-1`, {
    "GET /contacts/{id}": buildContact(contactFields),
    "GET /products": createPage([buildProduct({ cost_cents: 600 })]),
  });

  await addProduct();
  await waitForAutosave();

  expect(api.getRequests("POST /documents")[0]?.body.lines).toMatchObject([expectedLine]);
});

test("the product picker of a purchase shows the cost in place of the selling price", async () => {
  await renderNewDocument("?type=purchase", { "GET /products": createPage([buildProduct({ cost_cents: 600 })]) });

  await pressButton(/Προσθήκη γραμμής/);

  expect(await screen.findByRole("button", { name: /Καφές φίλτρου/ })).toHaveTextContent(/6,00/);
});

test("a resilience fee gets its line when the fee is chosen", async () => {
  await renderNewDocument("?type=8.2");

  await pressButton(/Λοιποί φόροι/);
  await chooseOption(/^Κατηγορία/, /Ξενοδοχεία 5 αστέρων/);
  await pressButton("Έτοιμο");

  expect(await screen.findByRole("button", { name: /^Τέλος ανθεκτικότητας/ })).toBeOnTheScreen();
});

test("a refusal appears at its line and the editor stays open", async () => {
  const refusal = createErrorReply(400, { code: "required", attr: "lines.0.description" });
  await renderStoredDocument(buildDraftDocument(), { "POST /documents/{id}/issue": () => refusal });

  await pressButton("Έκδοση");

  expect(await screen.findByRole("button", { name: /Καφές φίλτρου.*Συμπληρώστε το πεδίο/ })).toBeOnTheScreen();
});

test("issuing an empty editor names what is missing and creates no draft", async () => {
  const { api } = await renderNewDocument();

  await pressButton("Έκδοση");

  expect(await screen.findByText("Προσθέστε τουλάχιστον μία γραμμή.")).toBeOnTheScreen();
  expect(api.getRequests("POST /documents")).toEqual([]);
});

test("a 1,000-line draft mounts only its last 100 lines", async () => {
  const lines = Array.from({ length: 1000 }, (_, index) =>
    buildLine({ id: `line-${index}`, description: `Είδος ${index}` }),
  );

  await renderStoredDocument(buildDraftDocument({ lines }));

  expect(await screen.findByText("Προηγούμενες γραμμές (900)")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Είδος \d+$/)).toHaveLength(100);
});

test("a transmitted document cannot be opened in the editor", async () => {
  const { getPathname } = await renderStoredDocument(buildDocument());

  await waitFor(() => expect(getPathname()).toBe("/documents/document-1"));
});

test("a new credit starts by choosing its original", async () => {
  const { getPathname } = await renderNewDocument("?type=5.1");

  await pressButton(/ΤΠ 144/);

  expect(getPathname()).toBe("/documents/document-1/credit");
});

const EDITOR_TYPES = Object.values(DOCUMENT_TYPES).filter(
  ({ code, hasValues }) => hasValues && !["5.1", "11.4"].includes(code),
);

test.each(EDITOR_TYPES)("type $code shows a payment row only if it has a payment", async ({ code, hasPayment }) => {
  await renderNewDocument(`?type=${code}`);
  await screen.findByText("Προσθήκη γραμμής");

  expect(screen.queryByText("Πληρωμή") !== null).toBe(hasPayment);
});

describe("with 100 lines", () => {
  async function renderLongDraft() {
    const lines = Array.from({ length: 100 }, (_, index) =>
      buildLine({ id: `line-${index}`, description: `Είδος ${index}` }),
    );
    await renderStoredDocument(buildDraftDocument({ lines }));
    await screen.findByText("Είδος 99");
    // Each render of a line's row calls this once.
    return jest.spyOn(labels, "describeLine").mockClear();
  }

  test("editing one line renders only that line", async () => {
    const describeLine = await renderLongDraft();

    await fireEvent.press(screen.getByText("Είδος 50"));
    await fireEvent.changeText(screen.getByLabelText("Ποσότητα"), "7");
    await fireEvent.press(screen.getByText("Έτοιμο"));

    expect(describeLine.mock.calls.map(([line]) => line.quantity)).toEqual(["7"]);
  });

  test("typing notes renders no line", async () => {
    const describeLine = await renderLongDraft();

    await fireEvent.press(screen.getByText("Σημειώσεις"));
    await fireEvent.changeText(screen.getByDisplayValue(""), "Ευχαριστούμε");

    expect(describeLine).not.toHaveBeenCalled();
  });
});
