import { useController, type FieldValues } from "react-hook-form";

import { useDisclosure } from "@/lib/hooks/use-disclosure";

import type { Option } from "../controls/option";
import { SegmentedControl } from "../controls/SegmentedControl";
import { SelectSheet } from "../overlays/SelectSheet";
import type { BoundFieldProps } from "./bound-field";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { PickerInput, type PickerInputProps } from "./PickerInput";

interface SelectInputProps<Value> extends Omit<PickerInputProps, "valueText" | "onPress"> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SelectInput<Value>({ options, value, onChange, ...pickerProps }: SelectInputProps<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerInput {...pickerProps} valueText={selectedOption?.label} onPress={sheet.open} />
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={pickerProps.label}
        options={options}
        value={selectedOption?.value}
        onSelect={onChange}
      />
    </>
  );
}

interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  /** Called after the user's own choice only. */
  onValueChange?: (value: Value) => void;
}

function useChoiceField<Values extends FieldValues, Output, Value>(
  { control, name }: BoundFieldProps<Values, Output>,
  onValueChange?: (value: Value) => void,
) {
  const { field, fieldState } = useController({ control, name });
  const value: Value = field.value;
  function onChange(newValue: Value) {
    field.onChange(newValue);
    onValueChange?.(newValue);
  }
  return { value, onChange, focusRef: field.ref, error: fieldState.error?.message };
}

/** The form value is an option's `value`. For "no choice", add an option whose value is null. */
export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  onValueChange,
  ...inputProps
}: BoundFieldProps<Values, Output> & ChoiceFieldProps<Value> & Omit<SelectInputProps<Value>, "value" | "onChange">) {
  return <SelectInput {...inputProps} {...useChoiceField({ control, name }, onValueChange)} />;
}

/** For two to four short options. */
export function SegmentedField<Values extends FieldValues, Output, Value>({
  control,
  name,
  options,
  onValueChange,
  ...frameProps
}: BoundFieldProps<Values, Output> & ChoiceFieldProps<Value>) {
  const { value, onChange, focusRef, error } = useChoiceField({ control, name }, onValueChange);
  return (
    <FieldFrame {...frameProps} focusRef={focusRef} error={error}>
      <SegmentedControl label={frameProps.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
