import { useTranslation } from "react-i18next";

import { RowGroup, Section } from "@/components/ui";
import type { Document } from "@/lib/api/documents";

import { DocumentRow } from "./DocumentRow";

export function LinkedDocuments({ links }: { links: Document["linked_documents"] }) {
  const { t } = useTranslation();
  if (links.length === 0) return null;
  return (
    <Section title={t("documents.view.linkedDocuments")}>
      <RowGroup>
        {links.map(({ document }) => (
          <DocumentRow key={document.id} document={document} hidesCounterparty />
        ))}
      </RowGroup>
    </Section>
  );
}
