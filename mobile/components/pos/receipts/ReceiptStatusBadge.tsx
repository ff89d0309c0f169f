import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";

const APPEARANCES = {
  queued: { tone: "warning", icon: "time" },
  transmitted: { tone: "success", icon: "checkmark-circle" },
  failed: { tone: "danger", icon: "alert-circle" },
  cancelled: { tone: "neutral", icon: "close-circle" },
} as const;

export function ReceiptStatusBadge({ status }: { status: Schemas["DocumentStatus"] }) {
  const { t } = useTranslation();
  if (status === "draft" || status === "issued") return null;
  return <Badge label={t(`pos.status.${status}`)} {...APPEARANCES[status]} />;
}
