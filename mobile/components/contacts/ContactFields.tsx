import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AddressFields, MoneyField, Notice, Section, SegmentedField, SelectField, TextField } from "@/components/ui";
import { useContactsQuery, type ContactKind } from "@/lib/api/contacts";
import { usePriceListsQuery } from "@/lib/api/price-lists";
import { getUsualBalanceDirection, type ContactFormOutput, type ContactFormValues } from "@/lib/contacts/contact-form";
import { COUNTRY_NAMES, GREECE, isValidTaxId, normalizeTaxId, TAX_OFFICES } from "@/lib/tax";

interface ContactFieldsProps {
  form: UseFormReturn<ContactFormValues, unknown, ContactFormOutput>;
  /** Absent for a new contact. */
  contactId?: string;
}

const COUNTRY_OPTIONS = Object.entries(COUNTRY_NAMES)
  .map(([code, name]) => ({ value: code, label: name, code }))
  .sort((first, second) => Number(second.value === GREECE) - Number(first.value === GREECE));

function DuplicateTaxIdNotice({ form: { control, formState }, contactId }: ContactFieldsProps) {
  const { t } = useTranslation();
  const [typedTaxId, country] = useWatch({ control, name: ["tax_id", "country"] });
  const taxId = normalizeTaxId(typedTaxId, country);
  const options = { enabled: isValidTaxId(taxId, country) && !formState.isSubmitSuccessful };
  const activeContacts = useContactsQuery({ tax_id: taxId }, options).data ?? [];
  const archivedContacts = useContactsQuery({ tax_id: taxId, is_archived: true }, options).data ?? [];
  const duplicate = [...activeContacts, ...archivedContacts].find(
    (contact) => contact.tax_id === taxId && contact.id !== contactId,
  );
  if (!duplicate) return null;
  const messageKey = duplicate.is_archived ? "contacts.archivedDuplicateTaxId" : "contacts.duplicateTaxId";
  return <Notice tone="warning" message={t(messageKey, { name: duplicate.name })} />;
}

function IdentityFields({ form, contactId }: ContactFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [country, taxOffice] = useWatch({ control, name: ["country", "tax_office"] });
  const isGreek = country === GREECE;
  // An imported contact may spell its tax office differently from the official list.
  const taxOffices = taxOffice === "" || TAX_OFFICES.includes(taxOffice) ? TAX_OFFICES : [taxOffice, ...TAX_OFFICES];

  function proposeBalanceDirection(kind: ContactKind) {
    if (!form.getValues("balance_cents")) form.setValue("balanceDirection", getUsualBalanceDirection(kind));
  }

  return (
    <>
      <SegmentedField
        control={control}
        name="kind"
        label={t("contacts.fields.kind")}
        options={[
          { value: "customer", label: t("contacts.kinds.customer") },
          { value: "supplier", label: t("contacts.kinds.supplier") },
          { value: "both", label: t("contacts.bothKindsShort") },
        ]}
        onValueChange={proposeBalanceDirection}
      />
      <TextField control={control} name="name" label={t("contacts.fields.name")} autoCapitalize="words" />
      <SelectField control={control} name="country" label={t("contacts.fields.country")} options={COUNTRY_OPTIONS} />
      <TextField
        control={control}
        name="tax_id"
        label={t(isGreek ? "contacts.fields.taxId" : "contacts.fields.foreignTaxId")}
        hint={t("contacts.fields.taxIdHint")}
        keyboardType={isGreek ? "number-pad" : "default"}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DuplicateTaxIdNotice form={form} contactId={contactId} />
      {isGreek && (
        <SelectField
          control={control}
          name="tax_office"
          label={t("contacts.fields.taxOffice")}
          options={taxOffices.map((name) => ({ value: name, label: name }))}
          onClear={() => form.setValue("tax_office", "", { shouldDirty: true })}
          isOptional
        />
      )}
      <TextField control={control} name="activity" label={t("contacts.fields.activity")} isOptional />
      <Section title={t("contacts.sections.address")}>
        <AddressFields control={control} name="address" isForeign={!isGreek} />
        <TextField
          control={control}
          name="branch_number"
          label={t("contacts.fields.branchNumber")}
          hint={t("contacts.fields.branchNumberHint")}
          placeholder="0"
          keyboardType="number-pad"
        />
      </Section>
    </>
  );
}

function TermsFields({ form: { control }, contactId }: ContactFieldsProps) {
  const { t } = useTranslation();
  const priceLists = usePriceListsQuery().data ?? [];
  const balanceCents = useWatch({ control, name: "balance_cents" });
  const priceListOptions = [
    { value: null, label: t("contacts.fields.noPriceList") },
    ...priceLists.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Section title={t("contacts.sections.terms")}>
      <TextField
        control={control}
        name="payment_terms_days"
        label={t("contacts.fields.paymentTerms")}
        suffix={t("contacts.fields.paymentTermsSuffix")}
        placeholder="0"
        keyboardType="number-pad"
      />
      {priceLists.length > 0 && (
        <SelectField
          control={control}
          name="price_list_id"
          label={t("contacts.fields.priceList")}
          options={priceListOptions}
        />
      )}
      <MoneyField
        control={control}
        name="balance_cents"
        label={t(contactId ? "contacts.balance.label" : "contacts.fields.openingBalance")}
        hint={t(contactId ? "contacts.fields.balanceHint" : "contacts.fields.openingBalanceHint")}
      />
      {Boolean(balanceCents) && (
        <SegmentedField
          control={control}
          name="balanceDirection"
          label={t("contacts.fields.balanceDirection")}
          options={[
            { value: "receivable", label: t("contacts.balance.receivable") },
            { value: "payable", label: t("contacts.balance.payable") },
          ]}
        />
      )}
      <TextField control={control} name="notes" label={t("contacts.fields.notes")} multiline isOptional />
    </Section>
  );
}

export function ContactFields({ form, contactId }: ContactFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <IdentityFields form={form} contactId={contactId} />
      <Section title={t("contacts.sections.communication")}>
        <TextField
          control={form.control}
          name="phone"
          label={t("contacts.fields.phone")}
          keyboardType="phone-pad"
          isOptional
        />
        <TextField
          control={form.control}
          name="email"
          label={t("contacts.fields.email")}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          isOptional
        />
      </Section>
      <TermsFields form={form} contactId={contactId} />
    </>
  );
}
