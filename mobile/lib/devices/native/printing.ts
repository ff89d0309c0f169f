import { File } from "expo-file-system";
import { printAsync, type PrintOptions, printToFileAsync } from "expo-print";

import type { Printing } from "../types";
import { createTemporaryFile } from "./files";

/** iOS rejects with this code when the user closes the print dialog. Android resolves. */
const PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";
/** Android's WebView otherwise applies the system's font scale, and the text overflows the page that was sized for it. */
const TEXT_ZOOM_PERCENT = 100;

async function openPrintDialog(options: PrintOptions): Promise<void> {
  try {
    await printAsync(options);
  } catch (error) {
    const isCancelled = error instanceof Error && "code" in error && error.code === PRINT_CANCELLED_CODE;
    if (!isCancelled) {
      throw error;
    }
  }
}

export const printing: Printing = {
  printHtml: (html, pageSize) => openPrintDialog({ html, ...pageSize }),

  printPdf: ({ uri }) => openPrintDialog({ uri }),

  async convertHtmlToPdf(html, name, pageSize) {
    const { uri } = await printToFileAsync({ html, textZoom: TEXT_ZOOM_PERCENT, ...pageSize });
    const namedFile = createTemporaryFile(name);
    await new File(uri).move(namedFile);
    return { uri: namedFile.uri, name, mimeType: "application/pdf" };
  },
};
