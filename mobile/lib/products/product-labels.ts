import type { Product } from "@/lib/api/products";
import { formatQuantity } from "@/lib/format";
import { compareQuantities, MEASUREMENT_UNITS } from "@/lib/tax";

export type UnitFields = Pick<Product, "unit" | "unit_name">;

export function getUnitSymbol({ unit, unit_name }: UnitFields): string {
  return unit_name || (MEASUREMENT_UNITS[unit]?.symbol ?? "");
}

/** "12,5 kg" */
export function formatQuantityWithUnit(quantity: string, unitFields: UnitFields): string {
  return `${formatQuantity(quantity)}\u00a0${getUnitSymbol(unitFields)}`;
}

export function isZeroQuantity(quantity: string): boolean {
  return compareQuantities(quantity, "0") === 0;
}

export function getStockStatus({ stock_quantity, low_stock_level }: Product): "out" | "low" | "available" {
  if (compareQuantities(stock_quantity, "0") <= 0) return "out";
  return low_stock_level !== null && compareQuantities(stock_quantity, low_stock_level) <= 0 ? "low" : "available";
}
