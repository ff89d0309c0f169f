import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  EmptyState,
  HeroFigure,
  Input,
  Notice,
  RowGroup,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
} from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { formatMoney } from "@/lib/format";
import { getReceiptLabel, type Receipt } from "@/lib/pos/receipt";
import {
  getFullReturnQuantity,
  getReturnedLines,
  isReturnQuantityValid,
  type ReturnQuantities,
} from "@/lib/pos/return";

import { useApprovalCode } from "../use-approval-code";
import { ReturnLineRow } from "./ReturnLineRow";
import { useReturnSubmission } from "./use-return-submission";

export function ReturnScreen({ receipt, registerId }: { receipt: Receipt; registerId: string }) {
  const { t } = useTranslation();
  const { submitReturn, checkOutcome, isOutcomeUnknown } = useReturnSubmission(receipt.document.id);
  const cardLimitCents = receipt.card_refundable_cents;
  const [quantities, setQuantities] = useState<ReturnQuantities>({});
  const [areGoodsReturned, setAreGoodsReturned] = useState(true);
  const [refundMethod, setRefundMethod] = useState<Schemas["RefundMethod"]>(cardLimitCents > 0 ? "card" : "cash");
  const approvalCode = useApprovalCode();

  const lines = receipt.lines.filter((line) => Number(line.returnable_quantity) > 0);
  const returnedLines = getReturnedLines(lines, quantities);
  const totalCents = returnedLines.reduce((sum, { cents }) => sum + cents, 0);
  const needsApprovalCode = refundMethod === "card" && receipt.refund_needs_approval_code;
  const isValid = totalCents > 0 && lines.every((line) => isReturnQuantityValid(line, quantities[line.id]));

  async function submitForm(): Promise<void> {
    if (needsApprovalCode && !approvalCode.validateCode()) return;
    await submitReturn({
      register_id: registerId,
      lines: returnedLines.map(({ lineId, quantity }) => ({ line_id: lineId, quantity })),
      goods_returned: areGoodsReturned,
      refund_method: refundMethod,
      approval_code: needsApprovalCode ? approvalCode.code : "",
    });
  }

  if (isOutcomeUnknown) {
    return (
      <Screen
        title={t("pos.return.title")}
        footer={<Button label={t("pos.return.checkAgain")} onPress={checkOutcome} />}
      >
        <Notice tone="warning" title={t("pos.return.unknownTitle")} message={t("pos.return.unknownMessage")} />
      </Screen>
    );
  }
  if (!receipt.is_returnable) {
    return (
      <Screen title={t("pos.return.title")}>
        <EmptyState
          icon="arrow-undo-outline"
          title={t("pos.return.unavailableTitle")}
          message={t("pos.return.unavailableMessage")}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("pos.return.title")}
      header={
        <HeroFigure
          isCentered
          label={t("pos.return.total", { label: getReceiptLabel(receipt.document) })}
          value={formatMoney(totalCents)}
        />
      }
      footer={
        <Button
          label={totalCents > 0 ? t("pos.return.submit", { cents: totalCents }) : t("pos.return.submitEmpty")}
          disabled={!isValid}
          onPress={submitForm}
        />
      }
    >
      <Section
        title={t("pos.return.items")}
        action={{
          label: t("pos.return.selectAll"),
          onPress: () => setQuantities(Object.fromEntries(lines.map((line) => [line.id, getFullReturnQuantity(line)]))),
        }}
      >
        <RowGroup>
          {lines.map((line) => (
            <ReturnLineRow
              key={line.id}
              line={line}
              quantity={quantities[line.id]}
              onChange={(quantity) => setQuantities({ ...quantities, [line.id]: quantity })}
            />
          ))}
          <SwitchRow
            label={t("pos.return.goodsReturned")}
            hint={t("pos.return.goodsReturnedHint")}
            value={areGoodsReturned}
            onChange={setAreGoodsReturned}
          />
        </RowGroup>
      </Section>
      {cardLimitCents > 0 && (
        <Section title={t("pos.return.method")}>
          <SegmentedControl<Schemas["RefundMethod"]>
            label={t("pos.return.method")}
            value={refundMethod}
            onChange={setRefundMethod}
            options={[
              { value: "card", icon: "card-outline", label: t("common.paymentMethods.card") },
              { value: "cash", icon: "cash-outline", label: t("common.paymentMethods.cash") },
            ]}
          />
        </Section>
      )}
      {refundMethod === "card" && totalCents > cardLimitCents && (
        <Notice
          message={t("pos.return.splitRefund", { cardCents: cardLimitCents, cashCents: totalCents - cardLimitCents })}
        />
      )}
      {needsApprovalCode && <Input {...approvalCode.inputProps} hint={t("pos.return.approvalCodeHint")} />}
    </Screen>
  );
}
