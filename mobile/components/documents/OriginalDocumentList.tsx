import { useTranslation } from "react-i18next";

import { EmptyState, QueryList } from "@/components/ui";
import { useDocumentsQuery, type DocumentSummary } from "@/lib/api/documents";
import { formatDayHeading } from "@/lib/format";
import { useDebouncedValue } from "@/lib/hooks/use-debounced-value";

import { DocumentRow } from "./DocumentRow";

export interface OriginalDocumentListProps {
  typeCodes: string[];
  contactId?: string | null;
  searchText: string;
  onSelect: (document: DocumentSummary) => void;
}

/** The final documents of `typeCodes`, which another document may refer to. */
export function OriginalDocumentList({ typeCodes, contactId, searchText, onSelect }: OriginalDocumentListProps) {
  const { t } = useTranslation();
  const search = useDebouncedValue(searchText);
  const documentsQuery = useDocumentsQuery({
    search,
    document_type: typeCodes,
    status: ["transmitted", "issued"],
    contact_id: contactId ?? undefined,
  });
  return (
    <QueryList
      query={documentsQuery}
      renderItem={(document) => <DocumentRow document={document} onPress={() => onSelect(document)} />}
      getSectionTitle={(document) => formatDayHeading(document.issue_date)}
      isFiltered={search !== ""}
      emptyState={
        <EmptyState
          icon="document-text-outline"
          title={t("documents.original.emptyTitle")}
          message={t("documents.original.emptyMessage")}
        />
      }
    />
  );
}
