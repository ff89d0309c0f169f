import { onlineManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "@/__tests__/documents/fixtures";
import { createErrorReply, type FakeRoutes, NETWORK_FAILURE, renderScreen } from "@/__tests__/support";
import DeliveriesScreen from "@/app/(app)/(tabs)/deliveries";
import NoteRoute from "@/app/(app)/notes/[id]";
import { buildUnofficialQrTexts } from "@/lib/delivery/unofficial-qr";
import { useOutboxStore } from "@/lib/offline/outbox";

import { buildNote } from "./fixtures";

function renderList(api: FakeRoutes = {}) {
  return renderScreen(DeliveriesScreen, {
    role: "driver",
    screens: { "notes/[id]/index": NoteRoute },
    api: {
      "GET /notes/assigned": [buildNote(1), buildNote(2), buildNote(3, { delivery_status: "delivered" })],
      "GET /notes/{id}": NETWORK_FAILURE,
      "POST /notes/{id}/start": NETWORK_FAILURE,
      "POST /notes/group-qr": { url: "https://example.test/groups/1", expires_at: null, obstacle: null },
      ...api,
    },
  });
}

async function openGroupQr() {
  await pressButton("Επιλογή όλων");
  await pressButton("Ομαδικό QR (2)");
  await screen.findByLabelText("Κωδικός QR των δελτίων");
}

test("the group QR covers the open notes only", async () => {
  const { api } = await renderList();

  await openGroupQr();

  expect(api.getRequests("POST /notes/group-qr")[0]?.body).toEqual({ note_ids: ["note-1", "note-2"] });
  expect(screen.queryByText("Δεν είναι το επίσημο QR της ΑΑΔΕ")).toBeNull();
});

test("offline, the group QR says that it is not the official one", async () => {
  await renderList();
  await screen.findByText("Επιλογή όλων");
  await act(() => onlineManager.setOnline(false));

  await openGroupQr();

  expect(screen.getByText("Δεν είναι το επίσημο QR της ΑΑΔΕ")).toBeOnTheScreen();
});

test("an expired group QR is not shown as the official one", async () => {
  await renderList({ "POST /notes/group-qr": { url: "https://example.test/1", expires_at: "2020-01-01T00:00:00Z" } });

  await openGroupQr();

  expect(screen.getByText("Δεν είναι το επίσημο QR της ΑΑΔΕ")).toBeOnTheScreen();
});

test("the unofficial QR lists each number with its MARK", () => {
  expect(buildUnofficialQrTexts([buildNote(1), buildNote(2, { mark: "" })])).toEqual([
    "ΔΑ 1 ΜΑΡΚ 400000000000001\nΔΑ 2 Αναμονή ΜΑΡΚ",
  ]);
});

test("a long round is split into several unofficial codes", () => {
  const texts = buildUnofficialQrTexts(Array.from({ length: 31 }, (_, index) => buildNote(index)));

  expect(texts.map((text) => text.split("\n").length)).toEqual([15, 15, 1]);
});

test("notes started without a connection show as in transit", async () => {
  await renderList();

  await pressButton("Επιλογή όλων");
  await pressButton("Έναρξη");

  await waitFor(() => expect(screen.getAllByText("Σε διακίνηση")).toHaveLength(2));
});

test("the start of a note that went to another driver leaves the outbox", async () => {
  const { api } = await renderList({ "POST /notes/{id}/start": createErrorReply(404, { code: "not_found" }) });

  await pressButton("Παράδοση ΔΑ 1");

  await waitFor(() => expect(api.getRequests("POST /notes/{id}/start")).toHaveLength(1));
  await waitFor(() => expect(useOutboxStore.getState().items).toEqual([]));
});

test("a note that was never opened gives directions without a connection", async () => {
  const { devices } = await renderList();

  await pressButton(/ΔΑ 2 ·/);
  await pressButton("Χάρτης");

  expect(devices.links.openMaps).toHaveBeenCalledWith("Αδριανού 12, 10555 Αθήνα");
});
