import { useTranslation } from "react-i18next";

import { getErrorMessage, hasErrorCode } from "@/lib/api/errors";

import { EmptyState, NotAllowedState } from "./EmptyState";

interface ErrorStateProps {
  /** Null for a request that is paused until the device is online. */
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const retryAction = { label: t("common.retry"), icon: "refresh", onPress: onRetry } as const;

  if (error === null || hasErrorCode(error, "network")) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t("ui.states.offlineTitle")}
        message={t("errors.network")}
        secondaryAction={retryAction}
      />
    );
  }
  if (hasErrorCode(error, "permission_denied")) return <NotAllowedState />;
  if (hasErrorCode(error, "not_found")) {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={t("ui.states.notFoundTitle")}
        message={getErrorMessage(error)}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t("ui.states.errorTitle")}
      message={getErrorMessage(error)}
      secondaryAction={retryAction}
    />
  );
}
