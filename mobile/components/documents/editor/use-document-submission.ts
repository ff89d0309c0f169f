import { useRouter } from "expo-router";
import { useState } from "react";

import { showErrorToast } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { isRefusal } from "@/lib/api/errors";
import { useDevices } from "@/lib/devices";
import {
  collectFieldErrors,
  findFirstErrorSection,
  findOmissions,
  type EditorSection,
  type FieldErrors,
} from "@/lib/documents/field-errors";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";

import { useConfirmedDraftDeletion } from "../use-document-removal";
import { useDraftSubmission } from "./use-draft-submission";

/** Adds to `useDraftSubmission` the errors at their rows, the preview and deletion. */
export function useDocumentSubmission({ draft, setErrors }: DraftEditor, storedDocument: Document | null) {
  const router = useRouter();
  const { haptics } = useDevices();
  const { saver, allowLeaving, submitDraft, submitLabel, saveStatusProps } = useDraftSubmission(draft, storedDocument);
  const confirmAndDeleteDraft = useConfirmedDraftDeletion();
  // A new object for each refusal, so that a repeated one scrolls again.
  const [refusal, setRefusal] = useState<{ section: EditorSection } | null>(null);

  function showRefusal(errors: FieldErrors) {
    haptics.notifyError();
    setErrors(errors);
    setRefusal({ section: findFirstErrorSection(errors) });
  }

  async function submitDocument() {
    const omissions = findOmissions(draft);
    if (Object.keys(omissions).length > 0) return showRefusal(omissions);
    try {
      await submitDraft();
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
    label: submitLabel,
    backup: saver.backup,
    saveStatusProps,
    isStoredDraft: saver.isAutosaved && saver.isStored,
    getScrollTrigger: (section: EditorSection) => refusal?.section === section && refusal,
    submitDocument,
    openPreview,
    deleteDraft,
  };
}
