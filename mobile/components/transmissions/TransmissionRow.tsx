import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge, Row, Text, type BadgeProps } from "@/components/ui";
import { formatDate, joinDetails } from "@/lib/format";
import { getDocumentType } from "@/lib/tax";

import { describeNextAttempt, describeReason, getTransmissionPath, type Transmission } from "./descriptions";

type UnsettledStatus = Exclude<Transmission["status"], "succeeded">;

const BADGES: Record<UnsettledStatus, Omit<BadgeProps, "label">> = {
  failed: { tone: "danger", icon: "alert-circle" },
  needs_review: { tone: "danger", icon: "help-circle" },
  pending: { tone: "warning", icon: "time" },
};

export function getUnsettledStatus({ status }: Transmission): UnsettledStatus {
  return status === "succeeded" ? "pending" : status;
}

export function TransmissionRow({ transmission }: { transmission: Transmission }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { operation, attempt_count: attemptCount } = transmission;
  const status = getUnsettledStatus(transmission);
  const reason = describeReason(transmission);
  const kind =
    operation === "submission"
      ? getDocumentType(transmission.document_type).name
      : t(`reports.transmissions.operations.${operation}`);

  return (
    <Row
      title={joinDetails(transmission.document_label, transmission.counterparty_name)}
      subtitle={joinDetails(kind, formatDate(transmission.issue_date))}
      detail={<Badge label={t(`reports.transmissions.statuses.${status}`)} {...BADGES[status]} />}
      onPress={() => router.push(getTransmissionPath(transmission))}
    >
      {reason ? (
        <Text variant="caption" color={status === "pending" ? "text" : "danger"} numberOfLines={3}>
          {reason}
        </Text>
      ) : null}
      {status === "pending" && (
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            describeNextAttempt(transmission.next_attempt_at),
            attemptCount > 0 && t("reports.transmissions.attemptCount", { count: attemptCount }),
          )}
        </Text>
      )}
    </Row>
  );
}
