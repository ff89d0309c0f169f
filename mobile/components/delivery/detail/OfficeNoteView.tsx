import { useTranslation } from "react-i18next";

import { DocumentEmailSheet } from "@/components/documents/DocumentEmailSheet";
import { DocumentHistory } from "@/components/documents/DocumentHistory";
import { LinkedDocuments } from "@/components/documents/LinkedDocuments";
import { MarkCard } from "@/components/documents/MarkCard";
import { TransmissionNotice } from "@/components/documents/TransmissionNotice";
import { UndeliveredNotice } from "@/components/documents/UndeliveredNotice";
import { useCommonActions } from "@/components/documents/use-common-actions";
import { useLinkAction } from "@/components/documents/use-link-action";
import { type Action, Notice } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { type Note, useReviewNote } from "@/lib/api/notes";
import { isOpen } from "@/lib/delivery/status";
import { isNoteType } from "@/lib/documents/labels";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";

import { AssignDriverSheet } from "../AssignDriverSheet";
import { NoteLayout, type NoteLayoutProps } from "./NoteLayout";

function ReviewNotice({ note }: { note: Note }) {
  const { t } = useTranslation();
  const reviewNote = useReviewNote();
  const hasFailedEvent = note.events.some((event) => event.status === "failed");
  const reviewAction = { label: t("delivery.detail.reviewed"), onPress: () => reviewNote.mutateAsync(note.id) };
  return (
    <Notice
      tone="warning"
      title={t("delivery.detail.reviewTitle")}
      message={t(hasFailedEvent ? "delivery.detail.reviewEvent" : "delivery.detail.reviewOutcome")}
      action={useCanWrite() ? reviewAction : undefined}
    />
  );
}

interface OfficeNoteViewProps extends NoteLayoutProps {
  document: Document;
  onDeleted: () => void;
}

export function OfficeNoteView({ note, document, onRefresh, onDeleted }: OfficeNoteViewProps) {
  const { t } = useTranslation();
  const createLink = useLinkAction();
  const assignSheet = useDisclosure();
  const emailSheet = useDisclosure();
  const isInvoice = !isNoteType(note.document_type);
  // An invoice is edited, credited and cancelled on its own screen.
  const allowedActions = isInvoice ? [] : document.actions;
  const actions = useCommonActions({ ...document, actions: allowedActions }, { onEmail: emailSheet.open, onDeleted });

  const conversionPath = `/documents/${note.id}/convert`;
  const isReceived = note.delivery_status === "received";
  const assignAction: Action | false = useCanWrite() &&
    isOpen(note) && { label: t("delivery.actions.assign"), icon: "person-outline", onPress: assignSheet.open };
  const convertAction =
    allowedActions.includes("convert") &&
    createLink(
      t(isReceived ? "delivery.actions.recordPurchase" : "delivery.actions.invoice"),
      "receipt-outline",
      conversionPath,
    );

  function getPrimaryAction(): Action {
    if (actions.edit) return actions.edit;
    if (isInvoice) return createLink(t("delivery.actions.openInvoice"), "receipt-outline", `/documents/${note.id}`);
    if (assignAction && !note.driver) return assignAction;
    return (!isOpen(note) && convertAction) || actions.share;
  }
  const primaryAction = getPrimaryAction();

  return (
    <NoteLayout
      note={note}
      onRefresh={onRefresh}
      primaryAction={primaryAction}
      tileActions={[
        actions.pdf,
        actions.print,
        primaryAction !== assignAction && assignAction,
        primaryAction !== convertAction && convertAction,
      ]}
      menuActions={[
        actions.resubmit,
        actions.email,
        primaryAction !== actions.share && actions.share,
        convertAction &&
          note.delivery_status === "delivered" &&
          createLink(t("delivery.actions.takeBack"), "return-up-back", `${conversionPath}?type=10.1`),
        actions.duplicate,
        actions.cancel && { ...actions.cancel, label: t("delivery.actions.cancel") },
        actions.deleteDraft,
      ]}
      notices={
        <>
          {note.needs_review && <ReviewNotice note={note} />}
          <TransmissionNotice document={document} />
          <UndeliveredNotice document={document} />
        </>
      }
    >
      <MarkCard document={document} />
      <LinkedDocuments links={document.linked_documents} />
      <DocumentHistory events={document.history} />
      {assignSheet.isOpen && <AssignDriverSheet notes={[note]} onClose={assignSheet.close} />}
      {emailSheet.isOpen && <DocumentEmailSheet document={document} onClose={emailSheet.close} />}
    </NoteLayout>
  );
}
