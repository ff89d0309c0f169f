/** HTML for an 80 mm roll. Every function escapes the text that it is given. */
import type { PageSize } from "@/lib/devices";
import { createQrCodePath } from "@/lib/format/qr-code";

const ROLL_WIDTH_POINTS = 227;
const MARGIN_HEIGHT_POINTS = 60;
const TEXT_LINE_HEIGHT_POINTS = 13;
/** Deliberately low, so that the estimated page is never shorter than its content. */
const CHARACTERS_PER_LINE = 30;
const QR_HEIGHT_POINTS = 130;

const STYLES = `
@page { margin: 0; }
body { max-width: 72mm; margin: 0 auto; padding: 4mm; color: #000; font: 9pt/12pt Helvetica, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
.row { display: flex; justify-content: space-between; gap: 3mm; break-inside: avoid; }
.row span + span { white-space: nowrap; }
.center { text-align: center; }
.strong { font-weight: 700; font-size: 10pt; }
.small { font-size: 7pt; line-height: 10pt; }
hr { margin: 5pt 0; border: 0; border-top: 1px dashed #000; }
svg { display: block; width: 40mm; height: 40mm; margin: 2mm auto; }`;

export interface Block {
  html: string;
  heightPoints: number;
}

export interface Printout {
  html: string;
  pageSize: PageSize;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function estimateHeight(text: string): number {
  return Math.ceil(text.length / CHARACTERS_PER_LINE) * TEXT_LINE_HEIGHT_POINTS;
}

export const DIVIDER: Block = { html: "<hr>", heightPoints: TEXT_LINE_HEIGHT_POINTS };

export function createCenteredText(text: string, { isStrong = false } = {}): Block {
  const html = `<div class="center${isStrong ? " strong" : ""}">${escapeHtml(text)}</div>`;
  return { html, heightPoints: estimateHeight(text) };
}

export function createSmallText(text: string): Block {
  return { html: `<div class="center small">${escapeHtml(text)}</div>`, heightPoints: estimateHeight(text) };
}

export function createRow(label: string, value = "", { isStrong = false } = {}): Block {
  const html = `<div class="row${isStrong ? " strong" : ""}"><span>${escapeHtml(label)}</span><span>${escapeHtml(value)}</span></div>`;
  return { html, heightPoints: estimateHeight(label + value) };
}

export function createQrBlock(value: string): Block {
  const { path, moduleCount } = createQrCodePath(value);
  const html = `<svg viewBox="-2 -2 ${moduleCount + 4} ${moduleCount + 4}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
  return { html, heightPoints: QR_HEIGHT_POINTS };
}

/** Falsy entries are skipped, so a block can be written as `condition && block`. */
export function createPrintout(blocks: readonly (Block | false | "" | null | undefined)[]): Printout {
  const presentBlocks = blocks.filter((block): block is Block => Boolean(block));
  const height = presentBlocks.reduce((sum, block) => sum + block.heightPoints, MARGIN_HEIGHT_POINTS);
  const head = `<meta charset="utf-8"><meta name="viewport" content="width=device-width"><style>${STYLES}</style>`;
  const body = presentBlocks.map((block) => block.html).join("\n");
  return {
    html: `<!doctype html><html lang="el"><head>${head}</head><body>${body}</body></html>`,
    pageSize: { width: ROLL_WIDTH_POINTS, height },
  };
}
