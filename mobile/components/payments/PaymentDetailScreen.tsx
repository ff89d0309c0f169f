import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  confirmAction,
  HeroFigure,
  KeyValueRow,
  Notice,
  Row,
  RowGroup,
  Screen,
  showToast,
} from "@/components/ui";
import { type PaymentDetail, useReversePayment } from "@/lib/api/payments";
import { formatDate, formatDateTime, formatMoney } from "@/lib/format";
import { useCanWrite } from "@/lib/navigation/access";
import { getContactName } from "@/lib/payments/labels";

import { AllocationSection } from "./AllocationSection";
import { PaymentBadge } from "./PaymentRow";

interface PaymentDetailScreenProps {
  payment: PaymentDetail;
  onRefresh: () => Promise<unknown>;
}

export function PaymentDetailScreen({ payment, onRefresh }: PaymentDetailScreenProps) {
  const { t } = useTranslation();
  const canReverse = useCanWrite() && !payment.reversed_at && payment.contact_id !== null;
  const reversePayment = useReversePayment(payment.id);

  async function confirmReversal() {
    const isConfirmed = await confirmAction({
      title: t("payments.detail.reverseTitle"),
      message: t("payments.detail.reverseMessage"),
      confirmLabel: t("payments.detail.reverse"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reversePayment.mutateAsync();
    showToast(t("payments.detail.reverseDone"));
  }

  return (
    <Screen
      title={t(`payments.kinds.${payment.kind}`)}
      header={
        <HeroFigure
          label={getContactName(payment)}
          value={formatMoney(payment.amount_cents)}
          accessory={<PaymentBadge payment={payment} unallocatedCents={payment.entry.open_cents} />}
        />
      }
      onRefresh={onRefresh}
    >
      {payment.reversed_at && (
        <Notice
          tone="warning"
          message={t("payments.detail.reversedNotice", { time: formatDateTime(payment.reversed_at) })}
        />
      )}
      <Card>
        <KeyValueRow label={t("payments.form.date")} value={formatDate(payment.date)} />
        <KeyValueRow label={t("payments.form.method")} value={t(`common.paymentMethods.${payment.method}`)} />
        <KeyValueRow label={t("payments.form.reference")} value={payment.reference} />
      </Card>
      {!payment.reversed_at && <AllocationSection entry={payment.entry} />}
      {payment.contact_id && (
        <RowGroup>
          <Row
            icon="reader-outline"
            title={t("payments.detail.statement")}
            onPress={() => router.push(`/contacts/${payment.contact_id}/statement`)}
          />
          {payment.bank_movement_id && (
            <Row
              icon="business-outline"
              title={t("payments.detail.bankMovement")}
              onPress={() => router.push(`/banks/movements/${payment.bank_movement_id}`)}
            />
          )}
        </RowGroup>
      )}
      {canReverse && (
        <Button
          label={t("payments.detail.reverse")}
          variant="dangerOutline"
          icon="arrow-undo"
          onPress={confirmReversal}
        />
      )}
    </Screen>
  );
}
