import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { DocumentRow } from "@/components/documents/DocumentRow";
import { RowBlock, RowGroup, Section, Text } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";

export function RecentDocuments({ documents }: { documents: Schemas["DocumentRow"][] }) {
  const { t } = useTranslation();
  const router = useRouter();

  const action = {
    label: t("common.all"),
    accessibilityLabel: t("dashboard.allDocuments"),
    onPress: () => router.navigate("/documents"),
  };
  return (
    <Section title={t("dashboard.recent")} action={action}>
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {documents.length === 0 && (
          <RowBlock>
            <Text color="textSecondary">{t("dashboard.noDocuments")}</Text>
          </RowBlock>
        )}
      </RowGroup>
    </Section>
  );
}
