import { useState, type ReactNode, type Ref } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, View, type TextInputInstance, type TextInputProps } from "react-native";

import { sizes, spacing, typography, useTheme } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import type { BoundFieldProps } from "./bound-field";
import { FieldFrame, useFieldStyles, type FieldFrameProps } from "./FieldFrame";

export interface InputProps extends FieldFrameProps, Omit<TextInputProps, "style" | "onChange"> {
  icon?: IconName;
  /** A unit after the text, such as "€". */
  suffix?: string;
  /** An `IconButton` at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

/** A labelled text input that is not bound to a form. */
export function Input({ label, hint, error, isOptional, icon, suffix, trailing, ...inputProps }: InputProps) {
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          inputProps.readOnly && fieldStyles.readOnly,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? "dark" : "light"}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {suffix ? (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

/** The form value is a string. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: BoundFieldProps<Values, Output> & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      {...inputProps}
      ref={ref}
      value={value ?? ""}
      error={fieldState.error?.message ?? inputProps.error}
      onChangeText={(text) => {
        onChange(text);
        inputProps.onChangeText?.(text);
      }}
      onBlur={(event) => {
        onBlur();
        inputProps.onBlur?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  // A line height on a TextInput misaligns its text on iOS, so only the family and size apply.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.input, paddingVertical: spacing.md, textAlignVertical: "top" },
  icon: { paddingLeft: spacing.md },
  suffix: { paddingRight: spacing.md },
});
