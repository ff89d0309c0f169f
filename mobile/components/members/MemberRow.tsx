import { useTranslation } from "react-i18next";

import { ActionSheet, confirmAction, Row, SelectSheet, showErrorToast, showToast } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";
import { useChangeMemberRole, useRemoveMember, useTransferOwnership } from "@/lib/api/members";
import type { Schemas } from "@/lib/api/types";
import { getInitials, joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { type Role, useSessionStore } from "@/lib/store/session";

import { ROLE_OPTIONS } from "./role-options";

export function MemberRow({ member }: { member: Schemas["Member"] }) {
  const { t } = useTranslation();
  const isCurrentUser = useSessionStore((state) => state.user?.id) === member.user_id;
  const canTransferOwnership = useCompanyQuery().data?.is_owner;
  const changeRole = useChangeMemberRole();
  const removeMember = useRemoveMember();
  const transferOwnership = useTransferOwnership();
  const actionSheet = useDisclosure();
  const roleSheet = useDisclosure();
  const name = member.display_name || member.email;

  function selectRole(role: Role) {
    const onSuccess = () => showToast(t("settings.members.roleChanged"));
    changeRole.mutate({ id: member.id, role }, { onSuccess, onError: showErrorToast });
  }

  async function confirmChange(change: "transfer" | "remove", applyChange: (memberId: string) => Promise<unknown>) {
    const isConfirmed = await confirmAction({
      title: t(`settings.members.${change}.title`),
      message: t(`settings.members.${change}.message`, { name }),
      confirmLabel: t(`settings.members.${change}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await applyChange(member.id);
    showToast(t(`settings.members.${change}.done`));
  }

  return (
    <>
      <Row
        tile={{ text: getInitials(name), tone: member.is_owner ? "accent" : "info" }}
        isTileOptional
        title={isCurrentUser ? t("settings.members.you", { name }) : name}
        subtitle={joinDetails(
          member.is_owner ? t("companies.owner") : t(`common.roles.${member.role}`),
          member.display_name && member.email,
        )}
        onPress={member.is_owner ? undefined : actionSheet.open}
      />
      <ActionSheet
        isOpen={actionSheet.isOpen}
        onClose={actionSheet.close}
        title={name}
        actions={[
          { label: t("settings.members.changeRole"), icon: "swap-horizontal", onPress: roleSheet.open },
          canTransferOwnership && {
            label: t("settings.members.transfer.label"),
            icon: "key-outline",
            onPress: () => confirmChange("transfer", transferOwnership.mutateAsync),
          },
          !isCurrentUser && {
            label: t("settings.members.remove.label"),
            icon: "person-remove-outline",
            isDestructive: true,
            onPress: () => confirmChange("remove", removeMember.mutateAsync),
          },
        ]}
      />
      <SelectSheet
        isOpen={roleSheet.isOpen}
        onClose={roleSheet.close}
        title={t("settings.members.role")}
        options={ROLE_OPTIONS}
        value={member.role}
        onSelect={selectRole}
      />
    </>
  );
}
