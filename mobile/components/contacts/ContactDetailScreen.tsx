import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useRecordActions } from "@/components/records/use-record-actions";
import {
  ActionMenu,
  ActionTiles,
  HeroFigure,
  IconButton,
  KeyValueRow,
  Notice,
  QueryScreen,
  Row,
  RowBlock,
  RowGroup,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useContactQuery, useDeleteContact, useUpdateContact, type Contact } from "@/lib/api/contacts";
import { usePriceListsQuery } from "@/lib/api/price-lists";
import { formatPostalAddress, getBalanceLabel } from "@/lib/contacts/contact-labels";
import { useDevices } from "@/lib/devices";
import { formatMoney } from "@/lib/format";
import { useCanWrite } from "@/lib/navigation/access";

import { ContactDocuments } from "./ContactDocuments";

interface ContactDetailScreenProps {
  contactId: string;
  onDeleted: () => void;
}

function HeaderActions({ contact, onDeleted }: { contact: Contact; onDeleted: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const updateContact = useUpdateContact();
  const deleteContact = useDeleteContact();
  const actions = useRecordActions({
    name: contact.name,
    isArchived: contact.is_archived,
    setArchived: (isArchived) => updateContact.mutateAsync({ id: contact.id, is_archived: isArchived }),
    deleteRecord: () => deleteContact.mutateAsync(contact.id),
    onDeleted,
  });
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t("common.edit")}
        onPress={() => router.push(`/contacts/${contact.id}/edit`)}
      />
      <ActionMenu title={contact.name} actions={actions} />
    </>
  );
}

function ContactActionTiles({ contact: { id, kind, balance_cents, is_archived } }: { contact: Contact }) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const canIssue = canWrite && !is_archived;
  const isPayable = kind === "supplier" || (kind === "both" && balance_cents < 0);
  return (
    <ActionTiles
      actions={[
        canIssue &&
          kind !== "supplier" && {
            label: t("contacts.actions.newDocument"),
            icon: "document-text-outline",
            onPress: () => router.push(`/documents/new?contactId=${id}`),
          },
        canIssue &&
          kind !== "customer" && {
            label: t("contacts.actions.newPurchase"),
            icon: "cart-outline",
            onPress: () => router.push(`/documents/new?contactId=${id}&type=purchase`),
          },
        canWrite && {
          label: t(isPayable ? "contacts.actions.pay" : "contacts.actions.collect"),
          icon: "cash-outline",
          onPress: () => router.push(`/payments/new?contactId=${id}`),
        },
        {
          label: t("contacts.actions.statement"),
          icon: "reader-outline",
          onPress: () => router.push(`/contacts/${id}/statement`),
        },
      ]}
    />
  );
}

function ContactDetails({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const { links } = useDevices();
  const priceList = usePriceListsQuery().data?.find(({ id }) => id === contact.price_list_id);
  const { phone, email } = contact;
  const address = formatPostalAddress(contact.address, contact.country);

  return (
    <Section title={t("records.details")}>
      <RowGroup>
        {phone !== "" && (
          <Row
            icon="call-outline"
            title={phone}
            subtitle={t("contacts.actions.call")}
            hasChevron={false}
            onPress={() => links.openUrl(`tel:${phone.replace(/[^\d+,]/g, "")}`)}
          />
        )}
        {email !== "" && (
          <Row
            icon="mail-outline"
            title={email}
            subtitle={t("contacts.actions.email")}
            hasChevron={false}
            onPress={() => links.openUrl(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`)}
          />
        )}
        {address !== "" && (
          <Row
            icon="location-outline"
            title={address}
            subtitle={t("contacts.actions.map")}
            hasChevron={false}
            onPress={() => links.openMaps(address)}
          />
        )}
        <RowBlock>
          <KeyValueRow label={t("contacts.fields.name")} value={contact.name} />
          <KeyValueRow label={t("contacts.fields.taxId")} value={contact.tax_id} />
          <KeyValueRow label={t("contacts.fields.taxOffice")} value={contact.tax_office} />
          <KeyValueRow label={t("contacts.fields.activity")} value={contact.activity} />
          <KeyValueRow label={t("contacts.fields.branchNumber")} value={String(contact.branch_number || "")} />
          <KeyValueRow
            label={t("contacts.fields.paymentTerms")}
            value={t("contacts.paymentTerms", { count: contact.payment_terms_days })}
          />
          <KeyValueRow label={t("contacts.fields.priceList")} value={priceList?.name} />
        </RowBlock>
        {contact.notes !== "" && (
          <RowBlock>
            <Text>{contact.notes}</Text>
          </RowBlock>
        )}
      </RowGroup>
    </Section>
  );
}

export function ContactDetailScreen({ contactId, onDeleted }: ContactDetailScreenProps) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const contactQuery = useContactQuery(contactId);

  return (
    <QueryScreen title={t("contacts.detailTitle")} query={contactQuery} hasHero>
      {(contact) => (
        <Screen
          title={contact.name}
          actions={canWrite && <HeaderActions contact={contact} onDeleted={onDeleted} />}
          header={
            <HeroFigure
              label={getBalanceLabel(contact.balance_cents)}
              value={formatMoney(Math.abs(contact.balance_cents))}
              caption={t(`contacts.kinds.${contact.kind}`)}
            />
          }
          onRefresh={contactQuery.refetch}
        >
          {contact.is_archived && <Notice icon="archive-outline" message={t("records.archivedNotice")} />}
          <ContactActionTiles contact={contact} />
          <ContactDetails contact={contact} />
          <ContactDocuments contactId={contact.id} />
        </Screen>
      )}
    </QueryScreen>
  );
}
