import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { useAddCashMovement, useCloseShift, useOpenShift } from "@/lib/api/pos";
import { useDevices } from "@/lib/devices";

import { CashFormSheet } from "./CashFormSheet";

interface ShiftSheetProps {
  shiftId: string;
  onClose: () => void;
}

export function OpeningFloatSheet({
  registerId,
  ...props
}: {
  registerId: string;
  initialCents?: number;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const openShift = useOpenShift();

  async function saveFloat({ amount_cents }: { amount_cents: number }) {
    await openShift.mutateAsync({ register_id: registerId, opening_float_cents: amount_cents });
    showToast(t("pos.shift.opened"));
  }

  return (
    <CashFormSheet
      {...props}
      title={t("pos.shift.openingFloat")}
      amountLabel={t("pos.shift.amount")}
      onSubmit={saveFloat}
    />
  );
}

export function CashMovementSheet({
  shiftId,
  direction,
  expectedCashCents,
  onClose,
}: ShiftSheetProps & { direction: "cashIn" | "cashOut"; expectedCashCents: number }) {
  const { t } = useTranslation();
  const addCashMovement = useAddCashMovement(shiftId);
  // One ID for every attempt, so a retry after a lost reply is not counted twice.
  const [id] = useState(useDevices().createUuid);

  async function saveMovement({ amount_cents, note }: { amount_cents: number; note: string }) {
    await addCashMovement.mutateAsync({
      id,
      note,
      amount_cents: direction === "cashIn" ? amount_cents : -amount_cents,
    });
    showToast(t("common.saved"));
  }

  return (
    <CashFormSheet
      isMovement
      availableCents={direction === "cashOut" ? expectedCashCents : undefined}
      title={t(`pos.shift.${direction}`)}
      amountLabel={t("pos.shift.amount")}
      onSubmit={saveMovement}
      onClose={onClose}
    />
  );
}

export function ClosingSheet({ shiftId, onClose }: ShiftSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const closeShift = useCloseShift(shiftId);

  async function saveCount({ amount_cents }: { amount_cents: number }) {
    await closeShift.mutateAsync({ counted_cash_cents: amount_cents });
    showToast(t("pos.shift.closed"));
    router.replace(`/pos/shifts/${shiftId}`);
  }

  return (
    <CashFormSheet
      title={t("pos.shift.close")}
      subtitle={t("pos.shift.closeHint")}
      amountLabel={t("pos.shift.counted")}
      onSubmit={saveCount}
      onClose={onClose}
    />
  );
}
