/** A driver's start, proof and refusal go through the outbox, with or without signal. */
import { hasErrorCode } from "@/lib/api/errors";
import { createFormData, FILE_TRANSFER_TIMEOUT_MS } from "@/lib/api/files";
import { type Note, updateCachedNote } from "@/lib/api/notes";
import { api } from "@/lib/api/request";
import type { Coordinates, FileStorage } from "@/lib/devices";
import type { OutboxItem } from "@/lib/offline/outbox";
import type { OutboxHandler } from "@/lib/offline/outbox-sender";

export const DELIVERY_OUTBOX_KIND = "delivery";

export type DeliveryAction =
  | { type: "start" }
  | { type: "proof"; receiverName: string; coordinates: Coordinates | null }
  | { type: "refusal"; reason: string };

export type DeliveryPayload = DeliveryAction & { noteId: string; noteLabel: string; occurredAt: string };
export type DeliveryItem = OutboxItem<DeliveryPayload>;

export function getProofPaths(itemId: string) {
  const directory = `proofs/${itemId}`;
  return { directory, photo: `${directory}/photo.jpg`, signature: `${directory}/signature.png` };
}

async function sendAction(
  { id, payload }: DeliveryItem,
  files: FileStorage,
  headers: Record<string, string>,
): Promise<Note> {
  const options = { path: { id: payload.noteId }, headers };
  const outcome = { id, occurred_at: payload.occurredAt };
  switch (payload.type) {
    case "start":
      return api.post("/notes/{id}/start", { ...options, body: { started_at: payload.occurredAt } });
    case "refusal":
      return api.post("/notes/{id}/refusal", { ...options, body: { ...outcome, reason: payload.reason } });
    case "proof": {
      const paths = getProofPaths(id);
      const body = await createFormData(files, {
        ...outcome,
        ...payload.coordinates,
        receiver_name: payload.receiverName,
        photo: await files.getFile(paths.photo, "image/jpeg"),
        signature: await files.getFile(paths.signature, "image/png"),
      });
      return api.post("/notes/{id}/proof", { ...options, body, timeout: FILE_TRANSFER_TIMEOUT_MS });
    }
  }
}

export const deliveryOutboxHandler: OutboxHandler<DeliveryPayload> = {
  kind: DELIVERY_OUTBOX_KIND,
  roles: ["admin", "backoffice"],
  invalidates: ["notes", "documents", "stock"],
  isUpload: ({ payload }) => payload.type === "proof",

  async send(item, { files, queryClient, headers }) {
    try {
      // Caching the reply before the item leaves the outbox keeps the old status from showing in between.
      updateCachedNote(queryClient, await sendAction(item, files, headers));
    } catch (error) {
      // The start of a note that has since gone to another driver holds nothing worth keeping.
      const isObsoleteStart = item.payload.type === "start" && hasErrorCode(error, "not_found");
      // With `note_reassigned`, the server has stored the outcome for review.
      if (!isObsoleteStart && !hasErrorCode(error, "note_reassigned")) {
        throw error;
      }
    }
  },

  deleteFiles: (item, files) => files.deletePath(getProofPaths(item.id).directory),
};
