import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { IconButton } from "../controls/IconButton";
import { FieldFrame, useFieldStyles, type FieldFrameProps, type FocusHandle } from "./FieldFrame";

export interface PickerInputProps extends FieldFrameProps {
  valueText: string | null | undefined;
  onPress: () => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  /** Pass `field.ref`, so that a form can scroll to this field's error. */
  focusRef?: Ref<FocusHandle>;
}

/** A field that opens a sheet or a system picker. Its accessibility label is "label: value". */
export function PickerInput(props: PickerInputProps) {
  const { valueText, onPress, onClear, placeholder, icon = "chevron-down", disabled, ...frameProps } = props;
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const isClearable = Boolean(onClear && valueText && !disabled);

  return (
    <FieldFrame {...frameProps}>
      <View style={[fieldStyles.box, Boolean(props.error) && fieldStyles.invalid, disabled && fieldStyles.readOnly]}>
        <Touchable
          aria-label={valueText ? `${props.label}: ${valueText}` : props.label}
          disabled={disabled}
          onPress={onPress}
          style={styles.button}
        >
          <Text variant="input" color={valueText ? "text" : "textSecondary"} numberOfLines={2} style={styles.value}>
            {valueText || (placeholder ?? t("common.select"))}
          </Text>
          {!isClearable && <Icon name={icon} size={sizes.iconSmall} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            size={sizes.icon}
            label={t("ui.clearField", { label: props.label })}
            onPress={() => onClear?.()}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
