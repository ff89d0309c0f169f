import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyles, sizes } from "@/lib/theme";

import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { IconButton } from "./IconButton";

interface StepperProps {
  /** Names what is counted, for the buttons' accessibility labels. */
  label: string;
  valueText: string;
  /** An absent handler disables its button. */
  onDecrease?: () => void;
  onIncrease?: () => void;
  /** Lets the user type the value instead. */
  onValuePress?: () => void;
}

export function Stepper({ label, valueText, onDecrease, onIncrease, onValuePress }: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = (
    <Text variant="bodyStrong" isTabular>
      {valueText}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        size={sizes.icon}
        label={t("ui.decrease", { label })}
        disabled={!onDecrease}
        onPress={() => onDecrease?.()}
      />
      {onValuePress ? (
        <Touchable aria-label={`${label}: ${valueText}`} onPress={onValuePress} style={styles.value}>
          {value}
        </Touchable>
      ) : (
        <View style={styles.value}>{value}</View>
      )}
      <IconButton
        icon="add"
        size={sizes.icon}
        label={t("ui.increase", { label })}
        disabled={!onIncrease}
        onPress={() => onIncrease?.()}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stepper: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  value: { minWidth: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
}));
