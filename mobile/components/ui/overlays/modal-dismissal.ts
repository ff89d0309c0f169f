/**
 * UIKit ignores a presentation or a dismissal that starts while another dismissal is in progress, and React Native
 * does not retry it. A modal then never opens, or stays on screen with no content and blocks every touch.
 */
import { Platform } from "react-native";

/** The time for React to render a modal that was just closed, which starts its dismissal. */
const RENDER_DELAY_MS = 50;
/** A `Modal` that unmounts emits no `onDismiss`, so the end of its dismissal is estimated. */
export const ESTIMATED_DISMISSAL_MS = 100;
/** Without this limit, one missed `onDismiss` would block every later modal. */
export const DISMISSAL_TIMEOUT_MS = 2_000;

const presentedModalIds = new Set<string>();
const dismissalTimers = new Map<string, ReturnType<typeof setTimeout>>();
const waitingCallbacks: (() => void)[] = [];

export function recordPresentation(modalId: string): void {
  if (Platform.OS === "ios") presentedModalIds.add(modalId);
}

export function startDismissal(modalId: string): void {
  if (!presentedModalIds.delete(modalId)) return;
  const timer = setTimeout(() => finishDismissal(modalId), DISMISSAL_TIMEOUT_MS);
  dismissalTimers.set(modalId, timer);
}

export function finishDismissal(modalId: string): void {
  clearTimeout(dismissalTimers.get(modalId));
  dismissalTimers.delete(modalId);
  if (dismissalTimers.size === 0) waitingCallbacks.splice(0).forEach((callback) => callback());
}

export function scheduleDismissalEnd(modalId: string): void {
  if (dismissalTimers.has(modalId)) setTimeout(() => finishDismissal(modalId), ESTIMATED_DISMISSAL_MS);
}

/** Runs `callback` when no dismissal is in progress, which is immediately in most cases. */
export function runWhenPresentable(callback: () => void): void {
  if (dismissalTimers.size > 0) waitingCallbacks.push(callback);
  else callback();
}

/** Call it right after closing a modal, when `callback` opens a system dialog or closes the modal underneath. */
export function runAfterDismissal(callback: () => void): void {
  if (presentedModalIds.size > 0) setTimeout(() => runWhenPresentable(callback), RENDER_DELAY_MS);
  else runWhenPresentable(callback);
}
