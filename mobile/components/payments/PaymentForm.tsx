import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContactPicker } from "@/components/contacts/ContactPicker";
import {
  Button,
  DateField,
  FormError,
  MoneyField,
  Notice,
  PickerInput,
  QueryView,
  RowGroup,
  Screen,
  Section,
  SegmentedField,
  SelectField,
  showToast,
  TextField,
  useUnsavedChangesGuard,
} from "@/components/ui";
import { applyErrorToForm } from "@/lib/api/errors";
import { getToday } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useGoBack } from "@/lib/hooks/use-go-back";
import { PAYMENT_METHODS } from "@/lib/payments/schemas";

import { EntryCheckboxRow } from "./EntryRows";
import { type PaymentDefaults, usePaymentForm } from "./use-payment-form";

function OpenEntrySection({ payment }: { payment: ReturnType<typeof usePaymentForm> }) {
  const { t } = useTranslation();
  const { entriesQuery, entries, selectedEntries, allocations, remainderCents } = payment;
  return (
    <Section
      title={t("payments.form.openEntries")}
      footnote={entriesQuery.data?.next ? t("payments.form.moreOpenEntries") : undefined}
    >
      <QueryView query={entriesQuery}>
        {() =>
          entries.length === 0 ? (
            <Notice message={t("payments.form.noOpenEntries")} />
          ) : (
            <RowGroup>
              {entries.map((entry) => (
                <EntryCheckboxRow
                  key={entry.id}
                  entry={entry}
                  isChecked={selectedEntries.includes(entry)}
                  allocatedCents={allocations.find(({ entry_id }) => entry_id === entry.id)?.amount_cents}
                  onPress={() => payment.toggleEntry(entry)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      {entries.length > 0 && remainderCents > 0 && (
        <Notice message={t("payments.form.remainder", { cents: remainderCents })} />
      )}
    </Section>
  );
}

export function PaymentForm({ defaults }: { defaults: PaymentDefaults }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const contactPicker = useDisclosure();
  const payment = usePaymentForm(defaults);
  const { form } = payment;
  const { control } = form;
  const contactField = useController({ control, name: "contact_id" });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const submitPayment = form.handleSubmit(async (values) => {
    try {
      await payment.savePayment(values);
      showToast(t("payments.form.recorded", { cents: values.amount_cents }));
      allowLeaving();
      goBack();
    } catch (error) {
      // An allocation has no input of its own, and its error means that the open amounts are out of date.
      applyErrorToForm(error, form);
      void payment.entriesQuery.refetch();
    }
  });

  return (
    <Screen
      title={t(`payments.kinds.${payment.kind}`)}
      leading="close"
      footer={
        <Button label={t("payments.form.submit")} onPress={submitPayment} isLoading={payment.entriesQuery.isLoading} />
      }
    >
      <FormError control={control} />
      <SegmentedField
        control={control}
        name="is_incoming"
        label={t("payments.form.direction")}
        options={[
          { value: true, label: t("payments.form.incoming") },
          { value: false, label: t("payments.form.outgoing") },
        ]}
        onValueChange={payment.clearSelection}
      />
      <PickerInput
        label={t("payments.form.contact")}
        icon="person-outline"
        valueText={payment.contact?.name}
        error={contactField.fieldState.error?.message}
        focusRef={contactField.field.ref}
        onPress={contactPicker.open}
      />
      <MoneyField
        control={control}
        name="amount_cents"
        label={t("payments.form.amount")}
        onValueChange={payment.markAmountTyped}
      />
      <SelectField
        control={control}
        name="method"
        label={t("payments.form.method")}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`common.paymentMethods.${value}`) }))}
      />
      <DateField control={control} name="date" label={t("payments.form.date")} maximumDate={getToday()} />
      <TextField
        control={control}
        name="reference"
        label={t("payments.form.reference")}
        placeholder={t("payments.form.referenceHint")}
        isOptional
      />
      {contactField.field.value !== "" && <OpenEntrySection payment={payment} />}
      <ContactPicker
        isOpen={contactPicker.isOpen}
        onClose={contactPicker.close}
        onSelect={payment.selectContact}
        kind={payment.kind.startsWith("customer") ? "customer" : "supplier"}
      />
    </Screen>
  );
}
