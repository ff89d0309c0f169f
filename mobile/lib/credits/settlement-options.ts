import type { Option } from "@/components/ui";
import { t } from "@/lib/i18n";
import type { PaymentMethod } from "@/lib/tax";

const REFUND_METHODS: PaymentMethod[] = ["cash", "card", "bank", "iris"];

export function getRefundMethod(originalMethod: PaymentMethod | null): PaymentMethod {
  return REFUND_METHODS.find((method) => method === originalMethod) ?? "cash";
}

/** The ways to settle a credit: a refund, or the account of `contactId` when there is one. */
export function getSettlementOptions(contactId: string | null): Option<PaymentMethod>[] {
  const refundOptions = REFUND_METHODS.map((value) => ({
    value,
    label: t("credits.refund", { method: t(`common.paymentMethods.${value}`) }),
  }));
  return contactId ? [{ value: "credit", label: t("credits.onAccount") }, ...refundOptions] : refundOptions;
}
