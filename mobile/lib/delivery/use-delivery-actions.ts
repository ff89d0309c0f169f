import { useRouter } from "expo-router";

import type { NoteSummary } from "@/lib/api/notes";
import { type LocalFile, useDevices } from "@/lib/devices";
import { addOutboxItem, removeOutboxItem } from "@/lib/offline/outbox";
import { useFlushOutbox } from "@/lib/offline/use-outbox-sync";
import { useSessionStore } from "@/lib/store/session";

import { DELIVERY_OUTBOX_KIND, type DeliveryAction, type DeliveryPayload, getProofPaths } from "./outbox";

interface Proof {
  photo: LocalFile;
  signature: LocalFile;
  receiverName: string;
  recordsLocation: boolean;
}

/** Each action resolves once it is stored on the device, and is sent in the background. */
export function useDeliveryActions() {
  const { createUuid, files, location } = useDevices();
  const router = useRouter();
  const flushOutbox = useFlushOutbox();

  async function queueAction(note: NoteSummary, action: DeliveryAction, id = createUuid()): Promise<void> {
    const { user, company } = useSessionStore.getState();
    if (!user || !company) {
      throw new Error("queueAction needs a signed-in user and a selected company.");
    }
    await addOutboxItem<DeliveryPayload>({
      id,
      kind: DELIVERY_OUTBOX_KIND,
      companyId: company.id,
      userId: user.id,
      payload: { ...action, noteId: note.id, noteLabel: note.label, occurredAt: new Date().toISOString() },
    });
    void flushOutbox();
  }

  async function startNotes(notes: readonly NoteSummary[]): Promise<void> {
    for (const note of notes.filter(({ delivery_status: status }) => status === "pending")) {
      await queueAction(note, { type: "start" });
    }
  }

  async function beginDelivery(note: NoteSummary): Promise<void> {
    await startNotes([note]);
    router.push(`/notes/${note.id}/deliver`);
  }

  async function recordProof(note: NoteSummary, proof: Proof): Promise<{ isLocationMissing: boolean }> {
    const id = createUuid();
    const paths = getProofPaths(id);
    // The camera and the pad write to the cache directory, which the system may empty.
    await files.copyToPath(proof.photo, paths.photo);
    await files.copyToPath(proof.signature, paths.signature);
    const coordinates = proof.recordsLocation ? await location.getCoordinates() : null;
    await queueAction(note, { type: "proof", receiverName: proof.receiverName, coordinates }, id);
    return { isLocationMissing: proof.recordsLocation && coordinates === null };
  }

  function recordRefusal(note: NoteSummary, reason: string): Promise<void> {
    return queueAction(note, { type: "refusal", reason });
  }

  async function discardItem(itemId: string): Promise<void> {
    await removeOutboxItem(itemId);
    await files.deletePath(getProofPaths(itemId).directory);
  }

  return { startNotes, beginDelivery, recordProof, recordRefusal, discardItem };
}
