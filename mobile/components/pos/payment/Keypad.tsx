import { useTranslation } from "react-i18next";

import { HStack, Icon, Text, Touchable, VStack } from "@/components/ui";
import { useDevices } from "@/lib/devices";
import { BACKSPACE_KEY, DECIMAL_KEY } from "@/lib/pos/cash";
import { createStyles, sizes, spacing } from "@/lib/theme";

const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  [DECIMAL_KEY, "0", BACKSPACE_KEY],
];
const MAX_KEY_HEIGHT = 72;

export function Keypad({ onPressKey }: { onPressKey: (key: string) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useDevices();
  const labels: Record<string, string> = {
    [DECIMAL_KEY]: t("pos.payment.decimalMark"),
    [BACKSPACE_KEY]: t("pos.payment.backspace"),
  };

  function pressKey(key: string) {
    haptics.notifySelection();
    onPressKey(key);
  }

  return (
    <VStack gap="sm" style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <HStack key={keys.join()} align="stretch" style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={labels[key] ?? key}
              onPress={() => pressKey(key)}
              style={styles.key}
              pressedStyle={styles.pressedKey}
            >
              {key === BACKSPACE_KEY ? (
                <Icon name="backspace-outline" color="text" size={sizes.iconLarge} />
              ) : (
                <Text variant="heading">{key}</Text>
              )}
            </Touchable>
          ))}
        </HStack>
      ))}
    </VStack>
  );
}

const useStyles = createStyles((colors) => ({
  keypad: { flexGrow: 1, maxHeight: KEY_ROWS.length * (MAX_KEY_HEIGHT + spacing.sm) - spacing.sm },
  row: { flexGrow: 1, minHeight: sizes.touchTarget },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  pressedKey: { backgroundColor: colors.accentTint },
}));
