import type { Schemas } from "@/lib/api/types";

export type TablePreview = Schemas["TablePreview"];
export type TableOptions = Pick<Schemas["ImportOptionsRequest"], "mapping" | "header_row_number" | "decimal_mark">;

export const TABLE_MIME_TYPES = [
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  // Android and Windows report CSV files under each of these types.
  "application/vnd.ms-excel",
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
];

export function findColumnKey(mapping: TablePreview["mapping"], sourceIndex: number): string | null {
  return Object.keys(mapping).find((key) => mapping[key] === sourceIndex) ?? null;
}

/** Returns `mapping` with the source column assigned to `columnKey`, or unassigned if it is null. */
export function assignColumn(mapping: TablePreview["mapping"], sourceIndex: number, columnKey: string | null) {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== sourceIndex);
  return Object.fromEntries(columnKey === null ? otherEntries : [...otherEntries, [columnKey, sourceIndex]]);
}

/** Returns a spreadsheet's name of the column at `index`: "A" for 0 and "AA" for 26. */
export function getColumnLetters(index: number): string {
  const letter = String.fromCharCode("A".charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

export function isTableValid(preview: TablePreview): boolean {
  return preview.row_count > 0 && preview.error_count === 0 && preview.missing_column_keys.length === 0;
}
