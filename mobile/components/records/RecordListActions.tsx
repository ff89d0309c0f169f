import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionMenu, Button } from "@/components/ui";
import { useShareDownload } from "@/lib/api/files";
import { useCanWrite } from "@/lib/navigation/access";
import { useRole } from "@/lib/store/session";

interface RecordListActionsProps {
  kind: "contacts" | "products";
  /** An empty list has its own button for adding a record. */
  isListEmpty: boolean;
  /** The route parameters of the form for a new record, such as a search that found nothing. */
  newRecordParams: Record<string, string | undefined>;
}

/** The header actions of the contact and product lists: add, import and export. */
export function RecordListActions({ kind, isListEmpty, newRecordParams }: RecordListActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const role = useRole();
  const shareDownload = useShareDownload();
  if (role === "cashier" || isListEmpty) return null;

  return (
    <>
      {canWrite && (
        <Button
          size="small"
          icon="add"
          label={t(`${kind}.newShort`)}
          accessibilityLabel={t(`${kind}.new`)}
          onPress={() => router.push({ pathname: `/${kind}/new`, params: newRecordParams })}
        />
      )}
      <ActionMenu
        title={t(`${kind}.title`)}
        actions={[
          canWrite && {
            label: t("records.import"),
            icon: "cloud-upload-outline",
            onPress: () => router.push(`/imports/${kind}`),
          },
          {
            label: t("common.exportCsv"),
            icon: "download-outline",
            onPress: () => shareDownload.mutateAsync({ url: `/${kind}/export`, name: t(`${kind}.exportFileName`) }),
          },
        ]}
      />
    </>
  );
}
