import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Badge, Row } from "@/components/ui";
import type { Payment } from "@/lib/api/payments";
import { formatSignedMoney, joinDetails } from "@/lib/format";
import { getContactName, isIncomingPayment } from "@/lib/payments/labels";

interface PaymentStateProps {
  payment: Payment;
  unallocatedCents?: number;
}

export function PaymentBadge({ payment, unallocatedCents }: PaymentStateProps) {
  const { t } = useTranslation();
  if (payment.reversed_at) return <Badge label={t("payments.reversed")} icon="arrow-undo" />;
  return unallocatedCents ? <Badge label={t("payments.unallocated")} tone="info" icon="wallet" /> : null;
}

export function PaymentRow({ payment, unallocatedCents }: PaymentStateProps) {
  const { t } = useTranslation();
  const isIncoming = isIncomingPayment(payment);
  const activeColor = isIncoming ? "success" : "text";
  return (
    <Row
      title={getContactName(payment)}
      subtitle={joinDetails(t(`payments.kinds.${payment.kind}`), t(`common.paymentMethods.${payment.method}`))}
      value={formatSignedMoney(isIncoming ? payment.amount_cents : -payment.amount_cents)}
      valueColor={payment.reversed_at ? "textSecondary" : activeColor}
      detail={<PaymentBadge payment={payment} unallocatedCents={unallocatedCents} />}
      onPress={() => router.push(`/payments/${payment.id}`)}
    />
  );
}
