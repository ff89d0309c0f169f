import { useTranslation } from "react-i18next";

import { Card, KeyValueRow } from "@/components/ui";
import type { ImportJob } from "@/lib/api/imports";
import { formatInteger } from "@/lib/format";

type Counts = Pick<ImportJob, "created_count" | "updated_count" | "unchanged_count">;

export function ImportCounts({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  return (
    <Card>
      <KeyValueRow label={t("imports.counts.created")} value={formatInteger(counts.created_count)} />
      <KeyValueRow label={t("imports.counts.updated")} value={formatInteger(counts.updated_count)} />
      <KeyValueRow label={t("imports.counts.unchanged")} value={formatInteger(counts.unchanged_count)} />
    </Card>
  );
}
