import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { BankAccountForm } from "@/components/banks/BankAccountForm";
import { QueryScreen } from "@/components/ui";
import { useBankAccountQuery, useUpdateBankAccount } from "@/lib/api/banks";
import { useGoBack } from "@/lib/hooks/use-go-back";

export default function EditBankAccountScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id } = useLocalSearchParams<{ id: string }>();
  const accountQuery = useBankAccountQuery(id);
  const updateAccount = useUpdateBankAccount(id);
  const title = t("banks.account.edit");
  return (
    <QueryScreen query={accountQuery} title={title} leading="close">
      {(account) => (
        <BankAccountForm title={title} account={account} save={updateAccount.mutateAsync} onSaved={goBack} />
      )}
    </QueryScreen>
  );
}
