import { escapeHtml } from "../stand-in/escape-html";
import type { TrackedDocument } from "./registry";

/** Renders the page that a document's or a group's QR code opens. */
export function renderDocumentsPage(title: string, documents: readonly TrackedDocument[]): string {
  const rows = documents.map((document) => {
    const status = document.is_cancelled ? "Cancelled" : (document.delivery_status ?? "Accepted");
    const cells = [`${document.series} ${document.number}`, document.document_type, document.mark, status];
    return `<tr>${cells.map((cell) => `<td>${escapeHtml(cell)}</td>`).join("")}</tr>`;
  });
  return `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${title}</title>
<body style="font: 16px system-ui; margin: 2rem">
<h1>${title}</h1><p>Provider stand-in. Nothing here reached AADE.</p>
<table cellpadding="8"><tr><th>Number</th><th>Type</th><th>MARK</th><th>Status</th></tr>${rows.join("")}</table>`;
}
