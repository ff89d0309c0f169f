import { z } from "zod";

import type { DocumentSummary } from "@/lib/api/documents";
import { type Draft, type DraftLine } from "@/lib/documents/draft";
import { positiveQuantitySchema } from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";
import {
  DEFAULT_UNIT,
  type DocumentType,
  INTERNAL_TRANSFER_PURPOSE,
  OTHER_EXEMPTION_CODE,
  OTHER_MOVEMENT_PURPOSE,
  OUTSIDE_VAT_CATEGORY,
} from "@/lib/tax";

import { buildShipmentInput, createShipmentSchema, createShipmentValues } from "./shipment-form";

const lineSchema = z.object({
  product_id: z.string().nullable(),
  product_code: z.string(),
  source_line_id: z.string().nullable(),
  description: z.string().trim().min(1).max(300),
  quantity: positiveQuantitySchema,
  unit: z.custom<DraftLine["unit"]>(),
  unit_name: z.string(),
});

export function createNoteSchema(rules: DocumentType) {
  return z
    .object({
      contact_id: z.string().nullable(),
      related_document: z.custom<DocumentSummary | null>(),
      series_id: z.string().nullable(),
      warehouse_id: z.string().nullable(),
      notes: z.string().max(2000),
      lines: z.array(lineSchema).min(1, t("delivery.editor.linesRequired")),
      shipment: createShipmentSchema({ isReceiving: rules.requiresReceivingPurpose }),
    })
    .superRefine((values, context) => {
      const reportMissing = (name: string) =>
        context.addIssue({ code: "custom", path: [name], message: t("validation.required") });
      if (values.contact_id === null && !isContactOptional(rules, values.shipment.movement_purpose)) {
        reportMissing("contact_id");
      }
      if (values.related_document === null && rules.requiresOriginal) {
        reportMissing("related_document");
      }
    });
}

export type NoteValues = z.input<ReturnType<typeof createNoteSchema>>;
export type NoteLine = NoteValues["lines"][number];

/** The company itself is the recipient of an internal transfer, and may be of an "other" movement. */
export function isContactOptional(rules: DocumentType, purpose: number | null): boolean {
  return (
    rules.counterparty === "optional" || purpose === INTERNAL_TRANSFER_PURPOSE || purpose === OTHER_MOVEMENT_PURPOSE
  );
}

export function createNoteLine(line: Partial<NoteLine>): NoteLine {
  return {
    product_id: line.product_id ?? null,
    product_code: line.product_code ?? "",
    source_line_id: line.source_line_id ?? null,
    description: line.description ?? "",
    quantity: line.quantity ?? "1",
    unit: line.unit ?? DEFAULT_UNIT,
    unit_name: line.unit_name ?? "",
  };
}

export function createNoteValues(draft: Draft): NoteValues {
  return {
    contact_id: draft.contact_id,
    related_document: draft.related_document,
    series_id: draft.series_id,
    warehouse_id: draft.warehouse_id,
    notes: draft.notes,
    lines: draft.lines.map(createNoteLine),
    shipment: createShipmentValues(draft.shipment),
  };
}

const NO_AMOUNTS = {
  unit_price_cents: 0,
  discount_cents: 0,
  discount_percent: null,
  vat_category: OUTSIDE_VAT_CATEGORY,
  exemption_code: OTHER_EXEMPTION_CODE,
  classification_category: "",
  e3_code: "",
  net_cents: 0,
  vat_cents: 0,
  link: null,
};

export function applyNoteValues(draft: Draft, { lines, shipment, ...values }: NoteValues): Draft {
  const isTransfer = shipment.movement_purpose === INTERNAL_TRANSFER_PURPOSE;
  return {
    ...draft,
    ...values,
    contact_id: isTransfer ? null : values.contact_id,
    lines: lines.map((line, index) => ({ ...line, ...NO_AMOUNTS, id: String(index) })),
    shipment: buildShipmentInput(shipment),
  };
}

/** Maps a server error's field to an input that is always on screen, or to "" for the message above the form. */
export function getNoteFieldName(requestField: string): string {
  if (requestField === "series_id") {
    return "";
  }
  return requestField.replace(/^(lines\.\d+)\..*/, "$1.quantity");
}
