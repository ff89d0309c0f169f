import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { getCounterpartyName, getDocumentLabel } from "@/lib/documents/labels";
import { formatMoney, joinDetails } from "@/lib/format";
import { getDocumentType } from "@/lib/tax";

export function JournalRow({ document }: { document: Schemas["JournalDocument"] }) {
  const { t } = useTranslation();
  const router = useRouter();
  const number = document.external_number || getDocumentLabel(document);
  return (
    <Row
      title={getCounterpartyName(document)}
      subtitle={joinDetails(
        document.side === "expense" && t("reports.journal.expense"),
        number,
        getDocumentType(document.document_type).name,
      )}
      value={formatMoney(document.net_cents)}
      detail={t("reports.vatAmount", document)}
      numberOfLines={1}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
