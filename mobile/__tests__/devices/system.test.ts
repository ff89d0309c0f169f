import NetInfo from "@react-native-community/netinfo";
import { Camera } from "expo-camera";
import { getDocumentAsync } from "expo-document-picker";
import * as Location from "expo-location";
import { printAsync, printToFileAsync } from "expo-print";
import * as SecureStore from "expo-secure-store";
import { Linking, Platform } from "react-native";

import { camera } from "@/lib/devices/native/camera";
import { filePicker, files } from "@/lib/devices/native/files";
import { location } from "@/lib/devices/native/location";
import { printing } from "@/lib/devices/native/printing";
import { secureStorage } from "@/lib/devices/native/secure-storage";
import { links, network } from "@/lib/devices/native/system";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock("expo-camera", () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock("expo-crypto", () => ({ randomUUID: () => "unique" }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-secure-store", () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));
jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

afterEach(() => jest.useRealTimers());

test("secure values are excluded from device backups", async () => {
  await secureStorage.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", { keychainAccessible: 1 });
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("the camera permission %j is %s", async (response, expectedStatus) => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test("a refused location permission gives no coordinates", async () => {
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await location.getCoordinates()).toBeNull();
});

test("a position that never arrives times out", async () => {
  jest.useFakeTimers();
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

  const coordinates = location.getCoordinates();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await coordinates).toBeNull();
});

test("a cancelled file picker gives null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile(["text/csv"])).toBeNull();
});

test("closing the print dialog is not an error", async () => {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" }));

  await expect(printing.printHtml("<p></p>")).resolves.toBeUndefined();
});

test("a PDF ignores the system's font scale", async () => {
  const { uri } = await files.writeTemporaryFile({ name: "print.pdf", mimeType: "application/pdf", content: "" });
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

  await printing.convertHtmlToPdf("<p></p>", "receipt.pdf");

  expect(printToFileAsync).toHaveBeenCalledWith({ html: "<p></p>", textZoom: 100 });
});

test("a printer failure is reported", async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error("The job failed."));

  await expect(printing.printHtml("<p></p>")).rejects.toThrow("The job failed.");
});

test("an address opens in the platform's maps app", async () => {
  await links.openMaps("A&B 1");

  const expectedUrl = Platform.select({ ios: "maps://?q=A%26B%201", android: "geo:0,0?q=A%26B%201" });
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test("the network state is read without a third-party reachability request", () => {
  network.subscribe(() => {});

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});
