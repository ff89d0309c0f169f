import { CONCEPTS, ENDINGS, GREEK_TO_LATIN, PHONETIC_REPLACEMENTS } from "@/lib/assistant/vocabulary.generated";
import { normalizeSearchText } from "@/lib/format";

export interface Word {
  /** The same for the Greek and the Greeklish spellings. */
  key: string;
  /** A label of the generated vocabulary, such as "sales" or "month_name:3". */
  concept: string;
}

export const UNKNOWN_CONCEPT = "unknown";
const MAX_PHRASE_LENGTH = 3;

const replacements = PHONETIC_REPLACEMENTS.map(([pattern, text]) => [new RegExp(pattern, "g"), text] as const);
let conceptsByKey: Map<string, string> | undefined;

function toPhoneticText(text: string): string {
  const latinText = normalizeSearchText(text).replace(/[α-ω]/g, (letter) => GREEK_TO_LATIN[letter] ?? letter);
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), latinText);
}

export function splitIntoKeys(text: string): string[] {
  return toPhoneticText(text.replaceAll(".", "")).match(/[a-z0-9]+/g) ?? [];
}

/** An entry that ends in `*` is a stem that takes any ending. A whole word wins over a stem's form. */
function buildVocabulary(): Map<string, string> {
  const entries = Object.entries(CONCEPTS).flatMap(([concept, texts]) => texts.map((text) => ({ concept, text })));
  const stemForms = entries
    .filter(({ text }) => text.endsWith("*"))
    .flatMap(({ concept, text }) => ENDINGS.map((ending) => ({ concept, text: text.replace(/\*$/, ending) })));
  const forms = [...stemForms, ...entries.reverse()];
  const keys = toPhoneticText(forms.map(({ text }) => text).join("\n")).split("\n");
  return new Map(forms.map(({ concept }, index) => [keys[index] ?? "", concept]));
}

/** Labels each word, or each phrase of the vocabulary, with its concept. */
export function readWords(question: string): Word[] {
  conceptsByKey ??= buildVocabulary();
  const keys = splitIntoKeys(question);
  const words: Word[] = [];
  while (keys.length > 0) {
    let length = Math.min(MAX_PHRASE_LENGTH, keys.length);
    while (length > 1 && !conceptsByKey.has(keys.slice(0, length).join(" "))) length -= 1;
    const key = keys.splice(0, length).join(" ");
    words.push({ key, concept: conceptsByKey.get(key) ?? UNKNOWN_CONCEPT });
  }
  return words;
}
