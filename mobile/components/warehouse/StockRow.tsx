import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/ui";
import type { Product } from "@/lib/api/products";
import { joinDetails } from "@/lib/format";
import { formatQuantityWithUnit, getStockStatus, isZeroQuantity } from "@/lib/products/product-labels";

interface StockRowProps {
  product: Product;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A warning for a product that is low in stock or out of it. It renders nothing otherwise. */
export function StockStatusBadge({ product }: { product: Product }) {
  const { t } = useTranslation();
  const status = getStockStatus(product);
  if (!product.track_stock || status === "available") return null;
  const label = t(status === "low" ? "products.filters.lowStock" : "products.outOfStock");
  return <Badge icon="alert-circle" tone={status === "low" ? "warning" : "danger"} label={label} />;
}

export function StockRow({ product, isHighlighted, onPress }: StockRowProps) {
  const { t } = useTranslation();
  const transitText =
    !isZeroQuantity(product.transit_quantity) &&
    t("warehouse.inTransit", { quantity: formatQuantityWithUnit(product.transit_quantity, product) });
  return (
    <Row
      title={product.name}
      subtitle={joinDetails(product.code, transitText)}
      value={formatQuantityWithUnit(product.stock_quantity, product)}
      detail={getStockStatus(product) !== "available" && <StockStatusBadge product={product} />}
      isHighlighted={isHighlighted}
      onPress={onPress}
    />
  );
}
