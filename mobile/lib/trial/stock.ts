import { addQuantities, compareQuantities, subtractQuantities } from "@/lib/tax";

import { TrialError } from "./handler";
import { getRecord } from "./records";
import type { TrialState, TrialStockMovement } from "./state";

export interface StockChange {
  productId: string;
  /** Negative when goods leave. */
  quantity: string;
  /** The default warehouse when absent. */
  warehouseId?: string | null;
  /** The request field that an `insufficient_stock` error points to. */
  field?: string;
}

interface PostingOptions {
  reason: TrialStockMovement["reason"];
  documentId?: string;
  note?: string;
  createdAt?: string;
  /** Posts without checking the available quantity. */
  allowsNegative?: boolean;
}

export function negateQuantity(quantity: string): string {
  return subtractQuantities("0", quantity);
}

export function getDefaultWarehouseId(state: TrialState): string {
  return getRecord(state.warehouses, state.warehouses.find((warehouse) => warehouse.is_default)?.id).id;
}

/** Returns the product's stock in one warehouse, or in all. */
export function getStock(state: TrialState, productId: string, warehouseId?: string | null) {
  const movements = state.stockMovements.filter(
    (movement) => movement.product_id === productId && (!warehouseId || movement.warehouse_id === warehouseId),
  );
  return {
    quantity: movements.map((movement) => movement.quantity).reduce(addQuantities, "0"),
    transit_quantity: movements.map((movement) => movement.transit_quantity).reduce(addQuantities, "0"),
  };
}

function addMovement(state: TrialState, movement: TrialStockMovement): void {
  const product = getRecord(state.products, movement.product_id);
  product.stock_quantity = addQuantities(product.stock_quantity, movement.quantity);
  product.transit_quantity = addQuantities(product.transit_quantity, movement.transit_quantity);
  state.stockMovements.push(movement);
}

/** Skips untracked products. With reason `transit`, what leaves the warehouse enters its transit quantity. */
export function postStock(state: TrialState, changes: StockChange[], options: PostingOptions): void {
  const { reason, documentId = null, note = "", createdAt = new Date().toISOString() } = options;
  const checksStock = !options.allowsNegative && !state.company.allow_negative_stock;
  for (const { productId, quantity, field, ...change } of changes) {
    const product = getRecord(state.products, productId);
    if (!product.track_stock || compareQuantities(quantity, "0") === 0) continue;
    const warehouseId = change.warehouseId ?? getDefaultWarehouseId(state);
    if (checksStock && quantity.startsWith("-")) {
      const available = getStock(state, productId, warehouseId).quantity;
      if (addQuantities(available, quantity).startsWith("-")) {
        const params = { product_id: productId, product_name: product.name, available_quantity: available };
        throw new TrialError("insufficient_stock", { field, params });
      }
    }
    addMovement(state, {
      product_id: productId,
      warehouse_id: warehouseId,
      quantity,
      transit_quantity: reason === "transit" ? negateQuantity(quantity) : "0",
      reason,
      document_id: documentId,
      note,
      created_at: createdAt,
    });
  }
}

/** Undoes each of the document's movements. */
export function reverseStock(state: TrialState, documentId: string): void {
  for (const movement of state.stockMovements.filter(({ document_id }) => document_id === documentId)) {
    addMovement(state, {
      ...movement,
      quantity: negateQuantity(movement.quantity),
      transit_quantity: negateQuantity(movement.transit_quantity),
      reason: "reversal",
      created_at: new Date().toISOString(),
    });
  }
}

/** Ends the document's transit: the goods leave the company, or enter `destinationId`. */
export function completeTransit(state: TrialState, documentId: string, destinationId?: string | null): void {
  const dispatches = state.stockMovements.filter(
    ({ document_id, reason }) => document_id === documentId && reason === "transit",
  );
  for (const dispatch of dispatches) {
    const movement = {
      ...dispatch,
      reason: destinationId ? "transfer" : "sale",
      created_at: new Date().toISOString(),
    } as const;
    addMovement(state, { ...movement, quantity: "0", transit_quantity: dispatch.quantity });
    if (destinationId) {
      const arrival = { warehouse_id: destinationId, quantity: dispatch.transit_quantity, transit_quantity: "0" };
      addMovement(state, { ...movement, ...arrival });
    }
  }
}

/** Returns the product's price without VAT in the price list, or null if it has none there. */
export function getListPrice(state: TrialState, priceListId: string | null | undefined, productId: string) {
  return state.priceLists.find(({ id }) => id === priceListId)?.prices[productId] ?? null;
}
