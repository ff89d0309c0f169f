import { z } from "zod";

import { t } from "@/lib/i18n";

export const markSchema = z
  .string()
  .trim()
  .regex(/^\d{1,19}$/, t("documents.transmission.markInvalid"));

export const resolutionSchema = z.object({ mark: markSchema });
