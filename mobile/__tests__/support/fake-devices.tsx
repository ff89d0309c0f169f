import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

import type { Devices, FileStorage, LocalFile, PhotoCameraProps, SecureStorage } from "@/lib/devices";

export const FAKE_PHOTO: LocalFile = { uri: "file:///cache/photo.jpg", name: "photo.jpg", mimeType: "image/jpeg" };

let uuidCount = 0;

function createSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    removeItem: jest.fn(async (key) => void values.delete(key)),
  };
}

function createFileStorage(): FileStorage {
  const texts = new Map<string, string>();
  return {
    writeTemporaryFile: jest.fn(async ({ name, mimeType }) => ({ uri: `file:///cache/${name}`, name, mimeType })),
    downloadTemporaryFile: jest.fn(async ({ name, mimeType }) => ({
      file: { uri: `file:///cache/${name}`, name, mimeType },
    })),
    deleteTemporaryFiles: jest.fn(async () => {}),
    readBytes: jest.fn(async () => new Uint8Array()),
    readBase64: jest.fn(async () => ""),
    readText: jest.fn(async (path) => texts.get(path) ?? null),
    writeText: jest.fn(async (path, text) => void texts.set(path, text)),
    copyToPath: jest.fn(async () => {}),
    getFile: jest.fn(async (path, mimeType) => ({ uri: `file:///documents/${path}`, name: path, mimeType })),
    deletePath: jest.fn(async (path) => void texts.delete(path)),
    appendToFormData: jest.fn(async (formData, fieldName, file) => formData.append(fieldName, file.uri)),
  };
}

function PhotoView({ ref, onReady }: PhotoCameraProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => FAKE_PHOTO }));
  useEffect(() => onReady?.(), [onReady]);
  return <View testID="photo-camera" />;
}

/**
 * Every function is a Jest mock. Drive a view with its event, as in
 * `fireEvent(screen.getByTestId("barcode-camera"), "scan", "520123")` or `"date-picker"` and `"select"`.
 */
export function createFakeDevices(): Devices {
  return {
    secureStorage: createSecureStorage(),
    camera: {
      getPermission: jest.fn(async () => "granted"),
      requestPermission: jest.fn(async () => "granted"),
      PhotoView,
      BarcodeView: () => <View testID="barcode-camera" />,
    },
    location: { getCoordinates: jest.fn(async () => ({ latitude: 37.9755, longitude: 23.7348 })) },
    files: createFileStorage(),
    filePicker: { pickFile: jest.fn(async () => null) },
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    printing: {
      printHtml: jest.fn(async () => {}),
      printPdf: jest.fn(async () => {}),
      convertHtmlToPdf: jest.fn(async (_html, name) => ({ uri: `file:///${name}`, name, mimeType: "application/pdf" })),
    },
    PdfView: ({ accessibilityLabel }) => <View testID="pdf-view" accessibilityLabel={accessibilityLabel} />,
    DatePicker: () => <View testID="date-picker" />,
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn(), notifySelection: jest.fn() },
    clipboard: { copyText: jest.fn(async () => {}) },
    links: {
      openUrl: jest.fn(async () => {}),
      openMaps: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    network: { subscribe: jest.fn(() => () => {}) },
    deviceName: "Test phone",
    createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, "0")}`,
  };
}
