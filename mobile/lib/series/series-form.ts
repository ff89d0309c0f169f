import { z } from "zod";

import type { Series } from "@/lib/api/series";
import { getTypeOptions } from "@/lib/documents/type-options";
import { t } from "@/lib/i18n";

export const seriesCodeSchema = z
  .string()
  .trim()
  .min(1, { abort: true })
  .max(20)
  .regex(/^[0-9A-Za-zΆΈ-ΊΌΎ-ΡΣ-ώ._/-]+$/, t("series.codeInvalid"));

/** The text of a number field, parsed to a document number. */
export const documentNumberSchema = z
  .string()
  .trim()
  .regex(/^[1-9]\d{0,8}$/, t("series.numberInvalid"))
  .transform(Number);

export const seriesSchema = z.object({
  document_type: z.string().min(1),
  code: seriesCodeSchema,
  starting_number: documentNumberSchema,
  is_default: z.boolean(),
  is_archived: z.boolean(),
});

export function getSeriesValues(series: Series | null): z.input<typeof seriesSchema> {
  if (!series) return { document_type: "", code: "", starting_number: "1", is_default: false, is_archived: false };
  return { ...series, starting_number: String(series.starting_number) };
}

/** Standard series first, by type and with each type's default leading, then those of the registers. */
export function sortSeries(seriesList: readonly Series[]): Series[] {
  const typeCodes = getTypeOptions().map((option) => option.value);
  const getRank = (series: Series) =>
    series.kind === "standard" ? typeCodes.indexOf(series.document_type) : typeCodes.length;
  return [...seriesList].sort(
    (first, second) => getRank(first) - getRank(second) || Number(second.is_default) - Number(first.is_default),
  );
}

export function hasSiblings({ id, document_type }: Series, seriesList: readonly Series[]): boolean {
  return seriesList.some(
    (other) => other.id !== id && other.kind === "standard" && other.document_type === document_type,
  );
}
