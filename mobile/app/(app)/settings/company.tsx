import { useTranslation } from "react-i18next";

import { CompanyDetails } from "@/components/settings/CompanyDetails";
import { CompanyForm } from "@/components/settings/CompanyForm";
import { QueryView, Screen } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";

export default function CompanySettingsScreen() {
  const { t } = useTranslation();
  const companyQuery = useCompanyQuery();
  if (companyQuery.data?.role === "admin") return <CompanyForm company={companyQuery.data} />;
  return (
    <Screen title={t("settings.screens.company")}>
      <QueryView query={companyQuery}>{(company) => <CompanyDetails company={company} />}</QueryView>
    </Screen>
  );
}
