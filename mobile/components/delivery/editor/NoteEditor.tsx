import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useEffect, useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecoveryNotice } from "@/components/documents/editor/RecoveryNotice";
import { SaveStatus } from "@/components/documents/editor/SaveStatus";
import { RejectionNotice } from "@/components/documents/RejectionNotice";
import { Button, FormError, Screen, SelectField, showToast, TextField, useUnsavedChangesGuard } from "@/components/ui";
import { WarehouseField } from "@/components/warehouse/WarehouseField";
import { type Document, useIssueDocument, useRetryDocument } from "@/lib/api/documents";
import { applyErrorToForm } from "@/lib/api/errors";
import { useSeriesQuery } from "@/lib/api/series";
import {
  applyNoteValues,
  createNoteSchema,
  createNoteValues,
  getNoteFieldName,
  isContactOptional,
} from "@/lib/delivery/note-form";
import type { Draft } from "@/lib/documents/draft";
import { getDocumentLabel } from "@/lib/documents/labels";
import { useDraftSaver } from "@/lib/documents/use-draft-saver";
import { getDocumentType, INTERNAL_TRANSFER_PURPOSE } from "@/lib/tax";

import { NoteLinesField } from "./NoteLinesField";
import { ContactField, OriginalField } from "./NotePartyFields";
import { PurposeFields } from "./PurposeFields";
import { TransportFields } from "./TransportFields";

interface NoteEditorProps {
  initialDraft: Draft;
  /** The draft or the rejected note that is edited. Null for a new one. */
  storedDocument: Document | null;
}

export function NoteEditor({ initialDraft, storedDocument }: NoteEditorProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const rules = getDocumentType(initialDraft.document_type);
  const isRejected = storedDocument?.status === "failed";
  const form = useForm({
    resolver: zodResolver(createNoteSchema(rules)),
    defaultValues: createNoteValues(initialDraft),
  });
  const { control, getValues, subscribe } = form;
  const [contactId, warehouseId, purpose] = useWatch({
    control,
    name: ["contact_id", "warehouse_id", "shipment.movement_purpose"],
  });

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
  const saver = useDraftSaver(draft, storedDocument);
  const allowLeaving = useUnsavedChangesGuard(
    saver.hasUnsavedChanges,
    saver.isAutosaved ? saver.trySaveDraft : undefined,
    saver.backup.deleteBackup,
  );
  const issueDocument = useIssueDocument();
  const retryDocument = useRetryDocument();
  const series = (useSeriesQuery().data ?? []).filter((item) => item.document_type === rules.code && !item.is_archived);

  function restoreDraft(recoveredDraft: Draft) {
    form.reset(createNoteValues(recoveredDraft));
    setBaseDraft(recoveredDraft);
    setDraft(recoveredDraft);
  }

  const submitNote = form.handleSubmit(async () => {
    try {
      await saver.saveDraft();
      const note = await (isRejected ? retryDocument : issueDocument).mutateAsync(saver.id);
      allowLeaving();
      router.dismissTo(`/notes/${note.id}`);
      showToast(t(isRejected ? "delivery.editor.resent" : "delivery.editor.issued", { label: getDocumentLabel(note) }));
    } catch (error) {
      applyErrorToForm(error, form, getNoteFieldName);
    }
  });

  return (
    <Screen
      title={isRejected ? getDocumentLabel(storedDocument) : rules.name}
      leading="close"
      actions={<SaveStatus state={saver.saveState} />}
      footer={
        <Button label={t(isRejected ? "delivery.editor.resend" : "delivery.editor.issue")} onPress={submitNote} />
      }
    >
      <FormProvider {...form}>
        {isRejected && <RejectionNotice document={storedDocument} />}
        <RecoveryNotice backup={saver.backup} onRestore={restoreDraft} />
        <FormError control={control} />
        {rules.requiresOriginal && <OriginalField rules={rules} />}
        <PurposeFields rules={rules} warehouseId={warehouseId} />
        {purpose !== INTERNAL_TRANSFER_PURPOSE && (
          <ContactField rules={rules} isOptional={isContactOptional(rules, purpose)} />
        )}
        <WarehouseField control={control} name="warehouse_id" />
        {series.length > 1 && !isRejected && (
          <SelectField
            control={control}
            name="series_id"
            label={t("delivery.editor.series")}
            placeholder={series.find((item) => item.is_default)?.code}
            options={series.map(({ id, code }) => ({ value: id, label: code }))}
          />
        )}
        <NoteLinesField warehouseId={warehouseId} />
        {rules.requiresShipment && <TransportFields contactId={contactId} warehouseId={warehouseId} />}
        <TextField control={control} name="notes" label={t("delivery.fields.instructions")} multiline isOptional />
      </FormProvider>
    </Screen>
  );
}
