import { Keyboard } from "react-native";
import { create } from "zustand";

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
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}

/** Opens a dialog and resolves to the user's answer. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  closeDialog(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useDialogStore.setState({ dialog: { options, resolve } }));
}
