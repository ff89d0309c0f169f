import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { DocumentRow } from "@/components/documents/DocumentRow";
import { Card, QueryView, RowGroup, Section, Text } from "@/components/ui";
import { useDocumentsQuery } from "@/lib/api/documents";

const RECENT_DOCUMENT_COUNT = 5;

export function ContactDocuments({ contactId }: { contactId: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const documentsQuery = useDocumentsQuery({ contact_id: contactId, page_size: RECENT_DOCUMENT_COUNT });
  const showAllAction = {
    label: t("common.all"),
    accessibilityLabel: t("contacts.documents.showAll"),
    onPress: () => router.navigate(`/documents?contactId=${contactId}`),
  };

  return (
    <Section title={t("contacts.documents.title")} action={documentsQuery.data?.length ? showAllAction : undefined}>
      <QueryView query={documentsQuery}>
        {(documents) =>
          documents.length === 0 ? (
            <Card>
              <Text color="textSecondary">{t("contacts.documents.empty")}</Text>
            </Card>
          ) : (
            <RowGroup>
              {documents.map((document) => (
                <DocumentRow key={document.id} document={document} hidesCounterparty />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
