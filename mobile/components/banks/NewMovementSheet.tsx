import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecordFormSheet } from "@/components/records/RecordForm";
import { DateField, MoneyField, SegmentedField, TextField } from "@/components/ui";
import { type BankAccount, useCreateBankMovement } from "@/lib/api/banks";
import { bankMovementSchema } from "@/lib/banks/schemas";
import { useDevices } from "@/lib/devices";
import { getToday } from "@/lib/format";

export function NewMovementSheet({ account, onClose }: { account: BankAccount; onClose: () => void }) {
  const { t } = useTranslation();
  const [id] = useState(useDevices().createUuid);
  const createMovement = useCreateBankMovement();
  const form = useForm({
    resolver: zodResolver(bankMovementSchema),
    defaultValues: { is_incoming: true, amount_cents: null, date: getToday(), description: "" },
  });
  const { control } = form;
  return (
    <RecordFormSheet
      title={t("banks.movements.new")}
      subtitle={account.name}
      form={form}
      save={(values) => createMovement.mutateAsync({ ...values, id, account_id: account.id })}
      onSaved={onClose}
      onClose={onClose}
    >
      <SegmentedField
        control={control}
        name="is_incoming"
        label={t("banks.movements.direction")}
        options={[
          { value: true, label: t("banks.movements.incoming") },
          { value: false, label: t("banks.movements.outgoing") },
        ]}
      />
      <MoneyField control={control} name="amount_cents" label={t("payments.form.amount")} />
      <TextField control={control} name="description" label={t("banks.movements.description")} />
      <DateField control={control} name="date" label={t("payments.form.date")} maximumDate={getToday()} />
    </RecordFormSheet>
  );
}
