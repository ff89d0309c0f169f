import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import { DocumentPayments } from "@/components/payments/DocumentPayments";
import { EmailSheet } from "@/components/payments/EmailSheet";
import { ActionMenu, ActionTiles, Button, QueryScreen, Screen, SelectSheet, showErrorToast } from "@/components/ui";
import { useDocumentQuery, useEmailDocument, type Document } from "@/lib/api/documents";
import { getSettlementOptions } from "@/lib/credits/settlement-options";
import { getDocumentLabel, getDocumentPath, getTypeName, isNoteType } from "@/lib/documents/labels";
import { joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { DocumentHistory } from "../DocumentHistory";
import { LinkedDocuments } from "../LinkedDocuments";
import { MarkCard } from "../MarkCard";
import { TransmissionNotice } from "../TransmissionNotice";
import { useCancellation } from "../use-document-removal";
import { DocumentDetails } from "./DocumentDetails";
import { DocumentHero } from "./DocumentHero";
import { DocumentLines } from "./DocumentLines";
import { useDocumentActions } from "./use-document-actions";

interface LoadedDocumentViewProps {
  document: Document;
  onRefresh: () => Promise<unknown>;
  onDeleted: () => void;
}

function LoadedDocumentView({ document, onRefresh, onDeleted }: LoadedDocumentViewProps) {
  const { t } = useTranslation();
  const emailDocument = useEmailDocument(document.id);
  const emailSheet = useDisclosure();
  const refundSheet = useDisclosure();
  const cancel = useCancellation();
  const { primaryAction, tileActions, menuActions } = useDocumentActions(document, {
    onEmail: emailSheet.open,
    onChooseRefund: refundSheet.open,
    onDeleted,
  });
  const label = getDocumentLabel(document);

  return (
    <Screen
      title={label}
      actions={<ActionMenu title={label} actions={menuActions} />}
      header={<DocumentHero document={document} />}
      footer={<Button {...primaryAction} />}
      onRefresh={onRefresh}
    >
      {tileActions.length > 0 && <ActionTiles actions={tileActions} />}
      <TransmissionNotice document={document} />
      <MarkCard document={document} />
      <DocumentLines document={document} />
      {document.settlement && <DocumentPayments documentId={document.id} />}
      <LinkedDocuments links={document.linked_documents} />
      <DocumentDetails document={document} />
      <DocumentHistory events={document.history} />
      <SelectSheet
        isOpen={refundSheet.isOpen}
        onClose={refundSheet.close}
        title={t("credits.settlement")}
        options={getSettlementOptions(document.contact_id)}
        onSelect={(refundMethod) => void cancel(document.id, refundMethod).catch(showErrorToast)}
      />
      {emailSheet.isOpen && (
        <EmailSheet
          title={t("documents.actions.email")}
          subtitle={joinDetails(getTypeName(document), label)}
          defaultEmail={document.counterparty?.email ?? ""}
          onSend={emailDocument.mutateAsync}
          onClose={emailSheet.close}
        />
      )}
    </Screen>
  );
}

/** A document's screen, on the stack or in a tablet's detail pane. */
export function DocumentView({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const documentQuery = useDocumentQuery(id);
  return (
    <QueryScreen query={documentQuery} title={t("documents.document")} hasHero>
      {(document) =>
        isNoteType(document.document_type) ? (
          <Redirect href={getDocumentPath(document)} />
        ) : (
          <LoadedDocumentView document={document} onRefresh={documentQuery.refetch} onDeleted={onDeleted} />
        )
      }
    </QueryScreen>
  );
}
