import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecordFormSheet } from "@/components/records/RecordForm";
import { AddressFields, SwitchField, TextField } from "@/components/ui";
import { useCreateWarehouse, useUpdateWarehouse, type Warehouse } from "@/lib/api/warehouses";
import { EMPTY_ADDRESS } from "@/lib/contacts/contact-form";
import { useDevices } from "@/lib/devices";
import { warehouseSchema } from "@/lib/warehouse/warehouse-forms";

interface WarehouseSheetProps {
  /** Absent for a new warehouse. */
  warehouse?: Warehouse;
  onClose: () => void;
}

export function WarehouseSheet({ warehouse, onClose }: WarehouseSheetProps) {
  const { t } = useTranslation();
  const [newId] = useState(useDevices().createUuid);
  const createWarehouse = useCreateWarehouse();
  const updateWarehouse = useUpdateWarehouse();
  const form = useForm({
    resolver: zodResolver(warehouseSchema),
    defaultValues: {
      name: warehouse?.name ?? "",
      address: { ...EMPTY_ADDRESS, ...warehouse?.address },
      is_default: warehouse?.is_default ?? false,
    },
  });

  return (
    <RecordFormSheet
      title={t(warehouse ? "warehouse.locations.edit" : "warehouse.locations.new")}
      form={form}
      save={(fields) =>
        (warehouse ? updateWarehouse : createWarehouse).mutateAsync({ id: warehouse?.id ?? newId, ...fields })
      }
      onSaved={onClose}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t("warehouse.locations.name")} />
      <AddressFields control={form.control} name="address" />
      <SwitchField
        control={form.control}
        name="is_default"
        label={t("warehouse.locations.isDefault")}
        hint={t("warehouse.locations.isDefaultHint")}
        disabled={warehouse?.is_default || warehouse?.is_archived}
      />
    </RecordFormSheet>
  );
}
