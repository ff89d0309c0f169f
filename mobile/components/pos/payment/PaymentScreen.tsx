import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Columns, HeroFigure, Input, Screen, SegmentedControl, Text } from "@/components/ui";
import { useIsOnline } from "@/lib/api/online";
import { formatMoney, joinDetails, parseMoney } from "@/lib/format";
import type { RegisterProfile } from "@/lib/offline/register-snapshot";
import { type BasketLine, countItems, getBasketTotals } from "@/lib/pos/basket";
import { applyKeypadKey } from "@/lib/pos/cash";
import { useBasketLines } from "@/lib/pos/use-basket";
import { useActiveSaleId, useCheckout } from "@/lib/pos/use-checkout";

import { PosBanner } from "../PosBanner";
import { useApprovalCode } from "../use-approval-code";
import { AmountBox } from "./AmountBox";
import { CashPanel, EXACT_CASH, getTenderedCents } from "./CashPanel";
import { ElectronicPanel, usesGateway } from "./ElectronicPanel";
import { Keypad } from "./Keypad";

export type PaymentMode = "cash" | "card" | "iris" | "split";

/** Returns the basket, or its last lines once paying has emptied it, which happens before the screen closes. */
function usePayableLines(): BasketLine[] {
  const basketLines = useBasketLines();
  const [lines, setLines] = useState(basketLines);
  if (basketLines.length > 0 && basketLines !== lines) setLines(basketLines);
  return lines;
}

export function PaymentScreen({ profile, initialMode }: { profile: RegisterProfile; initialMode: PaymentMode }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPaying = useActiveSaleId() !== null;
  const { payWithCash, payWithCard } = useCheckout(profile);
  const lines = usePayableLines();
  const [mode, setMode] = useState(initialMode);
  const [cashEntry, setCashEntry] = useState(EXACT_CASH);
  const [splitCashText, setSplitCashText] = useState("");
  const approvalCode = useApprovalCode();

  const totalCents = getBasketTotals(lines).grossCents;
  const tenderedCents = getTenderedCents(cashEntry);
  const splitCashCents = mode === "split" ? (parseMoney(splitCashText) ?? 0) : 0;
  const electronicCents = Math.max(totalCents - splitCashCents, 0);
  const method = mode === "iris" ? "iris" : "card";
  const isCharged = mode !== "cash" && usesGateway(profile, method);
  const isAmountValid = mode === "cash" ? (tenderedCents ?? totalCents) >= totalCents : electronicCents > 0;

  async function submitPayment(): Promise<void> {
    if (mode === "cash") return payWithCash(tenderedCents);
    if (isOnline && !isCharged && !approvalCode.validateCode()) return;
    return payWithCard({ method, amount_cents: electronicCents, approval_code: isCharged ? "" : approvalCode.code });
  }

  if (totalCents === 0) return <Redirect href="/pos" />;
  return (
    <Screen
      title={t("pos.payment.title")}
      banner={<PosBanner />}
      header={
        <HeroFigure
          isCentered
          label={joinDetails(t("common.total"), t("pos.itemCount", { count: countItems(lines) }))}
          value={formatMoney(totalCents)}
        />
      }
      footer={
        <Button
          label={isCharged ? t("pos.payment.charge", { cents: electronicCents }) : t("pos.payment.issue")}
          disabled={!isAmountValid}
          isLoading={isPaying}
          onPress={submitPayment}
        />
      }
    >
      <SegmentedControl<PaymentMode>
        label={t("pos.payment.method")}
        value={mode}
        onChange={(newMode) => !isPaying && setMode(newMode)}
        options={[
          { value: "cash", label: t("common.paymentMethods.cash") },
          { value: "card", label: t("common.paymentMethods.card") },
          { value: "iris", label: t("common.paymentMethods.iris") },
          { value: "split", label: t("pos.payment.split") },
        ]}
      />
      {mode === "cash" && <CashPanel totalCents={totalCents} entry={cashEntry} onChange={setCashEntry} />}
      {mode === "split" && (
        <>
          <Text variant="caption" color="textSecondary">
            {t("pos.payment.splitHint")}
          </Text>
          <Columns>
            <AmountBox label={t("common.paymentMethods.cash")} cents={splitCashCents} />
            <AmountBox
              label={t("common.paymentMethods.card")}
              cents={electronicCents}
              tone={isAmountValid ? "info" : "danger"}
            />
          </Columns>
          {!isPaying && <Keypad onPressKey={(key) => setSplitCashText(applyKeypadKey(splitCashText, key))} />}
        </>
      )}
      {mode !== "cash" && (
        <ElectronicPanel
          profile={profile}
          method={method}
          amountCents={electronicCents}
          isPaying={isPaying}
          approvalCodeInput={<Input {...approvalCode.inputProps} />}
        />
      )}
    </Screen>
  );
}
