import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney, formatTime, joinDetails } from "@/lib/format";
import { getReceiptLabel } from "@/lib/pos/receipt";

import { ReceiptStatusBadge } from "./ReceiptStatusBadge";

export function ReceiptRow({ receipt, error }: { receipt: Schemas["ReceiptRow"]; error?: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isReturn = receipt.sign < 0;
  const paymentIcon = receipt.payment_method === "cash" ? "cash-outline" : "card-outline";

  return (
    <Row
      tile={isReturn ? { icon: "arrow-undo-outline", tone: "danger" } : { icon: paymentIcon, tone: "neutral" }}
      isTileOptional
      title={joinDetails(isReturn && t("pos.receipt.returnTitle"), getReceiptLabel(receipt))}
      subtitle={joinDetails(formatTime(receipt.sold_at), t(`common.paymentMethods.${receipt.payment_method}`))}
      value={formatMoney(receipt.sign * receipt.gross_cents)}
      detail={<ReceiptStatusBadge status={receipt.status} />}
      error={error}
      onPress={() => router.push(`/pos/receipts/${receipt.id}`)}
    />
  );
}
