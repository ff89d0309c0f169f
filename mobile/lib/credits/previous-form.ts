import { z } from "zod";

import type { Option } from "@/components/ui";
import { markSchema } from "@/lib/documents/schemas";
import { documentNumberSchema, seriesCodeSchema } from "@/lib/series/series-form";
import { DOCUMENT_TYPES } from "@/lib/tax";

export const previousDocumentSchema = z.object({
  series_code: z.literal("").or(seriesCodeSchema),
  number: documentNumberSchema,
  issue_date: z.string().min(1),
  mark: markSchema,
});

export type PreviousDocumentValues = z.input<typeof previousDocumentSchema>;
export type PreviousDocumentOutput = z.output<typeof previousDocumentSchema>;

export const PREVIOUS_DOCUMENT_VALUES: PreviousDocumentValues = {
  series_code: "",
  number: "",
  issue_date: "",
  mark: "",
};

/** The transmitted types that stand alone and can be credited. */
export const PREVIOUS_TYPE_OPTIONS: Option<string>[] = Object.values(DOCUMENT_TYPES)
  .filter((type) => type.isTransmitted && type.creditType && !type.requiresOriginal)
  .map(({ code, name }) => ({ value: code, code, label: name }));
