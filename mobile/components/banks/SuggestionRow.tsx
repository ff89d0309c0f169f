import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, showToast, Text } from "@/components/ui";
import { type BankMovement, type MatchSuggestion, useMatchBankMovements } from "@/lib/api/banks";
import {
  describeReasons,
  describeSuggestion,
  getSuggestedContactName,
  getSuggestedSelection,
} from "@/lib/banks/suggestions";
import { joinDetails } from "@/lib/format";
import { createStyles, spacing } from "@/lib/theme";

export function SuggestionRow({ movement, suggestion }: { movement: BankMovement; suggestion: MatchSuggestion }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const matchMovements = useMatchBankMovements();
  const name = joinDetails(getSuggestedContactName(suggestion), describeSuggestion(suggestion));

  async function confirmSuggestion() {
    await matchMovements.mutateAsync([{ movement, selection: getSuggestedSelection(suggestion) }]);
    showToast(t("banks.match.matched"));
  }

  return (
    <View style={[styles.row, suggestion.is_confident && styles.confident]}>
      <View style={styles.text}>
        <Text variant="captionStrong" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color={suggestion.is_confident ? "success" : "textSecondary"}>
          {describeReasons(suggestion)}
        </Text>
      </View>
      <Button
        label={t("common.yes")}
        accessibilityLabel={t("banks.match.confirm", { name })}
        icon="checkmark"
        variant="secondary"
        size="small"
        onPress={confirmSuggestion}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.neutralTint,
  },
  confident: { backgroundColor: colors.successTint },
  text: { flex: 1, gap: spacing.xxs },
}));
