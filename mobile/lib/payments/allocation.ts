import type { AllocationInput, LedgerEntry } from "@/lib/api/payments";

/** Settles `entries` in order until `amountCents` runs out. */
export function spreadAmount(amountCents: number, entries: readonly LedgerEntry[]): AllocationInput[] {
  const allocations: AllocationInput[] = [];
  let availableCents = amountCents;
  for (const entry of entries) {
    const cents = Math.min(availableCents, Math.abs(entry.open_cents));
    if (cents > 0) {
      allocations.push({ entry_id: entry.id, amount_cents: cents });
      availableCents -= cents;
    }
  }
  return allocations;
}

export function sumAmounts(rows: readonly { amount_cents: number }[]): number {
  return rows.reduce((sum, row) => sum + row.amount_cents, 0);
}

export function sumOpenAmounts(entries: readonly LedgerEntry[]): number {
  return entries.reduce((sum, entry) => sum + Math.abs(entry.open_cents), 0);
}

/** Removes `item` if an item with its ID is present, and appends it otherwise. */
export function toggleItem<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id) ? items.filter(({ id }) => id !== item.id) : [...items, item];
}
