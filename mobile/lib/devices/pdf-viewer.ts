/** Returns the page built by scripts/build-pdf-viewer.mjs, with the PDF that it must draw. */
export function embedPdf(viewerHtml: string, pdfBase64: string): string {
  return viewerHtml.replace("__PDF_BASE64__", pdfBase64);
}
