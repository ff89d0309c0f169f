import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { CreditOriginalScreen } from "@/components/documents/editor/CreditOriginalScreen";
import { DocumentEditor } from "@/components/documents/editor/DocumentEditor";
import { ListSkeleton, QueryScreen, Screen } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";
import { useContactQuery } from "@/lib/api/contacts";
import { useDocumentQuery } from "@/lib/api/documents";
import { useSeriesQuery } from "@/lib/api/series";
import { createDraft, getOriginalFields } from "@/lib/documents/draft";
import {
  findTypeForCountry,
  getDefaultTypeCode,
  getUsualTypeCodes,
  isProratedCreditType,
} from "@/lib/documents/type-options";
import { DOCUMENT_TYPES, getDocumentType, type DocumentType } from "@/lib/tax";

function LinkedDocumentEditor({ typeCode, originalId }: { typeCode: string; originalId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useDocumentQuery(originalId)} title={t("documents.editor.newTitle")} leading="close">
      {(original) => (
        <DocumentEditor initialDraft={createDraft(typeCode, getOriginalFields(original))} storedDocument={null} />
      )}
    </QueryScreen>
  );
}

interface BlankDocumentEditorProps {
  requestedType?: DocumentType;
  contactId?: string;
  /** Starts an invoice that is also its own delivery note. */
  hasShipment: boolean;
}

/** Waits for the first attempt to load what the proposals depend on. The editor still opens when one fails. */
function BlankDocumentEditor({ requestedType, contactId, hasShipment }: BlankDocumentEditorProps) {
  const { t } = useTranslation();
  const companyQuery = useCompanyQuery();
  const seriesQuery = useSeriesQuery();
  const contactQuery = useContactQuery(contactId);

  if ([companyQuery, seriesQuery, contactQuery].some((query) => query.isLoading && query.errorUpdateCount === 0)) {
    return (
      <Screen title={t("documents.editor.newTitle")} leading="close">
        <ListSkeleton rowCount={3} />
      </Screen>
    );
  }

  const baseType = requestedType ?? getDocumentType(getDefaultTypeCode(getUsualTypeCodes(seriesQuery.data ?? [])));
  const { code } = contactQuery.data ? findTypeForCountry(baseType, contactQuery.data.country) : baseType;
  const initialDraft = createDraft(code, { contact_id: contactId ?? null, shipment: hasShipment ? {} : null });
  return <DocumentEditor initialDraft={initialDraft} storedDocument={null} />;
}

export default function NewDocumentScreen() {
  const { type, contactId, originalId, hasShipment } = useLocalSearchParams<{
    type?: string;
    contactId?: string;
    originalId?: string;
    hasShipment?: string;
  }>();
  const requestedType = Object.values(DOCUMENT_TYPES).find(({ code }) => code === type);

  if (requestedType && !requestedType.hasValues) return <Redirect href={`/notes/new?type=${requestedType.code}`} />;
  if (requestedType && isProratedCreditType(requestedType)) return <CreditOriginalScreen creditType={requestedType} />;
  if (requestedType && originalId)
    return <LinkedDocumentEditor typeCode={requestedType.code} originalId={originalId} />;
  return (
    <BlankDocumentEditor requestedType={requestedType} contactId={contactId} hasShipment={hasShipment === "true"} />
  );
}
