import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  EmptyState,
  GroupedList,
  HeroFigure,
  HeroSkeleton,
  ListSkeleton,
  QueryFallback,
  Screen,
  Text,
  type GroupedListProps,
  type QueryState,
  type ScreenProps,
} from "@/components/ui";
import { useShareDownload, type DownloadRequest } from "@/lib/api/files";
import { getToday } from "@/lib/format";
import { useCompanyName } from "@/lib/store/session";

/** A file name holds 255 bytes, and a Greek letter takes two. */
const MAX_FILE_COMPANY_NAME_LENGTH = 40;

interface ReportScreenProps<Report> extends Pick<ScreenProps, "title" | "toolbar" | "isScrollable" | "children"> {
  query: QueryState<Report>;
  getFigure: (report: Report) => ComponentProps<typeof HeroFigure>;
  csv: { url: DownloadRequest["url"]; query?: { date_from?: string; date_to?: string } & Record<string, unknown> };
}

/** The frame of every report: its company, headline figure and CSV export. */
export function ReportScreen<Report>({ query, getFigure, csv, ...screenProps }: ReportScreenProps<Report>) {
  const { t } = useTranslation();
  const shareDownload = useShareDownload();
  const companyName = useCompanyName();
  const dates = csv.query?.date_from ? `${csv.query.date_from} ${csv.query.date_to}` : getToday();
  const fileName = `${screenProps.title} ${companyName.slice(0, MAX_FILE_COMPANY_NAME_LENGTH)} ${dates}.csv`;
  const exportCsv = () => shareDownload.mutateAsync({ ...csv, name: fileName });

  return (
    <Screen
      {...screenProps}
      subtitle={companyName}
      header={query.data ? <HeroFigure {...getFigure(query.data)} /> : !query.error && <HeroSkeleton />}
      onRefresh={query.refetch}
      actions={
        <Button
          size="small"
          icon="share-outline"
          label={t("reports.csv")}
          accessibilityLabel={t("common.exportCsv")}
          onPress={exportCsv}
        />
      }
    />
  );
}

interface ReportListProps<Item> extends Omit<GroupedListProps<Item>, "items" | "footer" | "onRefresh"> {
  query: QueryState<{ rows: Item[]; is_truncated?: boolean }>;
}

export function ReportList<Item>({ query, emptyState, ...listProps }: ReportListProps<Item>) {
  const { t } = useTranslation();
  const rows = query.data?.rows ?? [];
  return (
    <GroupedList
      {...listProps}
      items={rows}
      onRefresh={query.refetch}
      emptyState={query.data ? emptyState : <QueryFallback query={query} skeleton={<ListSkeleton />} />}
      footer={
        query.data?.is_truncated ? (
          <Text variant="caption" color="textSecondary">
            {t("reports.truncated", { rowCount: rows.length })}
          </Text>
        ) : null
      }
    />
  );
}

export function EmptyPeriodState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t("reports.emptyPeriodTitle")}
      message={t("reports.emptyPeriodMessage")}
    />
  );
}
