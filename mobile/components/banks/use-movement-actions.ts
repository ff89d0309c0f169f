import { useTranslation } from "react-i18next";

import { confirmAction, showToast } from "@/components/ui";
import {
  type BankMovement,
  useDeleteBankMovement,
  useIgnoreBankMovement,
  useUndoStatementImport,
  useUnmatchBankMovement,
} from "@/lib/api/banks";
import { useGoBack } from "@/lib/hooks/use-go-back";

export function useMovementActions(movement: BankMovement) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const unmatchMovement = useUnmatchBankMovement(movement.id);
  const ignoreMovement = useIgnoreBankMovement(movement.id);
  const deleteMovement = useDeleteBankMovement(movement.id);
  const undoImport = useUndoStatementImport();

  async function confirmUnmatch() {
    const reversesPayment = movement.matches.some((match) => match.created_payment);
    const isConfirmed = await confirmAction({
      title: t("banks.match.unmatchTitle"),
      message: t(reversesPayment ? "banks.match.unmatchReverses" : "banks.match.unmatchKeeps"),
      confirmLabel: t("payments.allocations.removeConfirm"),
      isDestructive: reversesPayment,
    });
    if (!isConfirmed) return;
    await unmatchMovement.mutateAsync();
    showToast(t("payments.allocations.removed"));
  }

  async function confirmDeletion() {
    const title = t("banks.movements.deleteTitle");
    if (!(await confirmAction({ title, confirmLabel: t("common.delete"), isDestructive: true }))) return;
    await deleteMovement.mutateAsync();
    showToast(t("banks.movements.deleted"));
    goBack();
  }

  async function confirmImportUndo(importId: string) {
    const isConfirmed = await confirmAction({
      title: t("banks.import.undoTitle"),
      message: t("banks.import.undoMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport.mutateAsync(importId);
    showToast(t("banks.import.undone"));
    goBack();
  }

  return { confirmUnmatch, confirmDeletion, confirmImportUndo, restore: () => ignoreMovement.mutateAsync(false) };
}
