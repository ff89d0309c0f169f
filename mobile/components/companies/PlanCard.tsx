import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge, Card, Divider, HStack, Icon, Text, Tile, VStack } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { spacing, useTheme } from "@/lib/theme";

const PLANS = {
  basic: { icon: "storefront-outline", features: ["oneCompany", "documents", "modules", "members"] },
  enterprise: { icon: "business-outline", features: ["everythingInBasic", "manyCompanies", "switching"] },
} as const;

export function PlanCard({ plan, isCurrent }: { plan: Schemas["Plan"]; isCurrent?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={[styles.card, isCurrent && { borderColor: colors.accent }]}>
      <HStack gap="md">
        <Tile icon={PLANS[plan].icon} />
        <VStack flex={1} gap="xxs">
          <HStack style={styles.title}>
            <Text role="heading" variant="heading">
              {t(`companies.plans.names.${plan}`)}
            </Text>
            {isCurrent && <Badge tone="success" icon="checkmark-circle" label={t("companies.plans.current")} />}
          </HStack>
          <Text variant="caption" color="textSecondary">
            {t(`companies.plans.summaries.${plan}`)}
          </Text>
        </VStack>
      </HStack>
      <Divider />
      {PLANS[plan].features.map((feature) => (
        <HStack key={feature} align="flex-start">
          <Icon name="checkmark" color="success" />
          <Text style={styles.feature}>{t(`companies.plans.features.${feature}`)}</Text>
        </HStack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  title: { flexWrap: "wrap", justifyContent: "space-between" },
  feature: { flex: 1 },
});
