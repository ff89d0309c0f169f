import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { JournalRow } from "@/components/reports/JournalRow";
import { EmptyPeriodState, ReportScreen } from "@/components/reports/ReportScreen";
import { PeriodPicker, QueryList, SegmentedControl, Text } from "@/components/ui";
import { toPeriodQuery, useJournalQuery, useJournalTotalsQuery } from "@/lib/api/reports";
import { formatDayHeading, formatMoney, getPeriod, joinDetails } from "@/lib/format";
import { useReportPeriod, useRouteJournalFilters } from "@/lib/reports/route-params";

const SIDES = [undefined, "income", "expense"] as const;

/** With a `title` parameter, it lists the documents behind that figure of another report. */
export default function JournalScreen() {
  const { t } = useTranslation();
  const { title: figureTitle } = useLocalSearchParams<{ title?: string }>();
  const [period, setPeriod] = useReportPeriod(getPeriod("month"));
  const routeFilters = useRouteJournalFilters();
  const [side, setSide] = useState(routeFilters.side);
  const filters = { ...routeFilters, side };
  const totalsQuery = useJournalTotalsQuery(period, filters);
  const journalQuery = useJournalQuery(period, filters);
  const headlineSide = side === "expense" ? "expense" : "income";

  return (
    <ReportScreen
      title={t(figureTitle ? "reports.journal.documents" : "reports.journal.title")}
      isScrollable={false}
      query={totalsQuery}
      csv={{ url: "/reports/journal/csv", query: { ...toPeriodQuery(period), ...filters } }}
      getFigure={(totals) => ({
        label: figureTitle ?? t(`reports.journal.total.${headlineSide}`),
        value: formatMoney(totals[headlineSide].net_cents),
        caption: joinDetails(
          figureTitle && t("reports.net"),
          t("reports.vatAmount", totals[headlineSide]),
          !side && t("reports.journal.expenseCaption", totals.expense),
        ),
      })}
      toolbar={
        <>
          <PeriodPicker value={period} onChange={setPeriod} />
          {!figureTitle && (
            <SegmentedControl
              label={t("reports.journal.sideFilter")}
              options={SIDES.map((value) => ({ value, label: value ? t(`reports.sides.${value}`) : t("common.all") }))}
              value={side}
              onChange={setSide}
            />
          )}
        </>
      }
    >
      <QueryList
        query={journalQuery}
        getSectionTitle={(document) => formatDayHeading(document.issue_date)}
        renderItem={(document) => <JournalRow document={document} />}
        emptyState={<EmptyPeriodState />}
        footer={
          figureTitle ? (
            <Text variant="caption" color="textSecondary">
              {t("reports.journal.filterNote")}
            </Text>
          ) : null
        }
      />
    </ReportScreen>
  );
}
