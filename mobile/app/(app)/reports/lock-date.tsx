import { useTranslation } from "react-i18next";

import { LockDateForm } from "@/components/reports/LockDateForm";
import { QueryScreen } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";

export default function LockDateScreen() {
  const { t } = useTranslation();
  const companyQuery = useCompanyQuery();
  return (
    <QueryScreen title={t("reports.lockDate.title")} query={companyQuery}>
      {(company) => <LockDateForm company={company} />}
    </QueryScreen>
  );
}
