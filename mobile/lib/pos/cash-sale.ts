/** A cash sale is numbered by the device and stored in the outbox before any request. */
import { onlineManager } from "@tanstack/react-query";

import { getErrorMessage, isRefusal } from "@/lib/api/errors";
import { api } from "@/lib/api/request";
import { t } from "@/lib/i18n";
import {
  addOutboxItem,
  filterOutboxItems,
  loadOutbox,
  type OutboxItem,
  removeOutboxItem,
  useOutboxStore,
} from "@/lib/offline/outbox";
import { holdOutboxItem, type OutboxHandler } from "@/lib/offline/outbox-sender";
import { type CashSale, getSeriesKey, getTill, loadTills, updateTill } from "@/lib/store/till";
import { compareQuantities, subtractQuantities } from "@/lib/tax";

import { sumQuantitiesByProduct } from "./basket";
import { buildBasketRequest, type CheckoutContext, type CheckoutOutcome } from "./checkout";

export const CASH_SALE_KIND = "cash-sale";
export const SALE_RESOURCES = ["pos", "documents", "stock"];
const ONLINE_TIMEOUT_MS = 3_000;

export interface CashCheckout extends CheckoutContext {
  userId: string;
  tenderedCents: number | null;
  /** The last known stock of a product, or null if its stock cannot refuse a sale. */
  getStockLimit: (productId: string) => string | null;
  /** Downloads the stock that `getStockLimit` reads. It does not reject. */
  refreshStock: () => Promise<unknown>;
}

function getQueuedSales(companyId: string): OutboxItem<CashSale>[] {
  return filterOutboxItems(useOutboxStore.getState().items, CASH_SALE_KIND, companyId);
}

/** Uses up the sale's number and empties its basket. It must succeed before the sale leaves the outbox. */
function recordSale(companyId: string, sale: CashSale): Promise<void> {
  const seriesKey = getSeriesKey(sale);
  return updateTill(companyId, ({ nextNumbers, checkoutId }) => ({
    nextNumbers: { ...nextNumbers, [seriesKey]: Math.max(nextNumbers[seriesKey] ?? 1, sale.number + 1) },
    ...(checkoutId === sale.id && { lines: [], checkoutId: null, lastSale: sale }),
  }));
}

/** Finishes a checkout that a restart interrupted after its sale had reached the outbox. */
export async function recoverCashCheckout(companyId: string): Promise<void> {
  await Promise.all([loadTills(), loadOutbox()]);
  const item = getQueuedSales(companyId).find(({ id }) => id === getTill(companyId).checkoutId);
  if (item) await recordSale(companyId, item.payload);
}

function buildSale(checkout: CashCheckout): CashSale {
  const { companyId, profile } = checkout;
  const till = getTill(companyId);
  const request = buildBasketRequest(checkout, till.lines);
  const seriesKey = getSeriesKey(request);
  const nextQueuedNumbers = getQueuedSales(companyId)
    .filter(({ payload }) => getSeriesKey(payload) === seriesKey)
    .map(({ payload }) => payload.number + 1);
  return {
    ...request,
    number: Math.max(
      profile.next_numbers[request.document_type] ?? 1,
      till.nextNumbers[seriesKey] ?? 1,
      ...nextQueuedNumbers,
    ),
    sold_at: new Date(Date.now() + profile.clockOffsetMs).toISOString(),
    tendered_cents: checkout.tenderedCents,
    is_offline: true,
  };
}

/** Returns the refusal for the first product that the last known stock, less the waiting sales, cannot supply. */
function findStockError({ companyId, getStockLimit }: CashCheckout, sale: CashSale): string | null {
  const queuedQuantities = sumQuantitiesByProduct(getQueuedSales(companyId).flatMap(({ payload }) => payload.lines));
  for (const [productId, quantity] of sumQuantitiesByProduct(sale.lines)) {
    const limit = getStockLimit(productId);
    const available = limit === null ? null : subtractQuantities(limit, queuedQuantities.get(productId) ?? "0");
    if (available !== null && compareQuantities(quantity, available) > 0) {
      return t("errors.insufficient_stock", {
        product_name: sale.lines.find((line) => line.product_id === productId)?.description ?? "",
        available_quantity: available.startsWith("-") ? "0" : available,
      });
    }
  }
  return null;
}

/**
 * Stock is checked before the request, also online: a request with no answer may have arrived, so its sale can no longer
 * be refused. Online, a shortage is checked again against fresh stock, because goods may just have come in.
 */
async function checkStock(checkout: CashCheckout, sale: CashSale): Promise<string | null> {
  const stockError = findStockError(checkout, sale);
  if (stockError === null || !onlineManager.isOnline()) return stockError;
  await new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, ONLINE_TIMEOUT_MS);
    void checkout
      .refreshStock()
      .then(resolve)
      .finally(() => clearTimeout(timeoutId));
  });
  return findStockError(checkout, sale);
}

/** Returns the server's refusal, or null if the sale stands: confirmed, or still queued as an offline sale. */
async function sendOnline(companyId: string, sale: CashSale): Promise<string | null> {
  try {
    await api.post("/pos/cash-sales", { body: { ...sale, is_offline: false }, timeout: ONLINE_TIMEOUT_MS });
  } catch (error) {
    if (!isRefusal(error)) return null;
    await removeOutboxItem(sale.id);
    return getErrorMessage(error);
  }
  await recordSale(companyId, { ...sale, is_offline: false });
  await removeOutboxItem(sale.id);
  return null;
}

function warnOfStorageFailure(error: unknown): null {
  console.warn("Storage failed after a sale was queued. The outbox will send it.", error);
  return null;
}

export function checkOutWithCash(checkout: CashCheckout): Promise<CheckoutOutcome> {
  const { saleId, companyId, userId } = checkout;
  return holdOutboxItem(saleId, async () => {
    let sale: CashSale;
    let isOnline: boolean;
    try {
      await loadOutbox();
      sale = buildSale(checkout);
      const stockError = await checkStock(checkout, sale);
      if (stockError !== null) return { status: "refused", message: stockError };

      isOnline = onlineManager.isOnline() && getQueuedSales(companyId).every((item) => item.errorMessage !== null);
      await updateTill(companyId, () => ({ checkoutId: saleId }));
      await addOutboxItem({ id: saleId, kind: CASH_SALE_KIND, companyId, userId, payload: sale });
    } catch {
      return { status: "refused", message: t("pos.payment.storageFailed") };
    }

    const refusal = isOnline ? await sendOnline(companyId, sale).catch(warnOfStorageFailure) : null;
    if (refusal !== null) return { status: "refused", message: refusal };
    await recordSale(companyId, sale).catch(warnOfStorageFailure);
    return { status: "completed" };
  });
}

export const cashSaleHandler: OutboxHandler<CashSale> = {
  kind: CASH_SALE_KIND,
  roles: ["admin", "backoffice", "cashier"],
  invalidates: SALE_RESOURCES,
  async send({ companyId, payload }, { headers }) {
    await api.post("/pos/cash-sales", { body: payload, headers });
    await recordSale(companyId, payload);
  },
};
