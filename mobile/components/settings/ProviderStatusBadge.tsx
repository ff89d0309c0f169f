import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";

export const PROVIDER_STATUS_STYLES = {
  unset: { tone: "warning", icon: "warning" },
  active: { tone: "success", icon: "checkmark-circle" },
  error: { tone: "danger", icon: "alert-circle" },
} as const;

export function ProviderStatusBadge({ status }: { status: Schemas["ProviderStatus"] }) {
  const { t } = useTranslation();
  return <Badge {...PROVIDER_STATUS_STYLES[status]} label={t(`settings.provider.statuses.${status}.badge`)} />;
}
