import { useTranslation } from "react-i18next";

import { Button, Columns, Notice, RowGroup, Screen, ScrollTarget, useHasTwoPanes, VStack } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { calculateDraftTotals, type Draft } from "@/lib/documents/draft";
import { getGeneralError } from "@/lib/documents/field-errors";
import { getDocumentLabel } from "@/lib/documents/labels";
import { useDraftEditor } from "@/lib/documents/use-draft-editor";
import { formatMoney } from "@/lib/format";

import { RejectionNotice } from "../RejectionNotice";
import { TotalsBlock } from "../TotalsBlock";
import { AmountFooter } from "./AmountFooter";
import { HeaderSection } from "./HeaderSection";
import { LinesSection } from "./LinesSection";
import { OptionsSection } from "./OptionsSection";
import { RecoveryNotice } from "./RecoveryNotice";
import { useDocumentSubmission } from "./use-document-submission";

interface DocumentEditorProps {
  initialDraft: Draft;
  /** The draft or rejected document that is being edited. Null for a new document. */
  storedDocument: Document | null;
}

export function DocumentEditor({ initialDraft, storedDocument }: DocumentEditorProps) {
  const { t } = useTranslation();
  const hasTwoPanes = useHasTwoPanes();
  const editor = useDraftEditor(initialDraft);
  const submission = useDocumentSubmission(editor, storedDocument);
  const { draft, rules } = editor;
  const isRejected = storedDocument?.status === "failed";
  const totals = calculateDraftTotals(draft);
  const generalError = getGeneralError(editor.errors);

  function getTitle(): string {
    if (isRejected) return t("documents.editor.fixTitle", { label: getDocumentLabel(storedDocument) });
    return t(storedDocument ? "documents.draft" : "documents.editor.newTitle");
  }

  function getTotalLabel(): string {
    if (rules.isCredit) return t("credits.amount");
    return t(rules.hasPayment && !rules.hasSettlementLines ? "documents.totals.payable" : "common.total");
  }

  return (
    <Screen
      title={getTitle()}
      leading="close"
      isWide={hasTwoPanes}
      {...submission.saveStatusProps}
      footer={
        <AmountFooter
          label={getTotalLabel()}
          amountText={formatMoney(totals.grossCents)}
          action={{ label: submission.label, disabled: editor.isChangingHeader, onPress: submission.submitDocument }}
        />
      }
    >
      <Columns gap="lg" isStacked={!hasTwoPanes}>
        <VStack>
          <RecoveryNotice backup={submission.backup} onRestore={editor.updateDraft} />
          {isRejected && <RejectionNotice document={storedDocument} />}
          <ScrollTarget trigger={submission.getScrollTrigger("header")}>
            <VStack>
              {generalError && <Notice tone="danger" message={generalError} />}
              <HeaderSection editor={editor} isNumbered={isRejected} />
            </VStack>
          </ScrollTarget>
          <LinesSection editor={editor} scrollTrigger={submission.getScrollTrigger("lines")} />
        </VStack>
        <VStack>
          <ScrollTarget trigger={submission.getScrollTrigger("options")}>
            <OptionsSection editor={editor} isNumbered={isRejected} />
          </ScrollTarget>
          <RowGroup>
            <TotalsBlock
              lines={draft.lines}
              taxes={totals.taxes}
              grossCents={hasTwoPanes ? totals.grossCents : undefined}
            />
          </RowGroup>
          {submission.isStoredDraft && (
            <Columns>
              <Button
                variant="secondary"
                size="small"
                icon="document-outline"
                label={t("documents.editor.preview")}
                onPress={submission.openPreview}
              />
              <Button
                variant="dangerOutline"
                size="small"
                icon="trash-outline"
                label={t("common.delete")}
                accessibilityLabel={t("documents.actions.deleteDraft")}
                onPress={submission.deleteDraft}
              />
            </Columns>
          )}
        </VStack>
      </Columns>
    </Screen>
  );
}
