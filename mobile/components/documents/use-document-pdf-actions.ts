import { getDocumentPdfRequest, type DocumentSummary } from "@/lib/api/documents";
import { downloadFile } from "@/lib/api/files";
import { useDevices } from "@/lib/devices";
import { getDocumentLabel } from "@/lib/documents/labels";

/** Each action downloads the current PDF, so that it carries the latest MARK. */
export function useDocumentPdfActions(document: Pick<DocumentSummary, "id" | "series_code" | "number">) {
  const { files, sharing, printing } = useDevices();
  const downloadPdf = () => downloadFile(files, getDocumentPdfRequest(document.id, getDocumentLabel(document)));
  return {
    sharePdf: async () => sharing.shareFile(await downloadPdf()),
    printPdf: async () => printing.printPdf(await downloadPdf()),
  };
}
