import { parseApiError } from "@/lib/api/errors";
import { t } from "@/lib/i18n";

import { getDraftRules, type Draft } from "./draft";

/** Greek messages by the request's field path, such as "lines.0.quantity". The key "" holds those with no field. */
export type FieldErrors = Record<string, string>;

export function collectFieldErrors(error: unknown): FieldErrors {
  const errors: FieldErrors = {};
  for (const { field, message } of parseApiError(error).details) errors[field ?? ""] ??= message;
  return errors;
}

/** The omissions that need no request to detect. The server checks everything else at issue. */
export function findOmissions(draft: Draft): FieldErrors {
  const errors: FieldErrors = {};
  if (draft.contact_id === null && getDraftRules(draft).counterparty !== "optional") {
    errors.contact_id = t("errors.contact_required");
  }
  if (draft.lines.length === 0) errors.lines = t("errors.lines_required");
  return errors;
}

function isUnder(path: string, parentPath: string): boolean {
  return path === parentPath || path.startsWith(`${parentPath}.`);
}

/** Joins the messages of `paths` and of every field under them. */
export function getFieldError(errors: FieldErrors, ...paths: string[]): string | undefined {
  const entries = Object.entries(errors).filter(([path]) => paths.some((parentPath) => isUnder(path, parentPath)));
  return [...new Set(entries.map(([, message]) => message))].join("\n") || undefined;
}

export function omitFieldErrors(errors: FieldErrors, paths: readonly string[]): FieldErrors {
  const entries = Object.entries(errors).filter(([path]) => !paths.some((parentPath) => isUnder(path, parentPath)));
  return Object.fromEntries(entries);
}

export type EditorSection = "header" | "lines" | "options";

const HEADER_FIELDS = ["document_type", "contact_id", "related_document_id", "external_number", "table_number"];
const OPTION_FIELDS = [
  "other_taxes",
  "payment_method",
  "due_date",
  "goods_returned",
  "shipment",
  "notes",
  "series_id",
  "warehouse_id",
];

/** Joins the messages that no row of the editor shows. */
export function getGeneralError(errors: FieldErrors): string | undefined {
  return Object.values(omitFieldErrors(errors, [...HEADER_FIELDS, "lines", ...OPTION_FIELDS])).join("\n") || undefined;
}

export function findFirstErrorSection(errors: FieldErrors): EditorSection {
  if (getGeneralError(errors) ?? getFieldError(errors, ...HEADER_FIELDS)) return "header";
  return getFieldError(errors, "lines") ? "lines" : "options";
}
