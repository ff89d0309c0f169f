import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button, Card, EmptyState, KeyValueRow, ProgressBar, QueryView, Screen, VStack } from "@/components/ui";
import { translateErrorCode } from "@/lib/api/errors";
import { useImportJobQuery, type ImportJob, type ImportKind } from "@/lib/api/imports";
import { formatPercent } from "@/lib/format";

import { ImportCounts } from "./ImportCounts";

interface ImportResultScreenProps {
  kind: ImportKind;
  jobId: string;
  onBackToPreview: () => void;
  onRestart: () => void;
}

function JobState({ job, onRestart }: { job: ImportJob; onRestart: () => void }) {
  const { t } = useTranslation();
  if (job.status === "failed") {
    const message = translateErrorCode(job.error_code, job.error_params);
    return <EmptyState icon="alert-circle-outline" tone="danger" title={t("imports.failed")} message={message} />;
  }
  if (job.status === "succeeded") {
    return (
      <VStack>
        <EmptyState icon="checkmark-circle-outline" tone="success" title={t("imports.succeeded")} />
        <ImportCounts counts={job} />
        <Button variant="secondary" icon="folder-open-outline" label={t("imports.restart")} onPress={onRestart} />
      </VStack>
    );
  }
  return (
    <VStack>
      <EmptyState icon="sync-outline" title={t("imports.progress.title")} message={t("imports.progress.message")} />
      <Card>
        <KeyValueRow label={t("imports.progress.label")} value={formatPercent(job.progress_percent)} />
        <ProgressBar label={t("imports.progress.label")} progress={job.progress_percent / 100} />
      </Card>
    </VStack>
  );
}

export function ImportResultScreen({ kind, jobId, onBackToPreview, onRestart }: ImportResultScreenProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const jobQuery = useImportJobQuery(jobId);

  function renderFooter() {
    switch (jobQuery.data?.status) {
      case "succeeded":
        return <Button label={t(`imports.${kind}.open`)} onPress={() => router.dismissTo(`/${kind}`)} />;
      case "failed":
        return <Button label={t("imports.backToPreview")} onPress={onBackToPreview} />;
      default:
        return null;
    }
  }

  return (
    <Screen title={t(`imports.${kind}.title`)} footer={renderFooter()}>
      <QueryView query={jobQuery}>{(job) => <JobState job={job} onRestart={onRestart} />}</QueryView>
    </Screen>
  );
}
