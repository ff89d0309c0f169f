import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice, SelectField } from "@/components/ui";
import { WarehouseField } from "@/components/warehouse/WarehouseField";
import { useActiveWarehouses } from "@/lib/api/warehouses";
import type { NoteValues } from "@/lib/delivery/note-form";

/** The two warehouses of an internal transfer. */
export function TransferFields({ warehouseId }: { warehouseId: string | null }) {
  const { t } = useTranslation();
  const { control } = useFormContext<NoteValues>();
  const warehouses = useActiveWarehouses();
  const destinations = warehouses.filter(({ id }) => id !== (warehouseId ?? warehouses[0]?.id));
  if (destinations.length === 0) {
    return <Notice tone="warning" message={t("delivery.editor.needsSecondWarehouse")} />;
  }
  return (
    <>
      <WarehouseField control={control} name="warehouse_id" label={t("delivery.fields.originWarehouse")} />
      <SelectField
        control={control}
        name="shipment.destination_warehouse_id"
        label={t("delivery.fields.destinationWarehouse")}
        options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </>
  );
}
