import { useLiveEvents } from "@/lib/api/events";
import { useOutboxSync } from "@/lib/offline/use-outbox-sync";

/** Runs the work that continues on every screen of a signed-in user. */
export function BackgroundTasks() {
  useLiveEvents();
  useOutboxSync();
  return null;
}
