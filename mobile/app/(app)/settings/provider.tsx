import { useTranslation } from "react-i18next";

import { ProviderCredentialsForm } from "@/components/settings/ProviderCredentialsForm";
import { confirmTrialExit, EmptyState, QueryScreen, Screen } from "@/components/ui";
import { useProviderConnectionQuery } from "@/lib/api/companies";
import { useIsTrial } from "@/lib/trial/identity";

export default function ProviderSettingsScreen() {
  const { t } = useTranslation();
  const isTrial = useIsTrial();
  const connectionQuery = useProviderConnectionQuery();
  const title = t("settings.screens.provider");

  if (isTrial) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t("settings.provider.trialTitle")}
          message={t("settings.provider.trialMessage")}
          action={{ label: t("trial.signIn"), onPress: confirmTrialExit }}
        />
      </Screen>
    );
  }
  return (
    <QueryScreen title={title} leading="close" query={connectionQuery}>
      {(connection) => <ProviderCredentialsForm connection={connection} />}
    </QueryScreen>
  );
}
