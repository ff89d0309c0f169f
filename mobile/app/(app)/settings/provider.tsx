import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PROVIDER_STATUS_STYLES } from "@/components/settings/ProviderStatusBadge";
import {
  Button,
  Card,
  FormError,
  IconButton,
  KeyValueRow,
  Notice,
  QueryView,
  Screen,
  Section,
  showToast,
  TextField,
  useUnsavedChangesGuard,
} from "@/components/ui";
import { useProviderConnectionQuery, useSaveProviderCredentials } from "@/lib/api/companies";
import { applyErrorToForm } from "@/lib/api/errors";
import { providerCredentialsSchema } from "@/lib/forms/company";
import { useGoBack } from "@/lib/hooks/use-go-back";
import { sizes } from "@/lib/theme";

const CREDENTIAL_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" } as const;

export default function ProviderSettingsScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const connectionQuery = useProviderConnectionQuery();
  const saveCredentials = useSaveProviderCredentials();
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(providerCredentialsSchema),
    defaultValues: { user_id: "", subscription_key: "" },
  });
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const submitCredentials = form.handleSubmit(async (credentials) => {
    try {
      await saveCredentials.mutateAsync(credentials);
      allowLeaving();
      showToast(t("settings.provider.saved"));
      goBack();
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <Screen
      title={t("settings.screens.provider")}
      footer={connectionQuery.data && <Button label={t("common.save")} onPress={submitCredentials} />}
    >
      <QueryView query={connectionQuery}>
        {({ status, provider_name }) => (
          <>
            <Notice
              {...PROVIDER_STATUS_STYLES[status]}
              title={t(`settings.provider.statuses.${status}.title`)}
              message={t(`settings.provider.statuses.${status}.message`)}
            />
            {provider_name !== "" && (
              <Card>
                <KeyValueRow label={t("settings.provider.name")} value={provider_name} />
              </Card>
            )}
            <Section
              title={t(status === "unset" ? "settings.provider.credentials" : "settings.provider.newCredentials")}
              footnote={t("settings.provider.note")}
            >
              <FormError control={form.control} />
              <TextField
                control={form.control}
                name="user_id"
                label={t("settings.provider.userId")}
                {...CREDENTIAL_INPUT_PROPS}
              />
              <TextField
                control={form.control}
                name="subscription_key"
                label={t("settings.provider.subscriptionKey")}
                {...CREDENTIAL_INPUT_PROPS}
                secureTextEntry={!isKeyVisible}
                trailing={
                  <IconButton
                    icon={isKeyVisible ? "eye-off-outline" : "eye-outline"}
                    size={sizes.icon}
                    label={t(isKeyVisible ? "settings.provider.hideKey" : "settings.provider.showKey")}
                    onPress={() => setIsKeyVisible(!isKeyVisible)}
                  />
                }
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
