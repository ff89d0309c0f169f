import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { confirmAction, type IconName, Row, RowGroup, Section, showErrorToast } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";
import { useLeaveCompany } from "@/lib/api/members";
import { canOpenRoute } from "@/lib/navigation/access";
import { useFlushOutbox } from "@/lib/offline/use-outbox-sync";
import { type SessionCompany, useSessionStore } from "@/lib/store/session";

import { ProviderStatusBadge } from "./ProviderStatusBadge";

const SCREEN_ICONS = {
  company: "business-outline",
  provider: "cloud-upload-outline",
  series: "list-outline",
  members: "people-outline",
  plan: "ribbon-outline",
  audit: "time-outline",
  export: "archive-outline",
} as const satisfies Record<string, IconName>;

const SCREEN_NAMES = Object.keys(SCREEN_ICONS) as (keyof typeof SCREEN_ICONS)[];

export function CompanySettingsSection({ name, role }: SessionCompany) {
  const { t } = useTranslation();
  const router = useRouter();
  const company = useCompanyQuery().data;
  const leaveCompany = useLeaveCompany();
  const flushOutbox = useFlushOutbox();
  const selectCompany = useSessionStore((state) => state.selectCompany);

  async function confirmLeaving() {
    const isConfirmed = await confirmAction({
      title: t("settings.leave.title"),
      message: t("settings.leave.message", { name }),
      confirmLabel: t("settings.leave.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await flushOutbox();
    leaveCompany.mutate(undefined, { onSuccess: () => selectCompany(null), onError: showErrorToast });
  }

  return (
    <Section title={t("settings.companySection")}>
      <RowGroup>
        {SCREEN_NAMES.filter((screenName) => canOpenRoute(role, `settings/${screenName}`)).map((screenName) => (
          <Row
            key={screenName}
            icon={SCREEN_ICONS[screenName]}
            title={t(`settings.screens.${screenName}`)}
            subtitle={screenName === "company" ? name : undefined}
            hint={screenName === "plan" && company ? t(`companies.plans.names.${company.plan}`) : undefined}
            accessory={screenName === "provider" && company && <ProviderStatusBadge status={company.provider_status} />}
            hasChevron
            onPress={() => router.push(`/settings/${screenName}`)}
          />
        ))}
        <Row icon="swap-horizontal" title={t("navigation.switchCompany")} onPress={() => router.push("/companies")} />
        {company?.is_owner === false && (
          <Row
            icon="exit-outline"
            title={t("settings.leave.label")}
            titleColor="danger"
            hasChevron={false}
            onPress={() => void confirmLeaving()}
          />
        )}
      </RowGroup>
    </Section>
  );
}
