import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { DocumentEditor } from "@/components/documents/editor/DocumentEditor";
import { QueryScreen } from "@/components/ui";
import { useDocumentSnapshotQuery } from "@/lib/api/documents";
import { createDraftFromDocument } from "@/lib/documents/draft";
import { getDocumentPath, isNoteType } from "@/lib/documents/labels";

export default function EditDocumentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useDocumentSnapshotQuery(id)} title={t("documents.document")} leading="close">
      {(document) => {
        if (!document.actions.includes("edit")) return <Redirect href={getDocumentPath(document)} />;
        if (isNoteType(document.document_type)) return <Redirect href={`/notes/${id}/edit`} />;
        return <DocumentEditor key={id} initialDraft={createDraftFromDocument(document)} storedDocument={document} />;
      }}
    </QueryScreen>
  );
}
