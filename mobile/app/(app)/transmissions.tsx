import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { describeProviderStatus } from "@/components/transmissions/descriptions";
import { getUnsettledStatus, TransmissionRow } from "@/components/transmissions/TransmissionRow";
import { Button, EmptyState, Notice, QueryList, Screen, showToast, Text } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";
import { useRetryTransmissions, useTransmissionsQuery } from "@/lib/api/reports";
import { useCanWrite } from "@/lib/navigation/access";
import { useCompanyName } from "@/lib/store/session";

export default function TransmissionsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const companyName = useCompanyName();
  const canWrite = useCanWrite();
  const company = useCompanyQuery().data;
  const transmissionsQuery = useTransmissionsQuery();
  const retryTransmissions = useRetryTransmissions();
  const statuses = new Set(transmissionsQuery.data?.map(getUnsettledStatus));
  const canRetry = statuses.has("pending") || transmissionsQuery.hasNextPage;
  const providerProblem = company && canRetry && describeProviderStatus(company.provider_status);
  const settingsAction = {
    label: t("reports.transmissions.providerSettings"),
    onPress: () => router.push("/settings/provider"),
  };

  async function retryAll() {
    await retryTransmissions.mutateAsync();
    showToast(t("reports.transmissions.retried"));
  }

  return (
    <Screen
      title={t("reports.transmissions.title")}
      subtitle={companyName}
      isScrollable={false}
      footer={canRetry && <Button icon="refresh" label={t("reports.transmissions.retryAll")} onPress={retryAll} />}
    >
      <QueryList
        query={transmissionsQuery}
        getSectionTitle={(transmission) => t(`reports.transmissions.sections.${getUnsettledStatus(transmission)}`)}
        renderItem={(transmission) => <TransmissionRow transmission={transmission} />}
        header={
          providerProblem ? (
            <Notice
              tone="warning"
              message={providerProblem}
              action={company.role === "admin" ? settingsAction : undefined}
            />
          ) : null
        }
        footer={
          statuses.has("failed") ? (
            <Text variant="caption" color="textSecondary">
              {t(canWrite ? "reports.transmissions.failedFootnote" : "reports.transmissions.failedReadOnlyFootnote")}
            </Text>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t("reports.transmissions.emptyTitle")}
            message={t("reports.transmissions.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
