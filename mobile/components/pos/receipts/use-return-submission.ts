import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { hideToast, showErrorToast, showToast } from "@/components/ui";
import { isRefusal } from "@/lib/api/errors";
import { useIsOnline } from "@/lib/api/online";
import { useCreateReturn, useResolveReturn } from "@/lib/api/pos";
import type { Schemas } from "@/lib/api/types";
import { useDevices } from "@/lib/devices";
import { addUnsettledReturn, removeUnsettledReturn, useUnsettledReturnId } from "@/lib/pos/unsettled-returns";
import { useCompanyId } from "@/lib/store/session";

/** While a return's outcome is unknown, its receipt takes no other return, so money goes back only once. */
export function useReturnSubmission(receiptId: string) {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const companyId = useCompanyId() ?? "";
  const { createUuid, haptics } = useDevices();
  const createReturn = useCreateReturn();
  const resolveReturn = useResolveReturn();
  const unsettledReturnId = useUnsettledReturnId(receiptId);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function settleReturn(returnId: string, { status }: Schemas["PaymentOperation"]): Promise<void> {
    if (status === "pending") return;
    if (status === "succeeded") {
      haptics.notifySuccess();
      router.replace(`/pos/receipts/${returnId}?isNew=true`);
    } else {
      showToast(t(status === "declined" ? "pos.return.declined" : "pos.return.notProcessed"), "danger");
    }
    await removeUnsettledReturn(companyId, returnId);
  }

  async function sendReturn(request: Schemas["ReturnRequest"]): Promise<void> {
    try {
      await addUnsettledReturn(companyId, receiptId, request.id);
    } catch {
      showToast(t("pos.return.notProcessed"), "danger");
      return removeUnsettledReturn(companyId, request.id);
    }
    try {
      await settleReturn(request.id, await createReturn.mutateAsync(request));
    } catch (error) {
      if (isRefusal(error)) await removeUnsettledReturn(companyId, request.id);
      showErrorToast(error);
    }
  }

  async function submitReturn(values: Omit<Schemas["ReturnRequest"], "id" | "receipt_id">): Promise<void> {
    if (!isOnline) return showToast(t("pos.return.needsConnection"), "danger");
    hideToast();
    setIsSubmitting(true);
    await sendReturn({ ...values, id: createUuid(), receipt_id: receiptId });
    setIsSubmitting(false);
  }

  async function checkOutcome(): Promise<void> {
    if (!isOnline) return showToast(t("pos.return.needsConnection"), "danger");
    if (unsettledReturnId === undefined) return;
    try {
      await settleReturn(unsettledReturnId, await resolveReturn.mutateAsync(unsettledReturnId));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { submitReturn, checkOutcome, isOutcomeUnknown: unsettledReturnId !== undefined && !isSubmitting };
}
