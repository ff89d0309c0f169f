import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useDevices } from "@/lib/devices";
import { useSessionStore } from "@/lib/store/session";
import { getDocumentType } from "@/lib/tax";

import type { Draft } from "./draft";

interface DraftBackupOptions {
  draft: Draft;
  /** Null until the document exists on the server. */
  documentId: string | null;
  hasUnsavedChanges: boolean;
  canReachServer: boolean;
}

export function getDraftBackupDirectory(companyId: string): string {
  return `drafts/${companyId}`;
}

/** The note editor cannot change its type, so each type of note has a file of its own. */
function getNewDraftName({ document_type: typeCode }: Draft): string {
  return getDocumentType(typeCode).hasValues ? "new" : `new-${typeCode}`;
}

/**
 * Keeps changes that cannot reach the server in a file, so they survive a restart or an expired session.
 * `recoveredDraft` is the content that an earlier editor of the same user and document left there.
 */
export function useDraftBackup({ draft, documentId, hasUnsavedChanges, canReachServer }: DraftBackupOptions) {
  const { files } = useDevices();
  // The session is read once, because a write can finish after it has changed.
  const [{ user, company }] = useState(useSessionStore.getState);
  const path = `${getDraftBackupDirectory(company?.id ?? "")}/${user?.id}-${documentId ?? getNewDraftName(draft)}.json`;
  const [initialPath] = useState(path);
  const [isRecoveryAnswered, setIsRecoveryAnswered] = useState(false);
  const backup = useRef({ path: null as string | null, lastOperation: Promise.resolve() });

  const recoveredDraft = useQuery({
    queryKey: ["draft-backup", initialPath],
    queryFn: async () => JSON.parse((await files.readText(initialPath)) ?? "null") as Draft | null,
    staleTime: "static",
    gcTime: 0,
    meta: { isPersisted: false },
  }).data;

  /** Operations run one at a time, so a slow write cannot recreate a deleted file. */
  function enqueueOperation(operation: () => Promise<void>): void {
    backup.current.lastOperation = backup.current.lastOperation
      .then(operation)
      .catch((error: unknown) => console.warn(`Could not update the draft backup ${path}.`, error));
  }

  /** Deletes only a file that this editor wrote or restored. */
  function deleteBackup(): void {
    const ownedPath = backup.current.path;
    backup.current.path = null;
    if (ownedPath !== null) enqueueOperation(() => files.deletePath(ownedPath));
  }

  const updateBackup = useEffectEvent(() => {
    if (!hasUnsavedChanges) return deleteBackup();
    if (canReachServer) return;
    if (backup.current.path !== path) deleteBackup();
    backup.current.path = path;
    enqueueOperation(() => files.writeText(path, JSON.stringify(draft)));
  });
  useEffect(() => updateBackup(), [draft, hasUnsavedChanges, canReachServer]);

  /** The file stays until the restored content is saved. */
  function acceptRecovery(): void {
    backup.current.path ??= initialPath;
    setIsRecoveryAnswered(true);
  }

  function discardRecovery(): void {
    if (backup.current.path !== initialPath) enqueueOperation(() => files.deletePath(initialPath));
    setIsRecoveryAnswered(true);
  }

  return {
    recoveredDraft: isRecoveryAnswered ? null : (recoveredDraft ?? null),
    acceptRecovery,
    discardRecovery,
    deleteBackup,
  };
}

export type DraftBackup = ReturnType<typeof useDraftBackup>;
