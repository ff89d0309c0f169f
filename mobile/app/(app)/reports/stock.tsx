import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ReportList, ReportScreen } from "@/components/reports/ReportScreen";
import { EmptyState, Notice, Row } from "@/components/ui";
import { useStockReportQuery } from "@/lib/api/reports";
import { formatMoney, joinDetails } from "@/lib/format";
import { formatQuantityWithUnit } from "@/lib/products/product-labels";

export default function StockReportScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const reportQuery = useStockReportQuery();
  const withoutCostCount = reportQuery.data?.without_cost_count;

  return (
    <ReportScreen
      title={t("reports.stock.title")}
      isScrollable={false}
      query={reportQuery}
      csv={{ url: "/reports/stock/csv" }}
      getFigure={(report) => ({
        label: t("reports.stock.total"),
        value: formatMoney(report.total_value_cents),
        caption: t("reports.stock.productCount", { count: report.product_count }),
      })}
    >
      <ReportList
        query={reportQuery}
        getKey={(product) => product.id}
        renderItem={(product) => {
          const quantity = formatQuantityWithUnit(product.quantity, product);
          return (
            <Row
              title={product.name}
              subtitle={joinDetails(product.code, `${quantity} × ${formatMoney(product.cost_cents)}`)}
              value={formatMoney(product.value_cents)}
              onPress={() => router.push(`/products/${product.id}`)}
            />
          );
        }}
        header={
          withoutCostCount ? <Notice message={t("reports.stock.withoutCost", { count: withoutCostCount })} /> : null
        }
        emptyState={
          <EmptyState
            icon="cube-outline"
            title={t("reports.stock.emptyTitle")}
            message={t("reports.stock.emptyMessage")}
          />
        }
      />
    </ReportScreen>
  );
}
