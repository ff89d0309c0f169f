import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { showToast, useUnsavedChangesGuard } from "@/components/ui";
import { useIssueDocument, useRetryDocument, type Document } from "@/lib/api/documents";
import { getDraftRules, type Draft } from "@/lib/documents/draft";
import { getDocumentLabel, getDocumentPath } from "@/lib/documents/labels";
import { useDraftSaver } from "@/lib/documents/use-draft-saver";

/** What the document and note editors share: autosave, the guard against leaving, and issue or resubmission. */
export function useDraftSubmission(draft: Draft, storedDocument: Document | null) {
  const { t } = useTranslation();
  const router = useRouter();
  const saver = useDraftSaver(draft, storedDocument);
  const allowLeaving = useUnsavedChangesGuard(
    saver.hasUnsavedChanges,
    saver.isAutosaved ? saver.trySaveDraft : undefined,
    saver.backup.deleteBackup,
  );
  const issueDocument = useIssueDocument();
  const retryDocument = useRetryDocument();

  const { saveState } = saver;
  const firstSubmissionKind = getDraftRules(draft).isRecorded ? "record" : "issue";
  const kind = storedDocument?.status === "failed" ? "resubmit" : firstSubmissionKind;

  /** Opens the submitted document, or rejects with the server's error. */
  async function submitDraft() {
    await saver.saveDraft();
    const document = await (kind === "resubmit" ? retryDocument : issueDocument).mutateAsync(saver.id);
    showToast(t(`documents.editor.submitted.${kind}`, { label: getDocumentLabel(document) }));
    allowLeaving();
    router.dismissTo(getDocumentPath(document));
  }

  return {
    saver,
    allowLeaving,
    submitDraft,
    submitLabel: t(`documents.editor.${kind}`),
    saveStatusProps: {
      subtitle: saveState === "untouched" ? undefined : t(`documents.editor.saveStates.${saveState}`),
      subtitleColor: saveState === "failed" ? "dangerOnBrand" : undefined,
    } as const,
  };
}
