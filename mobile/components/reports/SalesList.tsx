import { useTranslation } from "react-i18next";

import { BarChart, Card, ProgressBar, Row, VStack, type QueryState } from "@/components/ui";
import type { JournalFilters, SalesGrouping } from "@/lib/api/reports";
import type { Schemas } from "@/lib/api/types";
import { formatDateWithPattern, formatDayHeading, formatMoney, type Period } from "@/lib/format";
import { t as translate } from "@/lib/i18n";
import { useOpenJournal } from "@/lib/reports/route-params";
import { spacing } from "@/lib/theme";

import { EmptyPeriodState, ReportList } from "./ReportScreen";

type SalesRow = Schemas["SalesRow"];

interface SalesListProps {
  query: QueryState<Schemas["SalesReport"]>;
  period: Period;
  grouping: SalesGrouping;
}

/** More bars than this are too thin to read on a phone. */
const MAX_BAR_COUNT = 62;

function getRowTitle({ date_from: date, name }: SalesRow, grouping: SalesGrouping): string {
  if (date) return grouping === "day" ? formatDayHeading(date) : formatDateWithPattern(date, "LLLL yyyy");
  return name || translate(grouping === "product" ? "reports.sales.noProduct" : "reports.sales.noCustomer");
}

function getRecordFilter({ record_id: id }: SalesRow, grouping: SalesGrouping): JournalFilters {
  if (grouping === "product") return id ? { product_id: id } : { is_without_product: true };
  return id ? { contact_id: id } : { is_without_contact: true };
}

function SalesChart({ rows, grouping }: { rows: SalesRow[]; grouping: SalesGrouping }) {
  const highestCents = Math.max(...rows.map((row) => row.net_cents));
  return (
    <Card>
      <BarChart
        height={96}
        highlightedIndex={rows.findIndex((row) => row.net_cents === highestCents)}
        bars={rows.map((row) => ({
          label: row.date_from ? formatDateWithPattern(row.date_from, grouping === "day" ? "d" : "LLL") : "",
          value: row.net_cents,
          accessibilityLabel: `${getRowTitle(row, grouping)}: ${formatMoney(row.net_cents)}`,
        }))}
      />
    </Card>
  );
}

export function SalesList({ query, period, grouping }: SalesListProps) {
  const { t } = useTranslation();
  const openJournal = useOpenJournal();
  const isByDate = grouping === "day" || grouping === "month";
  const allRows = query.data?.rows ?? [];
  const rows = isByDate ? allRows.filter((row) => row.net_cents !== 0 || row.vat_cents !== 0).reverse() : allRows;
  const hasChart = isByDate && rows.length > 0 && allRows.length > 1 && allRows.length <= MAX_BAR_COUNT;

  function openDocuments(row: SalesRow) {
    if (row.date_from && row.date_to) openJournal({ dateFrom: row.date_from, dateTo: row.date_to }, { side: "income" });
    else openJournal(period, { side: "income", ...getRecordFilter(row, grouping) }, getRowTitle(row, grouping));
  }

  return (
    <ReportList
      query={{ ...query, data: query.data && { ...query.data, rows } }}
      getKey={(row) => row.date_from ?? row.record_id ?? "none"}
      header={hasChart ? <SalesChart rows={allRows} grouping={grouping} /> : null}
      emptyState={<EmptyPeriodState />}
      renderItem={(row) => (
        <Row
          title={getRowTitle(row, grouping)}
          subtitle={row.quantity ? t("reports.sales.quantity", { quantity: row.quantity }) : row.code}
          value={formatMoney(row.net_cents)}
          detail={t("reports.withVat", row)}
          onPress={() => openDocuments(row)}
        >
          {!isByDate && (
            <VStack aria-hidden style={{ marginTop: spacing.xs }}>
              <ProgressBar progress={row.net_cents / (rows[0]?.net_cents ?? 1)} label={t("reports.sales.share")} />
            </VStack>
          )}
        </Row>
      )}
    />
  );
}
