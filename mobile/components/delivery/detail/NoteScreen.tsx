import { useTranslation } from "react-i18next";

import { Notice, QueryScreen } from "@/components/ui";
import { useDocumentQuery } from "@/lib/api/documents";
import { useNoteQuery } from "@/lib/api/notes";
import { applyQueuedItems, useDeliveryItems } from "@/lib/delivery/status";
import { useRole } from "@/lib/store/session";

import { NoteLayout } from "./NoteLayout";
import { OfficeNoteView } from "./OfficeNoteView";

interface NoteScreenProps {
  noteId: string;
  onDeleted: () => void;
}

function DriverNoteScreen({ noteId }: NoteScreenProps) {
  const { t } = useTranslation();
  const noteQuery = useNoteQuery(noteId);
  const queuedItems = useDeliveryItems();
  return (
    <QueryScreen query={noteQuery} title={t("delivery.detail.title")} hasHero>
      {(note) => (
        <NoteLayout
          note={applyQueuedItems(note, queuedItems)}
          onRefresh={noteQuery.refetch}
          notices={
            note.status === "failed" && <Notice tone="danger" message={t("delivery.detail.rejectedForDriver")} />
          }
        />
      )}
    </QueryScreen>
  );
}

function OfficeNoteScreen({ noteId, onDeleted }: NoteScreenProps) {
  const { t } = useTranslation();
  const noteQuery = useNoteQuery(noteId);
  const documentQuery = useDocumentQuery(noteId);
  const queuedItems = useDeliveryItems();
  const refetch = () => Promise.all([noteQuery.refetch(), documentQuery.refetch()]);
  const query = {
    data: noteQuery.data && documentQuery.data && { note: noteQuery.data, document: documentQuery.data },
    error: noteQuery.error ?? documentQuery.error,
    fetchStatus: noteQuery.fetchStatus,
    refetch,
  };
  return (
    <QueryScreen query={query} title={t("delivery.detail.title")} hasHero>
      {({ note, document }) => (
        <OfficeNoteView
          note={applyQueuedItems(note, queuedItems)}
          document={document}
          onRefresh={refetch}
          onDeleted={onDeleted}
        />
      )}
    </QueryScreen>
  );
}

/** A note's screen, on the stack or in a tablet's detail pane. A driver may not read the document behind it. */
export function NoteScreen(props: NoteScreenProps) {
  return useRole() === "driver" ? <DriverNoteScreen {...props} /> : <OfficeNoteScreen {...props} />;
}
