import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { CompanyRow } from "@/components/companies/CompanyRow";
import { InvitationCard } from "@/components/companies/InvitationCard";
import { UpgradeSheet } from "@/components/companies/UpgradeSheet";
import { useAccountActions } from "@/components/settings/use-account-actions";
import { ActionMenu, Button, EmptyState, QueryList, Row, RowGroup, Screen, Section } from "@/components/ui";
import { useCompaniesQuery, useOwnerPlanQuery } from "@/lib/api/companies";
import { useReceivedInvitationsQuery } from "@/lib/api/members";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCompanyId, useSessionStore } from "@/lib/store/session";

export default function CompanyPickerScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const email = useSessionStore((state) => state.user?.email ?? "");
  const hasSelectedCompany = useCompanyId() !== null;
  const companiesQuery = useCompaniesQuery();
  const invitationsQuery = useReceivedInvitationsQuery();
  const planQuery = useOwnerPlanQuery();
  const accountActions = useAccountActions();
  const upgradeSheet = useDisclosure();

  const invitations = invitationsQuery.data ?? [];
  const hasOverview =
    (companiesQuery.data ?? []).filter(({ role }) => role !== "cashier" && role !== "driver").length > 1;
  const openSetup = () => router.push("/companies/new");
  const addCompany = () => (planQuery.data?.can_add_company === false ? upgradeSheet.open() : openSetup());
  const refetch = () => Promise.all([companiesQuery.refetch(), invitationsQuery.refetch()]);

  return (
    <Screen
      title={t("companies.title")}
      leading={hasSelectedCompany ? "back" : "logo"}
      actions={<ActionMenu title={email} actions={accountActions} />}
      isScrollable={false}
      footer={<Button icon="add" label={t("companies.add")} onPress={addCompany} />}
    >
      <QueryList
        query={{ ...companiesQuery, refetch }}
        header={
          invitations.length === 0 ? null : (
            <Section title={t("companies.invitations.title")}>
              {invitations.map((invitation) => (
                <InvitationCard key={invitation.id} invitation={invitation} />
              ))}
            </Section>
          )
        }
        getSectionTitle={() => t("companies.yourCompanies")}
        renderItem={(company) => <CompanyRow company={company} />}
        footer={
          !hasOverview ? null : (
            <RowGroup>
              <Row
                icon="albums-outline"
                title={t("companies.overview")}
                subtitle={t("companies.overviewDescription")}
                onPress={() => router.push("/overview")}
              />
            </RowGroup>
          )
        }
        emptyState={
          invitations.length > 0 ? (
            <></>
          ) : (
            <EmptyState
              icon="business-outline"
              title={t("companies.emptyTitle")}
              message={t("companies.emptyMessage", { email })}
            />
          )
        }
      />
      <UpgradeSheet sheet={upgradeSheet} onUpgraded={openSetup} />
    </Screen>
  );
}
