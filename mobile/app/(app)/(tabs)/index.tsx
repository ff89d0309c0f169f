import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { AttentionSection } from "@/components/dashboard/AttentionSection";
import { Figures } from "@/components/dashboard/Figures";
import { ModuleLinks } from "@/components/dashboard/ModuleLinks";
import { QuickActions } from "@/components/dashboard/QuickActions";
import { RecentDocuments } from "@/components/dashboard/RecentDocuments";
import { SalesHeader } from "@/components/dashboard/SalesHeader";
import { SetupChecklist } from "@/components/dashboard/SetupChecklist";
import { Columns, HeroSkeleton, IconButton, QueryView, Screen, useHasTwoPanes, VStack } from "@/components/ui";
import { useDashboardQuery, useRecentDocumentsQuery } from "@/lib/api/reports";
import { useCanWrite } from "@/lib/navigation/access";
import { useCompanyName } from "@/lib/store/session";
import { spacing } from "@/lib/theme";

const RECENT_DOCUMENT_COUNT = 5;

export default function DashboardScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const hasTwoColumns = useHasTwoPanes();
  const companyName = useCompanyName();
  const dashboardQuery = useDashboardQuery();
  const documentsQuery = useRecentDocumentsQuery(RECENT_DOCUMENT_COUNT);

  return (
    <Screen
      title={companyName}
      isWide={hasTwoColumns}
      onTitlePress={() => router.push("/companies")}
      actions={<IconButton icon="search" label={t("common.search")} onPress={() => router.push("/search")} />}
      header={
        dashboardQuery.data ? (
          <SalesHeader dashboard={dashboardQuery.data} />
        ) : (
          dashboardQuery.isLoading && <HeroSkeleton />
        )
      }
      onRefresh={() => Promise.all([dashboardQuery.refetch(), documentsQuery.refetch()])}
    >
      <QueryView query={dashboardQuery}>
        {(dashboard) => (
          <Columns isStacked={!hasTwoColumns}>
            <VStack>
              <QuickActions />
              {canWrite && <SetupChecklist setup={dashboard.setup} />}
              <Figures dashboard={dashboard} />
              <AttentionSection dashboard={dashboard} />
              {hasTwoColumns && <ModuleLinks />}
            </VStack>
            <VStack style={hasTwoColumns && { paddingLeft: spacing.sm }}>
              {documentsQuery.data && <RecentDocuments documents={documentsQuery.data} />}
              {!hasTwoColumns && <ModuleLinks />}
            </VStack>
          </Columns>
        )}
      </QueryView>
    </Screen>
  );
}
