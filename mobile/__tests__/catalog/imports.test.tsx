import { screen, waitFor } from "@testing-library/react-native";

import { createErrorReply, createFakeDevices, renderScreen, type FakeRoutes } from "@/__tests__/support";
import ImportScreen from "@/app/(app)/imports/[kind]";
import { assignColumn, getColumnLetters } from "@/lib/imports/table-options";

import { chooseOption, IMPORT_PREVIEW, pressButton } from "./fixtures";

const JOB = { ...IMPORT_PREVIEW, status: "queued", progress_percent: 40, error_code: "", error_params: {} };
const PRICE_MAPPING = { name: 0, retail_price_cents: 1 };
const API = {
  "POST /imports": IMPORT_PREVIEW,
  "POST /imports/{id}/preview": IMPORT_PREVIEW,
  "POST /imports/{id}/confirm": JOB,
  "GET /imports/{id}": JOB,
};

async function pickFile(api: FakeRoutes = {}, sizeBytes = 100) {
  const devices = createFakeDevices();
  devices.filePicker.pickFile = async () => ({ uri: "file:///a.csv", name: "a.csv", mimeType: "text/csv", sizeBytes });
  const rendered = await renderScreen(ImportScreen, {
    api: { ...API, ...api },
    devices,
    route: "imports/[kind]",
    url: "/imports/products",
  });
  await pressButton("Επιλογή αρχείου");
  return rendered;
}

function getPreviewOptions(api: Awaited<ReturnType<typeof pickFile>>["api"]) {
  return api.getRequests("POST /imports/{id}/preview").map((request) => request.body);
}

test("a file past the size limit is refused without an upload", async () => {
  const { api } = await pickFile({}, 21 * 1024 * 1024);

  await screen.findByText(/ξεπερνά τα 20 MB/);
  expect(api.getRequests("POST /imports")).toEqual([]);
});

test("an unreadable file shows its cause", async () => {
  await pickFile({ "POST /imports": () => createErrorReply(400, { code: "file_legacy_excel" }) });

  expect(await screen.findByText(/παλιού τύπου/)).toBeOnTheScreen();
});

test("an error names its row and column, and blocks the import", async () => {
  const cellErrors = [{ row_number: 3, column_key: "name", code: "required", value: "" }];
  const table = { ...IMPORT_PREVIEW.table, error_count: 1, cell_errors: cellErrors };
  await pickFile({ "POST /imports": { ...IMPORT_PREVIEW, table } });

  await screen.findByText("Γραμμή 3, στήλη «Περιγραφή»");
  expect(screen.queryByRole("button", { name: "Εισαγωγή" })).toBeNull();
});

test("the confirmation carries the corrected mapping", async () => {
  const preview = { ...IMPORT_PREVIEW, created_count: 77, table: { ...IMPORT_PREVIEW.table, mapping: PRICE_MAPPING } };
  const { api } = await pickFile({ "POST /imports/{id}/preview": preview });

  await chooseOption("Τιμή: Δεν εισάγεται", "Τιμή με ΦΠΑ");
  await screen.findByText("77");
  await pressButton("Εισαγωγή");

  await screen.findByText("Η εισαγωγή είναι σε εξέλιξη");
  expect(api.getRequests("POST /imports/{id}/confirm")[0]?.body).toEqual({ mapping: PRICE_MAPPING });
});

test("a price column is mapped by saying whether it includes VAT", async () => {
  const { api } = await pickFile();

  await pressButton("Με ΦΠΑ");

  await waitFor(() => expect(getPreviewOptions(api)).toEqual([{ mapping: PRICE_MAPPING }]));
});

test("the next file with the same header keeps the corrected mapping", async () => {
  const { api } = await pickFile();
  await pressButton("Με ΦΠΑ");
  await waitFor(() => expect(getPreviewOptions(api)).toHaveLength(1));

  api.routes["POST /imports"] = { ...IMPORT_PREVIEW, id: "import-2" };
  await pressButton("Επιλογή άλλου αρχείου");

  await waitFor(() => expect(getPreviewOptions(api)[1]).toEqual({ mapping: PRICE_MAPPING }));
});

test("the next file with another header is read with its own mapping", async () => {
  const { api } = await pickFile();
  await pressButton("Με ΦΠΑ");
  await waitFor(() => expect(getPreviewOptions(api)).toHaveLength(1));
  const table = { ...IMPORT_PREVIEW.table, header_row_number: 3 };

  api.routes["POST /imports"] = { ...IMPORT_PREVIEW, id: "import-2", created_count: 77, table };
  await pressButton("Επιλογή άλλου αρχείου");

  await screen.findByText("77");
  expect(getPreviewOptions(api)).toHaveLength(1);
});

test("progress ends in the result", async () => {
  const { api } = await pickFile();
  await pressButton("Εισαγωγή");
  await screen.findByText("40%");

  api.routes["GET /imports/{id}"] = { ...JOB, status: "succeeded" };

  expect(await screen.findByText("Η εισαγωγή ολοκληρώθηκε")).toBeOnTheScreen();
});

test("assigning a field moves it from its previous column", () => {
  expect(assignColumn({ name: 0, code: 1 }, 1, "name")).toEqual({ name: 1 });
});

test("columns are lettered as in a spreadsheet", () => {
  expect([0, 25, 26, 99].map(getColumnLetters)).toEqual(["A", "Z", "AA", "CV"]);
});
