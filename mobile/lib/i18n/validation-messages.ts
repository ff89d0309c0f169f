import { t } from "i18next";
import type { z } from "zod";

/** The Greek message of a zod issue whose schema gives none. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === "") return t("validation.required");
  if (issue.code === "invalid_format" && issue.format === "email") return t("validation.email");
  if (issue.code === "too_big") {
    return issue.origin === "string"
      ? t("validation.maxLength", { maximum: String(issue.maximum) })
      : t("validation.tooLarge");
  }
  if (issue.code === "too_small") {
    if (issue.origin === "string") return t("validation.minLength", { minimum: String(issue.minimum) });
    return issue.minimum === 0 && !issue.inclusive ? t("validation.positive") : t("validation.tooSmall");
  }
  return t("validation.invalid");
}
