import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { DocumentHistory } from "@/components/documents/DocumentHistory";
import { LinkedDocuments } from "@/components/documents/LinkedDocuments";
import { MarkCard } from "@/components/documents/MarkCard";
import { TransmissionNotice } from "@/components/documents/TransmissionNotice";
import { useDocumentPdfActions } from "@/components/documents/use-document-pdf-actions";
import { useConfirmedCancellation, useConfirmedDraftDeletion } from "@/components/documents/use-document-removal";
import { useLinkAction } from "@/components/documents/use-link-action";
import { type Action, Notice } from "@/components/ui";
import { type Document, useDuplicateDocument, useRetryDocument } from "@/lib/api/documents";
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
  const router = useRouter();
  const createLink = useLinkAction();
  const assignSheet = useDisclosure();
  const { sharePdf, printPdf } = useDocumentPdfActions(document);
  const duplicateDocument = useDuplicateDocument();
  const retryDocument = useRetryDocument();
  const confirmAndCancel = useConfirmedCancellation();
  const confirmAndDeleteDraft = useConfirmedDraftDeletion();

  const { id } = note;
  const isInvoice = !isNoteType(note.document_type);
  // An invoice is edited, credited and cancelled on its own screen.
  const isAllowed = (action: Document["actions"][number]) => !isInvoice && document.actions.includes(action);

  const editLabel = t(note.status === "failed" ? "delivery.actions.fix" : "delivery.actions.edit");
  const shareAction: Action = { label: t("common.share"), icon: "share-outline", onPress: sharePdf };
  const assignAction: Action | false = useCanWrite() &&
    isOpen(note) && { label: t("delivery.actions.assign"), icon: "person-outline", onPress: assignSheet.open };
  const convertAction =
    isAllowed("convert") && createLink(t("delivery.actions.invoice"), "receipt-outline", `/documents/${id}/convert`);

  function getPrimaryAction(): Action {
    if (isAllowed("edit")) return createLink(editLabel, "create-outline", `/notes/${id}/edit`);
    if (isInvoice) return createLink(t("delivery.actions.openInvoice"), "receipt-outline", `/documents/${id}`);
    if (assignAction && !note.driver) return assignAction;
    return (!isOpen(note) && convertAction) || shareAction;
  }
  const primaryAction = getPrimaryAction();

  async function openDuplicate(): Promise<void> {
    router.push(`/notes/${(await duplicateDocument.mutateAsync(id)).id}/edit`);
  }

  async function deleteDraft(): Promise<void> {
    if (await confirmAndDeleteDraft(id)) onDeleted();
  }

  return (
    <NoteLayout
      note={note}
      onRefresh={onRefresh}
      primaryAction={primaryAction}
      tileActions={[
        createLink(t("delivery.actions.pdf"), "document-outline", `/documents/${id}/pdf`),
        { label: t("common.print"), icon: "print-outline", onPress: printPdf },
        primaryAction !== assignAction && assignAction,
        primaryAction !== convertAction && convertAction,
      ]}
      menuActions={[
        primaryAction !== shareAction && shareAction,
        isAllowed("retry") && {
          label: t("documents.actions.resubmit"),
          icon: "refresh",
          onPress: () => retryDocument.mutateAsync(id),
        },
        convertAction &&
          note.delivery_status === "delivered" &&
          createLink(t("delivery.actions.takeBack"), "return-up-back", `/documents/${id}/convert?type=10.1`),
        isAllowed("duplicate") && {
          label: t("delivery.actions.duplicate"),
          icon: "copy-outline",
          onPress: openDuplicate,
        },
        isAllowed("cancel") && {
          label: t("delivery.actions.cancel"),
          icon: "close-circle-outline",
          isDestructive: true,
          onPress: () => confirmAndCancel(document),
        },
        isAllowed("delete") && {
          label: t("documents.actions.deleteDraft"),
          icon: "trash-outline",
          isDestructive: true,
          onPress: deleteDraft,
        },
      ]}
      notices={
        <>
          {note.needs_review && <ReviewNotice note={note} />}
          <TransmissionNotice document={document} />
        </>
      }
    >
      <MarkCard document={document} />
      <LinkedDocuments links={document.linked_documents} />
      <DocumentHistory events={document.history} />
      {assignSheet.isOpen && <AssignDriverSheet notes={[note]} onClose={assignSheet.close} />}
    </NoteLayout>
  );
}
