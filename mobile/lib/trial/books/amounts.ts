export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns the groups in the order in which their keys first appear. None is empty. */
export function groupBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): [Item, ...Item[]][] {
  const groups = new Map<unknown, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()];
}

export function sumAmounts(rows: readonly { net_cents: number; vat_cents: number }[]) {
  const netCents = sumBy(rows, (row) => row.net_cents);
  const vatCents = sumBy(rows, (row) => row.vat_cents);
  return { net_cents: netCents, vat_cents: vatCents, gross_cents: netCents + vatCents };
}
