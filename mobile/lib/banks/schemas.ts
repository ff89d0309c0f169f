import { z } from "zod";

import { MAX_AMOUNT_CENTS } from "@/lib/format";
import { positiveMoneySchema } from "@/lib/forms/schemas";
import { t } from "@/lib/i18n";

import { compactIban, isValidIban } from "./iban";

export const bankAccountSchema = z.object({
  name: z.string().trim().min(1).max(100),
  iban: z.string().min(1).transform(compactIban).refine(isValidIban, t("errors.invalid_iban")),
  opening_balance_cents: z
    .number()
    .min(-MAX_AMOUNT_CENTS)
    .max(MAX_AMOUNT_CENTS)
    .nullable()
    .transform((cents) => cents ?? 0),
  is_printed: z.boolean(),
});

export const bankMovementSchema = z
  .object({
    is_incoming: z.boolean(),
    amount_cents: positiveMoneySchema,
    date: z.string().min(1),
    description: z.string().trim().min(1).max(500),
  })
  .transform(({ is_incoming, amount_cents, ...values }) => ({
    ...values,
    amount_cents: is_incoming ? amount_cents : -amount_cents,
  }));
