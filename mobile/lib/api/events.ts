import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { z } from "zod";

import { useCompanyId, useSessionStore } from "@/lib/store/session";

import { apiClient, isUsingNetworkAdapter } from "./client";
import { invalidateResources } from "./invalidation";
import { useIsOnline } from "./online";

const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** Events within one interval cause one refetch per resource. The interval doubles while events keep arriving. */
const INITIAL_BATCH_INTERVAL_MS = 100;
const MAX_BATCH_INTERVAL_MS = 3_200;
/** Cached queries are refetched after this time even if the socket has neither opened nor failed. */
export const FIRST_CONNECTION_TIMEOUT_MS = 1_500;

const messageSchema = z.object({ type: z.string().optional(), resource: z.string().optional() });

let firstConnectionTimer: ReturnType<typeof setTimeout> | undefined;

/** True until the socket's first connection succeeds or fails. Either refetches every query, so none refetches earlier. */
export function isAwaitingFirstConnection(): boolean {
  return firstConnectionTimer !== undefined;
}

function stopAwaitingFirstConnection(): void {
  clearTimeout(firstConnectionTimer);
  firstConnectionTimer = undefined;
}

/** Invalidates the queries of each resource that the server reports. Returns the function that disconnects. */
export function subscribeToEvents(queryClient: QueryClient, token: string, companyId: string): () => void {
  const changedResources = new Set<string>();
  let socket: WebSocket;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchAllQueries(): void {
    stopAwaitingFirstConnection();
    void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }

  function startBatch(intervalMs: number): void {
    batchTimer = setTimeout(() => {
      batchTimer = undefined;
      if (changedResources.size > 0) {
        invalidateResources(queryClient, changedResources);
        changedResources.clear();
        startBatch(Math.min(intervalMs * 2, MAX_BATCH_INTERVAL_MS));
      }
    }, intervalMs);
  }

  function handleMessage({ data }: MessageEvent): void {
    const { type, resource } = messageSchema.parse(JSON.parse(data));
    if (resource !== undefined) {
      changedResources.add(resource);
      if (batchTimer === undefined) {
        startBatch(INITIAL_BATCH_INTERVAL_MS);
      }
    } else if (type === "ready") {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      // Events published before this subscription started were not delivered.
      refetchAllQueries();
    }
  }

  function connect(): void {
    socket = new WebSocket(`${apiClient.defaults.baseURL}/events`.replace(/^http/, "ws"));
    // The token travels in the first message because URLs are written to logs.
    socket.onopen = () => socket.send(JSON.stringify({ token, company_id: companyId }));
    socket.onmessage = handleMessage;
    socket.onclose = () => {
      if (isAwaitingFirstConnection()) {
        refetchAllQueries();
      }
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  firstConnectionTimer = setTimeout(refetchAllQueries, FIRST_CONNECTION_TIMEOUT_MS);
  connect();
  return () => {
    stopAwaitingFirstConnection();
    clearTimeout(reconnectTimer);
    clearTimeout(batchTimer);
    socket.onclose = null;
    socket.close();
  };
}

export function useLiveEvents(): void {
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);
  const companyId = useCompanyId();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token !== null && companyId !== null && isOnline && isUsingNetworkAdapter()) {
      return subscribeToEvents(queryClient, token, companyId);
    }
  }, [queryClient, token, companyId, isOnline]);
}
