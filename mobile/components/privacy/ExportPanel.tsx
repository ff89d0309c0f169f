import { useTranslation } from "react-i18next";

import { Button, type ButtonProps, Notice, ProgressBar, Text, VStack } from "@/components/ui";
import { getErrorMessage } from "@/lib/api/errors";
import { useShareDownload } from "@/lib/api/files";
import {
  type ExportedCompany,
  getArchiveRequest,
  getTaxRecordsRequest,
  isExportUnfinished,
  useLatestExportQuery,
  useStartExport,
} from "@/lib/api/privacy";
import { formatDateTime, formatInteger } from "@/lib/format";

const BYTES_PER_MEGABYTE = 1024 * 1024;

function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${formatInteger(Math.ceil(sizeBytes / 1024))} KB`
    : `${formatInteger(Math.ceil(sizeBytes / BYTES_PER_MEGABYTE))} MB`;
}

/** The progress or the result of the company's latest full export. */
export function ExportStatus({ company }: { company: ExportedCompany }) {
  const { t } = useTranslation();
  const { data: companyExport, error, refetch } = useLatestExportQuery(company);

  if (error) {
    const action = { label: t("common.retry"), onPress: () => refetch() };
    return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
  }
  if (!companyExport) return null;
  if (companyExport.status === "failed") {
    return <Notice tone="danger" title={t("privacy.export.failed")} message={t("privacy.export.failedMessage")} />;
  }
  if (companyExport.status === "completed") {
    const details = {
      createdAt: formatDateTime(companyExport.created_at),
      size: formatFileSize(companyExport.size_bytes),
    };
    return (
      <Notice tone="success" title={t("privacy.export.ready")} message={t("privacy.export.readyMessage", details)} />
    );
  }
  return (
    <Notice icon="hourglass" title={`${t("privacy.export.running")} · ${companyExport.progress_percent}%`}>
      <VStack gap="sm">
        <ProgressBar progress={companyExport.progress_percent / 100} color="info" label={t("privacy.export.running")} />
        <Text>{t("privacy.export.runningMessage")}</Text>
      </VStack>
    </Notice>
  );
}

interface ExportButtonsProps {
  company: ExportedCompany;
  /** The look of the next step's button. */
  variant?: ButtonProps["variant"];
}

export function ExportButtons({ company, variant }: ExportButtonsProps) {
  const { t } = useTranslation();
  const { data: companyExport, isPending } = useLatestExportQuery(company);
  const startExport = useStartExport(company);
  const download = useShareDownload();

  if (companyExport?.status !== "completed") {
    return (
      <Button
        variant={variant}
        icon="archive-outline"
        label={t("privacy.export.start")}
        disabled={isPending || isExportUnfinished(companyExport)}
        onPress={() => startExport.mutateAsync()}
      />
    );
  }
  return (
    <>
      <Button
        variant={variant}
        icon="download-outline"
        label={t("privacy.export.download")}
        onPress={() => download.mutateAsync(getArchiveRequest(company, companyExport.id))}
      />
      <Button
        variant="link"
        size="small"
        label={t("privacy.export.restart")}
        onPress={() => startExport.mutateAsync()}
      />
    </>
  );
}

export function TaxRecordsButton({ company }: { company: ExportedCompany }) {
  const { t } = useTranslation();
  const download = useShareDownload();
  return (
    <Button
      variant="secondary"
      icon="grid-outline"
      label={t("privacy.export.taxRecords")}
      onPress={() => download.mutateAsync(getTaxRecordsRequest(company))}
    />
  );
}
