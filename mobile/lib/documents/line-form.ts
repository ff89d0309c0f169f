import { z } from "zod";

import { MAX_AMOUNT_CENTS } from "@/lib/format";
import { moneySchema, optionalMoneySchema, positiveQuantitySchema } from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";
import { OTHER_UNIT, type DocumentType } from "@/lib/tax";

import type { DraftLine } from "./draft";
import { needsExemptionCode, recalculateLine } from "./lines";

const percentSchema = z
  .string()
  .refine((text) => /^(\d{1,2}(\.\d{1,2})?|100|)$/.test(text), { error: t("documents.line.discountInvalid") });

const pricingSchema = z.object({
  quantity: positiveQuantitySchema,
  unit_price_cents: moneySchema,
  discount_kind: z.enum(["percent", "amount"]),
  discount_percent: percentSchema,
  discount_cents: optionalMoneySchema,
  vat_category: z.number(),
});

const fieldsSchema = pricingSchema.extend({
  description: z.string().trim().min(1).max(300),
  unit: z.custom<DraftLine["unit"]>(),
  unit_name: z.string().trim().max(30),
  exemption_code: z.number().nullable(),
  classification_category: z.string(),
  e3_code: z.string(),
});

export type LineFormValues = z.input<typeof fieldsSchema>;

export function createLineFormValues(line: DraftLine, rules: DocumentType): LineFormValues {
  const hasAmountDiscount = line.discount_percent === null && line.discount_cents > 0;
  const isUnpriced = line.unit_price_cents === 0 && !rules.isTaxOnly;
  return {
    ...line,
    unit_price_cents: isUnpriced ? null : line.unit_price_cents,
    discount_kind: hasAmountDiscount ? "amount" : "percent",
    discount_percent: line.discount_percent === null ? "" : String(Number(line.discount_percent)),
    discount_cents: hasAmountDiscount ? line.discount_cents : null,
  };
}

function applyPricing(line: DraftLine, pricing: z.output<typeof pricingSchema>, rules: DocumentType): DraftLine {
  const { discount_kind, discount_percent, discount_cents, ...fields } = pricing;
  const discount =
    discount_kind === "percent"
      ? { discount_percent: discount_percent || null, discount_cents: 0 }
      : { discount_percent: null, discount_cents: discount_cents ?? 0 };
  return recalculateLine({ ...line, ...fields, ...discount }, rules);
}

/** Returns `line` with the amounts of the values typed so far, or null while one of them is invalid. */
export function previewLine(line: DraftLine, values: unknown, rules: DocumentType): DraftLine | null {
  const pricing = pricingSchema.safeParse(values).data;
  const pricedLine = pricing && applyPricing(line, pricing, rules);
  return pricedLine && Math.abs(pricedLine.net_cents) <= MAX_AMOUNT_CENTS ? pricedLine : null;
}

/** The schema's output is `line` with the form's values and recalculated amounts. */
export function createLineSchema(line: DraftLine, rules: DocumentType) {
  return fieldsSchema.transform((values, context) => {
    const addIssue = (field: keyof LineFormValues, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    const editedLine = applyPricing(line, values, rules);
    const isExempt = needsExemptionCode(values.vat_category);

    if (isExempt && values.exemption_code === null) addIssue("exemption_code", t("documents.line.exemptionRequired"));
    if (editedLine.net_cents < 0) addIssue("discount_cents", t("documents.line.discountTooLarge"));
    if (editedLine.net_cents + editedLine.vat_cents > MAX_AMOUNT_CENTS) {
      addIssue("unit_price_cents", t("documents.line.amountTooLarge", { limit: MAX_AMOUNT_CENTS }));
    }
    return {
      ...editedLine,
      exemption_code: isExempt ? values.exemption_code : null,
      unit_name: values.unit === OTHER_UNIT ? values.unit_name : "",
    };
  });
}
