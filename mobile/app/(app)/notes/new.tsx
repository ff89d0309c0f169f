import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NoteEditor } from "@/components/delivery/editor/NoteEditor";
import { EmptyState, Screen } from "@/components/ui";
import { createDraft } from "@/lib/documents/draft";
import { DOCUMENT_TYPES } from "@/lib/tax";

export default function NewNoteScreen() {
  const { t } = useTranslation();
  const { type = "9.3", contactId } = useLocalSearchParams<{ type?: string; contactId?: string }>();
  const [draft] = useState(() => createDraft(type, { contact_id: contactId || null }));

  if (DOCUMENT_TYPES[draft.document_type]?.hasValues !== false) {
    return (
      <Screen title={t("delivery.list.newNote")} leading="close">
        <EmptyState icon="help-circle-outline" tone="neutral" title={t("delivery.editor.unknownTypeTitle")} />
      </Screen>
    );
  }
  return <NoteEditor initialDraft={draft} storedDocument={null} />;
}
