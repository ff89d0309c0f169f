import type { Schemas } from "@/lib/api/types";

import { createEmptyBooks, type Books } from "./books/state";
import { createTrialCompany } from "./sample/company";

export type TrialStockMovement = Pick<
  Schemas["StockMovement"],
  "product_id" | "warehouse_id" | "quantity" | "transit_quantity" | "reason" | "document_id" | "note" | "created_at"
>;

export interface TrialPriceList {
  id: string;
  name: string;
  /** Cents without VAT, by product ID. */
  prices: Record<string, number>;
}

export interface TrialShift extends Pick<
  Schemas["ShiftRow"],
  "id" | "opened_at" | "closed_at" | "opening_float_cents" | "counted_cash_cents"
> {
  cashMovements: Schemas["CashMovement"][];
  /** The shift's receipts and returns, with the change given for each, in cents. */
  changeByReceiptId: Record<string, number>;
}

/** Everything that the trial stores, as JSON. */
export interface TrialState extends Books {
  lastId: number;
  company: Schemas["Company"];
  contacts: Schemas["Contact"][];
  products: Schemas["Product"][];
  priceLists: TrialPriceList[];
  warehouses: Schemas["Warehouse"][];
  /** Oldest first. */
  stockMovements: TrialStockMovement[];
  shifts: TrialShift[];
  /** Absent until the scale settings are saved. */
  priceLabelPrefixes?: number[];
  /** The started deliveries, by note ID. */
  deliveries: Record<string, { startedAt: string; outcome: Schemas["NoteOutcome"] | null }>;
  /** Newest first. */
  assistantMessages: Schemas["AssistantMessage"][];
}

export function createEmptyState(): TrialState {
  const company = createTrialCompany();
  return {
    ...createEmptyBooks(),
    lastId: 0,
    company,
    contacts: [],
    products: [],
    priceLists: [],
    warehouses: [{ id: company.id, name: "Κατάστημα", address: company.address, is_default: true, is_archived: false }],
    stockMovements: [],
    shifts: [],
    deliveries: {},
    assistantMessages: [],
  };
}
