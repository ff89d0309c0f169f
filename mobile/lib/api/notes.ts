import { type QueryClient, useQuery, useQueryClient } from "@tanstack/react-query";

import { useFileQuery } from "./files";
import { api, type ApiQuery } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type Note = Schemas["Note"];
export type NoteSummary = Schemas["NoteSummary"];
export type NoteOutcome = Schemas["NoteOutcome"];
export type DeliveryStatus = Schemas["DeliveryStatus"];
export type NoteFilters = Omit<ApiQuery<"/notes">, "cursor" | "page_size">;

const GROUP_QR_STALE_TIME_MS = 10 * 60 * 1000;

const noteKeys = {
  list: (filters: NoteFilters) => ["notes", "list", filters],
  assigned: ["notes", "assigned"],
  detail: (id: string) => ["notes", "detail", id],
  carriers: ["members", "carriers"],
  // These two are outside "notes", so that a change to any note does not request them again.
  groupQr: (notes: readonly NoteSummary[]) => ["group-qr", notes.map(({ id, mark }) => `${id}:${mark}`)],
  proofImage: ["proof-images"],
};

/** Replaces `note` wherever it is cached in full. */
export function updateCachedNote(queryClient: QueryClient, note: Note): void {
  queryClient.setQueryData<Note>(noteKeys.detail(note.id), (cachedNote) => cachedNote && note);
  queryClient.setQueryData<Note[]>(noteKeys.assigned, (notes) =>
    notes?.map((cachedNote) => (cachedNote.id === note.id ? note : cachedNote)),
  );
}

export function useNotesQuery(filters: NoteFilters) {
  return useCursorQuery({
    queryKey: noteKeys.list(filters),
    fetchPage: (cursor, signal) => api.get("/notes", { query: { ...filters, cursor }, signal }),
  });
}

export function useAssignedNotesQuery() {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: noteKeys.assigned,
    async queryFn({ signal }) {
      const notes = await api.get("/notes/assigned", { signal });
      notes.forEach((note) => queryClient.setQueryData<Note>(noteKeys.detail(note.id), (cached) => cached && note));
      return notes;
    },
  });
}

/** An assigned note is available offline even if it was never opened, because the assigned list holds it in full. */
export function useNoteQuery(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: noteKeys.detail(id),
    queryFn: ({ signal }) => api.get("/notes/{id}", { path: { id }, signal }),
    initialData: () => queryClient.getQueryData<Note[]>(noteKeys.assigned)?.find((note) => note.id === id),
    initialDataUpdatedAt: 0,
  });
}

export function useCarriersQuery() {
  return useQuery({ queryKey: noteKeys.carriers, queryFn: ({ signal }) => api.get("/notes/carriers", { signal }) });
}

export function useGroupQrQuery(notes: readonly NoteSummary[], { enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: noteKeys.groupQr(notes),
    queryFn: ({ signal }) => api.post("/notes/group-qr", { body: { note_ids: notes.map(({ id }) => id) }, signal }),
    staleTime: (query) => (query.state.data?.url ? GROUP_QR_STALE_TIME_MS : 0),
    retry: false,
    enabled,
  });
}

export function useProofImageQuery(proofId: string, image: "photo" | "signature") {
  return useFileQuery(noteKeys.proofImage, {
    url: `/proofs/{id}/${image}`,
    path: { id: proofId },
    name: `${proofId}-${image}.jpg`,
  });
}

export function useAssignNotes() {
  return useApiMutation({
    mutationFn: (body: { note_ids: string[]; driver_id: string | null }) => api.post("/notes/assign", { body }),
    invalidates: ["notes", "documents"],
  });
}

export function useReviewNote() {
  return useApiMutation({
    mutationFn: (id: string) => api.post("/notes/{id}/review", { path: { id } }),
    invalidates: ["notes"],
  });
}
