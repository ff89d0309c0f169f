import { useTranslation } from "react-i18next";

import { HeroFigure, HeroSkeleton, Text } from "@/components/ui";
import { type Side, useLedgerTotalsQuery } from "@/lib/api/payments";
import { formatMoney } from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { useIsShortWindow } from "@/lib/theme";

export function LedgerTotalsHero({ side }: { side: Side }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isShortWindow = useIsShortWindow();
  const isCompact = isNarrow || isShortWindow;
  const { data, error } = useLedgerTotalsQuery();
  if (data === undefined) return error || isCompact ? null : <HeroSkeleton />;
  const { total_cents, overdue_cents } = data[side];
  const label = t(`payments.totals.${side}`);
  // The header is pinned, so on a small screen the figure takes one line and leaves the height to the list.
  if (isCompact) {
    return <Text variant="bodyStrong" color="textOnBrand">{`${label} ${formatMoney(total_cents)}`}</Text>;
  }
  return (
    <HeroFigure
      label={label}
      value={formatMoney(total_cents)}
      caption={overdue_cents ? t("payments.overdueTotal", { cents: overdue_cents }) : t("payments.nothingOverdue")}
    />
  );
}
