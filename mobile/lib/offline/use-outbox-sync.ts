import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { useDevices } from "@/lib/devices";

import { useOutboxStore } from "./outbox";
import { OUTBOX_HANDLERS } from "./outbox-handlers";
import { flushOutbox } from "./outbox-sender";

const RETRY_INTERVAL_MS = 10_000;

/** Returns a function that attempts every waiting item now. It never rejects. */
export function useFlushOutbox(): () => Promise<void> {
  const { files } = useDevices();
  const queryClient = useQueryClient();
  return useCallback(() => flushOutbox(OUTBOX_HANDLERS, { files, queryClient }), [files, queryClient]);
}

/** Sends the outbox at start, on reconnect, on foreground and at an interval while items wait. */
export function useOutboxSync(): void {
  const flush = useFlushOutbox();

  useEffect(() => {
    function flushWhen(condition: boolean): void {
      if (condition) {
        void flush();
      }
    }

    void flush();
    const unsubscribeOnline = onlineManager.subscribe(flushWhen);
    const unsubscribeFocus = focusManager.subscribe(flushWhen);
    const intervalId = setInterval(
      () => flushWhen(onlineManager.isOnline() && useOutboxStore.getState().items.length > 0),
      RETRY_INTERVAL_MS,
    );
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      clearInterval(intervalId);
    };
  }, [flush]);
}
