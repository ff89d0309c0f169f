import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { findPeriodUnit, formatPeriod, getPeriod, type Period } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { createStyles, sizes, spacing } from "@/lib/theme";

import { Icon } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { Chip } from "./Chip";
import { IconButton } from "./IconButton";
import { PeriodSheet } from "./PeriodSheet";

interface PeriodPickerProps {
  value: Period;
  onChange: (period: Period) => void;
}

/** The period of a report, with arrows that step through whole months, quarters or years. */
export function PeriodPicker({ value, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useDisclosure();
  const unit = findPeriodUnit(value);
  const periodLabel = formatPeriod(value);

  return (
    <View style={styles.picker}>
      {unit && (
        <IconButton
          icon="chevron-back"
          label={t("ui.period.previous")}
          onPress={() => onChange(getPeriod(unit, -1, value.dateFrom))}
        />
      )}
      <Touchable aria-label={`${t("ui.period.title")}: ${periodLabel}`} onPress={sheet.open} style={styles.value}>
        <Icon name="calendar-outline" color="accentText" />
        <Text variant="bodyStrong" color="text">
          {periodLabel}
        </Text>
      </Touchable>
      {unit && (
        <IconButton
          icon="chevron-forward"
          label={t("ui.period.next")}
          onPress={() => onChange(getPeriod(unit, 1, value.dateFrom))}
        />
      )}
      {sheet.isOpen && <PeriodSheet value={value} onSelect={onChange} onClose={sheet.close} />}
    </View>
  );
}

interface PeriodChipProps {
  value: Period | undefined;
  onChange: (period: Period | undefined) => void;
}

/** The optional period filter of a list. */
export function PeriodChip({ value, onChange }: PeriodChipProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <Chip
        label={value ? formatPeriod(value) : t("ui.period.title")}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <PeriodSheet value={value} onSelect={onChange} onClear={() => onChange(undefined)} onClose={sheet.close} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  picker: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  value: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
}));
