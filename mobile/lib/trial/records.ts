import { normalizeSearchText } from "@/lib/format";

import { TrialError, TrialFile } from "./handler";

const DEFAULT_PAGE_SIZE = 50;

/** Returns an ID that is unique within `state`. */
export function createId(state: { lastId: number }): string {
  state.lastId += 1;
  return `00000000-0000-4000-8000-${String(state.lastId).padStart(12, "0")}`;
}

/** Returns the record with `id`, or throws a 404. */
export function getRecord<Item extends { id: string }>(records: readonly Item[], id: string | null | undefined): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (record === undefined) throw new TrialError("not_found", { status: 404 });
  return record;
}

export function removeRecord<Item extends { id: string }>(records: Item[], id: string): void {
  records.splice(records.indexOf(getRecord(records, id)), 1);
}

/** The cursor is the offset of the page's first row. */
export function paginate<Row>(rows: readonly Row[], query: { cursor?: string; page_size?: number } = {}) {
  const start = Number(query.cursor ?? 0);
  const end = start + (query.page_size ?? DEFAULT_PAGE_SIZE);
  return { results: rows.slice(start, end), next: end < rows.length ? String(end) : null };
}

/** Writes CSV for Greek Excel, as the server does. Pass amounts and quantities as numbers, in euros and units. */
export function createCsvFile(header: string[], rows: (string | number | null)[][]): TrialFile {
  function formatCell(cell: string | number | null): string {
    if (typeof cell !== "string") return String(cell ?? "").replace(".", ",");
    const text = /^\s*[=+\-@]/.test(cell) ? `'${cell}` : cell;
    return /[";\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  }
  const lines = [header, ...rows].map((row) => `${row.map(formatCell).join(";")}\r\n`);
  return new TrialFile("text/csv", `\ufeff${lines.join("")}`);
}

/** Returns a copy of `records` in alphabetical order. */
export function sortByName<Item extends { name: string }>(records: readonly Item[]): Item[] {
  return [...records].sort((first, second) =>
    normalizeSearchText(first.name) < normalizeSearchText(second.name) ? -1 : 1,
  );
}

/** Removes the record, or throws the server's 409 if `isInUse`. */
export function removeUnusedRecord<Item extends { id: string }>(records: Item[], id: string, isInUse: boolean): void {
  if (isInUse) throw new TrialError("record_in_use", { status: 409 });
  removeRecord(records, id);
}
