import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { BankAccountScreen } from "@/components/banks/BankAccountScreen";
import { QueryScreen } from "@/components/ui";
import { useBankAccountQuery } from "@/lib/api/banks";

export default function BankAccountRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const accountQuery = useBankAccountQuery(id);
  return (
    <QueryScreen query={accountQuery} title={t("banks.account.title")} hasHero>
      {(account) => <BankAccountScreen account={account} />}
    </QueryScreen>
  );
}
