import { useTranslation } from "react-i18next";

import { PlanCard } from "@/components/companies/PlanCard";
import { UpgradeButton } from "@/components/companies/UpgradeButton";
import { Button, confirmAction, Notice, QueryView, Screen, showToast } from "@/components/ui";
import { useChangePlan, useCompanyQuery } from "@/lib/api/companies";

function DowngradeButton() {
  const { t } = useTranslation();
  const changePlan = useChangePlan();

  async function confirmDowngrade() {
    const isConfirmed = await confirmAction({
      title: t("companies.plans.downgradeTitle"),
      message: t("companies.plans.downgradeMessage"),
      confirmLabel: t("common.confirm"),
    });
    if (!isConfirmed) return;
    await changePlan.mutateAsync("basic");
    showToast(t("companies.plans.changed", { name: t("companies.plans.names.basic") }));
  }

  return <Button variant="secondary" label={t("companies.plans.downgrade")} onPress={confirmDowngrade} />;
}

export default function PlanScreen() {
  const { t } = useTranslation();
  const companyQuery = useCompanyQuery();
  const company = companyQuery.data;

  return (
    <Screen
      title={t("companies.plans.title")}
      footer={company?.is_owner && (company.plan === "basic" ? <UpgradeButton /> : <DowngradeButton />)}
    >
      <QueryView query={companyQuery}>
        {({ plan, is_owner }) => (
          <>
            <PlanCard plan="basic" isCurrent={plan === "basic"} />
            <PlanCard plan="enterprise" isCurrent={plan === "enterprise"} />
            <Notice tone="neutral" message={t(is_owner ? "companies.plans.note" : "companies.plans.ownerOnly")} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
