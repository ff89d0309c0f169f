import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionMenu, confirmAction, showToast } from "@/components/ui";
import { type BankAccount, useDeleteBankAccount, useUpdateBankAccount } from "@/lib/api/banks";
import { useDevices } from "@/lib/devices";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useGoBack } from "@/lib/hooks/use-go-back";
import { useCanWrite } from "@/lib/navigation/access";

import { NewMovementSheet } from "./NewMovementSheet";

export function BankAccountMenu({ account }: { account: BankAccount }) {
  const { t } = useTranslation();
  const { clipboard } = useDevices();
  const canWrite = useCanWrite();
  const goBack = useGoBack();
  const movementSheet = useDisclosure();
  const updateAccount = useUpdateBankAccount(account.id);
  const deleteAccount = useDeleteBankAccount(account.id);

  async function copyIban() {
    await clipboard.copyText(account.iban);
    showToast(t("common.copied"));
  }

  async function toggleArchived() {
    await updateAccount.mutateAsync({ is_archived: !account.is_archived });
    showToast(t("common.saved"));
  }

  async function confirmDeletion() {
    const title = t("banks.account.deleteTitle");
    if (!(await confirmAction({ title, confirmLabel: t("common.delete"), isDestructive: true }))) return;
    await deleteAccount.mutateAsync();
    showToast(t("banks.account.deleted"));
    goBack();
  }

  return (
    <>
      <ActionMenu
        title={account.name}
        actions={[
          canWrite && { label: t("banks.movements.new"), icon: "add", onPress: movementSheet.open },
          { label: t("banks.account.copyIban"), icon: "copy-outline", onPress: copyIban },
          canWrite && {
            label: t("common.edit"),
            icon: "create-outline",
            onPress: () => router.push(`/banks/${account.id}/edit`),
          },
          canWrite && {
            label: t(account.is_archived ? "banks.account.restore" : "banks.account.archive"),
            icon: "archive-outline",
            onPress: toggleArchived,
          },
          canWrite &&
            account.last_movement_date === null && {
              label: t("common.delete"),
              icon: "trash-outline",
              isDestructive: true,
              onPress: confirmDeletion,
            },
        ]}
      />
      {movementSheet.isOpen && <NewMovementSheet account={account} onClose={movementSheet.close} />}
    </>
  );
}
