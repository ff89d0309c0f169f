/**
 * UIKit ignores a presentation or a dismissal that starts while another dismissal is in progress, and React Native
 * does not retry it. A modal then never opens, or stays on screen with no content and blocks every touch.
 */
import { Platform } from "react-native";

/** An unmounted `Modal` emits no `onDismiss`, so the end of its dismissal is estimated. */
export const DISMISSAL_DURATION_MS = 100;

let presentedModalCount = 0;
let dismissalEndTime = 0;

/** Call it when a modal is on screen. Returns the function to call when the modal unmounts. */
export function trackPresentedModal(): () => void {
  presentedModalCount += 1;
  return () => {
    presentedModalCount -= 1;
    dismissalEndTime = Date.now() + DISMISSAL_DURATION_MS;
  };
}

/** Runs `callback` when no dismissal is in progress, which is immediately in most cases. */
export function runWhenPresentable(callback: () => void): void {
  const remainingMs = dismissalEndTime - Date.now();
  if (Platform.OS === "ios" && remainingMs > 0) setTimeout(callback, Math.min(remainingMs, DISMISSAL_DURATION_MS));
  else callback();
}

/** Call it right after closing a modal, when `callback` opens a system dialog or closes the modal underneath. */
export function runAfterDismissal(callback: () => void): void {
  // The closed modal unmounts in the next render, which the timeout waits for.
  if (Platform.OS === "ios" && presentedModalCount > 0) {
    setTimeout(() => runWhenPresentable(callback), DISMISSAL_DURATION_MS);
  } else {
    runWhenPresentable(callback);
  }
}
