import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

import { scaleText } from "./large-text";
import { auditScreen } from "./screen-audit";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../build/screenshots");
const STABLE_FRAME_COUNT = 4;
const MAX_FRAME_COUNT = 30;
const CONTACT_SHEET_GAP = 20;
const CONTACT_SHEET_VARIANTS = ["phone", "large-phone-dark", "small-phone", "large-text", "tablet"];

const PHONE_WINDOWS = [
  { name: "phone", width: 390, height: 844 },
  { name: "large-phone", width: 440, height: 956 },
  { name: "small-phone", width: 320, height: 640 },
];
/** These get the layout with a sidebar. */
const WIDE_WINDOWS = [
  { name: "phone-landscape", width: 844, height: 390 },
  { name: "tablet-portrait", width: 820, height: 1180 },
  { name: "tablet", width: 1180, height: 820 },
];
// A browser always reports a font scale of 1, so only a width under 350 selects the layout for large text.
const LARGE_TEXT_WINDOW = { name: "large-text", width: 349, height: 760 };
const LARGE_TEXT_SCALE = 1.3;

type DeviceWindow = (typeof PHONE_WINDOWS)[number];
type ColorScheme = "light" | "dark";
type Capture = DeviceWindow & { image: Buffer };

/** Waits until the document has not changed for STABLE_FRAME_COUNT frames. A screen that keeps changing times out. */
function waitForStableLayout(page: Page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let framesSinceChange = 0;
      const observer = new MutationObserver(() => (framesSinceChange = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let frame = 0; frame < maxFrameCount && framesSinceChange < stableFrameCount; frame += 1) {
        framesSinceChange += 1;
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT] as const,
  );
}

/** Waits two frames, because Chromium drops the change event if a resize reads the new scheme first. */
async function setColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

async function resizeAndAudit(page: Page, screenName: string, { name, width, height }: DeviceWindow) {
  await page.setViewportSize({ width, height });
  await waitForStableLayout(page);
  expect.soft(await auditScreen(page), `${screenName} on ${name}`).toEqual([]);
}

async function saveCapture(page: Page, screenName: string, window: DeviceWindow, colorScheme: ColorScheme) {
  const name = colorScheme === "dark" ? `${window.name}-dark` : window.name;
  const image = await page.screenshot({ animations: "disabled" });
  await mkdir(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, name, `${screenName}.png`), image);
  return { ...window, name, image };
}

async function writeContactSheet(screenName: string, allCaptures: Capture[]) {
  const captures = CONTACT_SHEET_VARIANTS.flatMap((name) => allCaptures.filter((capture) => capture.name === name));
  let left = CONTACT_SHEET_GAP;
  const layers = captures.map(({ image, width }) => {
    const layer = { input: image, left, top: CONTACT_SHEET_GAP };
    left += width + CONTACT_SHEET_GAP;
    return layer;
  });
  const height = Math.max(...captures.map((capture) => capture.height)) + 2 * CONTACT_SHEET_GAP;
  await sharp({ create: { width: left, height, channels: 3, background: "lightgray" } })
    .composite(layers)
    .toFile(path.join(OUTPUT_DIRECTORY, `${screenName}.png`));
}

/**
 * Audits and saves the current screen with large text, and in each window size in both themes, then restores the window.
 * `build/screenshots/<screenName>.png` shows CONTACT_SHEET_VARIANTS side by side.
 * `phoneOnly` is for a state, such as an open sheet, that does not outlive a change of layout.
 */
export async function captureScreen(page: Page, screenName: string, { phoneOnly = false } = {}) {
  const originalViewport = page.viewportSize()!;

  const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
  await resizeAndAudit(page, screenName, LARGE_TEXT_WINDOW);
  const captures = [await saveCapture(page, screenName, LARGE_TEXT_WINDOW, "light")];
  await restoreText();

  // Each window starts in the theme that the previous one ended in, which halves the theme changes.
  let colorScheme: ColorScheme = "light";
  for (const window of phoneOnly ? PHONE_WINDOWS : [...PHONE_WINDOWS, ...WIDE_WINDOWS]) {
    await resizeAndAudit(page, screenName, window);
    captures.push(await saveCapture(page, screenName, window, colorScheme));
    colorScheme = colorScheme === "light" ? "dark" : "light";
    await setColorScheme(page, colorScheme);
    captures.push(await saveCapture(page, screenName, window, colorScheme));
  }

  await writeContactSheet(screenName, captures);
  await setColorScheme(page, "light");
  await page.setViewportSize(originalViewport);
}
