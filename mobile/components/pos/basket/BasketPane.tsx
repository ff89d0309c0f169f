import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Divider, HStack, Text, VStack } from "@/components/ui";
import { createStyles, sizes, spacing } from "@/lib/theme";

import { BasketLines } from "./BasketLines";
import { BasketMenu } from "./BasketMenu";
import { BasketSummary } from "./BasketSummary";

/** The basket beside the grid on a tablet. */
export function BasketPane() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <HStack gap="xxs" style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t("pos.basket.title")}
        </Text>
        <BasketMenu />
      </HStack>
      <Divider />
      <BasketLines />
      <Divider />
      <VStack gap="sm" style={styles.summary}>
        <BasketSummary />
      </VStack>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pane: {
    width: sizes.sidePaneWidth,
    backgroundColor: colors.surface,
    borderLeftWidth: sizes.border,
    borderColor: colors.border,
  },
  heading: { minHeight: sizes.header, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1 },
  summary: { padding: spacing.lg },
}));
