import { useTranslation } from "react-i18next";

import { confirmAction, showToast, type Action } from "@/components/ui";
import { hasErrorCode } from "@/lib/api/errors";

interface RecordActionOptions {
  name: string;
  isArchived: boolean;
  setArchived: (isArchived: boolean) => Promise<unknown>;
  deleteRecord: () => Promise<unknown>;
  onDeleted?: () => void;
}

/** The archive, restore and delete actions of a record. A record in use is offered archiving in place of deletion. */
export function useRecordActions(options: RecordActionOptions): Action[] {
  const { name, isArchived, setArchived, deleteRecord, onDeleted } = options;
  const { t } = useTranslation();

  async function toggleArchived() {
    await setArchived(!isArchived);
    showToast(t(isArchived ? "records.restored" : "records.archived"));
  }

  async function offerArchiving() {
    const title = t("records.inUseTitle");
    if (await confirmAction({ title, message: t("records.inUseMessage"), confirmLabel: t("records.archive") })) {
      await toggleArchived();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t("records.deleteTitle", { name }),
      message: t("records.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteRecord();
    } catch (error) {
      if (isArchived || !hasErrorCode(error, "record_in_use")) throw error;
      return offerArchiving();
    }
    showToast(t("records.deleted"));
    onDeleted?.();
  }

  return [
    {
      label: t(isArchived ? "records.restore" : "records.archive"),
      icon: isArchived ? "arrow-undo-outline" : "archive-outline",
      onPress: toggleArchived,
    },
    { label: t("common.delete"), icon: "trash-outline", isDestructive: true, onPress: confirmDeletion },
  ];
}
