import { useRouter } from "expo-router";

import { Row } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatTime, joinDetails } from "@/lib/format";
import { t } from "@/lib/i18n";

type AuditEntry = Schemas["AuditEntry"];

/** Names what the action applied to: the changed fields, or the record with its new role or plan. */
function describeSubject({ action, label, details }: AuditEntry): string {
  if (action === "company.updated") {
    return Object.keys(details)
      .map((fieldName) => t(`audit.companyFields.${fieldName}`, { defaultValue: "" }))
      .join(", ");
  }
  return joinDetails(
    label,
    typeof details.role === "string" && t(`common.roles.${details.role}`, { defaultValue: "" }),
    typeof details.plan === "string" && t(`companies.plans.names.${details.plan}`, { defaultValue: "" }),
  );
}

export function AuditEntryRow({ entry }: { entry: AuditEntry }) {
  const router = useRouter();
  const userName = entry.user_name === null ? t("audit.system") : entry.user_name || t("audit.deletedUser");
  const documentId = entry.action.startsWith("document.") ? entry.resource_id : null;
  return (
    <Row
      title={t(`audit.actions.${entry.action}`, { defaultValue: t("audit.otherAction") })}
      subtitle={joinDetails(describeSubject(entry), userName)}
      hint={formatTime(entry.created_at)}
      hasChevron={false}
      onPress={documentId ? () => router.push(`/documents/${documentId}`) : undefined}
    />
  );
}
