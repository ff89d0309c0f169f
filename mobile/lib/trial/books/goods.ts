/** Goods move once along order, delivery note and invoice, and each unit comes back at most once. */
import { compareQuantities, subtractQuantities } from "@/lib/tax";

import { TrialError } from "../handler";
import type { TrialState } from "../state";
import { completeTransit, negateQuantity, postStock, type StockChange } from "../stock";
import { findGoodsSource, getGoodsDirection, getReturnableQuantity, getReturnedQuantity } from "./links";
import type { TrialDocument, TrialLine } from "./state";

/** The line that `line` follows. A 5.2 names none, so it follows its original's line with the same product. */
function getSourceLineId(state: TrialState, document: TrialDocument, line: TrialLine, index: number): string | null {
  const original = document.sign < 0 && state.documents.find(({ id }) => id === document.related_document_id);
  if (line.source_line_id || !original) return line.source_line_id;
  const source = original.lines.find(({ product_id }) => product_id === line.product_id);
  if (!source) throw new TrialError("line_not_on_original", { field: `lines.${index}.description` });
  return source.id;
}

/** Returns the unsigned quantity that `line` moves, and records a return in `document.returns`. */
function takeLineGoods(state: TrialState, document: TrialDocument, line: TrialLine, index: number): string {
  const sourceLineId = getSourceLineId(state, document, line, index);
  const source = findGoodsSource(state, sourceLineId);
  if (!source) return document.sign < 0 && sourceLineId ? "0" : line.quantity;
  if (getGoodsDirection(source.document) === getGoodsDirection(document)) return "0";
  // Cancelling undoes only what the original itself moved and has not taken back.
  if (document.cancels_original && source.document.id !== document.related_document_id) return "0";

  const returnableQuantity = getReturnableQuantity(state, source);
  const isExcess = compareQuantities(line.quantity, returnableQuantity) > 0;
  if (isExcess && !document.cancels_original) {
    const params = { remaining_quantity: returnableQuantity };
    throw new TrialError("goods_already_returned", { field: `lines.${index}.quantity`, params });
  }
  const quantity = isExcess ? returnableQuantity : line.quantity;
  (document.returns ??= []).push({ goodsLineId: source.line.id, quantity });
  if (line.link === "conversion") line.link = "return";
  return quantity;
}

/** Returns the stock changes of a document that has just been numbered. */
export function takeGoods(state: TrialState, document: TrialDocument): StockChange[] {
  const direction = getGoodsDirection(document);
  return document.lines.flatMap((line, index) => {
    if (!line.product_id || !direction || line.link === "rebate") return [];
    const quantity = takeLineGoods(state, document, line, index);
    return {
      productId: line.product_id,
      quantity: direction > 0 ? quantity : negateQuantity(quantity),
      warehouseId: document.warehouse_id,
      field: `lines.${index}.quantity`,
    };
  });
}

export function postGoods(state: TrialState, document: TrialDocument, changes: StockChange[]): void {
  const isOutbound = getGoodsDirection(document) < 0;
  const tradeReason = isOutbound ? "sale" : "purchase";
  const settledReason = document.sign < 0 || document.returns ? "return" : tradeReason;
  const reason = isOutbound && document.shipment ? "transit" : settledReason;
  postStock(state, changes, { reason, documentId: document.id, createdAt: document.listed_at });
}

/** Ends the transit of a refused or cancelled shipment. Goods that a later document took back do not return again. */
export function returnShipment(state: TrialState, document: TrialDocument): void {
  if (document.shipment?.transit_state !== "in_transit") return;
  const changes = state.stockMovements
    .filter(({ document_id, reason }) => document_id === document.id && reason === "transit")
    .map((dispatch) => ({
      productId: dispatch.product_id,
      warehouseId: dispatch.warehouse_id,
      quantity: dispatch.transit_quantity,
    }));
  for (const line of document.lines) {
    const change = changes.find(({ productId }) => productId === line.product_id);
    if (change) change.quantity = subtractQuantities(change.quantity, getReturnedQuantity(state, line.id));
  }
  completeTransit(state, document.id);
  postStock(state, changes, { reason: "return", documentId: document.id, allowsNegative: true });
  document.shipment.transit_state = "returned";
}
