import { useController, type FieldValues } from "react-hook-form";
import { Switch } from "react-native";

import { useTheme } from "@/lib/theme";

import { RowGroup } from "../content/Card";
import { Row } from "../content/Row";
import type { BoundFieldProps } from "./bound-field";

interface SwitchRowProps {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row of a `RowGroup`. Its text toggles the switch too, but only the switch is a control for screen readers. */
export function SwitchRow({ label, hint, error, disabled, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      title={label}
      subtitle={hint}
      error={error}
      numberOfLines={6}
      role="none"
      onPress={disabled ? undefined : () => onChange(!value)}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.paper}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
        />
      }
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  onValueChange,
  ...rowProps
}: BoundFieldProps<Values, Output> &
  Omit<SwitchRowProps, "value" | "onChange"> & { onValueChange?: (value: boolean) => void }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow
        {...rowProps}
        value={Boolean(field.value)}
        error={fieldState.error?.message}
        onChange={(value) => {
          field.onChange(value);
          onValueChange?.(value);
        }}
      />
    </RowGroup>
  );
}
