import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { type Action, confirmAction, confirmTrialExit } from "@/components/ui";
import { revokeCurrentSession } from "@/lib/api/account";
import { useDevices } from "@/lib/devices";
import { useOutboxStore } from "@/lib/offline/outbox";
import { useFlushOutbox } from "@/lib/offline/use-outbox-sync";
import { useSessionStore } from "@/lib/store/session";
import { useIsTrial } from "@/lib/trial/identity";

/** The account's screens and sign-out, which need no company. */
export function useAccountActions(): Action[] {
  const { t } = useTranslation();
  const router = useRouter();
  const isTrial = useIsTrial();
  const { files } = useDevices();
  const flushOutbox = useFlushOutbox();
  const signOut = useSessionStore((state) => state.signOut);

  async function confirmSignOut() {
    const unsentCount = useOutboxStore.getState().items.length;
    const isConfirmed = await confirmAction({
      title: t("settings.signOut.title"),
      message: unsentCount > 0 ? t("settings.signOut.unsent", { unsentCount }) : t("settings.signOut.message"),
      confirmLabel: t("settings.signOut.label"),
    });
    if (!isConfirmed) return;
    await flushOutbox();
    // Without a connection the device still signs out. The token then expires, or is revoked from another device.
    await Promise.allSettled([revokeCurrentSession(), files.deleteTemporaryFiles()]);
    signOut();
  }

  return [
    { label: t("settings.profile.title"), icon: "person-outline", onPress: () => router.push("/settings/profile") },
    {
      label: t("settings.devices.title"),
      icon: "phone-portrait-outline",
      onPress: () => router.push("/settings/devices"),
    },
    { label: t("privacy.title"), icon: "shield-checkmark-outline", onPress: () => router.push("/settings/privacy") },
    {
      label: t(isTrial ? "settings.signOut.trialLabel" : "settings.signOut.label"),
      icon: "log-out-outline",
      onPress: () => void (isTrial ? confirmTrialExit() : confirmSignOut()),
    },
    {
      label: t("privacy.deletion.title"),
      icon: "trash-outline",
      isDestructive: true,
      onPress: () => router.push("/settings/delete-account"),
    },
  ];
}
