import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecordFormScreen } from "@/components/records/RecordForm";
import { Text, TextField } from "@/components/ui";
import type { Product } from "@/lib/api/products";
import { usePostStockOperation, type StockOperationKind } from "@/lib/api/stock";
import type { Warehouse } from "@/lib/api/warehouses";
import { useDevices } from "@/lib/devices";
import { useGoBack } from "@/lib/hooks/use-go-back";
import { createOperationLine, createOperationSchema, type OperationValues } from "@/lib/warehouse/warehouse-forms";

import { OperationLines } from "./OperationLines";
import { WarehouseField } from "./WarehouseField";

interface OperationFormProps {
  kind: StockOperationKind;
  /** The default warehouse is first. */
  warehouses: Warehouse[];
  warehouseId?: string;
  product?: Product;
}

export function OperationForm({ kind, warehouses, warehouseId = warehouses[0]?.id, product }: OperationFormProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [id] = useState(useDevices().createUuid);
  const postOperation = usePostStockOperation();
  const isTransfer = kind === "transfer";
  const otherWarehouse = warehouses.find((warehouse) => warehouse.id !== warehouseId && !warehouse.is_archived);
  const form = useForm<OperationValues>({
    resolver: zodResolver(createOperationSchema(kind)),
    defaultValues: {
      warehouse_id: warehouseId,
      destination_warehouse_id: isTransfer && otherWarehouse ? otherWarehouse.id : null,
      note: "",
      lines: product ? [createOperationLine(product)] : [],
    },
  });

  function saveOperation({ lines, ...fields }: OperationValues) {
    const requestLines = lines.map(({ product_id, quantity }) => ({ product_id, quantity }));
    return postOperation.mutateAsync({ id, kind, ...fields, lines: requestLines });
  }

  return (
    <RecordFormScreen title={t(`warehouse.operations.${kind}.label`)} form={form} save={saveOperation} onSaved={goBack}>
      <Text color="textSecondary">{t(`warehouse.operations.${kind}.description`)}</Text>
      <WarehouseField
        control={form.control}
        name="warehouse_id"
        label={isTransfer ? t("warehouse.operation.source") : undefined}
      />
      {isTransfer && (
        <WarehouseField
          control={form.control}
          name="destination_warehouse_id"
          label={t("warehouse.operation.destination")}
        />
      )}
      <OperationLines control={form.control} isCount={kind === "adjustment"} />
      <TextField control={form.control} name="note" label={t("warehouse.operation.note")} isOptional />
    </RecordFormScreen>
  );
}
