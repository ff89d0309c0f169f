import type { Schemas } from "@/lib/api/types";
import { matchesSearchText } from "@/lib/format";

export type TablePreview = Schemas["TablePreview"];
export type SourceColumn = TablePreview["source_columns"][number];
export type TableOptions = Pick<Schemas["ImportOptionsRequest"], "mapping" | "header_row_number" | "decimal_mark">;

export const PRICE_KEYS = ["retail_price_cents", "wholesale_price_cents"] as const;
const PRICE_WORDS = ["τιμή", "price"];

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

/** Returns a text that is equal for files with the same header in the same row. */
export function getHeaderKey(preview: TablePreview): string {
  const headers = preview.source_columns.map(({ index, header }) => [index, header]);
  return JSON.stringify([preview.header_row_number, headers]);
}

export function getUnmappedColumns(preview: TablePreview): SourceColumn[] {
  return preview.source_columns.filter(({ index }) => findColumnKey(preview.mapping, index) === null);
}

/** Returns the column of a product file whose header names a price without saying whether it includes VAT. */
export function findUnmappedPriceColumn(preview: TablePreview): SourceColumn | undefined {
  if (PRICE_KEYS.some((key) => key in preview.mapping)) return undefined;
  return getUnmappedColumns(preview).find(({ header }) => PRICE_WORDS.some((word) => matchesSearchText(header, word)));
}

export function isTableValid(preview: TablePreview): boolean {
  return preview.row_count > 0 && preview.error_count === 0 && preview.missing_column_keys.length === 0;
}
