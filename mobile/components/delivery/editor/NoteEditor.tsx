import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import { RecoveryNotice } from "@/components/documents/editor/RecoveryNotice";
import { useDraftSubmission } from "@/components/documents/editor/use-draft-submission";
import { RejectionNotice } from "@/components/documents/RejectionNotice";
import { Button, Screen } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { applyErrorToForm } from "@/lib/api/errors";
import { applyNoteValues, createNoteSchema, createNoteValues, getNoteFieldName } from "@/lib/delivery/note-form";
import type { Draft } from "@/lib/documents/draft";
import { getDocumentLabel } from "@/lib/documents/labels";
import { getDocumentType } from "@/lib/tax";

import { NoteFields } from "./NoteFields";

interface NoteEditorProps {
  initialDraft: Draft;
  /** The draft or the rejected note that is edited. Null for a new one. */
  storedDocument: Document | null;
}

export function NoteEditor({ initialDraft, storedDocument }: NoteEditorProps) {
  const rules = getDocumentType(initialDraft.document_type);
  const isRejected = storedDocument?.status === "failed";
  const form = useForm({
    resolver: zodResolver(createNoteSchema(rules)),
    defaultValues: createNoteValues(initialDraft),
  });
  const { getValues, subscribe } = form;

  const [baseDraft, setBaseDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(() => applyNoteValues(initialDraft, getValues()));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft(applyNoteValues(baseDraft, values)),
      }),
    [baseDraft, subscribe],
  );
  const { saver, submitDraft, submitLabel, saveStatusProps } = useDraftSubmission(draft, storedDocument);

  function restoreDraft(recoveredDraft: Draft) {
    form.reset(createNoteValues(recoveredDraft));
    setBaseDraft(recoveredDraft);
    setDraft(recoveredDraft);
  }

  const submitNote = form.handleSubmit(() =>
    submitDraft().catch((error) => applyErrorToForm(error, form, getNoteFieldName)),
  );

  return (
    <Screen
      title={isRejected ? getDocumentLabel(storedDocument) : rules.name}
      leading="close"
      {...saveStatusProps}
      footer={<Button label={submitLabel} onPress={submitNote} />}
    >
      {isRejected && <RejectionNotice document={storedDocument} />}
      <RecoveryNotice backup={saver.backup} onRestore={restoreDraft} />
      <NoteFields form={form} rules={rules} isNumbered={isRejected} />
    </Screen>
  );
}
