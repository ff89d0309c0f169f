import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useCreateDocument, useUpdateDocument, type Document } from "@/lib/api/documents";
import { useIsOnline } from "@/lib/api/online";
import { useDevices } from "@/lib/devices";

import { buildDocumentInput, hasContent, type Draft } from "./draft";
import { useDraftBackup } from "./use-draft-backup";

const AUTOSAVE_DELAY_MS = 800;

export type SaveState = "untouched" | "saving" | "saved" | "failed";

/**
 * Keeps the server's copy of `draft` current. A draft saves itself shortly after each change. A rejected document is
 * already in the books, so it is saved only by `saveDraft`.
 */
export function useDraftSaver(draft: Draft, storedDocument: Document | null) {
  const { createUuid } = useDevices();
  const isOnline = useIsOnline();
  const createDocument = useCreateDocument();
  const updateDocument = useUpdateDocument();
  const [id] = useState(() => storedDocument?.id ?? createUuid());
  const [savedDraft, setSavedDraft] = useState(storedDocument ? draft : null);
  const [failedDraft, setFailedDraft] = useState<Draft | null>(null);
  const sync = useRef({ savedDraft, wasCreateSent: false, lastWrite: Promise.resolve() });

  async function writeDraft(content: Draft) {
    const state = sync.current;
    if (state.savedDraft === content) return;
    const body = buildDocumentInput(content);
    // A repeated create returns the first request's content, so an update must follow it.
    const needsUpdate = state.savedDraft !== null || state.wasCreateSent;
    if (state.savedDraft === null) {
      state.wasCreateSent = true;
      await createDocument.mutateAsync({ ...body, id });
    }
    if (needsUpdate) await updateDocument.mutateAsync({ id, body });
    state.savedDraft = content;
    setSavedDraft(content);
  }

  /** Writes run one at a time, so an older one cannot overwrite a newer one. */
  function saveDraft(): Promise<void> {
    const write = sync.current.lastWrite.then(() => writeDraft(draft));
    sync.current.lastWrite = write.catch(() => setFailedDraft(draft));
    return write;
  }

  /** Resolves to false instead of rejecting. */
  function trySaveDraft(): Promise<boolean> {
    return saveDraft().then(
      () => true,
      () => false,
    );
  }

  const isAutosaved = storedDocument === null || storedDocument.status === "draft";
  const hasUnsavedChanges = savedDraft === null ? hasContent(draft) : savedDraft !== draft;
  const backup = useDraftBackup({
    draft,
    documentId: savedDraft === null ? null : id,
    hasUnsavedChanges,
    canReachServer: isOnline && failedDraft !== draft,
  });
  const autosave = useEffectEvent(trySaveDraft);

  useEffect(() => {
    if (!isAutosaved || !hasUnsavedChanges) return;
    const timeoutId = setTimeout(autosave, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
    // `draft` restarts the delay, and `isOnline` repeats a failed save on reconnection.
  }, [draft, isOnline, isAutosaved, hasUnsavedChanges]);

  function getSaveState(): SaveState {
    if (!isAutosaved) return "untouched";
    if (hasUnsavedChanges) return failedDraft === draft ? "failed" : "saving";
    return savedDraft === null ? "untouched" : "saved";
  }

  return {
    id,
    backup,
    saveDraft,
    trySaveDraft,
    isAutosaved,
    hasUnsavedChanges,
    isStored: savedDraft !== null,
    saveState: getSaveState(),
  };
}
