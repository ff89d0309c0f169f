import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect, type Page } from "@playwright/test";
import sharp from "sharp";

import { auditScreen } from "./screen-audit";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../build/screenshots");
const LAYOUT_DELAY_MS = 350;
const GAP = 20;

const PHONE_VARIANTS = [
  { name: "phone", width: 390, height: 844, colorScheme: "light" },
  { name: "phone-dark", width: 390, height: 844, colorScheme: "dark" },
  { name: "small-phone", width: 320, height: 640, colorScheme: "light" },
] as const;
const TABLET_VARIANTS = [
  { name: "tablet", width: 1180, height: 820, colorScheme: "light" },
  { name: "tablet-portrait-dark", width: 820, height: 1180, colorScheme: "dark" },
] as const;

type Variant = (typeof PHONE_VARIANTS)[number] | (typeof TABLET_VARIANTS)[number];

/** Waits two frames, because Chromium drops the change event if a resize reads the new scheme first. */
async function setColorScheme(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

async function captureVariant(page: Page, screenName: string, { name, width, height, colorScheme }: Variant) {
  await setColorScheme(page, colorScheme);
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const image = await page.screenshot({ animations: "disabled" });
  await mkdir(path.join(OUTPUT_DIRECTORY, name), { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, name, `${screenName}.png`), image);
  expect.soft(await auditScreen(page), `${screenName} on ${name}`).toEqual([]);
  return { image, width, height };
}

async function writeContactSheet(screenName: string, captures: { image: Buffer; width: number; height: number }[]) {
  let left = GAP;
  const layers = captures.map(({ image, width }) => {
    const layer = { input: image, left, top: GAP };
    left += width + GAP;
    return layer;
  });
  const height = Math.max(...captures.map((capture) => capture.height)) + 2 * GAP;
  await sharp({ create: { width: left, height, channels: 3, background: "lightgray" } })
    .composite(layers)
    .toFile(path.join(OUTPUT_DIRECTORY, `${screenName}.png`));
}

/**
 * Saves and audits the current screen in each size and theme, then restores the window.
 * `build/screenshots/<screenName>.png` shows the phone variants and the landscape tablet side by side.
 * `phoneOnly` is for a state, such as an open sheet, that does not outlive a change of layout.
 */
export async function captureScreen(page: Page, screenName: string, { phoneOnly = false } = {}) {
  const originalViewport = page.viewportSize()!;
  const captures = [];
  for (const variant of phoneOnly ? PHONE_VARIANTS : [...PHONE_VARIANTS, ...TABLET_VARIANTS]) {
    captures.push(await captureVariant(page, screenName, variant));
  }
  await writeContactSheet(screenName, captures.slice(0, PHONE_VARIANTS.length + 1));
  await setColorScheme(page, "light");
  await page.setViewportSize(originalViewport);
}
