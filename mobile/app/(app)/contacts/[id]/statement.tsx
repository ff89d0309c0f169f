import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { StatementScreen } from "@/components/payments/StatementScreen";
import { QueryScreen } from "@/components/ui";
import { useContactQuery } from "@/lib/api/contacts";

export default function ContactStatementScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const contactQuery = useContactQuery(id);
  return (
    <QueryScreen query={contactQuery} title={t("payments.statement.title")} hasHero>
      {(contact) => <StatementScreen contact={contact} />}
    </QueryScreen>
  );
}
