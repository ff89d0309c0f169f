import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "@/components/ui";

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t("common.appName")} leading="logo">
      <EmptyState
        icon="compass-outline"
        title={t("navigation.notFoundTitle")}
        message={t("navigation.notFoundMessage")}
        action={{ label: t("navigation.goHome"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
