import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Columns, FigureCard } from "@/components/ui";
import type { Dashboard } from "@/lib/api/reports";
import { formatMoney } from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";

function getVatCaptionKey({ vat_regime, vat_payable_cents }: Dashboard) {
  if (vat_payable_cents < 0) return "dashboard.vatCredit";
  return vat_regime === "exempt" && vat_payable_cents === 0 ? "dashboard.vatExempt" : "dashboard.vatEstimate";
}

export function Figures({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrow = useIsNarrow();
  const { receivables } = dashboard;
  const hasOverdue = receivables.overdue_count > 0;
  return (
    <Columns isStacked={isNarrow}>
      <FigureCard
        tone="info"
        label={t("dashboard.receivables")}
        value={formatMoney(receivables.total_cents)}
        caption={hasOverdue ? t("dashboard.overdue", receivables) : t("dashboard.noOverdue")}
        captionColor={hasOverdue ? "danger" : undefined}
        onPress={() => router.push("/reports/aging")}
      />
      <FigureCard
        label={t(`dashboard.vat.${dashboard.vat_period}`)}
        value={formatMoney(Math.abs(dashboard.vat_payable_cents))}
        caption={t(getVatCaptionKey(dashboard))}
        onPress={() => router.push("/reports/vat")}
      />
    </Columns>
  );
}
