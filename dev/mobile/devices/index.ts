/** Stand-ins for the phone's devices, for the browser preview and the end-to-end tests. */
import type { Devices, LocalFile } from "@/lib/devices";

import { camera } from "./camera";
import { DatePicker } from "./DatePicker";
import { createLocalFile, filePicker, files } from "./files";
import { PdfView } from "./PdfView";

async function saveAsDownload({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

function createHtmlFile(html: string, name: string): LocalFile {
  return createLocalFile(new Blob([html], { type: "text/html" }), `${name}.html`);
}

async function openUrl(url: string): Promise<void> {
  console.info(`A phone would open ${url}`);
}

/** `crypto.randomUUID` is missing on a page that is served over HTTP from another machine. */
function createUuid(): string {
  const hex = Array.from(crypto.getRandomValues(new Uint8Array(30)), (byte) => (byte % 16).toString(16)).join("");
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, "$1-$2-4$3-8$4-$5");
}

export const browserDevices: Devices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  camera,
  location: { getCoordinates: async () => ({ latitude: 37.9755, longitude: 23.7348 }) },
  files,
  filePicker,
  sharing: { shareFile: saveAsDownload, shareText: (text) => navigator.clipboard.writeText(text) },
  // A browser cannot print to a file, so each print job is a download and the "PDF" of a page is its HTML.
  printing: {
    printHtml: (html) => saveAsDownload(createHtmlFile(html, "print")),
    printPdf: saveAsDownload,
    convertHtmlToPdf: async (html, name) => createHtmlFile(html, name),
  },
  PdfView,
  DatePicker,
  haptics: { notifySuccess() {}, notifyError() {}, notifySelection() {} },
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  links: {
    openUrl,
    openMaps: (address) => openUrl(`geo:0,0?q=${address}`),
    openSettings: () => openUrl("app-settings:"),
  },
  network: {
    subscribe(listener) {
      const reportConnection = () => listener(navigator.onLine);
      reportConnection();
      window.addEventListener("online", reportConnection);
      window.addEventListener("offline", reportConnection);
      return () => {
        window.removeEventListener("online", reportConnection);
        window.removeEventListener("offline", reportConnection);
      };
    },
  },
  deviceName: "Chromium",
  createUuid,
};
