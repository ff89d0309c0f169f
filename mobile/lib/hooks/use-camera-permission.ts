import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { type PermissionStatus, useDevices } from "@/lib/devices";

/** Requests the permission on mount, and reads it again when the user returns from the system settings. */
export function useCameraPermission() {
  const { camera, links } = useDevices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setStatus);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void camera.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [camera]);

  /** Shows the system prompt, or opens the settings once the system no longer shows it. */
  async function requestAgain(): Promise<void> {
    if (status === "blocked") await links.openSettings();
    else setStatus(await camera.requestPermission());
  }

  return { status, requestAgain };
}
