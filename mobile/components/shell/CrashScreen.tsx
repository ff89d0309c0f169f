import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui";
import { useTheme } from "@/lib/theme";

/** A layout exports it as `ErrorBoundary`. It uses no navigation or data context, since either may be what failed. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t("navigation.crashTitle")}
        message={t("navigation.crashMessage")}
        action={{ label: t("common.retry"), icon: "refresh", onPress: retry }}
      />
    </View>
  );
}
