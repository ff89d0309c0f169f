import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AgingBuckets, AgingRow, sumOverdueCents } from "@/components/reports/Aging";
import { ReportList, ReportScreen } from "@/components/reports/ReportScreen";
import { EmptyState, SegmentedControl } from "@/components/ui";
import { useAgingReportQuery, type AgingSide } from "@/lib/api/reports";
import { formatMoney } from "@/lib/format";

const SIDES: AgingSide[] = ["receivable", "payable"];

export default function AgingReportScreen() {
  const { t } = useTranslation();
  const [side, setSide] = useState<AgingSide>("receivable");
  const reportQuery = useAgingReportQuery(side);
  const report = reportQuery.data;

  return (
    <ReportScreen
      title={t("reports.aging.title")}
      isScrollable={false}
      query={reportQuery}
      csv={{ url: "/reports/aging/csv", query: { side } }}
      getFigure={({ totals }) => ({
        label: t(`reports.aging.total.${side}`),
        value: formatMoney(totals.total_cents),
        caption: t("reports.aging.overdue", { overdue_cents: sumOverdueCents(totals) }),
      })}
      toolbar={
        <SegmentedControl
          label={t("reports.aging.sideFilter")}
          options={SIDES.map((value) => ({ value, label: t(`reports.aging.sides.${value}`) }))}
          value={side}
          onChange={setSide}
        />
      }
    >
      <ReportList
        query={reportQuery}
        getKey={(row) => row.contact_id}
        renderItem={(row) => <AgingRow row={row} />}
        header={report?.rows.length ? <AgingBuckets totals={report.totals} /> : null}
        emptyState={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t(`reports.aging.emptyTitle.${side}`)}
            message={t("reports.aging.emptyMessage")}
          />
        }
      />
    </ReportScreen>
  );
}
