import { randomUUID } from "expo-crypto";
import { modelName } from "expo-device";
import { Platform } from "react-native";

import type { Devices } from "../types";
import { camera } from "./camera";
import { DatePicker } from "./DatePicker";
import { filePicker, files } from "./files";
import { location } from "./location";
import { PdfView } from "./PdfView";
import { printing } from "./printing";
import { secureStorage } from "./secure-storage";
import { clipboard, haptics, links, network, sharing } from "./system";

export const nativeDevices: Devices = {
  secureStorage,
  camera,
  location,
  files,
  filePicker,
  sharing,
  printing,
  PdfView,
  DatePicker,
  haptics,
  clipboard,
  links,
  network,
  deviceName: modelName ?? Platform.OS,
  createUuid: randomUUID,
};
