import { useEffect, useId } from "react";
import { create } from "zustand";

import { closeDialog, useDialogStore } from "./dialog-store";
import { DialogView } from "./DialogView";
import { OverlayModal } from "./OverlayModal";
import { useToastStore } from "./toast-store";
import { ToastView } from "./ToastView";

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Renders the current toast and dialog. The app root and every open sheet mount one, and only the newest renders,
 * because a native modal covers all earlier content and iOS presents a modal only from the topmost one.
 */
export function OverlayHost() {
  const hostId = useId();
  const isTopmost = useHostStore((state) => state.hostIds.at(-1) === hostId);
  const toast = useToastStore((state) => state.toast);
  const dialog = useDialogStore((state) => state.dialog);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!isTopmost) return null;
  return (
    <>
      {toast && <ToastView key={toast.message} {...toast} />}
      <OverlayModal isOpen={dialog !== null} onRequestClose={() => closeDialog(false)}>
        {dialog && <DialogView {...dialog.options} />}
      </OverlayModal>
    </>
  );
}
