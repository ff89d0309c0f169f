import { z } from "zod";

import { t } from "@/lib/i18n";

export const markSchema = z
  .string()
  .trim()
  .regex(/^[1-9]\d{11,17}$/, t("documents.transmission.markInvalid"));

export const resolutionSchema = z.object({ mark: markSchema });
