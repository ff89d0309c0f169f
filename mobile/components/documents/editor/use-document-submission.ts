import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast, showToast, useUnsavedChangesGuard } from "@/components/ui";
import { useIssueDocument, useRetryDocument, type Document } from "@/lib/api/documents";
import { isRefusal } from "@/lib/api/errors";
import { useDevices } from "@/lib/devices";
import {
  collectFieldErrors,
  findFirstErrorSection,
  findOmissions,
  type EditorSection,
  type FieldErrors,
} from "@/lib/documents/field-errors";
import { getDocumentLabel } from "@/lib/documents/labels";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { useDraftSaver } from "@/lib/documents/use-draft-saver";

import { useConfirmedDraftDeletion } from "../use-document-removal";

/** The ways in which the editor's content reaches the server: autosave, preview, issue or resubmission, and deletion. */
export function useDocumentSubmission({ draft, rules, setErrors }: DraftEditor, storedDocument: Document | null) {
  const { t } = useTranslation();
  const router = useRouter();
  const { haptics } = useDevices();
  const saver = useDraftSaver(draft, storedDocument);
  const allowLeaving = useUnsavedChangesGuard(
    saver.hasUnsavedChanges,
    saver.isAutosaved ? saver.trySaveDraft : undefined,
    saver.backup.deleteBackup,
  );
  const issueDocument = useIssueDocument();
  const retryDocument = useRetryDocument();
  const confirmAndDeleteDraft = useConfirmedDraftDeletion();
  // A new object for each refusal, so that a repeated one scrolls again.
  const [refusal, setRefusal] = useState<{ section: EditorSection } | null>(null);

  const firstSubmissionKind = rules.isRecorded ? "record" : "issue";
  const kind = storedDocument?.status === "failed" ? "resubmit" : firstSubmissionKind;

  function showRefusal(errors: FieldErrors) {
    haptics.notifyError();
    setErrors(errors);
    setRefusal({ section: findFirstErrorSection(errors) });
  }

  async function submitDocument() {
    const omissions = findOmissions(draft);
    if (Object.keys(omissions).length > 0) return showRefusal(omissions);
    try {
      await saver.saveDraft();
      const document = await (kind === "resubmit" ? retryDocument : issueDocument).mutateAsync(saver.id);
      showToast(t(`documents.editor.submitted.${kind}`, { label: getDocumentLabel(document) }));
      allowLeaving();
      router.dismissTo(`/documents/${document.id}`);
    } catch (error) {
      if (isRefusal(error)) showRefusal(collectFieldErrors(error));
      else showErrorToast(error);
    }
  }

  async function openPreview() {
    await saver.saveDraft();
    router.push(`/documents/${saver.id}/pdf`);
  }

  async function deleteDraft() {
    if (!(await confirmAndDeleteDraft(saver.id))) return;
    saver.backup.deleteBackup();
    allowLeaving();
    router.dismissTo("/documents");
  }

  return {
    label: t(`documents.editor.${kind}`),
    backup: saver.backup,
    saveState: saver.saveState,
    isStoredDraft: saver.isAutosaved && saver.isStored,
    getScrollTrigger: (section: EditorSection) => refusal?.section === section && refusal,
    submitDocument,
    openPreview,
    deleteDraft,
  };
}
