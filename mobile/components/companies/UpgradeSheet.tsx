import { useTranslation } from "react-i18next";

import { Sheet, Text } from "@/components/ui";
import type { Disclosure } from "@/lib/hooks/use-disclosure";

import { PlanCard } from "./PlanCard";
import { UpgradeButton } from "./UpgradeButton";

export function UpgradeSheet({ sheet, onUpgraded }: { sheet: Disclosure; onUpgraded?: () => void }) {
  const { t } = useTranslation();

  function finishUpgrade() {
    sheet.close();
    onUpgraded?.();
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t("companies.plans.promptTitle")}
      footer={<UpgradeButton onUpgraded={finishUpgrade} />}
    >
      <Text>{t("companies.plans.promptMessage")}</Text>
      <PlanCard plan="enterprise" />
    </Sheet>
  );
}
