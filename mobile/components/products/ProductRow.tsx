import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/ui";
import type { Product } from "@/lib/api/products";
import { formatMoney, joinDetails } from "@/lib/format";
import { formatQuantityWithUnit, getStockStatus, isZeroQuantity } from "@/lib/products/product-labels";
import { addVat } from "@/lib/tax";

interface ProductRowProps {
  product: Product;
  onPress: () => void;
  /** True by default. */
  isVatIncluded?: boolean;
  /** Shows the cost, if the product has one, in place of the selling price. */
  showsCost?: boolean;
  isHighlighted?: boolean;
}

function getPriceCents(product: Product, isVatIncluded: boolean): number {
  const listPriceCents = product.list_price_cents;
  if (listPriceCents === null) return isVatIncluded ? product.retail_price_cents : product.wholesale_price_cents;
  return isVatIncluded ? addVat(listPriceCents, product.vat_category) : listPriceCents;
}

export function ProductRow({ product, onPress, isVatIncluded = true, showsCost, isHighlighted }: ProductRowProps) {
  const { t } = useTranslation();
  const priceCents = showsCost ? product.cost_cents : getPriceCents(product, isVatIncluded);

  function renderStock() {
    if (!product.track_stock) return undefined;
    const quantityText = formatQuantityWithUnit(product.stock_quantity, product);
    const status = getStockStatus(product);
    if (status === "available") return quantityText;
    const label = isZeroQuantity(product.stock_quantity) ? t("products.outOfStock") : quantityText;
    return <Badge tone={status === "low" ? "warning" : "danger"} icon="alert-circle" label={label} />;
  }

  return (
    <Row
      title={product.name}
      subtitle={joinDetails(
        product.code,
        product.list_price_cents === null ? product.category : t("products.listPrice"),
      )}
      value={priceCents === null ? undefined : formatMoney(priceCents)}
      detail={renderStock()}
      isHighlighted={isHighlighted}
      onPress={onPress}
    />
  );
}
