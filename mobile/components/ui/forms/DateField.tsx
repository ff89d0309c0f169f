import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useController, type FieldValues } from "react-hook-form";

import { useDevices } from "@/lib/devices";
import { formatDate, formatTime, getToday, toIsoDate, type IsoDate } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

import type { BoundFieldProps } from "./bound-field";
import { PickerInput, type PickerInputProps } from "./PickerInput";

interface DateInputProps extends Omit<PickerInputProps, "valueText" | "onPress"> {
  /** "YYYY-MM-DD" in "date" mode, and "HH:mm" in "time" mode. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  mode?: "date" | "time";
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
}

const MODES = {
  date: {
    icon: "calendar-outline",
    toPickerValue: (date?: string | null) => parseISO(date || getToday()),
    fromPickerValue: toIsoDate,
    formatValue: formatDate,
  },
  time: {
    icon: "time-outline",
    toPickerValue: (time?: string | null) => parseISO(`${getToday()}T${time || formatTime(Date.now())}`),
    fromPickerValue: (pickerValue: Date) => format(pickerValue, "HH:mm"),
    formatValue: (time: string) => time.slice(0, 5),
  },
} as const;

export function DateInput({ value, onChange, mode = "date", minimumDate, maximumDate, ...inputProps }: DateInputProps) {
  const { DatePicker } = useDevices();
  const picker = useDisclosure();
  const { icon, toPickerValue, fromPickerValue, formatValue } = MODES[mode];
  return (
    <>
      <PickerInput icon={icon} {...inputProps} valueText={value && formatValue(value)} onPress={picker.open} />
      {picker.isOpen && (
        <DatePicker
          mode={mode}
          value={toPickerValue(value)}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          onCancel={picker.close}
          onSelect={(pickerValue) => {
            picker.close();
            onChange(fromPickerValue(pickerValue));
          }}
        />
      )}
    </>
  );
}

/** An optional field can be cleared, to null. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output> & Omit<DateInputProps, "value" | "onChange">) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <DateInput
      {...inputProps}
      focusRef={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
      onClear={inputProps.isOptional ? () => onChange(null) : undefined}
    />
  );
}
