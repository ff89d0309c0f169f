import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { NoteEditor } from "@/components/delivery/editor/NoteEditor";
import { QueryScreen } from "@/components/ui";
import { useDocumentSnapshotQuery } from "@/lib/api/documents";
import { createDraftFromDocument } from "@/lib/documents/draft";
import { getDocumentPath, isNoteType } from "@/lib/documents/labels";

export default function EditNoteScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const documentQuery = useDocumentSnapshotQuery(id);
  return (
    <QueryScreen query={documentQuery} title={t("delivery.detail.title")}>
      {(document) =>
        document.actions.includes("edit") && isNoteType(document.document_type) ? (
          <NoteEditor initialDraft={createDraftFromDocument(document)} storedDocument={document} />
        ) : (
          <Redirect href={getDocumentPath(document)} />
        )
      }
    </QueryScreen>
  );
}
