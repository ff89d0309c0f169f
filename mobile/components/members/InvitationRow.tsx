import { isPast } from "date-fns/isPast";
import { useTranslation } from "react-i18next";

import { ActionSheet, Row, showToast } from "@/components/ui";
import { useInviteMember, useRevokeInvitation } from "@/lib/api/members";
import type { Schemas } from "@/lib/api/types";
import { formatDate, joinDetails, toAthensDate } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

export function InvitationRow({ invitation: { id, email, role, expires_at } }: { invitation: Schemas["Invitation"] }) {
  const { t } = useTranslation();
  const inviteMember = useInviteMember();
  const revokeInvitation = useRevokeInvitation();
  const actionSheet = useDisclosure();
  const validity = isPast(expires_at)
    ? t("settings.members.expired")
    : t("settings.members.validUntil", { date: formatDate(toAthensDate(expires_at)) });

  async function resendInvitation() {
    await inviteMember.mutateAsync({ email, role });
    showToast(t("settings.members.invitationSent"));
  }

  async function withdrawInvitation() {
    await revokeInvitation.mutateAsync(id);
    showToast(t("settings.members.invitationRevoked"));
  }

  return (
    <>
      <Row
        tile={{ icon: "mail-outline", tone: "neutral" }}
        isTileOptional
        title={email}
        subtitle={joinDetails(t(`common.roles.${role}`), validity)}
        onPress={actionSheet.open}
      />
      <ActionSheet
        isOpen={actionSheet.isOpen}
        onClose={actionSheet.close}
        title={email}
        actions={[
          { label: t("settings.members.resend"), icon: "paper-plane-outline", onPress: resendInvitation },
          { label: t("settings.members.revoke"), icon: "close", isDestructive: true, onPress: withdrawInvitation },
        ]}
      />
    </>
  );
}
