import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge, CheckboxRow, Row } from "@/components/ui";
import type { LedgerEntry } from "@/lib/api/payments";
import { countDaysBetween, formatDate, formatMoney, getToday, joinDetails } from "@/lib/format";
import { getContactName, getEntryName, getEntryPath, isDebt } from "@/lib/payments/labels";

function OpenEntryBadge({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation();
  if (!isDebt(entry)) return <Badge label={t("payments.unallocated")} tone="info" icon="wallet" />;
  if (entry.status === "overdue") {
    const label = t("payments.daysOverdue", { count: countDaysBetween(entry.due_date, getToday()) });
    return <Badge label={label} tone="danger" icon="alert-circle" />;
  }
  const isPartlyPaid = entry.status === "partly_paid";
  return (
    <Badge
      label={t(`payments.statuses.${entry.status}`)}
      tone={isPartlyPaid ? "warning" : "neutral"}
      icon={isPartlyPaid ? "pie-chart" : "time"}
    />
  );
}

function useDateText(entry: LedgerEntry): string {
  const { t } = useTranslation();
  return isDebt(entry) ? t("payments.dueOn", { date: entry.due_date }) : formatDate(entry.date);
}

export function OpenEntryRow({ entry }: { entry: LedgerEntry }) {
  const dateText = useDateText(entry);
  return (
    <Row
      title={getContactName(entry)}
      subtitle={joinDetails(getEntryName(entry), dateText)}
      value={formatMoney(Math.abs(entry.open_cents) * (isDebt(entry) ? 1 : -1))}
      detail={<OpenEntryBadge entry={entry} />}
      onPress={() => router.push(getEntryPath(entry) ?? `/contacts/${entry.contact_id}/statement`)}
    />
  );
}

interface EntryCheckboxRowProps {
  entry: LedgerEntry;
  isChecked: boolean;
  /** The part of the entry that the current selection settles. */
  allocatedCents: number | undefined;
  showsContact?: boolean;
  onPress: () => void;
}

export function EntryCheckboxRow({ entry, isChecked, allocatedCents, showsContact, onPress }: EntryCheckboxRowProps) {
  const { t } = useTranslation();
  const dateText = useDateText(entry);
  const openCents = Math.abs(entry.open_cents);
  const shownCents = isChecked ? (allocatedCents ?? 0) : openCents;
  return (
    <CheckboxRow
      title={showsContact ? getContactName(entry) : getEntryName(entry)}
      subtitle={joinDetails(showsContact && getEntryName(entry), dateText)}
      value={formatMoney(shownCents)}
      detail={shownCents < openCents ? t("payments.outOf", { cents: openCents }) : <OpenEntryBadge entry={entry} />}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
