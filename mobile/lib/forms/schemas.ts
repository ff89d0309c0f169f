import { z } from "zod";

import { MAX_AMOUNT_CENTS, parseQuantity } from "@/lib/format";
import { t } from "@/lib/i18n";

const centsSchema = z.number().int().min(0).max(MAX_AMOUNT_CENTS);

/** A `MoneyField` that may stay empty. */
export const optionalMoneySchema = centsSchema.nullable();

/** A required `MoneyField`: its input is null while the field is empty, and its output is cents. */
export const moneySchema = z.number().nullable().pipe(centsSchema);

export const positiveMoneySchema = z.number().nullable().pipe(centsSchema.positive());

/** A `QuantityField` that may stay empty, as "". */
export const optionalQuantitySchema = z
  .string()
  .refine((text) => text === "" || (parseQuantity(text) !== null && !text.startsWith("-")), {
    error: t("validation.quantity"),
    abort: true,
  });

export const quantitySchema = optionalQuantitySchema.min(1, { abort: true });

export const positiveQuantitySchema = quantitySchema.refine((text) => Number(text) > 0, t("validation.positive"));
