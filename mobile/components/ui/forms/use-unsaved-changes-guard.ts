import { usePreventRemove } from "expo-router";
import { useState } from "react";

import { t } from "@/lib/i18n";

import { confirmAction } from "../overlays/dialog-store";

/** Resolves to true when the user agrees to lose the changes. */
export function confirmDiscardChanges(): Promise<boolean> {
  return confirmAction({
    title: t("ui.unsavedChanges.title"),
    message: t("ui.unsavedChanges.message"),
    confirmLabel: t("ui.unsavedChanges.discard"),
    cancelLabel: t("ui.unsavedChanges.keepEditing"),
    isDestructive: true,
  });
}

/**
 * Asks before the screen is removed while `hasUnsavedChanges`, whatever removes it: button, gesture or Android's back.
 * A form that saves itself passes `trySave`, and then asks only when that resolves to false.
 * `onLeave` runs when the changes were saved or discarded on the way out.
 * Returns `allowLeaving`, to be called after a successful save and before navigating.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  trySave?: () => Promise<boolean>,
  onLeave?: () => void,
): () => void {
  const [isLeavingAllowed, setIsLeavingAllowed] = useState(false);
  if (isLeavingAllowed && !hasUnsavedChanges) setIsLeavingAllowed(false);

  const disablePrevention = usePreventRemove(hasUnsavedChanges && !isLeavingAllowed, async ({ repeat }) => {
    const canLeave = (await trySave?.()) || (await confirmDiscardChanges());
    if (!canLeave) return;
    onLeave?.();
    setIsLeavingAllowed(true);
    repeat();
  });

  return function allowLeaving() {
    setIsLeavingAllowed(true);
    disablePrevention();
  };
}
