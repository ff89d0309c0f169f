import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createErrorReply,
  createFakeDevices,
  createPage,
  NETWORK_FAILURE,
  renderScreen,
  type FakeRoutes,
} from "@/__tests__/support";
import EditDocumentScreen from "@/app/(app)/documents/[id]/edit";
import NewDocumentScreen from "@/app/(app)/documents/new";
import type { Document } from "@/lib/api/documents";
import type { Devices } from "@/lib/devices";
import * as labels from "@/lib/documents/labels";
import { DOCUMENT_TYPES } from "@/lib/tax";

import {
  buildContact,
  buildDocument,
  buildDraftDocument,
  buildLine,
  buildProduct,
  chooseOption,
  pressButton,
} from "./fixtures";

const AUTOSAVE_WAIT_MS = 1000;

const API: FakeRoutes = {
  "GET /company": { vat_regime: "normal" },
  "GET /series": createPage([]),
  "GET /warehouses": createPage([]),
  "GET /contacts": createPage([buildContact()]),
  "GET /contacts/{id}": buildContact(),
  "GET /products": createPage([buildProduct()]),
  "GET /documents": createPage([buildDocument()]),
  "POST /documents": buildDraftDocument(),
  "PUT /documents/{id}": buildDraftDocument(),
  "POST /documents/{id}/issue": buildDocument({ status: "queued" }),
  "POST /documents/{id}/retry": buildDocument({ status: "queued" }),
};

function renderNewDocument(query = "", api: FakeRoutes = {}, devices = createFakeDevices()) {
  return renderScreen(NewDocumentScreen, {
    devices,
    route: "documents/new",
    url: `/documents/new${query}`,
    api: { ...API, ...api },
  });
}

function renderStoredDocument(document: Document, api: FakeRoutes = {}) {
  return renderScreen(EditDocumentScreen, {
    route: "documents/[id]/edit",
    url: `/documents/${document.id}/edit`,
    api: { ...API, "GET /documents/{id}": document, ...api },
  });
}

async function addProduct() {
  await pressButton("Προσθήκη γραμμής");
  await pressButton(/Καφές φίλτρου.*3050/);
}

const waitForAutosave = () => act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_WAIT_MS));
const findPayable = (amount: string) => screen.findByLabelText(`Πληρωτέο: ${amount} €`);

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

test("a refusal appears at its line and the editor stays open", async () => {
  const refusal = createErrorReply(400, { code: "required", attr: "lines.0.description" });
  await renderStoredDocument(buildDraftDocument(), { "POST /documents/{id}/issue": () => refusal });

  await pressButton("Έκδοση");

  expect(await screen.findByRole("button", { name: /Καφές φίλτρου.*Συμπληρώστε το πεδίο/ })).toBeOnTheScreen();
});

test("an untouched editor creates no draft", async () => {
  const { api } = await renderNewDocument("?contactId=contact-1");
  await findPayable("0,00");

  await waitForAutosave();

  expect(api.getRequests("POST /documents")).toEqual([]);
});

test("a draft saves itself after a change", async () => {
  await renderNewDocument();
  await addProduct();

  await waitForAutosave();

  expect(await screen.findByText("Αποθηκεύτηκε")).toBeOnTheScreen();
});

test("after a create whose reply was lost, the latest content is sent as an update", async () => {
  const { api } = await renderNewDocument("", { "POST /documents": () => NETWORK_FAILURE });
  await addProduct();
  await waitForAutosave();
  api.routes["POST /documents"] = buildDraftDocument();

  await addProduct();
  await waitForAutosave();

  expect(api.getRequests("PUT /documents/{id}")[0]?.body.lines).toMatchObject([{ quantity: "2" }]);
});

test("closing the editor saves the pending change", async () => {
  const { api, getPathname } = await renderNewDocument();
  await addProduct();

  await pressButton("Κλείσιμο");

  await waitFor(() => expect(getPathname()).toBe("/"));
  expect(api.getRequests("POST /documents")).toHaveLength(1);
});

test("issuing an empty editor names what is missing and creates no draft", async () => {
  const { api } = await renderNewDocument();

  await pressButton("Έκδοση");

  expect(await screen.findByText("Προσθέστε τουλάχιστον μία γραμμή.")).toBeOnTheScreen();
  expect(api.getRequests("POST /documents")).toEqual([]);
});

test("closing a draft that cannot be saved asks first", async () => {
  await renderNewDocument("", { "POST /documents": () => NETWORK_FAILURE });
  await addProduct();

  await pressButton("Κλείσιμο");

  expect(await screen.findByText("Απόρριψη αλλαγών;")).toBeOnTheScreen();
});

describe("a draft that could not be saved", () => {
  const RECOVERY_TITLE = "Βρέθηκαν αλλαγές που δεν στάλθηκαν";

  async function renderUnsavedDraft() {
    const { devices } = await renderNewDocument("", { "POST /documents": () => NETWORK_FAILURE });
    await addProduct();
    await waitForAutosave();
    return devices;
  }

  async function restartEditor(devices: Devices) {
    await screen.unmount();
    await renderNewDocument("", {}, devices);
    await screen.findByText("Προσθήκη γραμμής");
    await waitForAutosave();
  }

  test("is restored after a restart", async () => {
    await restartEditor(await renderUnsavedDraft());

    await pressButton("Επαναφορά");

    expect(await findPayable("12,40")).toBeOnTheScreen();
  });

  test("is not offered again once it is restored and saved", async () => {
    const devices = await renderUnsavedDraft();
    await restartEditor(devices);
    await pressButton("Επαναφορά");
    await waitForAutosave();

    await restartEditor(devices);

    expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  });

  test("is not offered after the user discarded it", async () => {
    const devices = await renderUnsavedDraft();
    await pressButton("Κλείσιμο");
    await pressButton("Απόρριψη");

    await restartEditor(devices);

    expect(screen.queryByText(RECOVERY_TITLE)).toBeNull();
  });
});

test("a 1,000-line draft mounts only its last 100 lines", async () => {
  const lines = Array.from({ length: 1000 }, (_, index) =>
    buildLine({ id: `line-${index}`, description: `Είδος ${index}` }),
  );

  await renderStoredDocument(buildDraftDocument({ lines }));

  expect(await screen.findByText("Προηγούμενες γραμμές (900)")).toBeOnTheScreen();
  expect(screen.getAllByText(/^Είδος \d+$/)).toHaveLength(100);
});

test("a rejected document is not saved until it is resubmitted", async () => {
  const { api } = await renderStoredDocument(buildDocument({ status: "failed", actions: ["edit", "retry"] }));
  await addProduct();
  await waitForAutosave();
  expect(api.getRequests("PUT /documents/{id}")).toEqual([]);

  await pressButton("Επανυποβολή");

  await waitFor(() => expect(api.getRequests("POST /documents/{id}/retry")).toHaveLength(1));
  expect(api.getRequests("PUT /documents/{id}")).toHaveLength(1);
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
