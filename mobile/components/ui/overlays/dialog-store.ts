import { Keyboard } from "react-native";
import { create } from "zustand";

import { runAfterDismissal } from "./modal-dismissal";

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogState {
  dialog: { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void } | null;
}

export const useDialogStore = create<DialogState>(() => ({ dialog: null }));

export function closeDialog(isConfirmed: boolean): void {
  const { dialog } = useDialogStore.getState();
  if (dialog === null) return;
  useDialogStore.setState({ dialog: null });
  // The caller may close the sheet under the dialog next.
  runAfterDismissal(() => dialog.resolve(isConfirmed));
}

/** Opens a dialog and resolves to the user's answer. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  closeDialog(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { options, resolve } }));
}
