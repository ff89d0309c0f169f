import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { Chip, ChipRow, HStack, Icon, Touchable, VStack } from "@/components/ui";
import type { assistant } from "@/lib/i18n/el/assistant";
import { useRole, type Role } from "@/lib/store/session";
import { createStyles, sizes, spacing, typography, useTheme } from "@/lib/theme";

type Suggestion = keyof typeof assistant.suggestions;

const MAX_QUESTION_LENGTH = 500;
const OFFICE_SUGGESTIONS: Suggestion[] = [
  "debtors",
  "quarterVat",
  "monthSales",
  "stock",
  "topProducts",
  "topCustomers",
  "transmissions",
];
const SUGGESTIONS_BY_ROLE: Record<Role, Suggestion[]> = {
  admin: OFFICE_SUGGESTIONS,
  backoffice: OFFICE_SUGGESTIONS,
  accountant: ["quarterVat", "previousQuarterVat", "transmissions", "debtors", "monthSales"],
  cashier: ["todaySales", "yesterdaySales", "stock"],
  driver: ["deliveries"],
};

interface ComposerProps {
  isBusy: boolean;
  onSubmit: (text: string) => void;
}

export function Composer({ isBusy, onSubmit }: ComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const role = useRole();
  const [text, setText] = useState("");

  function submitText() {
    if (isBusy || text.trim() === "") return;
    onSubmit(text.trim());
    setText("");
  }

  return (
    <VStack gap="xs" style={styles.composer}>
      <ChipRow>
        {(role ? SUGGESTIONS_BY_ROLE[role] : []).map((suggestion) => {
          const question = t(`assistant.suggestions.${suggestion}`);
          return <Chip key={suggestion} label={question} onPress={() => onSubmit(question)} />;
        })}
      </ChipRow>
      <HStack>
        <TextInput
          aria-label={t("assistant.questionLabel")}
          placeholder={t("assistant.placeholder")}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          maxLength={MAX_QUESTION_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          style={styles.input}
        />
        <Touchable aria-label={t("common.send")} disabled={isBusy} onPress={submitText} style={styles.send}>
          <Icon name="arrow-up" color="textOnAccent" size={sizes.iconLarge} />
        </Touchable>
      </HStack>
    </VStack>
  );
}

const useStyles = createStyles((colors) => ({
  composer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  send: {
    width: sizes.input,
    height: sizes.input,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accent,
  },
}));
