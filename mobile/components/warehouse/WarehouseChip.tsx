import { useTranslation } from "react-i18next";

import { SelectChip } from "@/components/ui";
import { useActiveWarehouses } from "@/lib/api/warehouses";

interface WarehouseChipProps {
  value: string | undefined;
  onChange: (warehouseId: string | undefined) => void;
}

/** A list's warehouse filter. It renders nothing for a company with only one. */
export function WarehouseChip({ value, onChange }: WarehouseChipProps) {
  const { t } = useTranslation();
  const warehouses = useActiveWarehouses();
  if (warehouses.length < 2) return null;
  return (
    <SelectChip
      label={t("warehouse.allWarehouses")}
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  );
}
