import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionTiles, Card, QueryView, Row, RowGroup, Section, Text } from "@/components/ui";
import { StockMovementRow } from "@/components/warehouse/StockMovementRow";
import type { Product } from "@/lib/api/products";
import { useProductStockQuery, useStockMovementsQuery } from "@/lib/api/stock";
import { useCanWrite } from "@/lib/navigation/access";
import { formatQuantityWithUnit, isZeroQuantity } from "@/lib/products/product-labels";
import { OPERATION_ICONS, useOperationKinds } from "@/lib/warehouse/operation-kinds";

const RECENT_MOVEMENT_COUNT = 5;

export function ProductStockActions({ product }: { product: Product }) {
  const { t } = useTranslation();
  const router = useRouter();
  const operationKinds = useOperationKinds();
  if (!useCanWrite()) return null;
  return (
    <ActionTiles
      actions={operationKinds.map((kind) => ({
        label: t(`warehouse.operations.${kind}.label`),
        icon: OPERATION_ICONS[kind],
        onPress: () => router.push(`/warehouse/movements/new?kind=${kind}&productId=${product.id}`),
      }))}
    />
  );
}

export function ProductStockLevels({ product }: { product: Product }) {
  const { t } = useTranslation();
  const levelsQuery = useProductStockQuery(product.id);
  const formatTransit = (quantity: string) =>
    isZeroQuantity(quantity)
      ? undefined
      : t("warehouse.inTransit", { quantity: formatQuantityWithUnit(quantity, product) });

  return (
    <Section title={t("products.sections.stock")}>
      <QueryView query={levelsQuery}>
        {(levels) => (
          <RowGroup>
            {levels.map((level) => (
              <Row
                key={level.warehouse_id}
                icon="cube-outline"
                title={level.warehouse_name}
                subtitle={formatTransit(level.transit_quantity)}
                value={formatQuantityWithUnit(level.quantity, product)}
              />
            ))}
            {levels.length !== 1 && (
              <Row title={t("common.total")} value={formatQuantityWithUnit(product.stock_quantity, product)} />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}

export function ProductMovements({ product }: { product: Product }) {
  const { t } = useTranslation();
  const router = useRouter();
  const movementsQuery = useStockMovementsQuery({ product_id: product.id, page_size: RECENT_MOVEMENT_COUNT });
  const showAllAction = {
    label: t("warehouse.allMovementsShort"),
    accessibilityLabel: t("warehouse.allMovements"),
    onPress: () => router.push(`/warehouse/movements?productId=${product.id}`),
  };

  return (
    <Section title={t("warehouse.movements")} action={movementsQuery.data?.length ? showAllAction : undefined}>
      <QueryView query={movementsQuery}>
        {(movements) =>
          movements.length === 0 ? (
            <Card>
              <Text color="textSecondary">{t("warehouse.noMovementsTitle")}</Text>
            </Card>
          ) : (
            <RowGroup>
              {movements.map((movement) => (
                <StockMovementRow key={movement.id} movement={movement} showsDate />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
