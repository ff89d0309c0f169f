import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Modal, Platform, View } from "react-native";

import { createStyles, sizes, spacing, useTheme } from "@/lib/theme";

import type { DatePickerProps } from "../types";

const MONDAY = 1;

/** The iOS picker is an inline view, so it needs a dialog around it. */
function IosDatePicker({ value, onSelect, onCancel, ...pickerProps }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Modal transparent animationType="fade" supportedOrientations={["portrait", "landscape"]} onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <DateTimePicker
            {...pickerProps}
            value={selectedValue}
            display={pickerProps.mode === "date" ? "inline" : "spinner"}
            locale="el-GR"
            themeVariant={isDark ? "dark" : "light"}
            accentColor={colors.accentText}
            onValueChange={(_event, newValue) => setSelectedValue(newValue)}
          />
          <View style={styles.actions}>
            <Button title={t("common.cancel")} color={colors.textSecondary} onPress={onCancel} />
            <Button title={t("common.done")} color={colors.accentText} onPress={() => onSelect(selectedValue)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

/** The Android picker opens a system dialog when it mounts, and again whenever a prop changes. */
function AndroidDatePicker(props: DatePickerProps) {
  const [picker] = useState(() => {
    const { onSelect, onCancel, ...pickerProps } = props;
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour
        firstDayOfWeek={MONDAY}
        onValueChange={(_event, value) => onSelect(value)}
        onDismiss={onCancel}
      />
    );
  });
  return picker;
}

export const DatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.overlay },
  dialog: { maxWidth: sizes.dialogWidth, paddingVertical: spacing.sm, backgroundColor: colors.surface },
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: spacing.lg, paddingHorizontal: spacing.lg },
}));
