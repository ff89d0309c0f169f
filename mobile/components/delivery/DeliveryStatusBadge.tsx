import { useTranslation } from "react-i18next";

import { Badge, type BadgeProps, HStack } from "@/components/ui";
import type { DeliveryStatus } from "@/lib/api/notes";
import type { LocalNote } from "@/lib/delivery/status";

export const STATUS_STYLES = {
  draft: { tone: "neutral", icon: "create" },
  pending: { tone: "warning", icon: "time" },
  in_transit: { tone: "info", icon: "car" },
  delivered: { tone: "success", icon: "checkmark-circle" },
  refused: { tone: "danger", icon: "return-down-back" },
  received: { tone: "success", icon: "download" },
  cancelled: { tone: "neutral", icon: "close-circle" },
} as const satisfies Record<DeliveryStatus, Omit<BadgeProps, "label">>;

export function DeliveryStatusBadge({ note }: { note: LocalNote }) {
  const { t } = useTranslation();
  return (
    <HStack gap="xs" style={{ flexWrap: "wrap" }}>
      <Badge label={t(`delivery.statuses.${note.delivery_status}`)} {...STATUS_STYLES[note.delivery_status]} />
      {note.hasQueuedOutcome && <Badge label={t("delivery.outbox.queued")} tone="warning" icon="cloud-offline" />}
      {note.status === "failed" && <Badge label={t("delivery.list.rejected")} tone="danger" icon="alert-circle" />}
    </HStack>
  );
}
