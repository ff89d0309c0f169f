import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { pressButton } from "@/__tests__/documents/fixtures";
import {
  createErrorReply,
  createFakeDevices,
  FAKE_PHOTO,
  type FakeRoutes,
  NETWORK_FAILURE,
  renderScreen,
} from "@/__tests__/support";
import DeliveriesScreen from "@/app/(app)/(tabs)/deliveries";
import DeliverScreen from "@/app/(app)/notes/[id]/deliver";
import type { PermissionStatus } from "@/lib/devices";
import { useOutboxStore } from "@/lib/offline/outbox";

import { buildNote } from "./fixtures";

// Jest has no native view to rasterize.
jest.mock("react-native-svg/lib/commonjs/fabric/NativeSvgViewModule", () => ({
  __esModule: true,
  default: { toDataURL: (_handle: number, _options: object, callback: (base64: string) => void) => callback("UE5H") },
}));

const NOTE = buildNote(1, { delivery_status: "in_transit" });

async function openProofForm(api: FakeRoutes = {}, permission: PermissionStatus = "granted") {
  const devices = createFakeDevices();
  jest.mocked(devices.camera.requestPermission).mockResolvedValue(permission);
  const result = await renderScreen(DeliveriesScreen, {
    role: "driver",
    devices,
    screens: { "notes/[id]/deliver": DeliverScreen },
    api: { "GET /notes/assigned": [NOTE], "GET /notes/{id}": NOTE, "POST /notes/{id}/proof": NOTE, ...api },
  });
  await pressButton("Παράδοση ΔΑ 1");
  return result;
}

async function drawStroke(length: number) {
  await pressButton("Υπογραφή παραλήπτη");
  const events = [
    { state: State.BEGAN, x: 0, y: 50 },
    { state: State.ACTIVE, x: 0, y: 50 },
    { state: State.ACTIVE, x: length, y: 50 },
    { state: State.END, x: length, y: 50 },
  ];
  await act(() => fireGestureHandler(getByGestureTestId("signature"), events));
}

async function submitProof() {
  await pressButton("Λήψη φωτογραφίας");
  await fireEvent.changeText(screen.getByLabelText("Όνομα παραλαμβάνοντος"), "Άννα Σταύρου");
  await drawStroke(120);
  await pressButton("Έτοιμο");
  await screen.findByText("Νέα υπογραφή");
  await pressButton("Ολοκλήρωση παράδοσης");
}

test("a proof is sent with both images and the receiver's name", async () => {
  const { api } = await openProofForm();

  await submitProof();

  await waitFor(() => expect(api.getRequests("POST /notes/{id}/proof")).toHaveLength(1));
  const body: FormData = api.getRequests("POST /notes/{id}/proof")[0]?.body;
  expect(["photo", "signature", "receiver_name", "latitude"].map((name) => body.getAll(name)[0])).toEqual([
    expect.stringMatching(/photo\.jpg$/),
    expect.stringMatching(/signature\.png$/),
    "Άννα Σταύρου",
    undefined,
  ]);
});

test("a proof taken without a connection is stored with its photo and shown as waiting", async () => {
  const { devices } = await openProofForm({ "POST /notes/{id}/proof": NETWORK_FAILURE });

  await submitProof();

  expect(await screen.findByText("Στη συσκευή")).toBeVisible();
  expect(devices.files.copyToPath).toHaveBeenCalledWith(FAKE_PHOTO, expect.stringMatching(/^proofs\/.+\/photo\.jpg$/));
  expect(devices.files.deletePath).not.toHaveBeenCalled();
});

test("a proof that the server refuses stays on the device and says so", async () => {
  await openProofForm({ "POST /notes/{id}/proof": createErrorReply(404, { code: "not_found" }) });

  await submitProof();

  expect(await screen.findByText("Η καταχώριση για το ΔΑ 1 δεν στάλθηκε")).toBeVisible();
  expect(useOutboxStore.getState().items).toHaveLength(1);
});

test("a proof that the server stored for a reassigned note leaves the device", async () => {
  const { devices } = await openProofForm({
    "POST /notes/{id}/proof": createErrorReply(409, { code: "note_reassigned" }),
  });

  await submitProof();

  await waitFor(() => expect(devices.files.deletePath).toHaveBeenCalled());
  expect(useOutboxStore.getState().items).toEqual([]);
});

test("a proof needs a photo and a signature", async () => {
  await openProofForm();

  await pressButton("Ολοκλήρωση παράδοσης");

  expect(await screen.findByText("Τραβήξτε μια φωτογραφία της παράδοσης.")).toBeVisible();
  expect(screen.getByText("Ζητήστε από τον παραλήπτη να υπογράψει.")).toBeVisible();
  expect(useOutboxStore.getState().items).toEqual([]);
});

test("a tap on the pad is not a signature", async () => {
  await openProofForm();

  await drawStroke(5);

  expect(screen.getByRole("button", { name: "Έτοιμο" })).toBeDisabled();
});

test("a blocked camera leads to the system settings", async () => {
  const { devices } = await openProofForm({}, "blocked");

  await pressButton("Άνοιγμα ρυθμίσεων");

  expect(devices.links.openSettings).toHaveBeenCalled();
});

test("a refusal is sent with its reason", async () => {
  const { api } = await openProofForm({ "POST /notes/{id}/refusal": NOTE });

  await pressButton("Μη παράδοση");
  await pressButton("Λάθος διεύθυνση");
  await pressButton("Καταχώριση μη παράδοσης");

  await waitFor(() => expect(api.getRequests("POST /notes/{id}/refusal")[0]?.body.reason).toBe("Λάθος διεύθυνση"));
});
