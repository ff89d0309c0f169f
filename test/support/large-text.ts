import type { Page } from "@playwright/test";

/** The font sizes and line heights that scale. The `figure` variant is larger, and does not. */
const PIXEL_SIZES = Array.from({ length: 20 }, (_, index) => index + 11);
const INPUT_FONT_SIZE = 16;
/** Icons and tiles, which are hidden from screen readers, and the tab bar do not grow with the system's text size. */
const FIXED_SIZE_TEXT = "[aria-hidden=true], [aria-hidden=true] *, [role=tablist] *";

/**
 * Enlarges text and nothing else, as a phone's text size setting does. Returns the function that undoes it.
 * react-native-web writes the app's text sizes as inline styles, which the attribute selectors match.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const rules = ["font-size", "line-height"].flatMap((property) =>
    PIXEL_SIZES.map(
      (size) =>
        `[style*="${property}: ${size}px"]:not(${FIXED_SIZE_TEXT}) { ${property}: ${size * scale}px !important }`,
    ),
  );
  const inputRule = `input, textarea { font-size: ${INPUT_FONT_SIZE * scale}px !important }`;
  const styleTag = await page.addStyleTag({ content: [...rules, inputRule].join("\n") });
  return () => styleTag.evaluate((element: Element) => element.remove());
}
