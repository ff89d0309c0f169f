import { onlineManager } from "@tanstack/react-query";
import { isCancel } from "axios";
import { useSyncExternalStore } from "react";

import type { Network } from "@/lib/devices";

import { apiClient, isUsingNetworkAdapter } from "./client";
import { isNetworkError } from "./errors";

const HEALTH_PATH = "/health";
const HEALTH_TIMEOUT_MS = 4_000;
const HEALTH_RETRY_INTERVAL_MS = 5_000;

export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (onChange) => onlineManager.subscribe(onChange),
    () => onlineManager.isOnline(),
  );
}

/**
 * Keeps `onlineManager` current. Online means that our server answers: a connected device with no route to it is
 * offline, and polls the health endpoint until it answers. Returns the function that stops monitoring.
 */
export function monitorConnection(network: Network): () => void {
  let isChecking = false;

  async function checkHealth(): Promise<void> {
    if (isChecking) {
      return;
    }
    isChecking = true;
    try {
      await apiClient.get(HEALTH_PATH, { timeout: HEALTH_TIMEOUT_MS, validateStatus: null });
    } catch {
      onlineManager.setOnline(false);
    } finally {
      isChecking = false;
    }
  }

  const interceptorId = apiClient.interceptors.response.use(
    (response) => {
      onlineManager.setOnline(true);
      return response;
    },
    (error: unknown) => {
      // One failed request may be a slow endpoint, so the health endpoint decides.
      if (isNetworkError(error) && !isCancel(error)) {
        void checkHealth();
      }
      throw error;
    },
  );

  const unsubscribe = network.subscribe((isConnected) => {
    onlineManager.setOnline(isConnected || !isUsingNetworkAdapter());
  });

  const intervalId = setInterval(() => {
    if (!onlineManager.isOnline()) {
      void checkHealth();
    }
  }, HEALTH_RETRY_INTERVAL_MS);

  return () => {
    clearInterval(intervalId);
    unsubscribe();
    apiClient.interceptors.response.eject(interceptorId);
  };
}
