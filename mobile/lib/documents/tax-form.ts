import { z } from "zod";

import { optionalMoneySchema } from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";
import { OTHER_TAX_CODES, type DocumentType, type TaxKind } from "@/lib/tax";

import type { DraftTax } from "./draft";

export const MAX_TAX_COUNT = 20;
// The 20% that a business withholds from a freelancer's fee.
const PROFESSIONAL_FEE_WITHHOLDING_CODE = 3;

/** How a tax gets its amount: from a rate on a base, from an amount per unit, or as typed. */
export function getTaxBasis({ kind, code }: Pick<DraftTax, "kind" | "code">): "rate" | "unit" | "typed" {
  const taxCode = code === null ? undefined : OTHER_TAX_CODES[kind][code];
  if (taxCode?.ratePercent) return "rate";
  return taxCode?.unitAmountCents ? "unit" : "typed";
}

export const taxSchema = z
  .object({
    kind: z.custom<TaxKind>(),
    code: z.number().nullable(),
    base_cents: optionalMoneySchema,
    unit_count: z.string().regex(/^[1-9]\d{0,5}$/),
    amount_cents: optionalMoneySchema,
  })
  .transform((values, context): DraftTax => {
    const basis = getTaxBasis(values);
    if (values.kind !== "deduction" && values.code === null) {
      context.addIssue({ code: "custom", path: ["code"], message: t("validation.required") });
    } else if (basis === "typed" && !values.amount_cents) {
      context.addIssue({ code: "custom", path: ["amount_cents"], message: t("validation.required") });
    }
    return {
      kind: values.kind,
      code: values.code,
      base_cents: basis === "rate" ? values.base_cents : null,
      unit_count: basis === "unit" ? Number(values.unit_count) : 1,
      amount_cents: basis === "typed" ? values.amount_cents : null,
    };
  });

export function createTaxFormValues(tax: DraftTax): z.input<typeof taxSchema> {
  return { ...tax, unit_count: String(tax.unit_count) };
}

export function createTax(kind: TaxKind): DraftTax {
  return { kind, code: null, base_cents: null, unit_count: 1, amount_cents: null };
}

/** The tax that a new row starts from. */
export function proposeTax(rules: DocumentType, currentTaxes: readonly DraftTax[]): DraftTax {
  if (rules.isTaxOnly) return createTax("other");
  const isUsualWithholding = rules.group === "service_invoice" && currentTaxes.length === 0;
  return { ...createTax("withholding"), code: isUsualWithholding ? PROFESSIONAL_FEE_WITHHOLDING_CODE : null };
}
