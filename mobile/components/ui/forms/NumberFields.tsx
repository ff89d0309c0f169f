import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatMoneyInput, formatQuantityInput, parseMoney, parseQuantity } from "@/lib/format";

import type { BoundFieldProps } from "./bound-field";
import { Input, type InputProps } from "./TextField";

interface NumberInputProps<Value> extends Omit<InputProps, "value" | "onChangeText"> {
  value: Value;
  onChange: (value: Value) => void;
  /** Shows a keyboard that has a minus sign. */
  allowsNegative?: boolean;
}

interface Codec<Value> {
  parse: (text: string) => Value;
  format: (value: Value) => string;
}

/** Keeps the text as typed while it still parses to `value`, so that "1," is not reformatted mid-edit. */
function NumberInput<Value>(props: NumberInputProps<Value> & { codec: Codec<Value> }) {
  const { value, onChange, codec, allowsNegative, ...inputProps } = props;
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent = typedText !== null && Object.is(codec.parse(typedText), value);

  return (
    <Input
      keyboardType={allowsNegative ? "numbers-and-punctuation" : "decimal-pad"}
      selectTextOnFocus
      {...inputProps}
      value={isTypedTextCurrent ? typedText : codec.format(value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(codec.parse(text));
      }}
      onBlur={(event) => {
        if (!Number.isNaN(value)) setTypedText(null);
        inputProps.onBlur?.(event);
      }}
    />
  );
}

const moneyCodec: Codec<number | null> = {
  parse: (text) => (text.trim() === "" ? null : (parseMoney(text) ?? NaN)),
  format: (cents) => (cents === null || Number.isNaN(cents) ? "" : formatMoneyInput(cents)),
};

const quantityCodec: Codec<string> = {
  parse: (text) => parseQuantity(text) ?? text.trim(),
  format: (quantity) => (/^-?\d+(\.\d{1,3})?$/.test(quantity) ? formatQuantityInput(quantity) : quantity),
};

/** The value is in cents. It is null for empty text, and NaN, which `z.number()` refuses, for invalid text. */
export function MoneyInput({ error, ...props }: NumberInputProps<number | null>) {
  const { t } = useTranslation();
  const message = error && Number.isNaN(props.value) ? t("validation.money") : error;
  return <NumberInput suffix="€" placeholder="0,00" {...props} error={message} codec={moneyCodec} />;
}

/** The value is a decimal string such as "1.5". Invalid text passes through unchanged, for `quantitySchema` to refuse. */
export function QuantityInput(props: NumberInputProps<string>) {
  return <NumberInput {...props} codec={quantityCodec} />;
}

type NumberFieldProps<Value> = Omit<NumberInputProps<Value>, "value" | "onChange"> & {
  /** Called after the user's own edits only. */
  onValueChange?: (value: Value) => void;
};

function useNumberField<Values extends FieldValues, Output, Value>(
  { control, name, onValueChange, ...inputProps }: BoundFieldProps<Values, Output> & NumberFieldProps<Value>,
  emptyValue: Value,
): NumberInputProps<Value> {
  const { field, fieldState } = useController({ control, name });
  return {
    ...inputProps,
    ref: field.ref,
    value: field.value ?? emptyValue,
    error: fieldState.error?.message ?? inputProps.error,
    onBlur: field.onBlur,
    onChange: (value) => {
      field.onChange(value);
      onValueChange?.(value);
    },
  };
}

export function MoneyField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & NumberFieldProps<number | null>,
) {
  return <MoneyInput {...useNumberField<Values, Output, number | null>(props, null)} />;
}

export function QuantityField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Values, Output> & NumberFieldProps<string>,
) {
  return <QuantityInput {...useNumberField<Values, Output, string>(props, "")} />;
}
