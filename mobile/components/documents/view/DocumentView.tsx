import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";

import { DocumentPayments } from "@/components/payments/DocumentPayments";
import { ActionMenu, ActionTiles, Button, QueryScreen, Screen, SelectSheet, showErrorToast } from "@/components/ui";
import { useDocumentQuery, type Document } from "@/lib/api/documents";
import { getSettlementOptions } from "@/lib/credits/settlement-options";
import { getDocumentLabel, getDocumentPath, isNoteType } from "@/lib/documents/labels";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { DocumentEmailSheet } from "../DocumentEmailSheet";
import { DocumentHistory } from "../DocumentHistory";
import { LinkedDocuments } from "../LinkedDocuments";
import { MarkCard } from "../MarkCard";
import { TransmissionNotice } from "../TransmissionNotice";
import { UndeliveredNotice } from "../UndeliveredNotice";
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
  const emailSheet = useDisclosure();
  const refundSheet = useDisclosure();
  const requestCancellation = useCancellation();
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
      <UndeliveredNotice document={document} />
      <MarkCard document={document} />
      <DocumentLines document={document} />
      {document.settlement && <DocumentPayments document={document} />}
      <LinkedDocuments links={document.linked_documents} />
      <DocumentDetails document={document} />
      <DocumentHistory events={document.history} />
      <SelectSheet
        isOpen={refundSheet.isOpen}
        onClose={refundSheet.close}
        title={t("credits.settlement")}
        options={getSettlementOptions(document.contact_id)}
        onSelect={(refundMethod) => void requestCancellation(document.id, refundMethod).catch(showErrorToast)}
      />
      {emailSheet.isOpen && <DocumentEmailSheet document={document} onClose={emailSheet.close} />}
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
