import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { CompanySettingsSection } from "@/components/settings/CompanySettingsSection";
import { useAccountActions } from "@/components/settings/use-account-actions";
import { Row, RowGroup, Screen, Section, SegmentedControl, Text } from "@/components/ui";
import { joinDetails } from "@/lib/format";
import { useSessionStore } from "@/lib/store/session";
import { useAppearanceStore } from "@/lib/theme";

const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export default function SettingsScreen() {
  const { t } = useTranslation();
  const email = useSessionStore((state) => state.user?.email);
  const company = useSessionStore((state) => state.company);
  const { themePreference, setThemePreference } = useAppearanceStore();
  const accountActions = useAccountActions();

  return (
    <Screen title={t("navigation.settings")}>
      {company && <CompanySettingsSection {...company} />}
      <Section title={t("settings.appearance")}>
        <SegmentedControl
          label={t("settings.appearance")}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={themePreference}
          onChange={setThemePreference}
        />
      </Section>
      <Section title={t("settings.accountSection")}>
        <RowGroup>
          {accountActions.map(({ label, icon, isDestructive, onPress }) => (
            <Row
              key={label}
              icon={icon}
              title={label}
              titleColor={isDestructive ? "danger" : undefined}
              onPress={onPress}
            />
          ))}
        </RowGroup>
      </Section>
      <Text variant="caption" color="textSecondary" align="center">
        {joinDetails(email, `${t("common.appName")} ${Constants.expoConfig?.version ?? ""}`)}
      </Text>
    </Screen>
  );
}
