import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { showToast, type Action } from "@/components/ui";
import { useDuplicateDocument, useRetryDocument, type Document } from "@/lib/api/documents";
import { getDocumentPath } from "@/lib/documents/labels";

import { useDocumentPdfActions } from "./use-document-pdf-actions";
import { useConfirmedCancellation, useConfirmedDraftDeletion } from "./use-document-removal";
import { useLinkAction } from "./use-link-action";

export interface ActionCallbacks {
  onEmail: () => void;
  onChooseRefund?: () => void;
  onDeleted: () => void;
}

/** The actions that invoices and notes share. One that the server does not allow now is false. */
export function useCommonActions(document: Document, { onEmail, onChooseRefund, onDeleted }: ActionCallbacks) {
  const { t } = useTranslation();
  const router = useRouter();
  const createLink = useLinkAction();
  const { sharePdf, printPdf } = useDocumentPdfActions(document);
  const duplicateDocument = useDuplicateDocument();
  const retryDocument = useRetryDocument();
  const confirmAndCancel = useConfirmedCancellation(onChooseRefund);
  const confirmAndDeleteDraft = useConfirmedDraftDeletion();

  const { id, status } = document;
  const isAllowed = (action: Document["actions"][number]) => document.actions.includes(action);

  async function openDuplicate() {
    router.push(`${getDocumentPath(await duplicateDocument.mutateAsync(id))}/edit`);
  }

  async function resubmitDocument() {
    await retryDocument.mutateAsync(id);
    showToast(t("documents.actions.retryStarted"));
  }

  async function deleteDraft() {
    if (await confirmAndDeleteDraft(id)) onDeleted();
  }

  const editLabel = t(status === "failed" ? "documents.actions.fix" : "documents.actions.continueEditing");
  return {
    share: { label: t("common.share"), icon: "share-outline", onPress: sharePdf },
    print: { label: t("common.print"), icon: "print-outline", onPress: printPdf },
    pdf: createLink(t("documents.actions.pdf"), "document-outline", `/documents/${id}/pdf`),
    edit: isAllowed("edit") && createLink(editLabel, "create-outline", `${getDocumentPath(document)}/edit`),
    resubmit: isAllowed("retry") && {
      label: t("documents.actions.resubmit"),
      icon: "refresh",
      onPress: resubmitDocument,
    },
    email: isAllowed("email") &&
      status !== "failed" && { label: t("documents.actions.email"), icon: "mail-outline", onPress: onEmail },
    duplicate: isAllowed("duplicate") && {
      label: t("documents.actions.duplicate"),
      icon: "copy-outline",
      onPress: openDuplicate,
    },
    cancel: isAllowed("cancel") && {
      label: t("documents.actions.cancel"),
      icon: "close-circle-outline",
      isDestructive: true,
      onPress: () => confirmAndCancel(document),
    },
    deleteDraft: isAllowed("delete") && {
      label: t("documents.actions.deleteDraft"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: deleteDraft,
    },
  } satisfies Record<string, Action | false>;
}
