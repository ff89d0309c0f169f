import { useTranslation } from "react-i18next";

import { confirmAction, showToast } from "@/components/ui";
import { useCancelDocument, useDeleteDraft, type Document } from "@/lib/api/documents";
import { getDocumentLabel } from "@/lib/documents/labels";
import type { PaymentMethod } from "@/lib/tax";

/** Returns a function that asks, deletes the draft, and resolves to whether it did. */
export function useConfirmedDraftDeletion() {
  const { t } = useTranslation();
  const deleteDraft = useDeleteDraft();

  return async function confirmAndDeleteDraft(id: string): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t("documents.deleteDraft.title"),
      message: t("documents.deleteDraft.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await deleteDraft.mutateAsync(id);
    showToast(t("documents.deleteDraft.done"));
    return true;
  };
}

/** Returns a function that cancels a document without asking. `refundMethod` settles a cancellation by credit. */
export function useCancellation() {
  const { t } = useTranslation();
  const cancelDocument = useCancelDocument();

  return async function requestCancellation(id: string, refundMethod?: PaymentMethod): Promise<void> {
    const { status } = await cancelDocument.mutateAsync({ id, refundMethod });
    showToast(t(status === "cancelled" ? "documents.cancellation.done" : "documents.cancellation.requested"));
  };
}

/** A credit of an unpaid document only reduces its open amount. */
function isRefundable({ cancellation_method: method, contact_id: contactId, settlement }: Document): boolean {
  return method === "credit" && (contactId === null || settlement?.status === "paid");
}

/**
 * Returns a function that explains how the document will be cancelled, asks, and cancels it.
 * For a document that can be refunded it calls `onChooseRefund`, if given, in place of cancelling.
 */
export function useConfirmedCancellation(onChooseRefund?: () => void) {
  const { t } = useTranslation();
  const requestCancellation = useCancellation();

  return async function confirmAndCancel(document: Document): Promise<void> {
    const method = document.cancellation_method ?? "void";
    const isConfirmed = await confirmAction({
      title: t("documents.cancellation.title", { label: getDocumentLabel(document) }),
      message: t(`documents.cancellation.${method}Message`),
      confirmLabel: t(method === "credit" ? "documents.cancellation.issueCredit" : "documents.actions.cancel"),
      cancelLabel: t("documents.cancellation.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (onChooseRefund && isRefundable(document)) onChooseRefund();
    else await requestCancellation(document.id);
  };
}
