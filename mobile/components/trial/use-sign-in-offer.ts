import { useEffect } from "react";

import { confirmAction } from "@/components/ui";
import { apiClient } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { t } from "@/lib/i18n";
import { useSessionStore } from "@/lib/store/session";

async function offerSignIn(): Promise<void> {
  const isAccepted = await confirmAction({
    title: t("trial.disabledTitle"),
    message: t("trial.disabledMessage"),
    confirmLabel: t("trial.signIn"),
    cancelLabel: t("trial.keepTrying"),
  });
  if (isAccepted) useSessionStore.getState().signOut();
}

/** Offers sign-in whenever the trial refuses a request that needs an account. */
export function useSignInOffer(): void {
  useEffect(() => {
    const interceptorId = apiClient.interceptors.response.use(null, (error: unknown) => {
      if (hasErrorCode(error, "trial_disabled")) void offerSignIn();
      throw error;
    });
    return () => apiClient.interceptors.response.eject(interceptorId);
  }, []);
}
