import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { showToast, type Action } from "@/components/ui";
import { useDuplicateDocument, useRetryDocument, type Document } from "@/lib/api/documents";
import { resolveDocumentType } from "@/lib/tax";

import { useDocumentPdfActions } from "../use-document-pdf-actions";
import { useConfirmedCancellation, useConfirmedDraftDeletion } from "../use-document-removal";
import { useLinkAction } from "../use-link-action";

const MAX_TILE_COUNT = 4;

interface Callbacks {
  onEmail: () => void;
  onChooseRefund: () => void;
  onDeleted: () => void;
}

/** Sorts what the server allows into the footer's action, the shortcut tiles and the menu. */
export function useDocumentActions(document: Document, { onEmail, onChooseRefund, onDeleted }: Callbacks) {
  const { t } = useTranslation();
  const router = useRouter();
  const createLink = useLinkAction();
  const { sharePdf, printPdf } = useDocumentPdfActions(document);
  const duplicateDocument = useDuplicateDocument();
  const retryDocument = useRetryDocument();
  const confirmAndCancel = useConfirmedCancellation(onChooseRefund);
  const confirmAndDeleteDraft = useConfirmedDraftDeletion();

  const { id, status, contact_id: contactId } = document;
  const rules = resolveDocumentType(document.document_type, {
    isSelfBilled: document.is_self_billing,
    originalCode: document.original_type,
  });
  const isAllowed = (action: Document["actions"][number]) => document.actions.includes(action);

  async function openDuplicate() {
    const draft = await duplicateDocument.mutateAsync(id);
    router.push(`/documents/${draft.id}/edit`);
  }

  async function resubmitDocument() {
    await retryDocument.mutateAsync(id);
    showToast(t("documents.actions.retryStarted"));
  }

  async function deleteDraft() {
    if (await confirmAndDeleteDraft(id)) onDeleted();
  }

  const shareAction: Action = { label: t("common.share"), icon: "share-outline", onPress: sharePdf };
  const editLabel = t(status === "failed" ? "documents.actions.fix" : "documents.actions.continueEditing");
  const primaryAction = isAllowed("edit")
    ? createLink(editLabel, "create-outline", `/documents/${id}/edit`)
    : shareAction;

  const paymentLabel = t(rules.balanceSign > 0 ? "documents.actions.collect" : "documents.actions.pay");
  const shortcuts = [
    createLink(t("documents.actions.pdf"), "document-outline", `/documents/${id}/pdf`),
    isAllowed("record_payment") &&
      createLink(paymentLabel, "cash-outline", `/payments/new?contactId=${contactId}&documentId=${id}`),
    isAllowed("credit") && createLink(t("documents.actions.credit"), "return-up-back", `/documents/${id}/credit`),
    isAllowed("duplicate") && { label: t("documents.actions.duplicate"), icon: "copy-outline", onPress: openDuplicate },
    isAllowed("convert") &&
      createLink(t("documents.actions.convert"), "git-branch-outline", `/documents/${id}/convert`),
    { label: t("common.print"), icon: "print-outline", onPress: printPdf },
  ].filter((action): action is Action => action !== false);
  // A draft or a rejected document is not ready to hand over, so its screen leads only to the editor.
  const tileCount = status === "draft" || status === "failed" ? 0 : MAX_TILE_COUNT;

  const supplementPath = `/documents/new?type=${document.supplementary_type}&originalId=${id}`;
  const menuActions: (Action | false)[] = [
    isAllowed("retry") && { label: t("documents.actions.resubmit"), icon: "refresh", onPress: resubmitDocument },
    isAllowed("email") &&
      status !== "failed" && { label: t("documents.actions.email"), icon: "mail-outline", onPress: onEmail },
    ...shortcuts.slice(tileCount),
    primaryAction !== shareAction && shareAction,
    isAllowed("supplement") && createLink(t("documents.actions.supplement"), "add-circle-outline", supplementPath),
    isAllowed("cancel") && {
      label: t("documents.actions.cancel"),
      icon: "close-circle-outline",
      isDestructive: true,
      onPress: () => confirmAndCancel(document),
    },
    isAllowed("delete") && {
      label: t("documents.actions.deleteDraft"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: deleteDraft,
    },
  ];

  return { primaryAction, tileActions: shortcuts.slice(0, tileCount), menuActions };
}
