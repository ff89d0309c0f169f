import { z } from "zod";

import type { LocalFile } from "@/lib/devices";
import { t } from "@/lib/i18n";

function createImageSchema(message: string) {
  return z.custom<LocalFile | null>().pipe(z.custom<LocalFile>((file) => file !== null, message));
}

export const proofSchema = z.object({
  photo: createImageSchema(t("delivery.proof.photoRequired")),
  signature: createImageSchema(t("delivery.proof.signatureRequired")),
  receiverName: z.string().trim().min(1).max(150),
  recordsLocation: z.boolean(),
});

export const EMPTY_PROOF: z.input<typeof proofSchema> = {
  photo: null,
  signature: null,
  receiverName: "",
  recordsLocation: false,
};

export const refusalSchema = z.object({ reason: z.string().trim().min(1).max(500) });
