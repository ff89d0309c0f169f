import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AddRow } from "@/components/records/AddRow";
import { confirmAction, IconButton, KeyValueRow, Row, RowBlock, RowGroup, Section, showToast } from "@/components/ui";
import {
  type AllocationInput,
  type LedgerEntryDetail,
  useAllocateEntry,
  useContactOpenEntriesQuery,
  useRemoveAllocation,
} from "@/lib/api/payments";
import { formatDate, formatMoney, joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";
import { describeEntry, getEntryName, getEntryPath } from "@/lib/payments/labels";
import { sizes } from "@/lib/theme";

import { EntrySelectionSheet } from "./EntrySelectionSheet";

interface AllocationRowProps {
  allocation: LedgerEntryDetail["allocations"][number];
  isLocked: boolean;
}

interface AllocationSectionProps {
  entry: LedgerEntryDetail;
  /** The entry is a cancelled document's or its cancelling credit's. Detaching the two would reopen the document. */
  isCancellation?: boolean;
}

function AllocationRow({ allocation, isLocked }: AllocationRowProps) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const removeAllocation = useRemoveAllocation();
  const { entry } = allocation;
  const path = getEntryPath(entry);

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t("payments.allocations.removeTitle"),
      message: t("payments.allocations.removeMessage"),
      confirmLabel: t("payments.allocations.removeConfirm"),
    });
    if (!isConfirmed) return;
    await removeAllocation.mutateAsync(allocation.id);
    showToast(t("payments.allocations.removed"));
  }

  const removeLabel = t("payments.allocations.remove", { name: getEntryName(entry) });
  return (
    <Row
      title={getEntryName(entry)}
      subtitle={joinDetails(formatDate(entry.date), describeEntry(entry))}
      value={formatMoney(allocation.amount_cents)}
      onPress={path ? () => router.push(path) : undefined}
      trailing={
        canWrite &&
        !isLocked &&
        entry.contact_id !== null && (
          <IconButton
            icon="close"
            size={sizes.icon}
            color="textSecondary"
            label={removeLabel}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

/** What settles a document or a payment, with the actions that change it. */
export function AllocationSection({ entry, isCancellation = false }: AllocationSectionProps) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const sheet = useDisclosure();
  const allocateEntry = useAllocateEntry(entry.id);
  const contactId = canWrite && entry.open_cents !== 0 ? entry.contact_id : null;
  const openEntries = useContactOpenEntriesQuery(contactId).data;
  const canAllocate =
    Boolean(openEntries?.next) || openEntries?.results.some((other) => other.open_cents * entry.open_cents < 0);
  const isPayment = entry.kind === "payment";

  async function submitAllocations(allocations: AllocationInput[]) {
    await allocateEntry.mutateAsync(allocations);
    showToast(t("payments.allocations.done"));
  }

  return (
    <Section title={t(isPayment ? "payments.allocations.paymentTitle" : "payments.allocations.documentTitle")}>
      <RowGroup>
        {entry.allocations.map((allocation) => (
          <AllocationRow
            key={allocation.id}
            allocation={allocation}
            isLocked={isCancellation && allocation.entry.kind === "document"}
          />
        ))}
        {canAllocate && <AddRow title={t("payments.allocations.add")} onPress={sheet.open} />}
        <RowBlock>
          <KeyValueRow
            label={t(isPayment ? "payments.allocations.unallocated" : "payments.allocations.open")}
            value={formatMoney(Math.abs(entry.open_cents))}
            valueColor={entry.status === "overdue" ? "danger" : undefined}
            isTotal
          />
        </RowBlock>
      </RowGroup>
      {sheet.isOpen && contactId && (
        <EntrySelectionSheet
          availableCents={Math.abs(entry.open_cents)}
          isDebit={entry.open_cents < 0}
          contactId={contactId}
          onSubmit={submitAllocations}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
