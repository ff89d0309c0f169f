import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AmountFooter } from "@/components/documents/editor/AmountFooter";
import { CounterpartyRow } from "@/components/documents/editor/CounterpartyRow";
import { LinesSection } from "@/components/documents/editor/LinesSection";
import { TaxRows } from "@/components/documents/editor/TaxRows";
import { TotalsBlock } from "@/components/documents/TotalsBlock";
import { FormError, Notice, RowGroup, Screen, showToast, useUnsavedChangesGuard } from "@/components/ui";
import { useRegisterPreviousDocument } from "@/lib/api/document-links";
import { applyErrorToForm } from "@/lib/api/errors";
import { PREVIOUS_DOCUMENT_VALUES, previousDocumentSchema } from "@/lib/credits/previous-form";
import { useDevices } from "@/lib/devices";
import { buildLineInput, calculateDraftTotals, createDraft, hasContent } from "@/lib/documents/draft";
import { collectFieldErrors } from "@/lib/documents/field-errors";
import { getDocumentLabel } from "@/lib/documents/labels";
import { DEFAULT_TYPE_CODE } from "@/lib/documents/type-options";
import { useDraftEditor } from "@/lib/documents/use-draft-editor";
import { formatMoney } from "@/lib/format";

import { PreviousDocumentFields } from "./PreviousDocumentFields";

export function PreviousDocumentForm() {
  const { t } = useTranslation();
  const router = useRouter();
  const [id] = useState(useDevices().createUuid);
  const registerDocument = useRegisterPreviousDocument();
  const form = useForm({ resolver: zodResolver(previousDocumentSchema), defaultValues: PREVIOUS_DOCUMENT_VALUES });
  const editor = useDraftEditor(createDraft(DEFAULT_TYPE_CODE));
  const { document_type, contact_id, lines, other_taxes } = editor.draft;
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty || hasContent(editor.draft));
  const totals = calculateDraftTotals(editor.draft);

  const submitDocument = form.handleSubmit(async (identity) => {
    try {
      const content = { document_type, contact_id, other_taxes, lines: lines.map(buildLineInput) };
      const document = await registerDocument.mutateAsync({ id, ...identity, ...content });
      showToast(t("credits.previous.registered", { label: getDocumentLabel(document) }));
      allowLeaving();
      router.replace(`/documents/${document.id}/credit`);
    } catch (error) {
      applyErrorToForm(error, form);
      editor.setErrors(collectFieldErrors(error));
    }
  });

  return (
    <Screen
      title={t("credits.previous.title")}
      leading="close"
      footer={
        <AmountFooter
          label={t("common.total")}
          amountText={formatMoney(totals.grossCents)}
          action={{ label: t("common.continue"), disabled: editor.isChangingHeader, onPress: submitDocument }}
        />
      }
    >
      <Notice message={t("credits.previous.intro")} />
      <FormError control={form.control} />
      <PreviousDocumentFields control={form.control} editor={editor} />
      <RowGroup>
        <CounterpartyRow editor={editor} isNumbered={false} />
      </RowGroup>
      <LinesSection editor={editor} />
      <RowGroup>
        <TaxRows editor={editor} />
      </RowGroup>
      <RowGroup>
        <TotalsBlock lines={lines} taxes={totals.taxes} />
      </RowGroup>
    </Screen>
  );
}
