import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { PaymentForm } from "@/components/payments/PaymentForm";
import { QueryScreen } from "@/components/ui";
import { useContactQuery } from "@/lib/api/contacts";
import { type Side, useDocumentEntryQuery } from "@/lib/api/payments";

export default function NewPaymentScreen() {
  const { t } = useTranslation();
  const { contactId, documentId, side } = useLocalSearchParams<{
    contactId?: string;
    documentId?: string;
    side?: Side;
  }>();
  const contactQuery = useContactQuery(contactId);
  const entryQuery = useDocumentEntryQuery(documentId);
  const pendingQuery = [contactId && contactQuery, documentId && entryQuery].find((query) => query && !query.data);

  if (pendingQuery) {
    return (
      <QueryScreen<unknown> query={pendingQuery} title={t("payments.form.incoming")} leading="close">
        {() => null}
      </QueryScreen>
    );
  }
  return <PaymentForm defaults={{ contact: contactQuery.data, entry: entryQuery.data, side }} />;
}
