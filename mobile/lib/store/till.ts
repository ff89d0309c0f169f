import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Schemas } from "@/lib/api/types";
import type { BasketLine } from "@/lib/pos/basket";

import { useCompanyId } from "./session";

export type CashSale = Schemas["CashSaleRequest"];

/** A basket whose card or IRIS payment has started. */
export interface FrozenSale {
  request: Schemas["CardSaleRequest"];
  lines: BasketLine[];
  /** A settled sale stays until the cashier has seen its outcome. */
  outcome: "unknown" | "paid" | "unpaid";
}

/** The state of this device's register in one company. It survives restarts and sign-out. */
export interface Till {
  lines: BasketLine[];
  /** The ID of the cash sale that `lines` is becoming. If the outbox holds it, the basket is already sold. */
  checkoutId: string | null;
  /** By `getSeriesKey`. */
  nextNumbers: Record<string, number>;
  frozenSales: FrozenSale[];
  /** The ID of each return whose outcome is unknown, by the ID of its original receipt. */
  unsettledReturnIds?: Record<string, string>;
  /** Lets the latest receipt be shown and printed with no connection. */
  lastSale: CashSale | null;
  hasKeyboardScanner: boolean;
}

const EMPTY_TILL: Till = {
  lines: [],
  checkoutId: null,
  nextNumbers: {},
  frozenSales: [],
  lastSale: null,
  hasKeyboardScanner: false,
};

export const useTillStore = create<{ tills: Record<string, Till> }>()(
  persist(() => ({ tills: {} }), {
    name: "tills",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

let loading: Promise<void> | void | undefined;

/** Every write waits for this, because a write before it would replace the stored tills. */
export async function loadTills(): Promise<void> {
  if (useTillStore.persist.hasHydrated()) return;
  await (loading ??= useTillStore.persist.rehydrate());
  loading = undefined;
  if (!useTillStore.persist.hasHydrated()) throw new Error("The stored tills could not be read.");
}

export function getTill(companyId: string): Till {
  return useTillStore.getState().tills[companyId] ?? EMPTY_TILL;
}

/** Changes the till in memory, then on disk. It rejects if the disk write fails; the change stays in memory. */
export async function updateTill(companyId: string, getChanges: (till: Till) => Partial<Till>): Promise<void> {
  if (!useTillStore.persist.hasHydrated()) await loadTills();
  const till = getTill(companyId);
  await useTillStore.setState(({ tills }) => ({ tills: { ...tills, [companyId]: { ...till, ...getChanges(till) } } }));
}

export async function deleteTill(companyId: string): Promise<void> {
  await loadTills();
  await useTillStore.setState(({ tills: { [companyId]: _deletedTill, ...tills } }) => ({ tills }));
}

export function useTill<Value>(select: (till: Till) => Value): Value {
  const companyId = useCompanyId() ?? "";
  return useTillStore(({ tills }) => select(tills[companyId] ?? EMPTY_TILL));
}

export function getSeriesKey(sale: Pick<CashSale, "register_id" | "document_type">): string {
  return `${sale.register_id}:${sale.document_type}`;
}
