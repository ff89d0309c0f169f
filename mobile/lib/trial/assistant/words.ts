import { CONCEPTS, ENDINGS, GREEK_TO_LATIN, PHONETIC_REPLACEMENTS } from "@/lib/assistant/vocabulary.generated";
import { normalizeSearchText } from "@/lib/format";

export interface Word {
  /** The same for the Greek and the Greeklish spellings. */
  key: string;
  /** A label of the generated vocabulary, such as "sales" or "month_name:3". */
  concept: string;
}

type Vocabulary = Record<"bySpelling" | "byKey", Map<string | undefined, string>>;

export const UNKNOWN_CONCEPT = "unknown";
const MAX_PHRASE_LENGTH = 3;

const replacements = PHONETIC_REPLACEMENTS.map(([pattern, text]) => [new RegExp(pattern, "g"), text] as const);
let vocabulary: Vocabulary | undefined;

function toPhoneticText(text: string): string {
  const latinText = text.replace(/[α-ω]/g, (letter) => GREEK_TO_LATIN[letter] ?? letter);
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), latinText);
}

function splitIntoSpellings(text: string): string[] {
  return normalizeSearchText(text.replaceAll(".", "")).match(/[a-zα-ω0-9]+/g) ?? [];
}

function toKeys(spellings: string[]): string[] {
  return toPhoneticText(spellings.join("\n")).split("\n");
}

export function splitIntoKeys(text: string): string[] {
  return toKeys(splitIntoSpellings(text));
}

/** An entry that ends in `*` is a stem that takes any ending. A whole word wins over a stem's form. */
function buildVocabulary(): Vocabulary {
  const entries = Object.entries(CONCEPTS).flatMap(([concept, texts]) => texts.map((text) => ({ concept, text })));
  const stemForms = entries
    .filter(({ text }) => text.endsWith("*"))
    .flatMap(({ concept, text }) => ENDINGS.map((ending) => ({ concept, text: text.replace(/\*$/, ending) })));
  const forms = [...stemForms, ...entries.reverse()];
  const spellings = forms.map(({ text }) => normalizeSearchText(text));
  const indexConcepts = (texts: string[]) => new Map(forms.map(({ concept }, index) => [texts[index], concept]));
  return { bySpelling: indexConcepts(spellings), byKey: indexConcepts(toKeys(spellings)) };
}

/** Labels each word or phrase with its concept. The spelling is tried first, because «είδη» and «ήδη» sound alike. */
export function readWords(question: string): Word[] {
  const { bySpelling, byKey } = (vocabulary ??= buildVocabulary());
  const readPhrase = (spellings: string[]): Word => {
    const key = toKeys(spellings).join(" ");
    return { key, concept: bySpelling.get(spellings.join(" ")) ?? byKey.get(key) ?? UNKNOWN_CONCEPT };
  };

  const spellings = splitIntoSpellings(question);
  const words: Word[] = [];
  while (spellings.length > 0) {
    let length = MAX_PHRASE_LENGTH;
    while (length > 1 && readPhrase(spellings.slice(0, length)).concept === UNKNOWN_CONCEPT) length -= 1;
    words.push(readPhrase(spellings.splice(0, length)));
  }
  return words;
}
