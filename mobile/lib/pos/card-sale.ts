/** A card or IRIS sale is one server operation. Its basket is frozen on disk from the request to the outcome. */
import { onlineManager } from "@tanstack/react-query";

import { COMPANY_HEADER } from "@/lib/api/client";
import { getErrorMessage, isRefusal } from "@/lib/api/errors";
import { api } from "@/lib/api/request";
import type { Schemas } from "@/lib/api/types";
import { t } from "@/lib/i18n";
import { type FrozenSale, getTill, type Till, updateTill } from "@/lib/store/till";

import { buildBasketRequest, type CheckoutContext, type CheckoutOutcome } from "./checkout";

/** Longer than the server waits for the gateway. */
export const OPERATION_TIMEOUT_MS = 40_000;

export type CardPayment = Pick<FrozenSale["request"], "method" | "amount_cents" | "tendered_cents" | "approval_code">;

/** Sales whose first request is still open. Resolving one of them could void it. */
const requestingSaleIds = new Set<string>();

export function removeFrozenSale({ frozenSales }: Till, saleId: string): Partial<Till> {
  return { frozenSales: frozenSales.filter(({ request }) => request.id !== saleId) };
}

export function restoreFrozenSale(till: Till, saleId: string): Partial<Till> {
  const frozenLines = till.frozenSales.find(({ request }) => request.id === saleId)?.lines ?? [];
  return { ...removeFrozenSale(till, saleId), lines: [...frozenLines, ...till.lines] };
}

function getOperationOutcome({ status }: Schemas["PaymentOperation"]): CheckoutOutcome {
  if (status === "succeeded") return { status: "completed" };
  if (status === "pending") return { status: "unknown" };
  return { status: "refused", message: t(status === "declined" ? "pos.payment.declined" : "pos.payment.notProcessed") };
}

function getErrorOutcome(error: unknown): CheckoutOutcome {
  return isRefusal(error) ? { status: "refused", message: getErrorMessage(error) } : { status: "unknown" };
}

function sendSale(companyId: string, body: FrozenSale["request"]): Promise<Schemas["PaymentOperation"]> {
  return api.post("/pos/card-sales", { body, timeout: OPERATION_TIMEOUT_MS, headers: { [COMPANY_HEADER]: companyId } });
}

function warnOfStorageFailure(error: unknown): void {
  console.warn("Could not store a card sale's outcome. It is resolved again after a restart.", error);
}

export async function checkOutWithCard(context: CheckoutContext, payment: CardPayment): Promise<CheckoutOutcome> {
  const { saleId, companyId } = context;
  if (!onlineManager.isOnline()) return { status: "refused", message: t("pos.payment.needsConnection") };

  const { lines } = getTill(companyId);
  const sale: FrozenSale = {
    request: { ...buildBasketRequest(context, lines), ...payment },
    lines,
    outcome: "unknown",
  };
  requestingSaleIds.add(saleId);
  const outcome = await updateTill(companyId, ({ frozenSales }) => ({
    lines: [],
    frozenSales: [...frozenSales, sale],
  })).then(
    () => sendSale(companyId, sale.request).then(getOperationOutcome, getErrorOutcome),
    (): CheckoutOutcome => ({ status: "refused", message: t("pos.payment.storageFailed") }),
  );

  if (outcome.status !== "unknown") {
    const settleSale = outcome.status === "completed" ? removeFrozenSale : restoreFrozenSale;
    await updateTill(companyId, (till) => settleSale(till, saleId)).catch(warnOfStorageFailure);
  }
  requestingSaleIds.delete(saleId);
  return outcome;
}

/** A payment that was taken outside the gateway is sent again. A charge is only ever asked about. */
async function fetchOutcome(companyId: string, { request }: FrozenSale): Promise<CheckoutOutcome> {
  if (request.approval_code) return sendSale(companyId, request).then(getOperationOutcome, getErrorOutcome);
  return api
    .post("/pos/operations/{id}/resolve", { path: { id: request.id }, headers: { [COMPANY_HEADER]: companyId } })
    .then(getOperationOutcome, () => ({ status: "unknown" }));
}

export async function resolveFrozenSales(companyId: string): Promise<void> {
  for (const sale of getTill(companyId).frozenSales) {
    if (sale.outcome !== "unknown" || requestingSaleIds.has(sale.request.id)) continue;
    const { status } = await fetchOutcome(companyId, sale);
    if (status === "unknown") continue;
    const settledSale: FrozenSale = { ...sale, outcome: status === "completed" ? "paid" : "unpaid" };
    await updateTill(companyId, ({ frozenSales }) => ({
      frozenSales: frozenSales.map((frozenSale) => (frozenSale === sale ? settledSale : frozenSale)),
    })).catch(warnOfStorageFailure);
  }
}
