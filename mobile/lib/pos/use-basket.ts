import { useMemo } from "react";

import { useCompanyId } from "@/lib/store/session";
import { type Till, updateTill, useTill } from "@/lib/store/till";
import { addQuantities } from "@/lib/tax";

import { type BasketLine, type Discount, putLine } from "./basket";
import { removeFrozenSale, restoreFrozenSale } from "./card-sale";

export function useBasketLines(): BasketLine[] {
  return useTill((till) => till.lines);
}

/** The product's total quantity, or undefined if it is not in the basket. */
export function useBasketQuantity(productId: string): string | undefined {
  return useTill(({ lines }) => {
    const quantities = lines.filter((line) => line.productId === productId).map((line) => line.quantity);
    return quantities.length > 0 ? quantities.reduce(addQuantities) : undefined;
  });
}

export function useTillActions() {
  const companyId = useCompanyId() ?? "";
  return useMemo(() => {
    function update(getChanges: (till: Till) => Partial<Till>): void {
      // Selling continues from memory. Checkout writes again, and stops if storage still fails.
      updateTill(companyId, getChanges).catch((error: unknown) => console.warn("Could not store the till.", error));
    }
    return {
      putLine: (line: BasketLine) => update(({ lines }) => ({ lines: putLine(lines, line) })),
      removeLine: (key: string) => update(({ lines }) => ({ lines: lines.filter((line) => line.key !== key) })),
      clearBasket: () => update(() => ({ lines: [] })),
      discountAllLines: (discount: Discount | null) =>
        update(({ lines }) => ({ lines: lines.map((line) => ({ ...line, discount })) })),
      toggleKeyboardScanner: () => update((till) => ({ hasKeyboardScanner: !till.hasKeyboardScanner })),
      dismissFrozenSale: (saleId: string) => update((till) => removeFrozenSale(till, saleId)),
      restoreFrozenSale: (saleId: string) => update((till) => restoreFrozenSale(till, saleId)),
    };
  }, [companyId]);
}
