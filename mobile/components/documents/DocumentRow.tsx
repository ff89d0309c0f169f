import { useRouter } from "expo-router";

import { Row } from "@/components/ui";
import type { DocumentSummary } from "@/lib/api/documents";
import {
  getCounterpartyName,
  getDocumentLabel,
  getDocumentPath,
  getTypeName,
  isNoteType,
} from "@/lib/documents/labels";
import { formatDate, formatMoney, joinDetails } from "@/lib/format";

import { DocumentStatusBadge } from "./DocumentStatusBadge";

interface DocumentRowProps {
  document: DocumentSummary;
  /** By default the row opens the document. */
  onPress?: () => void;
  /** Leads with the type and shows the date, for lists that concern one contact. */
  hidesCounterparty?: boolean;
  isHighlighted?: boolean;
}

export function DocumentRow({ document, onPress, hidesCounterparty, isHighlighted }: DocumentRowProps) {
  const router = useRouter();
  const label = document.number !== null && getDocumentLabel(document);
  const typeName = getTypeName(document);
  return (
    <Row
      title={hidesCounterparty ? typeName : getCounterpartyName(document)}
      subtitle={joinDetails(label, hidesCounterparty ? formatDate(document.issue_date) : typeName)}
      value={isNoteType(document.document_type) ? undefined : formatMoney(document.sign * document.gross_cents)}
      valueColor={document.status === "cancelled" ? "textSecondary" : undefined}
      detail={<DocumentStatusBadge status={document.status} />}
      numberOfLines={1}
      isHighlighted={isHighlighted}
      onPress={onPress ?? (() => router.push(getDocumentPath(document)))}
    />
  );
}
