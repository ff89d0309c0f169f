import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  ChipRow,
  EmptyState,
  HeroFigure,
  HeroSkeleton,
  KeyValueRow,
  PeriodChip,
  QueryList,
  Row,
  Screen,
} from "@/components/ui";
import type { Contact } from "@/lib/api/contacts";
import { useStatementQuery, useStatementRowsQuery } from "@/lib/api/payments";
import type { Schemas } from "@/lib/api/types";
import { formatDayHeading, formatMoney, formatSignedMoney, getToday, joinDetails, type Period } from "@/lib/format";
import { useCanWrite } from "@/lib/navigation/access";
import { describeEntry, getEntryName, getEntryPath } from "@/lib/payments/labels";

import { useStatementActions } from "./use-statement-actions";

type Statement = Schemas["Statement"];

function StatementHero({ name, statement, period }: { name: string; statement: Statement; period?: Period }) {
  const { t } = useTranslation();
  const { closing_cents } = statement;
  const debtKey = closing_cents > 0 ? "owesYou" : "youOwe";
  const isPast = period !== undefined && period.dateTo < getToday();
  return (
    <HeroFigure
      label={name}
      value={formatMoney(Math.abs(closing_cents))}
      caption={joinDetails(
        t(`payments.statement.${closing_cents === 0 ? "settled" : debtKey}`),
        isPast && t("payments.statement.asOf", { date: period.dateTo }),
      )}
    />
  );
}

function StatementSummary({ statement }: { statement: Statement }) {
  const { t } = useTranslation();
  return (
    <Card>
      <KeyValueRow label={t("payments.statement.opening")} value={formatMoney(statement.opening_cents)} />
      <KeyValueRow label={t("payments.statement.debits")} value={formatSignedMoney(statement.debit_cents)} />
      <KeyValueRow label={t("payments.statement.credits")} value={formatSignedMoney(-statement.credit_cents)} />
      <KeyValueRow label={t("payments.statement.closing")} value={formatMoney(statement.closing_cents)} isTotal />
    </Card>
  );
}

function StatementRow({ row: { entry, balance_cents } }: { row: Schemas["StatementRow"] }) {
  const { t } = useTranslation();
  const path = getEntryPath(entry);
  return (
    <Row
      title={getEntryName(entry)}
      subtitle={describeEntry(entry)}
      value={formatSignedMoney(entry.amount_cents)}
      valueColor={entry.is_reversed || entry.kind === "payment_reversal" ? "textSecondary" : undefined}
      detail={t("payments.statement.balanceAfter", { cents: balance_cents })}
      onPress={path ? () => router.push(path) : undefined}
    />
  );
}

export function StatementScreen({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const [period, setPeriod] = useState<Period>();
  const periodQuery = { date_from: period?.dateFrom, date_to: period?.dateTo };
  const statementQuery = useStatementQuery(contact.id, periodQuery);
  const rowsQuery = useStatementRowsQuery(contact.id, periodQuery);
  const statement = statementQuery.data;
  const overdueCents = statement?.receivable.overdue_cents ?? 0;
  const { controls, sheets } = useStatementActions({ contact, period: periodQuery, overdueCents });

  return (
    <Screen
      title={t("payments.statement.title")}
      isScrollable={false}
      header={
        statement ? (
          <StatementHero name={contact.name} statement={statement} period={period} />
        ) : (
          !statementQuery.error && <HeroSkeleton />
        )
      }
      toolbar={
        <ChipRow>
          <PeriodChip value={period} onChange={setPeriod} />
        </ChipRow>
      }
      footer={
        canWrite && (
          <Button
            label={t("payments.statement.record")}
            icon="cash-outline"
            onPress={() => router.push(`/payments/new?contactId=${contact.id}`)}
          />
        )
      }
    >
      <QueryList
        query={rowsQuery}
        getKey={(row) => row.entry.id}
        header={
          <>
            {controls}
            {statement && <StatementSummary statement={statement} />}
          </>
        }
        renderItem={(row) => <StatementRow row={row} />}
        getSectionTitle={(row) => formatDayHeading(row.entry.date)}
        emptyState={
          <EmptyState
            icon="reader-outline"
            title={t("payments.statement.emptyTitle")}
            message={t("payments.statement.emptyMessage")}
          />
        }
      />
      {sheets}
    </Screen>
  );
}
