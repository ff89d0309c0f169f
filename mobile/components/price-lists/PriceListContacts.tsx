import { useTranslation } from "react-i18next";

import { ContactPicker } from "@/components/contacts/ContactPicker";
import { Button, EmptyState, IconButton, QueryList, Row, RowGroup, Sheet, showErrorToast } from "@/components/ui";
import { useContactsQuery, useUpdateContact, type Contact } from "@/lib/api/contacts";
import type { PriceList } from "@/lib/api/price-lists";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";

function ContactsSheet({ priceList, onClose }: { priceList: PriceList; onClose: () => void }) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const contactPicker = useDisclosure();
  const contactsQuery = useContactsQuery({ price_list_id: priceList.id });
  const updateContact = useUpdateContact();

  function setPriceList(contact: Contact, priceListId: string | null) {
    return updateContact.mutateAsync({ id: contact.id, price_list_id: priceListId }).catch(showErrorToast);
  }

  function renderContact(contact: Contact) {
    const removeButton = (
      <IconButton
        icon="remove-circle-outline"
        label={t("priceLists.contacts.remove", { name: contact.name })}
        onPress={() => setPriceList(contact, null)}
      />
    );
    return (
      <Row
        title={contact.name}
        subtitle={contact.tax_id && t("contacts.taxIdValue", { taxId: contact.tax_id })}
        trailing={canWrite && removeButton}
      />
    );
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("priceLists.contacts.title")}
      subtitle={priceList.name}
      isScrollable={false}
      footer={canWrite && <Button icon="add" label={t("priceLists.contacts.add")} onPress={contactPicker.open} />}
    >
      <QueryList
        query={contactsQuery}
        renderItem={renderContact}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t("priceLists.contacts.emptyTitle")}
            message={t("priceLists.contacts.emptyMessage")}
          />
        }
      />
      <ContactPicker
        isOpen={contactPicker.isOpen}
        onClose={contactPicker.close}
        onSelect={(contact) => setPriceList(contact, priceList.id)}
        kind="customer"
      />
    </Sheet>
  );
}

/** A row that counts the contacts of a price list, and opens them for adding and removing. */
export function PriceListContacts({ priceList }: { priceList: PriceList }) {
  const { t } = useTranslation();
  const contactsSheet = useDisclosure();
  return (
    <>
      <RowGroup>
        <Row
          icon="people-outline"
          title={t("priceLists.contacts.summary", { count: priceList.contact_count })}
          onPress={contactsSheet.open}
        />
      </RowGroup>
      {contactsSheet.isOpen && <ContactsSheet priceList={priceList} onClose={contactsSheet.close} />}
    </>
  );
}
