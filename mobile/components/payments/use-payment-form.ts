import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { z } from "zod";

import { type Contact, useContactQuery } from "@/lib/api/contacts";
import { type LedgerEntry, type Side, useContactOpenEntriesQuery, useRecordPayment } from "@/lib/api/payments";
import { useDevices } from "@/lib/devices";
import { getToday } from "@/lib/format";
import { spreadAmount, sumAmounts, sumOpenAmounts, toggleItem } from "@/lib/payments/allocation";
import { getPaymentKind } from "@/lib/payments/labels";
import { paymentSchema } from "@/lib/payments/schemas";

export interface PaymentDefaults {
  contact?: Contact;
  /** The entry of the document that the user chose to pay or refund. */
  entry?: LedgerEntry;
  side?: Side;
}

function expectsIncoming(contact: Contact): boolean {
  return contact.kind === "both" ? contact.balance_cents >= 0 : contact.kind === "customer";
}

function getContactSide(contact: Contact | undefined, isIncoming: boolean): Side {
  const isCustomer = contact && contact.kind !== "both" ? contact.kind === "customer" : isIncoming;
  return isCustomer ? "receivable" : "payable";
}

function getDefaultDirection({ contact, entry, side }: PaymentDefaults): boolean {
  if (entry) return entry.amount_cents > 0;
  return contact ? expectsIncoming(contact) : side !== "payable";
}

/** A typed amount settles the oldest entries until the user ticks some. Ticking sets the amount until one is typed. */
export function usePaymentForm(defaults: PaymentDefaults) {
  const { createUuid } = useDevices();
  const [paymentId] = useState(createUuid);
  const recordPayment = useRecordPayment();
  const form = useForm({
    resolver: zodResolver(paymentSchema),
    defaultValues: {
      contact_id: defaults.contact?.id ?? "",
      is_incoming: getDefaultDirection(defaults),
      amount_cents: Math.abs(defaults.entry?.open_cents ?? 0) || null,
      method: "bank" as const,
      date: getToday(),
      reference: "",
    },
  });
  const [tickedEntries, setTickedEntries] = useState<LedgerEntry[] | null>(defaults.entry ? [defaults.entry] : null);
  const [isAmountTyped, setIsAmountTyped] = useState(false);
  const [contactId, isIncoming, typedCents] = useWatch({
    control: form.control,
    name: ["contact_id", "is_incoming", "amount_cents"],
  });
  const contact = useContactQuery(contactId || null).data;
  const entriesQuery = useContactOpenEntriesQuery(contactId || null);

  const loadedEntries = entriesQuery.data?.results ?? [];
  const { entry: defaultEntry } = defaults;
  const isBeyondPage =
    defaultEntry?.contact_id === contactId && !loadedEntries.some(({ id }) => id === defaultEntry.id);
  const entries = [...(isBeyondPage ? [defaultEntry] : []), ...loadedEntries].filter((entry) =>
    isIncoming ? entry.open_cents > 0 : entry.open_cents < 0,
  );
  const amountCents = typedCents || 0;
  const currentTickedEntries = tickedEntries?.flatMap(({ id }) => entries.filter((entry) => entry.id === id));
  const allocations = spreadAmount(amountCents, currentTickedEntries ?? entries);
  const selectedEntries = currentTickedEntries ?? entries.slice(0, allocations.length);
  const kind = getPaymentKind(selectedEntries[0]?.side ?? getContactSide(contact, isIncoming), isIncoming);

  function selectEntries(nextEntries: LedgerEntry[] | null) {
    setTickedEntries(nextEntries);
    if (!isAmountTyped) {
      const cents = sumOpenAmounts(nextEntries ?? []) || null;
      form.setValue("amount_cents", cents, { shouldDirty: true, shouldValidate: cents !== null });
    }
  }

  function selectContact(nextContact: Contact) {
    form.setValue("contact_id", nextContact.id, { shouldValidate: true });
    if (!form.getFieldState("is_incoming").isDirty) form.setValue("is_incoming", expectsIncoming(nextContact));
    selectEntries(null);
  }

  function savePayment({ is_incoming: _isIncoming, ...values }: z.output<typeof paymentSchema>) {
    return recordPayment.mutateAsync({ ...values, id: paymentId, kind, allocations });
  }

  return {
    form,
    contact,
    kind,
    entriesQuery,
    entries,
    selectedEntries,
    allocations,
    remainderCents: amountCents - sumAmounts(allocations),
    selectContact,
    clearSelection: () => selectEntries(null),
    toggleEntry: (entry: LedgerEntry) => selectEntries(toggleItem(selectedEntries, entry)),
    markAmountTyped: (cents: number | null) => setIsAmountTyped(cents !== null),
    savePayment,
  };
}
