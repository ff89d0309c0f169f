import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { DocumentPdfView } from "@/components/documents/view/DocumentPdfView";
import { QueryScreen } from "@/components/ui";
import { useDocumentQuery } from "@/lib/api/documents";

export default function DocumentPdfScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useDocumentQuery(id)} title={t("documents.actions.pdf")}>
      {(document) => <DocumentPdfView document={document} />}
    </QueryScreen>
  );
}
