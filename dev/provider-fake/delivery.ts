/** AADE's status changes of a delivery note, and the cancellation of notes. */
import type { TrackedDocument, DeliveryStatus } from "./registry";
import { assertRule } from "./xml";

const OUTCOME_ERROR_CODES: Partial<Record<DeliveryStatus, number>> = {
  Registered: 813,
  DeliveredByCarrier: 819,
  FailedDelivery: 812,
  Completed: 811,
};

function checkIsActiveNote(note: TrackedDocument, cancelledErrorCode: number): void {
  assertRule(note.delivery_status, 805, "The document is not a delivery note");
  assertRule(!note.is_cancelled, cancelledErrorCode, "The delivery note is cancelled");
}

export function registerTransfer(note: TrackedDocument): void {
  checkIsActiveNote(note, 821);
  const canStart = note.delivery_status === "Registered" || note.delivery_status === "InTransit";
  assertRule(canStart, 800, `RegisterTransfer is not allowed in status ${note.delivery_status}`);
  note.delivery_status = "InTransit";
}

export function confirmOutcome(note: TrackedDocument, outcome: string): void {
  checkIsActiveNote(note, 809);
  assertRule(outcome === "FULL" || outcome === "NONE", 814, `Outcome ${outcome} needs deliveredPackaging`);
  const errorCode = note.delivery_status ? OUTCOME_ERROR_CODES[note.delivery_status] : undefined;
  assertRule(errorCode === undefined, errorCode ?? 834, `An outcome is not allowed in status ${note.delivery_status}`);
  if (outcome === "NONE") {
    note.delivery_status = "FailedDelivery";
  } else {
    note.delivery_status = note.is_recipient_non_obligated ? "Completed" : "DeliveredByCarrier";
  }
}

export function confirmReturn(note: TrackedDocument): void {
  checkIsActiveNote(note, 825);
  assertRule(note.delivery_status !== "Completed", 826, "The delivery is complete");
  assertRule(note.delivery_status !== "Registered", 827, "The transfer has not started");
  const isConsolidatedInTransit = note.document_type === "9.2" && note.delivery_status === "InTransit";
  assertRule(note.delivery_status === "FailedDelivery" || isConsolidatedInTransit, 828, "No goods are to be returned");
  note.delivery_status = "Completed";
}

export function cancelNote(note: TrackedDocument, cancellableTypes: readonly string[]): void {
  assertRule(cancellableTypes.includes(note.document_type), 283, `Type ${note.document_type} cannot be cancelled`);
  assertRule(!note.is_cancelled, 251, "The document is already cancelled");
  const hasStarted = note.delivery_status !== null && note.delivery_status !== "Registered";
  assertRule(!hasStarted, 801, `The note cannot be cancelled in status ${note.delivery_status}`);
  note.is_cancelled = true;
}
