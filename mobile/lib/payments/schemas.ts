import { z } from "zod";

import { emailSchema } from "@/lib/forms/account";
import { positiveMoneySchema } from "@/lib/forms/schemas";

export const PAYMENT_METHODS = ["bank", "cash", "card", "iris", "cheque"] as const;

export const paymentSchema = z.object({
  contact_id: z.string().min(1),
  is_incoming: z.boolean(),
  amount_cents: positiveMoneySchema,
  method: z.enum(PAYMENT_METHODS),
  date: z.string().min(1),
  reference: z.string().trim().max(200),
});

export const emailRequestSchema = z.object({ email: emailSchema, message: z.string().trim().max(2000) });
