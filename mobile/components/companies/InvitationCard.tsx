import { useTranslation } from "react-i18next";

import { Button, Columns, confirmAction, Row, RowBlock, RowGroup, Text } from "@/components/ui";
import { useAcceptInvitation, useDeclineInvitation } from "@/lib/api/members";
import type { Schemas } from "@/lib/api/types";
import { joinDetails } from "@/lib/format";

import { useOpenCompany } from "./use-open-company";

export function InvitationCard({ invitation }: { invitation: Schemas["ReceivedInvitation"] }) {
  const { t } = useTranslation();
  const acceptInvitation = useAcceptInvitation();
  const declineInvitation = useDeclineInvitation();
  const openCompany = useOpenCompany();
  const { id, company_name, company_tax_id, inviter_email, role } = invitation;

  async function confirmDecline() {
    const isConfirmed = await confirmAction({
      title: t("companies.invitations.declineTitle"),
      message: t("companies.invitations.declineMessage", { name: company_name }),
      confirmLabel: t("companies.invitations.decline"),
      isDestructive: true,
    });
    if (isConfirmed) await declineInvitation.mutateAsync(id);
  }

  return (
    <RowGroup>
      <Row
        tile={{ icon: "mail-open-outline" }}
        title={company_name}
        subtitle={joinDetails(t("companies.taxIdValue", { taxId: company_tax_id }), t(`common.roles.${role}`))}
      />
      <RowBlock>
        <Text variant="caption" color="textSecondary">
          {t("companies.invitations.from", { email: inviter_email })}
        </Text>
        <Columns>
          <Button
            variant="secondary"
            size="small"
            label={t("companies.invitations.decline")}
            onPress={confirmDecline}
          />
          <Button
            variant="solid"
            size="small"
            label={t("companies.invitations.accept")}
            onPress={async () => openCompany(await acceptInvitation.mutateAsync(id))}
          />
        </Columns>
      </RowBlock>
    </RowGroup>
  );
}
