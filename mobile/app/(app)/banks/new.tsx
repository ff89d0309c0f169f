import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BankAccountForm } from "@/components/banks/BankAccountForm";
import { useCreateBankAccount } from "@/lib/api/banks";
import { useDevices } from "@/lib/devices";

export default function NewBankAccountScreen() {
  const { t } = useTranslation();
  const [id] = useState(useDevices().createUuid);
  const createAccount = useCreateBankAccount();
  return (
    <BankAccountForm
      title={t("banks.account.new")}
      save={(values) => createAccount.mutateAsync({ ...values, id })}
      onSaved={(account) => router.replace(`/banks/${account.id}`)}
    />
  );
}
