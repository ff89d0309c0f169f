import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { BarChart, Columns, HeroFigure, Text, Touchable, useHasTwoPanes } from "@/components/ui";
import type { Dashboard } from "@/lib/api/reports";
import {
  formatDateWithPattern,
  formatDayHeading,
  formatInteger,
  formatMoney,
  joinDetails,
  type IsoDate,
} from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";

const CHART_HEIGHT = 48;

function WeeklyChange({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const todayCents = dashboard.today_sales.gross_cents;
  const weekAgoCents = dashboard.week_ago_sales.gross_cents;
  if (todayCents <= 0 || weekAgoCents <= 0) return null;

  const percent = Math.round((todayCents / weekAgoCents - 1) * 100);
  return (
    <Text variant="captionStrong" color={percent > 0 ? "successOnBrand" : "textOnBrandSecondary"}>
      {t("dashboard.weeklyChange", { percent: `${percent > 0 ? "+" : ""}${formatInteger(percent)}%` })}
    </Text>
  );
}

export function SalesHeader({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrow = useIsNarrow();
  const hasTwoColumns = useHasTwoPanes();
  const { today_sales: today, daily_sales: days } = dashboard;
  const netText = t("dashboard.todayNet", today);

  function openSales(dateFrom: IsoDate, dateTo: IsoDate, pathname: string) {
    router.push({ pathname, params: { dateFrom, dateTo, side: "income" } });
  }

  return (
    <Columns isStacked={!hasTwoColumns}>
      <Touchable onPress={() => openSales(today.date, today.date, "/reports/journal")}>
        <HeroFigure
          label={joinDetails(t("dashboard.todaySales"), !isNarrow && netText)}
          caption={isNarrow ? netText : undefined}
          value={formatMoney(today.gross_cents)}
          accessory={<WeeklyChange dashboard={dashboard} />}
        />
      </Touchable>
      {dashboard.setup.has_document && (
        <Touchable onPress={() => openSales(days[0]?.date ?? today.date, today.date, "/reports/sales")}>
          <BarChart
            height={CHART_HEIGHT}
            highlightedIndex={days.length - 1}
            bars={days.map((day) => ({
              label: formatDateWithPattern(day.date, "EEEEEE"),
              value: day.gross_cents,
              accessibilityLabel: `${formatDayHeading(day.date)}: ${formatMoney(day.gross_cents)}`,
            }))}
          />
        </Touchable>
      )}
    </Columns>
  );
}
