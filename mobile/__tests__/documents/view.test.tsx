import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildNote } from "@/__tests__/delivery/fixtures";
import { createErrorReply, renderScreen, type FakeRoutes } from "@/__tests__/support";
import DocumentScreen from "@/app/(app)/documents/[id]";
import type { Document } from "@/lib/api/documents";

import { buildDocument, buildDraftDocument, chooseOption, pressButton } from "./fixtures";

function renderDocument(document: Document, api: FakeRoutes = {}) {
  return renderScreen(DocumentScreen, {
    route: "documents/[id]/index",
    url: "/documents/document-1",
    api: { "GET /documents/{id}": document, ...api },
  });
}

function buildQueuedDocument(
  transmission: Partial<NonNullable<Document["transmission"]>>,
  actions: Document["actions"] = [],
) {
  return buildDocument({
    status: "queued",
    mark: null,
    actions,
    transmission: {
      operation: "submission",
      status: "pending",
      attempt_count: 1,
      next_attempt_at: "2027-01-09T09:43:00Z",
      error_code: "",
      error_message: "",
      ...transmission,
    },
  });
}

test("a transmitted document shows its MARK and QR code", async () => {
  await renderDocument(buildDocument());

  expect(await screen.findByText("400001234567890")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Κωδικός QR του παραστατικού" })).toBeOnTheScreen();
});

test("a queued document becomes transmitted without a server event", async () => {
  const { api } = await renderDocument(buildQueuedDocument({}));
  await screen.findByText("Αναμονή ΜΑΡΚ");
  api.routes["GET /documents/{id}"] = buildDocument();

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(await screen.findByText("Διαβιβάστηκε")).toBeOnTheScreen();
});

test("a rejection is explained in Greek, with the provider's text collapsed", async () => {
  await renderDocument(buildDocument({ status: "failed", error_code: "202", error_message: "Bad 'vat' in <type>" }));

  expect(await screen.findByText(/δεν είναι έγκυρος/)).toBeOnTheScreen();
  expect(screen.queryByText(/Bad 'vat'/)).toBeNull();
});

test("the provider's text opens intact", async () => {
  await renderDocument(buildDocument({ status: "failed", error_code: "202", error_message: "Bad 'vat' in <type>" }));

  await pressButton("Το μήνυμα του παρόχου");

  expect(screen.getByText("Bad 'vat' in <type>")).toBeOnTheScreen();
});

test("a rejection with no Greek explanation shows the provider's text at once", async () => {
  await renderDocument(buildDocument({ status: "failed", error_code: "unknown", error_message: "Refused" }));

  expect(await screen.findByText("Μήνυμα παρόχου: Refused")).toBeOnTheScreen();
});

test("an invoice whose goods were refused says that it needs a credit", async () => {
  const shipment = {
    ...buildNote(),
    destination_warehouse_id: null,
    driver_id: null,
    is_recipient_non_obligated: false,
    transit_state: "returned",
  } as const;
  await renderDocument(buildDocument({ shipment, actions: ["credit"] }));

  expect(await screen.findByText(/η χρέωση του ΤΠ 144 αναιρείται μόνο με πιστωτικό/)).toBeOnTheScreen();
});

test("missing credentials lead an admin to the provider settings", async () => {
  const { getPathname } = await renderDocument(buildQueuedDocument({ error_code: "credentials_missing" }));

  await pressButton("Ρυθμίσεις παρόχου");

  expect(getPathname()).toBe("/settings/provider");
});

test("a delayed transmission can be retried now", async () => {
  const document = buildQueuedDocument({ error_code: "unavailable" }, ["retry_now"]);
  const { api } = await renderDocument(document, { "POST /documents/{id}/retry": document });

  await pressButton("Επανάληψη τώρα");

  await waitFor(() => expect(api.getRequests("POST /documents/{id}/retry")).toHaveLength(1));
});

test("an email goes to the customer's address by default", async () => {
  const { api } = await renderDocument(buildDocument(), { "POST /documents/{id}/email": null });

  await pressButton("Περισσότερες ενέργειες");
  await pressButton("Αποστολή με email");
  await pressButton(/^Αποστολή$/);

  await waitFor(() => expect(api.getRequests("POST /documents/{id}/email")[0]?.body.email).toBe("cafe@example.test"));
});

test("an admin settles an unknown outcome by entering the MARK", async () => {
  const { api } = await renderDocument(buildQueuedDocument({ status: "needs_review" }, ["resolve"]), {
    "POST /documents/{id}/resolve": buildDocument(),
  });

  await pressButton("Καταχώριση απάντησης");
  await fireEvent.changeText(screen.getByLabelText("ΜΑΡΚ"), "400001234567890");
  await pressButton("Καταχώριση ΜΑΡΚ");

  await waitFor(() =>
    expect(api.getRequests("POST /documents/{id}/resolve")[0]?.body).toEqual({ mark: "400001234567890" }),
  );
});

test("cancelling a transmitted invoice says that a credit will be issued", async () => {
  const { api } = await renderDocument(buildDocument());

  await pressButton("Περισσότερες ενέργειες");
  await pressButton("Ακύρωση παραστατικού");

  expect(await screen.findByText(/Θα εκδοθεί πιστωτικό/)).toBeOnTheScreen();
  expect(api.getRequests("POST /documents/{id}/cancel")).toEqual([]);
});

test("cancelling a paid invoice sends the chosen refund method", async () => {
  const document = buildDocument({
    settlement: { status: "paid", total_cents: 1240, open_cents: 0, due_date: "2027-01-09" },
  });
  const { api } = await renderDocument(document, { "POST /documents/{id}/cancel": document });
  await pressButton("Περισσότερες ενέργειες");
  await pressButton("Ακύρωση παραστατικού");

  await chooseOption("Έκδοση πιστωτικού", /Επιστροφή χρημάτων: Μετρητά/);

  await waitFor(() => expect(api.getRequests("POST /documents/{id}/cancel")).toHaveLength(1));
  expect(api.getRequests("POST /documents/{id}/cancel")[0]?.body).toEqual({ refund_method: "cash" });
});

test("a confirmed deletion removes the draft", async () => {
  const { api } = await renderDocument(buildDraftDocument(), { "DELETE /documents/{id}": null });

  await pressButton("Περισσότερες ενέργειες");
  await pressButton("Διαγραφή προχείρου");
  await pressButton("Διαγραφή");

  await waitFor(() => expect(api.getRequests("DELETE /documents/{id}")).toHaveLength(1));
});

test("duplicating opens the new draft in the editor", async () => {
  const { getPathname } = await renderDocument(buildDocument(), {
    "POST /documents/{id}/duplicate": buildDraftDocument({ id: "copy" }),
  });

  await pressButton(/^Αντιγραφή$/);

  await waitFor(() => expect(getPathname()).toBe("/documents/copy/edit"));
});

test("sharing hands over a PDF named after the document", async () => {
  const { devices } = await renderDocument(buildDocument(), { "GET /documents/{id}/pdf": new ArrayBuffer(4) });

  await pressButton("Κοινοποίηση");

  await waitFor(() =>
    expect(devices.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: "ΤΠ-144.pdf" })),
  );
});

test("a member with no allowed action sees no credit shortcut", async () => {
  await renderDocument(buildDocument({ actions: [] }));
  await screen.findByText("Διαβιβάστηκε");

  expect(screen.queryByRole("button", { name: "Πιστωτικό" })).toBeNull();
});

test("a missing document shows the not-found state", async () => {
  await renderDocument(buildDocument(), { "GET /documents/{id}": () => createErrorReply(404, { code: "not_found" }) });

  expect(await screen.findByText("Δεν βρέθηκε")).toBeOnTheScreen();
});
