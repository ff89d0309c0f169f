import { Row } from "@/components/ui";
import type { DocumentSummary } from "@/lib/api/documents";
import { getCounterpartyName, getDocumentLabel, isNoteType } from "@/lib/documents/labels";
import { getTypeTileText } from "@/lib/documents/type-options";
import { formatDate, formatMoney, joinDetails } from "@/lib/format";
import { getDocumentType } from "@/lib/tax";

/** The document that a credit or a conversion starts from. */
export function SourceRow({ document }: { document: DocumentSummary }) {
  return (
    <Row
      tile={{ text: getTypeTileText(getDocumentType(document.document_type)) }}
      title={getCounterpartyName(document)}
      subtitle={joinDetails(
        getDocumentLabel(document),
        formatDate(document.issue_date),
        !isNoteType(document.document_type) && formatMoney(document.gross_cents),
      )}
    />
  );
}
