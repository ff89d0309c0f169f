import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionTiles, Section, VStack } from "@/components/ui";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { DESTINATIONS, getDestinationPath, type DestinationName } from "@/lib/navigation/destinations";

/** Every role that has a dashboard may open all of these. */
const MODULES: DestinationName[] = [
  "documents",
  "contacts",
  "products",
  "priceLists",
  "warehouse",
  "deliveries",
  "payments",
  "banks",
  "reports",
  "transmissions",
  "assistant",
  "settings",
];

function getModuleRows(columnCount: number): DestinationName[][] {
  return Array.from({ length: Math.ceil(MODULES.length / columnCount) }, (_, rowIndex) =>
    MODULES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function ModuleLinks() {
  const { t } = useTranslation();
  const router = useRouter();
  const isNarrow = useIsNarrow();
  return (
    <Section title={t("dashboard.modules")}>
      <VStack gap="sm">
        {getModuleRows(isNarrow ? 2 : 3).map((names) => (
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
