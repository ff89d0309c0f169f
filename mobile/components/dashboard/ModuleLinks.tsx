import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionTiles, Section, VStack } from "@/components/ui";
import { DESTINATIONS, getDestinationPath, type DestinationName } from "@/lib/navigation/destinations";

/** Every role that has a dashboard may open all of these. */
const MODULE_ROWS: DestinationName[][] = [
  ["contacts", "products", "warehouse"],
  ["priceLists", "deliveries", "payments"],
  ["banks", "reports", "assistant"],
];

export function ModuleLinks() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Section title={t("dashboard.modules")}>
      <VStack gap="sm">
        {MODULE_ROWS.map((names) => (
          <ActionTiles
            key={names.join()}
            actions={names.map((name) => ({
              label: t(`navigation.${name}`),
              icon: DESTINATIONS[name].icon,
              onPress: () => router.navigate(getDestinationPath(name)),
            }))}
          />
        ))}
      </VStack>
    </Section>
  );
}
