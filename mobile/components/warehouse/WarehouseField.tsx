import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectInput, type BoundFieldProps } from "@/components/ui";
import { useActiveWarehouses } from "@/lib/api/warehouses";

interface WarehouseInputProps {
  /** A warehouse ID, or null for the default warehouse. */
  value: string | null | undefined;
  onChange: (warehouseId: string) => void;
  label?: string;
  error?: string;
}

/** Picks a warehouse. It renders nothing for a company with only one. */
export function WarehouseInput({ value, label, ...inputProps }: WarehouseInputProps) {
  const { t } = useTranslation();
  const warehouses = useActiveWarehouses();
  if (warehouses.length < 2 && !inputProps.error) return null;
  return (
    <SelectInput
      {...inputProps}
      label={label ?? t("warehouse.warehouse")}
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={value ?? warehouses[0]?.id}
    />
  );
}

export function WarehouseField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: BoundFieldProps<Values, Output> & { label?: string }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <WarehouseInput label={label} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
