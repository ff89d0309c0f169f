import { useTranslation } from "react-i18next";

import { EmailSheet } from "@/components/payments/EmailSheet";
import { useEmailDocument, type Document } from "@/lib/api/documents";
import { getDocumentLabel, getTypeName } from "@/lib/documents/labels";
import { joinDetails } from "@/lib/format";

export function DocumentEmailSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const { t } = useTranslation();
  const emailDocument = useEmailDocument(document.id);
  return (
    <EmailSheet
      title={t("documents.actions.email")}
      subtitle={joinDetails(getTypeName(document), getDocumentLabel(document))}
      defaultEmail={document.counterparty?.email ?? ""}
      onSend={emailDocument.mutateAsync}
      onClose={onClose}
    />
  );
}
