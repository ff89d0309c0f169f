import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui";
import type { StockMovement } from "@/lib/api/stock";
import { formatDate, formatTime, joinDetails, toAthensDate } from "@/lib/format";
import { canOpenRoute } from "@/lib/navigation/access";
import { formatQuantityWithUnit, isZeroQuantity } from "@/lib/products/product-labels";
import { useRole } from "@/lib/store/session";
import { compareQuantities } from "@/lib/tax";

interface StockMovementRowProps {
  movement: StockMovement;
  /** Shows the date instead of the time, for a list without day headings. */
  showsDate?: boolean;
}

/** In one product's history the row has a running total and omits the product's name. */
export function StockMovementRow({ movement, showsDate }: StockMovementRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const role = useRole();
  const { quantity, running_total: runningTotal, document_id: documentId, created_at: createdAt } = movement;
  const canOpenDocument = documentId !== null && role !== null && canOpenRoute(role, "documents");
  const isIncoming = compareQuantities(quantity, "0") > 0;
  // A delivery changes only the quantity in transit: the goods left the warehouse when they were dispatched.
  const isDelivery = isZeroQuantity(quantity);
  const description = joinDetails(
    t(isDelivery ? "warehouse.delivered" : `warehouse.reasons.${movement.reason}`, {
      quantity: formatQuantityWithUnit(movement.transit_quantity.replace("-", ""), movement),
    }),
    movement.document_label,
  );
  const time = showsDate ? formatDate(toAthensDate(createdAt)) : formatTime(createdAt);

  return (
    <Row
      title={runningTotal === null ? movement.product_name : description}
      subtitle={joinDetails(runningTotal === null ? description : time, movement.warehouse_name, movement.note)}
      value={isDelivery ? undefined : `${isIncoming ? "+" : ""}${formatQuantityWithUnit(quantity, movement)}`}
      valueColor={isIncoming ? "success" : undefined}
      detail={runningTotal === null ? time : t("warehouse.runningTotal", { quantity: runningTotal })}
      onPress={canOpenDocument ? () => router.push(`/documents/${documentId}`) : undefined}
    />
  );
}
