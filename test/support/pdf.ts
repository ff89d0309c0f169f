import type { Page } from "@playwright/test";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

export function getPdfPage(page: Page) {
  return page.frameLocator("iframe").locator("canvas").first();
}

/** Returns the first page as the viewer drew it, at the canvas's own resolution. */
export async function readPdfPageImage(page: Page) {
  const dataUrl = await getPdfPage(page).evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

export async function extractPdfText(content: Buffer) {
  const pdf = await getDocument({ data: new Uint8Array(content) }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  return items.map((item) => ("str" in item ? item.str : "")).join(" ");
}
