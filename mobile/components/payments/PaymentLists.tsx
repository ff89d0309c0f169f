import type { ReactElement } from "react";

import { QueryList } from "@/components/ui";
import { type LedgerEntry, type Side, useOpenEntriesQuery, usePaymentsQuery } from "@/lib/api/payments";
import type { Schemas } from "@/lib/api/types";
import { formatDayHeading } from "@/lib/format";

import { OpenEntryRow } from "./EntryRows";
import { PaymentRow } from "./PaymentRow";

interface ListProps {
  side: Side;
  search: string;
  header: ReactElement;
  emptyState: ReactElement;
  onClearFilters: () => void;
}

const renderOpenEntry = (entry: LedgerEntry) => <OpenEntryRow entry={entry} />;
const renderPayment = (payment: Schemas["PaymentRow"]) => (
  <PaymentRow payment={payment} unallocatedCents={payment.unallocated_cents} />
);

export function OpenEntryList({ side, search, isOverdue, ...listProps }: ListProps & { isOverdue: boolean }) {
  const entriesQuery = useOpenEntriesQuery({ side, search, is_overdue: isOverdue });
  return <QueryList {...listProps} query={entriesQuery} renderItem={renderOpenEntry} isFiltered={search !== ""} />;
}

export function PaymentList({ side, search, ...listProps }: ListProps) {
  const paymentsQuery = usePaymentsQuery({ side, search });
  return (
    <QueryList
      {...listProps}
      query={paymentsQuery}
      renderItem={renderPayment}
      getSectionTitle={(payment) => formatDayHeading(payment.date)}
      isFiltered={search !== ""}
    />
  );
}
