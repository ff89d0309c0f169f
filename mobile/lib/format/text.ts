const COMBINING_ACUTE_ACCENT = /\u0301/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Greek capitals drop the accent and keep the diaeresis. */
export function toGreekUpperCase(text: string): string {
  return text.normalize("NFD").replace(COMBINING_ACUTE_ACCENT, "").toUpperCase().normalize("NFC");
}

/** Folds case, accents and final sigma. */
export function normalizeSearchText(text: string): string {
  return text.normalize("NFD").replace(COMBINING_MARKS, "").toLowerCase().replaceAll("ς", "σ");
}

/** True when `text` contains every word of `searchText`. */
export function matchesSearchText(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** "Καφέ Ακρόπολη" gives "ΚΑ". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return toGreekUpperCase(words.map((word) => Array.from(word)[0] ?? "").join(""));
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
