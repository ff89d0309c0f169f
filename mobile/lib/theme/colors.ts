export const lightColors = {
  background: "#F4F5F7",
  surface: "#FFFFFF",
  border: "#E1E5EA",
  inputBorder: "#8793A0",
  text: "#14212E",
  textSecondary: "#566372",
  brand: "#0E2841",
  /** Inputs and chart bars that are drawn on `brand`. */
  brandSurface: "#23405D",
  textOnBrand: "#FFFFFF",
  textOnBrandSecondary: "#B4C2D0",
  successOnBrand: "#62CF93",
  dangerOnBrand: "#F58F88",
  /** A fill only: its contrast on `surface` is too low for text, which uses `accentText`. */
  accent: "#D9A93F",
  textOnAccent: "#0E2841",
  accentText: "#86610A",
  accentTint: "#FBF4E2",
  /** The fill of a selected chip, segment or checkbox. */
  selected: "#0E2841",
  textOnSelected: "#FFFFFF",
  success: "#17703F",
  successTint: "#E6F4EC",
  warning: "#9A4D00",
  warningTint: "#FDF0E0",
  danger: "#B3261E",
  dangerTint: "#FCEBEA",
  info: "#1B5BA8",
  infoTint: "#E8F0FA",
  neutralTint: "#EDF0F3",
  overlay: "rgba(6, 14, 23, 0.55)",
  /** QR codes, signatures and PDF pages are dark on white in both colour schemes. */
  paper: "#FFFFFF",
  ink: "#000000",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: "#0B1118",
  surface: "#141C26",
  border: "#243040",
  inputBorder: "#66758A",
  text: "#E8ECF0",
  textSecondary: "#9BA8B6",
  brand: "#0F2236",
  accentText: "#E6BD60",
  accentTint: "#2A2413",
  selected: "#E8ECF0",
  textOnSelected: "#0B1118",
  success: "#62CF93",
  successTint: "#12291E",
  warning: "#F3AE5C",
  warningTint: "#2F2212",
  danger: "#F58F88",
  dangerTint: "#331917",
  info: "#86B8F5",
  infoTint: "#14253A",
  neutralTint: "#1E2936",
  overlay: "rgba(0, 0, 0, 0.65)",
};

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger" | "info";

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: "textSecondary", background: "neutralTint" },
  accent: { foreground: "accentText", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  info: { foreground: "info", background: "infoTint" },
};
