import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useCompanyId } from "@/lib/store/session";

const STORAGE_KEY_PREFIX = "outbox:";

/** A write that the server has not confirmed yet. Stored items outlive app updates, so only add optional fields. */
export interface OutboxItem<Payload = unknown> {
  /** The server uses it to recognize a repeated request. */
  id: string;
  kind: string;
  companyId: string;
  userId: string;
  payload: Payload;
  /** Milliseconds since the epoch. It increases strictly, so it is also the sending order. */
  createdAt: number;
  /** Greek text that says why the last attempt failed. Null while the item only waits for a connection. */
  errorMessage: string | null;
}

export type NewOutboxItem<Payload> = Omit<OutboxItem<Payload>, "createdAt" | "errorMessage">;

interface OutboxState {
  isLoaded: boolean;
  items: OutboxItem[];
}

export const useOutboxStore = create<OutboxState>(() => ({ isLoaded: false, items: [] }));

export async function loadOutbox(): Promise<void> {
  if (useOutboxStore.getState().isLoaded) {
    return;
  }
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  const entries = keys.length === 0 ? [] : await AsyncStorage.multiGet(keys);
  const items = entries
    .flatMap(([, value]) => (value === null ? [] : [JSON.parse(value) as OutboxItem]))
    .sort((first, second) => first.createdAt - second.createdAt);
  useOutboxStore.setState((state) => (state.isLoaded ? state : { isLoaded: true, items }));
}

/** Resolves once the item is on disk. If it rejects, nothing was queued. An item with the same `id` is replaced. */
export async function addOutboxItem<Payload>(newItem: NewOutboxItem<Payload>): Promise<void> {
  await loadOutbox();
  const lastCreatedAt = useOutboxStore.getState().items.at(-1)?.createdAt ?? 0;
  const item = { ...newItem, createdAt: Math.max(Date.now(), lastCreatedAt + 1), errorMessage: null };
  await AsyncStorage.setItem(STORAGE_KEY_PREFIX + item.id, JSON.stringify(item));
  useOutboxStore.setState(({ items }) => ({ items: [...items.filter(({ id }) => id !== item.id), item] }));
}

export async function removeOutboxItem(itemId: string): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY_PREFIX + itemId);
  useOutboxStore.setState(({ items }) => ({ items: items.filter(({ id }) => id !== itemId) }));
}

/** The message is kept in memory only, because every item is attempted again after a restart. */
export function setOutboxItemError(itemId: string, errorMessage: string): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === itemId ? { ...item, errorMessage } : item)),
  }));
}

export function filterOutboxItems<Payload>(
  items: OutboxItem[],
  kind: string,
  companyId: string | null,
): OutboxItem<Payload>[] {
  return items.filter((item) => item.kind === kind && item.companyId === companyId) as OutboxItem<Payload>[];
}

/** The selected company's items of one `kind`, oldest first. */
export function useOutboxItems<Payload>(kind: string): OutboxItem<Payload>[] {
  const companyId = useCompanyId();
  return useOutboxStore(useShallow(({ items }) => filterOutboxItems<Payload>(items, kind, companyId)));
}
