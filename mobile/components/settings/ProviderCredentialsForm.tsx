import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecordFormScreen } from "@/components/records/RecordForm";
import { Card, IconButton, KeyValueRow, Notice, Section, TextField } from "@/components/ui";
import { type ProviderConnection, useSaveProviderCredentials } from "@/lib/api/companies";
import { providerCredentialsSchema } from "@/lib/forms/company";
import { useGoBack } from "@/lib/hooks/use-go-back";
import { sizes } from "@/lib/theme";

import { PROVIDER_STATUS_STYLES } from "./ProviderStatusBadge";

const CREDENTIAL_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" } as const;

export function ProviderCredentialsForm({ connection }: { connection: ProviderConnection }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const saveCredentials = useSaveProviderCredentials();
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(providerCredentialsSchema),
    defaultValues: { user_id: "", subscription_key: "" },
  });
  const { status, provider_name } = connection;

  return (
    <RecordFormScreen
      title={t("settings.screens.provider")}
      form={form}
      save={saveCredentials.mutateAsync}
      onSaved={goBack}
    >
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
    </RecordFormScreen>
  );
}
