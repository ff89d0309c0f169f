/** Applies the server's generated rules. It reads only common periods, and corrects no typing errors. */
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";

import type { Schemas } from "@/lib/api/types";
import { RULES } from "@/lib/assistant/vocabulary.generated";
import { addDaysToDate, getPeriod, getToday, toIsoDate, type Period } from "@/lib/format";

import type { TrialState } from "../state";
import { readWords, splitIntoKeys, UNKNOWN_CONCEPT, type Word } from "./words";

type NamedRecord = Schemas["AssistantRecord"];

export interface Question {
  query: string | undefined;
  period: Period | undefined;
  /** Several when the name is ambiguous. */
  records: NamedRecord[];
  concepts: Set<string>;
}

const MIN_STEM_LENGTH = 3;
const PERIOD_CONCEPTS = /^(days_ago|years_ago|month_name|this|previous|week|month|quarter|year)(:|$)/;

function getStem(key: string): string {
  const stem = key.replace(/[aeiou]+[sn]?$/, "");
  return stem.length < MIN_STEM_LENGTH ? key : stem;
}

/** Returns the records that the most words name, and the words that name none. */
function findRecords(state: TrialState, words: Word[], selectedIds: string[]) {
  const records: NamedRecord[] = [
    ...state.contacts.map(({ id, name }) => ({ id, kind: "contact", name, code: "" })),
    ...state.products.map(({ id, name, code }) => ({ id, kind: "product", name, code })),
  ];
  const matches = records
    .filter(({ id }) => selectedIds.length === 0 || selectedIds.includes(id))
    .map((record) => {
      const stems = splitIntoKeys(`${record.name} ${record.code}`).map(getStem);
      return { record, namingWords: words.filter(({ key }) => stems.includes(getStem(key))) };
    })
    .filter(({ namingWords }) => namingWords.some(({ concept }) => concept === UNKNOWN_CONCEPT));
  const bestCount = Math.max(...matches.map(({ namingWords }) => namingWords.length));
  const bestMatches = matches.filter(({ namingWords }) => namingWords.length === bestCount);
  return {
    records: bestMatches.map(({ record }) => record),
    otherWords: words.filter((word) => !bestMatches[0]?.namingWords.includes(word)),
  };
}

function readPeriod(concepts: string[]): Period | undefined {
  const today = getToday();
  const readValue = (name: string) => Number(concepts.find((concept) => concept.startsWith(`${name}:`))?.split(":")[1]);
  const [daysAgo, yearsAgo, month] = [readValue("days_ago"), readValue("years_ago"), readValue("month_name")];
  const offset = concepts.includes("previous") ? -1 : 0;
  const unit = (["month", "quarter", "year"] as const).find((name) => concepts.includes(name));

  if (daysAgo >= 0) return { dateFrom: addDaysToDate(today, -daysAgo), dateTo: addDaysToDate(today, -daysAgo) };
  if (month > 0) {
    const monthOffset = month - Number(today.slice(5, 7));
    return getPeriod("month", monthOffset - 12 * (yearsAgo >= 0 ? yearsAgo : Number(monthOffset > 0)));
  }
  if (yearsAgo >= 0) return getPeriod("year", -yearsAgo);
  if (concepts.includes("week")) {
    const monday = addDaysToDate(toIsoDate(startOfWeek(parseISO(today), { weekStartsOn: 1 })), 7 * offset);
    return { dateFrom: monday, dateTo: addDaysToDate(monday, 6) };
  }
  return unit && getPeriod(unit, offset);
}

/** `query` is undefined when no rule permits every word, so an unread condition is never dropped. */
export function parseQuestion(state: TrialState, text: string, selectedIds: string[] = []): Question {
  const { records, otherWords } = findRecords(state, readWords(text), selectedIds);
  const wordConcepts = otherWords.map(({ concept }) => concept);
  const period = readPeriod(wordConcepts);
  const concepts = new Set(wordConcepts.filter((concept) => !PERIOD_CONCEPTS.test(concept)));
  if (records[0]) concepts.add(records[0].kind);
  if (period) concepts.add(period.dateFrom === getToday() && period.dateTo === getToday() ? "today" : "period");

  const rule = RULES.find(
    ({ requiredGroups, permittedConcepts }) =>
      requiredGroups.every((group) => group.some((concept) => concepts.has(concept))) &&
      [...concepts].every((concept) => permittedConcepts.includes(concept)),
  );
  return { query: rule?.query, period, records, concepts };
}
