import type { DeliveryStatus, NoteSummary } from "@/lib/api/notes";
import { useOutboxItems } from "@/lib/offline/outbox";

import { DELIVERY_OUTBOX_KIND, type DeliveryItem, type DeliveryPayload } from "./outbox";

/** A note as this device knows it. `hasQueuedOutcome` is true while its proof or refusal waits in the outbox. */
export type LocalNote<Note extends NoteSummary = NoteSummary> = Note & { hasQueuedOutcome: boolean };

const STATUS_AFTER_ACTION = { start: "in_transit", proof: "delivered", refusal: "refused" } as const;

export function isOpen(note: { delivery_status: DeliveryStatus }): boolean {
  return note.delivery_status === "pending" || note.delivery_status === "in_transit";
}

export function useDeliveryItems(): DeliveryItem[] {
  return useOutboxItems<DeliveryPayload>(DELIVERY_OUTBOX_KIND);
}

/** Returns `note` with the status that it will have once `items` are sent. */
export function applyQueuedItems<Note extends NoteSummary>(
  note: Note,
  items: readonly DeliveryItem[],
): LocalNote<Note> {
  const lastAction = items.filter(({ payload }) => payload.noteId === note.id).at(-1)?.payload;
  return {
    ...note,
    delivery_status: lastAction && isOpen(note) ? STATUS_AFTER_ACTION[lastAction.type] : note.delivery_status,
    hasQueuedOutcome: lastAction !== undefined && lastAction.type !== "start",
  };
}
