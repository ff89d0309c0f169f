import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { OverlayHost } from "@/components/ui/overlays/OverlayHost";
import { hideToast, useToastStore } from "@/components/ui/overlays/toast-store";
import { useDevices } from "@/lib/devices";

const SUCCESS_DURATION_MS = 2500;
const MESSAGE_DURATION_MS = 6000;

/** Mounted once, after the navigator: it hosts toasts and dialogs, and announces and expires each toast. */
export function AppOverlays() {
  const { haptics } = useDevices();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    if (toast.tone === "success") haptics.notifySuccess();
    if (toast.tone === "danger") haptics.notifyError();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, toast.tone === "success" ? SUCCESS_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, haptics]);

  return <OverlayHost />;
}
