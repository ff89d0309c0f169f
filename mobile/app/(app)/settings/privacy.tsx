import { useTranslation } from "react-i18next";

import { HStack, RowBlock, RowGroup, Screen, Text, Tile, VStack } from "@/components/ui";

const TOPICS = [
  { name: "data", icon: "documents-outline" },
  { name: "storage", icon: "lock-closed-outline" },
  { name: "recipients", icon: "paper-plane-outline" },
  { name: "device", icon: "phone-portrait-outline" },
  { name: "rights", icon: "hand-left-outline" },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")}>
      <RowGroup>
        {TOPICS.map(({ name, icon }) => (
          <RowBlock key={name}>
            <HStack gap="md">
              <Tile icon={icon} />
              <VStack flex={1}>
                <Text role="heading" variant="bodyStrong">
                  {t(`privacy.topics.${name}.title`)}
                </Text>
              </VStack>
            </HStack>
            <Text color="textSecondary">{t(`privacy.topics.${name}.text`)}</Text>
          </RowBlock>
        ))}
      </RowGroup>
    </Screen>
  );
}
