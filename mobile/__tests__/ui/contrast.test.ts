import { darkColors, lightColors, toneColors, type ColorName } from "@/lib/theme";

const WCAG_AA_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...Object.values(toneColors).flatMap(({ foreground, background }): [ColorName, ColorName][] => [
    [foreground, background],
    [foreground, "surface"],
    [foreground, "background"],
    ["text", background],
  ]),
  ["textOnAccent", "accent"],
  ["textOnSelected", "selected"],
  ["textOnBrandSecondary", "brand"],
  ["textOnBrandSecondary", "brandSurface"],
  ["successOnBrand", "brand"],
  ["dangerOnBrand", "brand"],
];

test.each(Object.entries({ light: lightColors, dark: darkColors }))(
  "%s text meets WCAG AA contrast",
  (_name, colors) => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, fill]) => getContrast(colors[text], colors[fill]) < WCAG_AA_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  },
);
