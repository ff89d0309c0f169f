import type { Schemas } from "@/lib/api/types";
import { getDocumentPath } from "@/lib/documents/labels";
import { formatTime } from "@/lib/format";
import { t } from "@/lib/i18n";
import { explainProviderError } from "@/lib/tax";

export type Transmission = Schemas["UnsettledTransmission"];

const QUEUE_ERROR_CODES = ["credentials_missing", "credentials_refused", "unavailable"] as const;

export function getTransmissionPath({ document_id, document_type }: Transmission): string {
  return getDocumentPath({ id: document_id, document_type });
}

/** Returns why a transmission has not succeeded, or "" before its first attempt. */
export function describeReason({ status, error_code, error_message }: Transmission): string {
  if (status === "needs_review") return t("reports.transmissions.reasons.needsReview");
  const queueErrorCode = QUEUE_ERROR_CODES.find((code) => code === error_code);
  if (queueErrorCode) return t(`reports.transmissions.reasons.${queueErrorCode}`);
  return explainProviderError(error_code) ?? error_message;
}

export function describeProviderStatus(status: Schemas["ProviderStatus"]): string | undefined {
  if (status === "active") return undefined;
  return t(`reports.transmissions.reasons.${status === "unset" ? "credentials_missing" : "credentials_refused"}`);
}

export function describeNextAttempt(nextAttemptAt: string | null): string {
  return nextAttemptAt && Date.parse(nextAttemptAt) > Date.now()
    ? t("reports.transmissions.nextAttempt", { time: formatTime(nextAttemptAt) })
    : t("reports.transmissions.attemptNow");
}
