import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { CreditForm } from "@/components/credits/CreditForm";
import { NothingLeftScreen } from "@/components/credits/NothingLeftScreen";
import { QueryScreen } from "@/components/ui";
import { useRemainderQuery } from "@/lib/api/document-links";
import { isCreditable } from "@/lib/credits/credit-form";

export default function CreditScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useRemainderQuery(id)} title={t("credits.title")} leading="close">
      {(remainder) => {
        if (remainder.credit_type && isCreditable(remainder)) return <CreditForm remainder={remainder} />;
        const reason = remainder.credit_type ? "fullyCredited" : "unavailable";
        return (
          <NothingLeftScreen
            screenTitle={t("credits.title")}
            document={remainder.document}
            icon="return-up-back"
            title={t(`credits.${reason}Title`)}
            message={t(`credits.${reason}Message`)}
          />
        );
      }}
    </QueryScreen>
  );
}
