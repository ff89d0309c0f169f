import { z } from "zod";

import { t } from "@/lib/i18n";

export const SIGN_IN_CODE_LENGTH = 6;

export const EMAIL_INPUT_PROPS = { keyboardType: "email-address", autoCapitalize: "none", autoCorrect: false } as const;

export const emailSchema = z.string().trim().toLowerCase().min(1, { abort: true }).max(254).pipe(z.email());

export const signInSchema = z.object({ email: emailSchema });

export const profileSchema = z.object({ display_name: z.string().trim().max(100) });

export function createDeletionSchema(accountEmail: string) {
  return z.object({
    confirmation: z
      .string()
      .trim()
      .toLowerCase()
      .refine((text) => text === accountEmail, t("errors.confirmation_mismatch")),
  });
}
