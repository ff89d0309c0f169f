import { useTranslation } from "react-i18next";

import { HeroFigure, HeroSkeleton } from "@/components/ui";
import { type Side, useLedgerTotalsQuery } from "@/lib/api/payments";
import { formatMoney } from "@/lib/format";

export function LedgerTotalsHero({ side }: { side: Side }) {
  const { t } = useTranslation();
  const { data, error } = useLedgerTotalsQuery();
  if (data === undefined) return error ? null : <HeroSkeleton />;
  const { total_cents, overdue_cents } = data[side];
  return (
    <HeroFigure
      label={t(`payments.totals.${side}`)}
      value={formatMoney(total_cents)}
      caption={overdue_cents ? t("payments.overdueTotal", { cents: overdue_cents }) : t("payments.nothingOverdue")}
    />
  );
}
