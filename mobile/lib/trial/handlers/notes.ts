import type { Schemas } from "@/lib/api/types";
import { getProofPaths } from "@/lib/delivery/outbox";
import type { Devices } from "@/lib/devices";
import { matchesSearchText } from "@/lib/format";

import { returnShipment } from "../books/goods";
import { getRules } from "../books/links";
import type { TrialDocument } from "../books/state";
import { TrialError, TrialFile, type Route, type TrialHandlers } from "../handler";
import { TRIAL_DIRECTORY } from "../identity";
import { createId, getRecord, paginate } from "../records";
import { SAMPLE_MEMBERS, VISITOR } from "../sample/company";
import { renderSamplePdf } from "../sample-pdf";
import type { TrialState } from "../state";
import { completeTransit } from "../stock";
import { getDocumentBlocks } from "./documents";

type NoteDocument = TrialDocument & { shipment: Schemas["Shipment"] };
type OutcomeFields = Pick<Schemas["NoteOutcome"], "kind"> & Partial<Schemas["NoteOutcome"]>;

const PROOF_MIME_TYPES = { photo: "image/jpeg", signature: "image/png" };
const CARRIERS = SAMPLE_MEMBERS.filter(({ role }) => role === "admin" || role === "driver").map((member) => ({
  id: member.user_id,
  name: member.display_name,
  role: member.role,
}));

function getNotes(state: TrialState): NoteDocument[] {
  return state.documents.filter((document): document is NoteDocument => document.shipment !== null);
}

function getDeliveryStatus(
  state: TrialState,
  { id, status, shipment }: NoteDocument,
): Schemas["Note"]["delivery_status"] {
  const delivery = state.deliveries[id];
  if (status === "draft" || status === "cancelled") return status;
  if (shipment.movement_purpose === null) return "received";
  if (delivery?.outcome) return delivery.outcome.kind === "proof" ? "delivered" : "refused";
  return delivery ? "in_transit" : "pending";
}

function describeNote(state: TrialState, note: NoteDocument): Schemas["Note"] {
  const delivery = state.deliveries[note.id];
  return {
    ...note,
    ...note.shipment,
    label: note.number === null ? "" : `${note.series_code} ${note.number}`,
    delivery_status: getDeliveryStatus(state, note),
    recipient_name: note.counterparty_name || state.company.name,
    recipient_phone: state.contacts.find(({ id }) => id === note.contact_id)?.phone ?? "",
    driver: CARRIERS.find(({ id }) => id === note.shipment.driver_id) ?? null,
    mark: "",
    qr_url: "",
    started_at: delivery?.startedAt ?? null,
    instructions: note.notes,
    needs_review: false,
    outcomes: delivery?.outcome ? [delivery.outcome] : [],
    events: [],
  };
}

function startDelivery(state: TrialState, noteId: string) {
  return (state.deliveries[noteId] ??= { startedAt: new Date().toISOString(), outcome: null });
}

/** The first outcome of a note stands. */
function recordOutcome(state: TrialState, noteId: string, fields: OutcomeFields): Schemas["Note"] {
  const note = getRecord(getNotes(state), noteId);
  const delivery = startDelivery(state, noteId);
  if (delivery.outcome === null && note.shipment.transit_state === "in_transit") {
    delivery.outcome = {
      id: createId(state),
      is_applied: true,
      occurred_at: new Date().toISOString(),
      recorded_by_name: VISITOR.display_name,
      receiver_name: "",
      reason: "",
      latitude: null,
      longitude: null,
      ...fields,
    };
    if (fields.kind === "proof") {
      note.shipment.transit_state = "delivered";
      completeTransit(state, noteId, note.shipment.destination_warehouse_id);
    } else {
      returnShipment(state, note);
    }
  }
  return describeNote(state, note);
}

async function readProofImage({ files }: Devices, proofId: string, name: "photo" | "signature"): Promise<TrialFile> {
  const mimeType = PROOF_MIME_TYPES[name];
  const file = await files.getFile(`${TRIAL_DIRECTORY}/${getProofPaths(proofId)[name]}`, mimeType);
  return new TrialFile(mimeType, await files.readBytes(file));
}

export const noteHandlers: TrialHandlers = {
  "GET /notes": ({ state, query }) => {
    const statuses = [query.delivery_status ?? []].flat();
    const notes = getNotes(state)
      .map((note) => describeNote(state, note))
      .filter(
        (note) =>
          !query.needs_review &&
          (statuses.length === 0 || statuses.includes(note.delivery_status)) &&
          (!query.driver_id || note.driver?.id === query.driver_id) &&
          matchesSearchText(`${note.label} ${note.recipient_name} ${note.vehicle_number}`, query.search ?? ""),
      );
    return paginate(notes.reverse(), query);
  },
  "GET /notes/assigned": ({ state }) =>
    getNotes(state)
      .filter(({ number, shipment }) => number !== null && shipment.driver_id === VISITOR.user_id)
      .map((note) => describeNote(state, note)),
  "GET /notes/carriers": () => CARRIERS,
  "GET /notes/{id}": ({ state, path }) => describeNote(state, getRecord(getNotes(state), path.id)),
  "GET /notes/{id}/pdf": ({ state, path, devices }) => {
    const note = getRecord(getNotes(state), path.id);
    return renderSamplePdf(devices, state, { title: getRules(note).title, blocks: getDocumentBlocks(note) });
  },
  "POST /notes/assign": ({ state, body }) => {
    for (const id of body.note_ids) getRecord(getNotes(state), id).shipment.driver_id = body.driver_id;
  },
  "POST /notes/group-qr": () => ({ url: null, expires_at: null, obstacle: "mark_pending" }),
  "POST /notes/{id}/start": ({ state, path }) => {
    startDelivery(state, path.id);
    return describeNote(state, getRecord(getNotes(state), path.id));
  },
  "POST /notes/{id}/refusal": ({ state, path, body }) =>
    recordOutcome(state, path.id, { kind: "refusal", reason: body.reason }),
  "POST /notes/{id}/proof": async ({ state, path, body, devices: { files } }) => {
    const [id, receiverName] = ["id", "receiver_name"].map((name) => body.getAll(name)[0]);
    if (typeof id !== "string" || typeof receiverName !== "string") throw new TrialError("required");
    // A multipart file part has no portable reader, so the images are copied from the outbox item with this ID.
    for (const name of ["photo", "signature"] as const) {
      const outboxPath = getProofPaths(id)[name];
      await files.copyToPath(
        await files.getFile(outboxPath, PROOF_MIME_TYPES[name]),
        `${TRIAL_DIRECTORY}/${outboxPath}`,
      );
    }
    return recordOutcome(state, path.id, { id, kind: "proof", receiver_name: receiverName });
  },
  "GET /proofs/{id}/photo": ({ path, devices }) => readProofImage(devices, path.id, "photo"),
  "GET /proofs/{id}/signature": ({ path, devices }) => readProofImage(devices, path.id, "signature"),
};

export const DISABLED_NOTE_ROUTES: Route[] = ["POST /notes/{id}/review", "GET /proofs/{id}/pdf"];
