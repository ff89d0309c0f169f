import { useTranslation } from "react-i18next";

import { Row, showErrorToast } from "@/components/ui";
import type { DocumentSummary } from "@/lib/api/documents";
import { getOriginalFields } from "@/lib/documents/draft";
import { getFieldError } from "@/lib/documents/field-errors";
import { getDocumentLabel, getTypeName } from "@/lib/documents/labels";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { formatDate, joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { DocumentPicker } from "../DocumentPicker";

/** The document that a supplementary invoice or a credit refers to. */
export function OriginalRow({ editor, isNumbered }: { editor: DraftEditor; isNumbered: boolean }) {
  const { draft, rules, errors, changeHeader } = editor;
  const { t } = useTranslation();
  const picker = useDisclosure();
  const original = draft.related_document;
  const emptySubtitle = t(rules.requiresOriginal ? "common.select" : "documents.editor.contactOptional");

  function selectOriginal(document: DocumentSummary) {
    changeHeader(getOriginalFields(document)).catch(showErrorToast);
  }

  return (
    <>
      <Row
        tile={{ icon: "link-outline", tone: "neutral" }}
        title={t("documents.original.title")}
        subtitle={
          original
            ? joinDetails(getDocumentLabel(original), getTypeName(original), formatDate(original.issue_date))
            : emptySubtitle
        }
        error={getFieldError(errors, "related_document_id")}
        onPress={isNumbered ? undefined : picker.open}
      />
      <DocumentPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        typeCodes={rules.originalTypes}
        contactId={draft.contact_id}
        onSelect={selectOriginal}
      />
    </>
  );
}
