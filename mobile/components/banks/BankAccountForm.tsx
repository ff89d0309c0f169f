import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { RecordFormScreen } from "@/components/records/RecordForm";
import { MoneyField, RowGroup, SwitchField, TextField } from "@/components/ui";
import type { BankAccount } from "@/lib/api/banks";
import { formatIban } from "@/lib/banks/iban";
import { bankAccountSchema } from "@/lib/banks/schemas";

interface BankAccountFormProps {
  title: string;
  account?: BankAccount;
  save: (values: z.output<typeof bankAccountSchema>) => Promise<BankAccount>;
  onSaved: (account: BankAccount) => void;
}

export function BankAccountForm({ account, ...screenProps }: BankAccountFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(bankAccountSchema),
    defaultValues: {
      name: account?.name ?? "",
      iban: formatIban(account?.iban ?? ""),
      opening_balance_cents: account?.opening_balance_cents ?? null,
      is_printed: account?.is_printed ?? true,
    },
  });
  const { control } = form;
  return (
    <RecordFormScreen {...screenProps} form={form}>
      <TextField control={control} name="name" label={t("banks.account.name")} hint={t("banks.account.nameHint")} />
      <TextField
        control={control}
        name="iban"
        label={t("banks.account.iban")}
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <MoneyField
        control={control}
        name="opening_balance_cents"
        label={t("banks.account.openingBalance")}
        hint={t("banks.account.openingBalanceHint")}
        allowsNegative
        isOptional
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="is_printed"
          label={t("banks.account.isPrinted")}
          hint={t("banks.account.isPrintedHint")}
        />
      </RowGroup>
    </RecordFormScreen>
  );
}
