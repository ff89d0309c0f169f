import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ContactFields } from "@/components/contacts/ContactFields";
import { useNewContactForm } from "@/components/contacts/use-contact-form";
import { RecordFormScreen } from "@/components/records/RecordForm";
import { getNewContactValues } from "@/lib/contacts/contact-form";
import { useGoBack } from "@/lib/hooks/use-go-back";

export default function NewContactScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { kind, search } = useLocalSearchParams<{ kind?: string; search?: string }>();
  const { form, save } = useNewContactForm(getNewContactValues(kind === "supplier" ? kind : "customer", search));
  return (
    <RecordFormScreen title={t("contacts.new")} form={form} save={save} onSaved={goBack}>
      <ContactFields form={form} />
    </RecordFormScreen>
  );
}
