import type { QueryClient } from "@tanstack/react-query";
import { isAxiosError } from "axios";

import { COMPANY_HEADER } from "@/lib/api/client";
import { getErrorMessage, isRefusal } from "@/lib/api/errors";
import { invalidateResources } from "@/lib/api/invalidation";
import type { FileStorage } from "@/lib/devices";
import { type Role, useSessionStore } from "@/lib/store/session";

import { loadOutbox, type OutboxItem, removeOutboxItem, setOutboxItemError, useOutboxStore } from "./outbox";

export interface OutboxContext {
  files: FileStorage;
  queryClient: QueryClient;
}

export interface OutboxHandler<Payload = unknown> {
  kind: string;
  /** Roles that may send an item that another member of the company queued. */
  roles: readonly Role[];
  /** Resources whose queries are refetched after items were sent. */
  invalidates: readonly string[];
  /** Must be idempotent, and must pass `headers`, which name the item's company, to the request. */
  send(item: OutboxItem<Payload>, context: OutboxContext & { headers: Record<string, string> }): Promise<void>;
  /** Deletes the item's files. It runs after the item has left the outbox. */
  deleteFiles?(item: OutboxItem<Payload>, files: FileStorage): Promise<void>;
}

const heldItemIds = new Set<string>();
const lastFlushByKind = new Map<string, Promise<void>>();

/** Keeps `flushOutbox` from sending the item while `action` makes its own first attempt. */
export async function holdOutboxItem<Result>(itemId: string, action: () => Promise<Result>): Promise<Result> {
  heldItemIds.add(itemId);
  try {
    return await action();
  } finally {
    heldItemIds.delete(itemId);
  }
}

function canSendItem(item: OutboxItem, handler: OutboxHandler): boolean {
  const { user, company } = useSessionStore.getState();
  const isPermittedMember = company?.id === item.companyId && handler.roles.includes(company.role);
  return !heldItemIds.has(item.id) && (user?.id === item.userId || isPermittedMember);
}

/** False when the failure would also stop later items of that kind: no connection, an expired token or an outage. */
function isItemFailure(error: unknown): boolean {
  return !isAxiosError(error) || isRefusal(error) || error.response?.status === 500;
}

async function sendItems(handler: OutboxHandler, context: OutboxContext): Promise<void> {
  await loadOutbox();
  const changedResources = new Set<string>();

  for (const item of useOutboxStore.getState().items) {
    if (item.kind !== handler.kind || !useOutboxStore.getState().items.includes(item) || !canSendItem(item, handler)) {
      continue;
    }
    try {
      await handler.send(item, { ...context, headers: { [COMPANY_HEADER]: item.companyId } });
      await removeOutboxItem(item.id);
      handler.invalidates.forEach((resource) => changedResources.add(resource));
      await handler.deleteFiles?.(item, context.files);
    } catch (error) {
      if (!isItemFailure(error)) {
        break;
      }
      setOutboxItemError(item.id, getErrorMessage(error));
    }
  }

  invalidateResources(context.queryClient, changedResources);
}

/** A call waits for the previous one of the same kind, so no item is sent twice at once. */
function flushKind(handler: OutboxHandler, context: OutboxContext): Promise<void> {
  const flush = (lastFlushByKind.get(handler.kind) ?? Promise.resolve())
    .then(() => sendItems(handler, context))
    .catch((error: unknown) => console.warn("Could not read the outbox from storage.", error));
  lastFlushByKind.set(handler.kind, flush);
  return flush;
}

/** Attempts each item once, oldest first. Kinds are sent concurrently, so a slow upload does not delay a sale. */
export async function flushOutbox(handlers: readonly OutboxHandler[], context: OutboxContext): Promise<void> {
  await Promise.all(handlers.map((handler) => flushKind(handler, context)));
}
