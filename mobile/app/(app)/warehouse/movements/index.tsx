import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipRow, EmptyState, QueryList, Screen } from "@/components/ui";
import { StockMovementRow } from "@/components/warehouse/StockMovementRow";
import { WarehouseChip } from "@/components/warehouse/WarehouseChip";
import { useProductQuery } from "@/lib/api/products";
import { useStockMovementsQuery, type StockMovement } from "@/lib/api/stock";
import { useActiveWarehouses } from "@/lib/api/warehouses";
import { formatDayHeading, toAthensDate } from "@/lib/format";

function renderMovement(movement: StockMovement) {
  return <StockMovementRow movement={movement} />;
}

export default function StockMovementsScreen() {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  const [warehouseId, setWarehouseId] = useState<string>();
  const hasSeveralWarehouses = useActiveWarehouses().length > 1;
  const product = useProductQuery(productId).data;
  const movementsQuery = useStockMovementsQuery({ product_id: productId, warehouse_id: warehouseId });

  return (
    <Screen
      title={t("warehouse.movementHistory")}
      subtitle={product?.name}
      isScrollable={false}
      toolbar={
        hasSeveralWarehouses && (
          <ChipRow>
            <WarehouseChip value={warehouseId} onChange={setWarehouseId} />
          </ChipRow>
        )
      }
    >
      <QueryList
        query={movementsQuery}
        getSectionTitle={(movement) => formatDayHeading(toAthensDate(movement.created_at))}
        renderItem={renderMovement}
        isFiltered={warehouseId !== undefined}
        onClearFilters={() => setWarehouseId(undefined)}
        emptyState={
          <EmptyState
            icon="swap-vertical-outline"
            title={t("warehouse.noMovementsTitle")}
            message={t("warehouse.noMovementsMessage")}
          />
        }
      />
    </Screen>
  );
}
