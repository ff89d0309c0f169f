import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast, showToast } from "@/components/ui";
import { isRefusal } from "@/lib/api/errors";
import { useIsOnline } from "@/lib/api/online";
import { useCreateReturn } from "@/lib/api/pos";
import type { Schemas } from "@/lib/api/types";
import { useDevices } from "@/lib/devices";

/** While a return's outcome is unknown, submitting repeats that request, so money goes back only once. */
export function useReturnSubmission() {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { createUuid, haptics } = useDevices();
  const createReturn = useCreateReturn();
  const [unsettledRequest, setUnsettledRequest] = useState<Schemas["ReturnRequest"] | null>(null);

  async function submitReturn(values: Omit<Schemas["ReturnRequest"], "id">): Promise<void> {
    if (!isOnline) return showToast(t("pos.return.needsConnection"), "danger");
    const request = unsettledRequest ?? { ...values, id: createUuid() };
    try {
      const { status } = await createReturn.mutateAsync(request);
      setUnsettledRequest(status === "pending" ? request : null);
      if (status === "succeeded") {
        haptics.notifySuccess();
        router.replace(`/pos/receipts/${request.id}?isNew=true`);
      } else if (status !== "pending") {
        showToast(t("pos.return.declined"), "danger");
      }
    } catch (error) {
      setUnsettledRequest(isRefusal(error) ? null : request);
      showErrorToast(error);
    }
  }

  return { submitReturn, isOutcomeUnknown: unsettledRequest !== null };
}
