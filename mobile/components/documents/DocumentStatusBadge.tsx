import { useTranslation } from "react-i18next";

import { Badge, type BadgeProps } from "@/components/ui";
import type { DocumentSummary } from "@/lib/api/documents";

export type DocumentStatus = DocumentSummary["status"];

export const STATUS_STYLES: Record<DocumentStatus, Pick<BadgeProps, "tone" | "icon">> = {
  draft: { tone: "neutral", icon: "create" },
  queued: { tone: "warning", icon: "time" },
  transmitted: { tone: "success", icon: "checkmark-circle" },
  failed: { tone: "danger", icon: "alert-circle" },
  issued: { tone: "info", icon: "document-text" },
  cancelled: { tone: "neutral", icon: "close-circle" },
};

export function DocumentStatusBadge({ status }: { status: DocumentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`documents.status.${status}`)} {...STATUS_STYLES[status]} />;
}
