import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ContactFields } from "@/components/contacts/ContactFields";
import { useEditContactForm } from "@/components/contacts/use-contact-form";
import { RecordFormScreen } from "@/components/records/RecordForm";
import { RecordQueryScreen } from "@/components/records/RecordQueryScreen";
import { useContactQuery, type Contact } from "@/lib/api/contacts";
import { useGoBack } from "@/lib/hooks/use-go-back";

function EditContactForm({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { form, save } = useEditContactForm(contact);
  return (
    <RecordFormScreen title={t("contacts.edit")} form={form} save={save} onSaved={goBack}>
      <ContactFields form={form} contactId={contact.id} />
    </RecordFormScreen>
  );
}

export default function EditContactScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordQueryScreen title={t("contacts.edit")} query={useContactQuery(id)}>
      {(contact) => <EditContactForm contact={contact} />}
    </RecordQueryScreen>
  );
}
