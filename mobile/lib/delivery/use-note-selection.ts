import { useState } from "react";

import { isOpen, type LocalNote } from "./status";

/** The checked notes of a list. A note that is finished or leaves `notes` drops out by itself. */
export function useNoteSelection(notes: readonly LocalNote[]) {
  const [checkedIds, setCheckedIds] = useState<readonly string[]>([]);
  const openNotes = notes.filter(isOpen);
  const selectedNotes = openNotes.filter(({ id }) => checkedIds.includes(id));

  return {
    openNotes,
    selectedNotes,
    isSelected: (noteId: string) => checkedIds.includes(noteId),
    toggleNote: (noteId: string) =>
      setCheckedIds((ids) => (ids.includes(noteId) ? ids.filter((id) => id !== noteId) : [...ids, noteId])),
    selectAll: () => setCheckedIds(openNotes.map(({ id }) => id)),
    clearSelection: () => setCheckedIds([]),
  };
}

export type NoteSelection = ReturnType<typeof useNoteSelection>;
