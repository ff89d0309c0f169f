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
  /** True for an item that can take minutes. Uploads follow the other items, in a queue of their own, in any order. */
  isUpload?(item: OutboxItem<Payload>): boolean;
  /** Deletes the item's files. It runs after the item has left the outbox. */
  deleteFiles?(item: OutboxItem<Payload>, files: FileStorage): Promise<void>;
}

const heldItemIds = new Set<string>();
const failedAttemptCounts = new Map<string, number>();
/** The latest flush of each queue. It resolves to false if a connection failure stopped it. */
const lastFlushByQueue = new Map<string, { result: Promise<boolean>; hasStarted: boolean }>();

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

function getItems({ kind }: OutboxHandler): OutboxItem[] {
  return useOutboxStore.getState().items.filter((item) => item.kind === kind);
}

function getOrderedItems(handler: OutboxHandler): OutboxItem[] {
  return getItems(handler).filter((item) => !handler.isUpload?.(item));
}

/** The uploads that have failed least come first, so one that always times out does not block the others. */
function getUploads(handler: OutboxHandler): OutboxItem[] {
  const getFailureCount = ({ id }: OutboxItem) => failedAttemptCounts.get(id) ?? 0;
  return getItems(handler)
    .filter((item) => handler.isUpload?.(item))
    .sort((first, second) => getFailureCount(first) - getFailureCount(second));
}

/** Returns false if a failure that is not the item's own stopped it. */
async function sendItems(items: OutboxItem[], handler: OutboxHandler, context: OutboxContext): Promise<boolean> {
  let sentCount = 0;
  let isConnected = true;

  for (const item of items) {
    if (!useOutboxStore.getState().items.includes(item) || !canSendItem(item, handler)) {
      continue;
    }
    try {
      await handler.send(item, { ...context, headers: { [COMPANY_HEADER]: item.companyId } });
      await removeOutboxItem(item.id);
      sentCount += 1;
      failedAttemptCounts.delete(item.id);
      await handler.deleteFiles?.(item, context.files);
    } catch (error) {
      failedAttemptCounts.set(item.id, (failedAttemptCounts.get(item.id) ?? 0) + 1);
      if (!isItemFailure(error)) {
        isConnected = false;
        break;
      }
      setOutboxItemError(item.id, getErrorMessage(error));
    }
  }

  invalidateResources(context.queryClient, sentCount > 0 ? handler.invalidates : []);
  return isConnected;
}

/** Runs `send` after the queue's previous flush, so no item is sent twice at once. Calls that wait share one run. */
function flushQueue(queueName: string, send: () => Promise<boolean>): Promise<boolean> {
  const lastFlush = lastFlushByQueue.get(queueName);
  if (lastFlush && !lastFlush.hasStarted) {
    return lastFlush.result;
  }
  const flush = {
    hasStarted: false,
    result: Promise.resolve(lastFlush?.result).then(() => {
      flush.hasStarted = true;
      return send();
    }),
  };
  lastFlushByQueue.set(queueName, flush);
  return flush.result;
}

async function flushKind(handler: OutboxHandler, context: OutboxContext): Promise<void> {
  const isConnected = await flushQueue(handler.kind, () => sendItems(getOrderedItems(handler), handler, context));
  if (isConnected) {
    await flushQueue(`${handler.kind}:uploads`, () => sendItems(getUploads(handler), handler, context));
  }
}

/** Attempts each item once, oldest first. Kinds are sent concurrently, so a delivery does not delay a sale. */
export async function flushOutbox(handlers: readonly OutboxHandler[], context: OutboxContext): Promise<void> {
  try {
    await loadOutbox();
  } catch (error) {
    return console.warn("Could not read the outbox from storage.", error);
  }
  await Promise.all(handlers.map((handler) => flushKind(handler, context)));
}
