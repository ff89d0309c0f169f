import { useQueryClient } from "@tanstack/react-query";
import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState, Screen } from "@/components/ui";
import { useTheme } from "@/lib/theme";

function CrashState({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t("navigation.crashTitle")}
      message={t("navigation.crashMessage")}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}

/** Replaces one screen that failed to render. The back button, the tabs and the sidebar keep working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function retryWithoutCache() {
    // The screen may have failed on a cached reply. Its queries are inactive now that it is unmounted.
    queryClient.removeQueries({ type: "inactive" });
    return retry();
  }

  return (
    <Screen title={t("common.appName")}>
      <CrashState onRetry={retryWithoutCache} />
    </Screen>
  );
}

/** Replaces the whole app. It uses no navigation or data context, since either may be what failed. */
export function AppErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <CrashState onRetry={retry} />
    </View>
  );
}
