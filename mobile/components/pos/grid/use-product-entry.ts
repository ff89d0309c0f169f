import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { useDevices } from "@/lib/devices";
import type { RegisterProfile } from "@/lib/offline/register-snapshot";
import { type LabelValues, matchBarcode } from "@/lib/pos/barcode";
import { type BasketLine, createLine, isMeasuredUnit, MAX_BASKET_LINES } from "@/lib/pos/basket";
import { type Catalog, type CatalogProduct, searchProducts } from "@/lib/pos/catalog";
import { useTillActions } from "@/lib/pos/use-basket";
import { useTill } from "@/lib/store/till";

/** Adds products to the basket. One that lacks a price or a weight becomes `draftLine`, for the cashier to complete. */
export function useProductEntry(catalog: Catalog, profile: RegisterProfile) {
  const { t } = useTranslation();
  const { createUuid, haptics } = useDevices();
  const { putLine } = useTillActions();
  const isBasketFull = useTill((till) => till.lines.length >= MAX_BASKET_LINES);
  const [draftLine, setDraftLine] = useState<BasketLine | null>(null);
  const isCompanyExempt = profile.vat_regime === "exempt";
  const priceLabelPrefixes = profile.price_label_prefixes ?? [];

  const addProduct = useCallback(
    (product: CatalogProduct | null, labelValues?: LabelValues) => {
      if (isBasketFull) return showToast(t("pos.grid.basketFull", { limit: MAX_BASKET_LINES }), "danger");
      const defaultLine = createLine(createUuid(), product, isCompanyExempt);
      const line = { ...defaultLine, quantity: isMeasuredUnit(defaultLine.unit) ? "" : "1", ...labelValues };
      if (line.unitPriceCents === 0 || line.quantity === "") return setDraftLine(line);
      putLine(line);
      haptics.notifySelection();
    },
    [isBasketFull, isCompanyExempt, createUuid, haptics, putLine, t],
  );

  function addBarcode(barcode: string): void {
    const match = matchBarcode(catalog, barcode, priceLabelPrefixes);
    if (match) addProduct(match.product, match.labelValues);
    else showToast(t("pos.grid.unknownBarcode", { barcode }), "danger");
  }

  /** Returns false when `text` is a search with several results, which stay on screen. */
  function addTypedText(text: string): boolean {
    const results = matchBarcode(catalog, text, priceLabelPrefixes) ? [] : searchProducts(catalog, text);
    if (text.trim() === "" || results.length > 1) return false;
    // Part of another product's barcode must not count as a scan.
    if (results[0] && !/^\d+$/.test(text.trim())) addProduct(results[0]);
    else addBarcode(text);
    return true;
  }

  return { addProduct, addBarcode, addTypedText, draftLine, closeDraftLine: () => setDraftLine(null) };
}
