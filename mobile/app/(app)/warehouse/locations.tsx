import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, QueryView, RowGroup, Screen } from "@/components/ui";
import { WarehouseRow } from "@/components/warehouse/WarehouseRow";
import { WarehouseSheet } from "@/components/warehouse/WarehouseSheet";
import { useWarehousesQuery, type Warehouse } from "@/lib/api/warehouses";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";

export default function WarehousesScreen() {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const warehousesQuery = useWarehousesQuery();
  const newWarehouseSheet = useDisclosure();
  const [editedWarehouse, setEditedWarehouse] = useState<Warehouse | null>(null);

  return (
    <Screen
      title={t("warehouse.locations.title")}
      onRefresh={warehousesQuery.refetch}
      footer={canWrite && <Button icon="add" label={t("warehouse.locations.new")} onPress={newWarehouseSheet.open} />}
    >
      <QueryView query={warehousesQuery}>
        {(warehouses) => (
          <RowGroup>
            {warehouses.map((warehouse) => (
              <WarehouseRow key={warehouse.id} warehouse={warehouse} onEdit={() => setEditedWarehouse(warehouse)} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {newWarehouseSheet.isOpen && <WarehouseSheet onClose={newWarehouseSheet.close} />}
      {editedWarehouse && <WarehouseSheet warehouse={editedWarehouse} onClose={() => setEditedWarehouse(null)} />}
    </Screen>
  );
}
