import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  buildContact,
  buildDocument,
  buildDraftDocument,
  buildLine,
  buildProduct,
  chooseOption,
  pressButton,
} from "@/__tests__/documents/fixtures";
import { createErrorReply, createPage, type FakeRoutes, NETWORK_FAILURE, renderScreen } from "@/__tests__/support";
import DeliveriesScreen from "@/app/(app)/(tabs)/deliveries";
import NoteRoute from "@/app/(app)/notes/[id]";
import EditNoteScreen from "@/app/(app)/notes/[id]/edit";
import NewNoteScreen from "@/app/(app)/notes/new";
import type { Devices } from "@/lib/devices";
import * as productLabels from "@/lib/products/product-labels";

import { buildNote, DRIVER } from "./fixtures";

const NOTE = buildNote();
const DEPOT_ADDRESS = { street: "Θηβών", number: "9", postal_code: "12131", city: "Περιστέρι" };
const API: FakeRoutes = {
  "GET /company": { address: NOTE.loading_address },
  "GET /series": createPage([]),
  "GET /warehouses": createPage([
    { id: "shop", name: "Κατάστημα", is_default: true, address: {} },
    { id: "depot", name: "Κεντρική αποθήκη", address: DEPOT_ADDRESS },
  ]),
  "GET /contacts/{id}": buildContact({ address: NOTE.delivery_address }),
  "GET /products": createPage([buildProduct()]),
  "GET /notes": ({ query }) => createPage(query.needs_review ? [] : [NOTE]),
  "GET /notes/carriers": [DRIVER],
  "POST /notes/assign": null,
  "POST /documents": buildDraftDocument(),
  "PUT /documents/{id}": buildDraftDocument(),
  "POST /documents/{id}/issue": buildDocument({ id: "note-1", document_type: "9.3" }),
};

function renderEditor(type: string, api: FakeRoutes = {}, devices?: Devices) {
  const url = `/notes/new?type=${type}&contactId=contact-1`;
  return renderScreen(NewNoteScreen, { route: "notes/new", url, api: { ...API, ...api }, devices });
}

async function addProduct() {
  await pressButton("Προσθήκη είδους");
  await pressButton(/Καφές φίλτρου.*3050/);
}

async function issueWithDriver() {
  await addProduct();
  await chooseOption(/^Οδηγός/, /Γιώργος Καραλής/);
  await pressButton("Έκδοση");
}

test("a new note takes its places from the company and the contact, and the driver's last vehicle", async () => {
  const { api, getPathname } = await renderEditor("9.3");

  await issueWithDriver();

  await waitFor(() => expect(getPathname()).toBe("/notes/note-1"));
  expect(api.getRequests("POST /documents")[0]?.body.shipment).toMatchObject({
    loading_address: NOTE.loading_address,
    delivery_address: NOTE.delivery_address,
    driver_id: DRIVER.id,
    vehicle_number: "ΙΚΑ-1234",
  });
});

test("an internal transfer goes to the other warehouse's address and has no contact", async () => {
  const { api } = await renderEditor("9.3");
  await chooseOption(/^Σκοπός διακίνησης/, /Ενδοδιακίνηση/);
  await chooseOption("Προς αποθήκη", /Κεντρική αποθήκη/);

  await issueWithDriver();

  await waitFor(() => expect(api.getRequests("POST /documents")).toHaveLength(1));
  expect(api.getRequests("POST /documents")[0]?.body).toMatchObject({
    contact_id: null,
    shipment: { destination_warehouse_id: "depot", delivery_address: DEPOT_ADDRESS },
  });
});

test("a typed loading place stays when the warehouse changes", async () => {
  await renderEditor("9.3");
  await pressButton(/^Τόπος φόρτωσης: Ερμού/);
  await fireEvent.changeText(screen.getByDisplayValue("Ερμού"), "Αιόλου");

  await chooseOption(/^Αποθήκη/, /Κεντρική αποθήκη/);

  expect(screen.getByRole("button", { name: "Τόπος φόρτωσης: Αιόλου 12, 10563 Αθήνα" })).toBeVisible();
});

test("a wrong carrier tax ID is shown at its field", async () => {
  await renderEditor("9.3");
  await fireEvent.changeText(screen.getByLabelText("ΑΦΜ μεταφορέα"), "123456789");

  await issueWithDriver();

  expect(await screen.findByText("Ο ΑΦΜ δεν είναι έγκυρος.")).toBeVisible();
});

test("a refused issue keeps the form and shows the message at the line", async () => {
  const refusal = createErrorReply(400, { code: "not_found", attr: "lines.0.product_id" });
  const { getPathname } = await renderEditor("9.3", { "POST /documents/{id}/issue": refusal });

  await issueWithDriver();

  expect(await screen.findByRole("alert")).toBeVisible();
  expect(getPathname()).toBe("/notes/new");
});

test("a receiving note asks for its reason and for no vehicle", async () => {
  await renderEditor("10.2");

  expect(await screen.findByRole("button", { name: "Αιτία παραλαβής" })).toBeVisible();
  expect(screen.queryByLabelText("Αριθμός κυκλοφορίας")).toBeNull();
});

test("checked notes are assigned to a driver", async () => {
  const { api } = await renderScreen(DeliveriesScreen, { api: API });

  await fireEvent.press(await screen.findByRole("checkbox", { name: "Επιλογή ΔΑ 1" }));
  await chooseOption("Ανάθεση", /Γιώργος Καραλής/);

  await waitFor(() =>
    expect(api.getRequests("POST /notes/assign")[0]?.body).toEqual({ note_ids: ["note-1"], driver_id: DRIVER.id }),
  );
});

test("an accountant can neither add nor select notes", async () => {
  await renderScreen(DeliveriesScreen, { api: API, role: "accountant" });

  await screen.findByText("Καφέ Ακρόπολη");

  expect(screen.queryByRole("checkbox")).toBeNull();
  expect(screen.queryByRole("button", { name: "Νέο δελτίο" })).toBeNull();
});

test("an event that could not be reported is explained to the office", async () => {
  const event = { id: "1", operation: "transfer_start", status: "failed", mark: "", error_message: "" } as const;
  const note = buildNote(1, { needs_review: true, events: [{ ...event, error_code: "qr_url_missing" }] });
  const api = { "GET /notes/{id}": note, "GET /documents/{id}": buildDocument({ document_type: "9.3" }) };

  await renderScreen(NoteRoute, { route: "notes/[id]/index", url: "/notes/note-1", api });

  expect(await screen.findByText(/πήρε ΜΑΡΚ χωρίς QR/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Το έλεγξα" })).toBeVisible();
});

test("a note that could not be saved is restored after a restart", async () => {
  const { devices } = await renderEditor("9.3", { "POST /documents": () => NETWORK_FAILURE });
  await addProduct();
  await screen.findByText("Δεν αποθηκεύτηκε", {}, { timeout: 5000 });
  await screen.unmount();
  await renderEditor("9.3", {}, devices);

  await pressButton("Επαναφορά");

  expect(await screen.findByText("Καφές φίλτρου")).toBeOnTheScreen();
});

test("typing a quantity in a 100-line note renders only that line", async () => {
  const lines = Array.from({ length: 100 }, (_, index) =>
    buildLine({ id: `line-${index}`, description: `Είδος ${index}` }),
  );
  const api = { ...API, "GET /documents/{id}": buildDraftDocument({ document_type: "9.3", lines }) };
  await renderScreen(EditNoteScreen, { route: "notes/[id]/edit", url: "/notes/note-1/edit", api });
  const input = await screen.findByLabelText("Ποσότητα: Είδος 50");
  await fireEvent.changeText(input, "7");
  // Each render of a line calls this once.
  const getUnitSymbol = jest.spyOn(productLabels, "getUnitSymbol").mockClear();

  await fireEvent.changeText(input, "72");

  expect(getUnitSymbol.mock.calls).toMatchObject([[{ description: "Είδος 50" }]]);
});
