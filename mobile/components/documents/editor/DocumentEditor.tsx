import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Columns,
  Notice,
  RowGroup,
  Screen,
  ScrollTarget,
  showErrorToast,
  showToast,
  useHasTwoPanes,
  useUnsavedChangesGuard,
  VStack,
} from "@/components/ui";
import { useIssueDocument, useRetryDocument, type Document } from "@/lib/api/documents";
import { isRefusal } from "@/lib/api/errors";
import { calculateDraftTotals, hasContent, type Draft } from "@/lib/documents/draft";
import { collectFieldErrors, findFirstErrorSection, getGeneralError } from "@/lib/documents/field-errors";
import type { EditorSection } from "@/lib/documents/field-errors";
import { getDocumentLabel } from "@/lib/documents/labels";
import { useDraftEditor } from "@/lib/documents/use-draft-editor";
import { useDraftSaver } from "@/lib/documents/use-draft-saver";
import { formatMoney } from "@/lib/format";

import { RejectionNotice } from "../RejectionNotice";
import { TotalsBlock } from "../TotalsBlock";
import { AmountFooter } from "./AmountFooter";
import { HeaderSection } from "./HeaderSection";
import { LinesSection } from "./LinesSection";
import { OptionsSection } from "./OptionsSection";
import { SaveStatus } from "./SaveStatus";

interface DocumentEditorProps {
  initialDraft: Draft;
  /** The draft or rejected document that is being edited. Null for a new document. */
  storedDocument: Document | null;
}

export function DocumentEditor({ initialDraft, storedDocument }: DocumentEditorProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasTwoPanes = useHasTwoPanes();
  const editor = useDraftEditor(initialDraft);
  const { draft, rules } = editor;
  const saver = useDraftSaver(draft, storedDocument);
  const allowLeaving = useUnsavedChangesGuard(
    saver.hasUnsavedChanges,
    saver.isAutosaved ? saver.trySaveDraft : undefined,
  );
  const issueDocument = useIssueDocument();
  const retryDocument = useRetryDocument();
  // A new object for each refusal, so that a repeated one scrolls again.
  const [refusal, setRefusal] = useState<{ section: EditorSection } | null>(null);

  const rejectedDocument = storedDocument?.status === "failed" ? storedDocument : null;
  const isNumbered = rejectedDocument !== null;
  const submission = isNumbered ? "resubmit" : rules.isRecorded ? "record" : "issue";
  const totals = calculateDraftTotals(draft);
  const generalError = getGeneralError(editor.errors);
  const getScrollTrigger = (section: EditorSection) => refusal?.section === section && refusal;

  async function submitDocument() {
    try {
      await saver.saveDraft();
      const document = await (isNumbered ? retryDocument : issueDocument).mutateAsync(saver.id);
      showToast(t(`documents.editor.submitted.${submission}`, { label: getDocumentLabel(document) }));
      allowLeaving();
      router.dismissTo(`/documents/${document.id}`);
    } catch (error) {
      showErrorToast(error);
      if (!isRefusal(error)) return;
      const errors = collectFieldErrors(error);
      editor.setErrors(errors);
      setRefusal({ section: findFirstErrorSection(errors) });
    }
  }

  async function openPreview() {
    await saver.saveDraft();
    router.push(`/documents/${saver.id}/pdf`);
  }

  const form = (
    <VStack>
      {rejectedDocument && <RejectionNotice document={rejectedDocument} />}
      <ScrollTarget trigger={getScrollTrigger("header")}>
        <VStack>
          {generalError && <Notice tone="danger" message={generalError} />}
          <HeaderSection editor={editor} isNumbered={isNumbered} />
        </VStack>
      </ScrollTarget>
      <ScrollTarget trigger={getScrollTrigger("lines")}>
        <LinesSection editor={editor} />
      </ScrollTarget>
      <ScrollTarget trigger={getScrollTrigger("options")}>
        <OptionsSection editor={editor} isNumbered={isNumbered} />
      </ScrollTarget>
    </VStack>
  );

  const summary = (
    <VStack gap="sm">
      <RowGroup>
        <TotalsBlock
          lines={draft.lines}
          taxes={totals.taxes}
          grossCents={hasTwoPanes ? totals.grossCents : undefined}
        />
      </RowGroup>
      {saver.isAutosaved && hasContent(draft) && (
        <Button variant="link" icon="document-outline" label={t("documents.editor.preview")} onPress={openPreview} />
      )}
    </VStack>
  );

  const storedTitle = rejectedDocument
    ? t("documents.editor.fixTitle", { label: getDocumentLabel(rejectedDocument) })
    : t("documents.draft");

  return (
    <Screen
      title={storedDocument ? storedTitle : t("documents.editor.newTitle")}
      leading="close"
      isWide={hasTwoPanes}
      actions={<SaveStatus state={saver.saveState} />}
      footer={
        <AmountFooter
          label={t(rules.hasPayment ? "documents.totals.payable" : "common.total")}
          amountText={formatMoney(totals.grossCents)}
          action={{
            label: t(`documents.editor.${submission}`),
            disabled: editor.isChangingHeader,
            onPress: submitDocument,
          }}
        />
      }
    >
      <Columns weights={[3, 2]} isStacked={!hasTwoPanes}>
        {form}
        {summary}
      </Columns>
    </Screen>
  );
}
