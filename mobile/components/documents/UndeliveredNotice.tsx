import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { Document, DocumentSummary } from "@/lib/api/documents";
import { getDocumentLabel, isNoteType } from "@/lib/documents/labels";

import { useLinkAction } from "./use-link-action";

/** Returns the invoice that charges for the document's goods, which may be the document itself. */
function findInvoice(document: Document): DocumentSummary | undefined {
  if (!isNoteType(document.document_type)) return document.actions.includes("credit") ? document : undefined;
  return document.linked_documents
    .filter(({ relation }) => relation === "follower")
    .map((link) => link.document)
    .find((follower) => !isNoteType(follower.document_type) && follower.status === "transmitted");
}

/** A refusal returns the goods but leaves their invoice, which the office must credit. */
export function UndeliveredNotice({ document }: { document: Document }) {
  const { t } = useTranslation();
  const createLink = useLinkAction();
  const invoice = document.shipment?.transit_state === "returned" && findInvoice(document);
  if (!invoice) return null;
  return (
    <Notice
      tone="warning"
      title={t("documents.view.undeliveredTitle")}
      message={t("documents.view.undeliveredMessage", { label: getDocumentLabel(invoice) })}
      action={
        invoice === document
          ? undefined
          : createLink(t("delivery.actions.openInvoice"), "receipt-outline", `/documents/${invoice.id}`)
      }
    />
  );
}
