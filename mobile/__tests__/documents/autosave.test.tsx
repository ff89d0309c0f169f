import { screen, waitFor } from "@testing-library/react-native";

import { NETWORK_FAILURE } from "@/__tests__/support";
import type { Devices } from "@/lib/devices";

import { addProduct, findPayable, renderNewDocument, renderStoredDocument, waitForAutosave } from "./editor-support";
import { buildDocument, buildDraftDocument, pressButton } from "./fixtures";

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

test("a rejected document is not saved until it is resubmitted", async () => {
  const { api } = await renderStoredDocument(buildDocument({ status: "failed", actions: ["edit", "retry"] }));
  await addProduct();
  await waitForAutosave();
  expect(api.getRequests("PUT /documents/{id}")).toEqual([]);

  await pressButton("Επανυποβολή");

  await waitFor(() => expect(api.getRequests("POST /documents/{id}/retry")).toHaveLength(1));
  expect(api.getRequests("PUT /documents/{id}")).toHaveLength(1);
});
