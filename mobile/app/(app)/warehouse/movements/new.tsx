import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { RecordQueryScreen } from "@/components/records/RecordQueryScreen";
import { OperationForm } from "@/components/warehouse/OperationForm";
import { useProductQuery, type Product } from "@/lib/api/products";
import { useWarehousesQuery } from "@/lib/api/warehouses";
import { OPERATION_KINDS } from "@/lib/warehouse/operation-kinds";

export default function NewStockMovementScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind?: string; productId?: string; warehouseId?: string }>();
  const kind = OPERATION_KINDS.find((name) => name === params.kind) ?? "receipt";
  const title = t(`warehouse.operations.${kind}.label`);
  const warehousesQuery = useWarehousesQuery();
  const productQuery = useProductQuery(params.productId);

  const renderForm = (product?: Product) => (
    <RecordQueryScreen title={title} query={warehousesQuery}>
      {(warehouses) => (
        <OperationForm kind={kind} warehouses={warehouses} warehouseId={params.warehouseId} product={product} />
      )}
    </RecordQueryScreen>
  );

  if (!params.productId) return renderForm();
  return (
    <RecordQueryScreen title={title} query={productQuery}>
      {renderForm}
    </RecordQueryScreen>
  );
}
