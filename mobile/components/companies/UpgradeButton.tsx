import { useTranslation } from "react-i18next";

import { Button, showToast } from "@/components/ui";
import { useChangePlan } from "@/lib/api/companies";

export function UpgradeButton({ onUpgraded }: { onUpgraded?: () => void }) {
  const { t } = useTranslation();
  const changePlan = useChangePlan();

  async function upgradePlan() {
    await changePlan.mutateAsync("enterprise");
    showToast(t("companies.plans.changed", { name: t("companies.plans.names.enterprise") }));
    onUpgraded?.();
  }

  return <Button label={t("companies.plans.upgrade")} onPress={upgradePlan} />;
}
