import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { hideToast, showToast } from "@/components/ui";
import { invalidateResources } from "@/lib/api/invalidation";
import { useDevices } from "@/lib/devices";
import {
  getStockSnapshot,
  type RegisterProfile,
  useProductSnapshotQuery,
  useStockSnapshotQuery,
} from "@/lib/offline/register-snapshot";
import { useFlushOutbox } from "@/lib/offline/use-outbox-sync";
import { useCompanyId, useSessionStore } from "@/lib/store/session";

import { type CardPayment, checkOutWithCard } from "./card-sale";
import { checkOutWithCash, SALE_RESOURCES } from "./cash-sale";
import type { CheckoutContext, CheckoutOutcome } from "./checkout";

/** Shared by all screens, because the cashier can leave the payment screen while a request is open. */
const useCheckoutStore = create<{ activeSaleId: string | null }>(() => ({ activeSaleId: null }));

export function useActiveSaleId(): string | null {
  return useCheckoutStore((state) => state.activeSaleId);
}

/** Returns the two ways to pay for the basket. Each ends on the receipt, or shows why it did not. */
export function useCheckout(profile: RegisterProfile) {
  const { t } = useTranslation();
  const router = useRouter();
  const queryClient = useQueryClient();
  const { createUuid, haptics } = useDevices();
  const flushOutbox = useFlushOutbox();
  const companyId = useCompanyId() ?? "";
  const userId = useSessionStore((state) => state.user?.id ?? "");
  const products = useProductSnapshotQuery().data?.products;
  const { refetch: refreshStock } = useStockSnapshotQuery(profile);

  function getStockLimit(productId: string): string | null {
    const stock = getStockSnapshot(queryClient, profile);
    const isLimited = !profile.allow_negative_stock && products?.find(({ id }) => id === productId)?.track_stock;
    return isLimited && stock ? (stock.quantities[productId] ?? "0") : null;
  }

  function showOutcome(outcome: CheckoutOutcome, saleId: string): void {
    if (outcome.status === "refused") return showToast(outcome.message, "danger");
    // An expired token has already replaced these screens with sign-in.
    if (useSessionStore.getState().token === null) return showToast(t("pos.payment.savedBeforeSignIn"), "warning");
    router.dismissTo("/pos");
    if (outcome.status === "completed") {
      haptics.notifySuccess();
      router.push(`/pos/receipts/${saleId}?isNew=true`);
    }
  }

  async function runCheckout(checkOut: (context: CheckoutContext) => Promise<CheckoutOutcome>): Promise<void> {
    if (useCheckoutStore.getState().activeSaleId !== null) return;
    // The refusal of an earlier attempt must not stay over this one's receipt.
    hideToast();
    const saleId = createUuid();
    useCheckoutStore.setState({ activeSaleId: saleId });
    try {
      showOutcome(await checkOut({ saleId, companyId, profile }), saleId);
    } finally {
      useCheckoutStore.setState({ activeSaleId: null });
    }
    invalidateResources(queryClient, SALE_RESOURCES);
    void flushOutbox();
  }

  return {
    payWithCash: (tenderedCents: number | null) =>
      runCheckout((context) => checkOutWithCash({ ...context, userId, tenderedCents, getStockLimit, refreshStock })),
    payWithCard: (payment: CardPayment) => runCheckout((context) => checkOutWithCard(context, payment)),
  };
}
