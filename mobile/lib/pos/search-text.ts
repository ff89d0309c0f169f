/** The counterpart of `normalize_search_text` in `server/tefteri/core/search.py`, which gives each `search_text`. */
const GREEK_HOMOGLYPHS = "ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ";
const LATIN_HOMOGLYPHS = "ABEZHIKMNOPTYX";
const IGNORED_CHARACTERS = /[\u0300-\u036f'\u2019./-]/g;

/** Capitals with no accents or code punctuation. A Greek letter that looks like a Latin one becomes that one. */
export function toServerSearchText(text: string): string {
  return text
    .normalize("NFD")
    .replace(IGNORED_CHARACTERS, "")
    .toUpperCase()
    .replace(/[Α-Ω]/g, (letter) => LATIN_HOMOGLYPHS[GREEK_HOMOGLYPHS.indexOf(letter)] ?? letter);
}
