import { act, screen, waitFor } from "@testing-library/react-native";

import { createPage, type FakeRoutes, NETWORK_FAILURE, renderScreen, TEST_USER } from "@/__tests__/support";
import DeleteAccountScreen from "@/app/(app)/settings/delete-account";
import ExportScreen from "@/app/(app)/settings/export";
import { addOutboxItem, useOutboxStore } from "@/lib/offline/outbox";
import { useSessionStore } from "@/lib/store/session";

import { createCompany, pressButton, typeText } from "./fixtures";

const RUNNING_EXPORT = { id: "7", created_at: "2027-01-05T10:00:00Z", status: "running", progress_percent: 40 };
const OWNED_COMPANY = {
  id: "company-2",
  name: "Δέλτα Ο.Ε.",
  tax_id: "700000023",
  other_member_count: 0,
  issued_document_count: 1200,
  untransmitted_document_count: 2,
};

function renderDeletion(routes: FakeRoutes = {}) {
  const api = {
    "GET /account/deletion-preview": { companies: [OWNED_COMPANY] },
    "GET /exports": createPage([]),
    "DELETE /account": null,
    ...routes,
  };
  return renderScreen(DeleteAccountScreen, { api });
}

async function submitDeletion(confirmation: string) {
  await typeText("Το email σας", confirmation);
  await pressButton("Οριστική διαγραφή");
}

test("a running export shows its progress until the archive can be downloaded", async () => {
  const { api } = await renderScreen(ExportScreen, {
    api: { "GET /company": createCompany(), "GET /exports": createPage([RUNNING_EXPORT]) },
  });
  await screen.findByText("Η εξαγωγή ετοιμάζεται · 40%");

  api.routes["GET /exports"] = createPage([{ ...RUNNING_EXPORT, status: "completed", size_bytes: 2048 }]);
  await act(() => jest.advanceTimersByTime(1_000));

  expect(await screen.findByRole("button", { name: "Λήψη αρχείου ZIP" })).toBeOnTheScreen();
});

test("deletion lists each company with its untransmitted documents", async () => {
  await renderDeletion();

  expect(await screen.findByText("ΑΦΜ 700000023 · 1.200 παραστατικά")).toBeOnTheScreen();
  expect(screen.getByText(/^2 παραστατικά δεν έχουν διαβιβαστεί/)).toBeOnTheScreen();
});

test("the tax records come from the listed company, not the selected one", async () => {
  const { api, devices } = await renderDeletion({ "GET /tax-records": new ArrayBuffer(1) });

  await pressButton("Φορολογικά στοιχεία σε CSV");

  await waitFor(() => expect(devices.sharing.shareFile).toHaveBeenCalled());
  expect(api.getRequests("GET /tax-records")[0]?.headers["X-Company-Id"]).toBe("company-2");
});

test("deletion needs the account's email", async () => {
  const { api } = await renderDeletion();

  await submitDeletion("other@example.gr");

  expect(await screen.findByText("Γράψτε ακριβώς το email του λογαριασμού σας.")).toBeOnTheScreen();
  expect(api.getRequests("DELETE /account")).toEqual([]);
});

test("deletion removes the unsent items of deleted companies only", async () => {
  const item = { kind: "example", userId: TEST_USER.id, payload: {} };
  await addOutboxItem({ ...item, id: "deleted", companyId: "company-2" });
  await addOutboxItem({ ...item, id: "kept", companyId: "company-1" });
  await renderDeletion();

  await submitDeletion(TEST_USER.email);

  await waitFor(() => expect(useOutboxStore.getState().items.map(({ id }) => id)).toEqual(["kept"]));
});

test("a failed deletion keeps the user signed in", async () => {
  await renderDeletion({ "DELETE /account": NETWORK_FAILURE });

  await submitDeletion(TEST_USER.email);

  expect(await screen.findByText(/Δεν υπάρχει σύνδεση με τον διακομιστή/)).toBeOnTheScreen();
  expect(useSessionStore.getState().token).toBe("test-token");
});
