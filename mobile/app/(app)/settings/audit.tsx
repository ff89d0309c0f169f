import { useTranslation } from "react-i18next";

import { AuditEntryRow } from "@/components/settings/AuditEntryRow";
import { EmptyState, QueryList, Screen } from "@/components/ui";
import { useAuditEntriesQuery } from "@/lib/api/companies";
import { formatDayHeading, toAthensDate } from "@/lib/format";

export default function AuditLogScreen() {
  const { t } = useTranslation();
  const entriesQuery = useAuditEntriesQuery();
  return (
    <Screen title={t("settings.screens.audit")} isScrollable={false}>
      <QueryList
        query={entriesQuery}
        getSectionTitle={(entry) => formatDayHeading(toAthensDate(entry.created_at))}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        emptyState={<EmptyState icon="time-outline" title={t("audit.emptyTitle")} message={t("audit.emptyMessage")} />}
      />
    </Screen>
  );
}
