import { type OutboxItem, useOutboxItems } from "@/lib/offline/outbox";
import type { CashSale } from "@/lib/store/till";

import { CASH_SALE_KIND } from "./cash-sale";
import { useActiveSaleId } from "./use-checkout";

/** The cash sales that the server has not confirmed, oldest first, without the one being paid now. */
export function useWaitingSales(): OutboxItem<CashSale>[] {
  const activeSaleId = useActiveSaleId();
  return useOutboxItems<CashSale>(CASH_SALE_KIND).filter(({ id }) => id !== activeSaleId);
}
