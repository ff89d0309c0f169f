import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { FieldFrame, Text } from "@/components/ui";
import { SIGN_IN_CODE_LENGTH } from "@/lib/forms/account";
import { createStyles, sizes, spacing, typography, useTheme } from "@/lib/theme";

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One box per digit. A single transparent input lies over the boxes, so paste and the system's autofill work. */
export function CodeInput({ value, onChange, error }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={t("auth.code")} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                Boolean(error) && styles.invalid,
                isFocused && index === value.length && styles.active,
              ]}
            >
              <Text variant="heading" isTabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t("auth.code")}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          keyboardAppearance={isDark ? "dark" : "light"}
          autoComplete="one-time-code"
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.header,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  active: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger },
  input: { color: "transparent", fontSize: typography.input.fontSize, outlineStyle: "solid", outlineWidth: 0 },
}));
