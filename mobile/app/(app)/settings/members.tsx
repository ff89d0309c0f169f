import { useTranslation } from "react-i18next";

import { InvitationRow } from "@/components/members/InvitationRow";
import { InviteSheet } from "@/components/members/InviteSheet";
import { MemberRow } from "@/components/members/MemberRow";
import { Button, QueryList, RowGroup, Screen, Section } from "@/components/ui";
import { useInvitationsQuery, useMembersQuery } from "@/lib/api/members";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

export default function MembersScreen() {
  const { t } = useTranslation();
  const membersQuery = useMembersQuery();
  const invitationsQuery = useInvitationsQuery();
  const inviteSheet = useDisclosure();
  const invitations = invitationsQuery.data ?? [];
  const refetch = () => Promise.all([membersQuery.refetch(), invitationsQuery.refetch()]);

  return (
    <Screen
      title={t("settings.screens.members")}
      isScrollable={false}
      footer={<Button icon="person-add-outline" label={t("settings.members.invite")} onPress={inviteSheet.open} />}
    >
      <QueryList
        query={{ ...membersQuery, refetch }}
        getSectionTitle={() => t("settings.members.members")}
        renderItem={(member) => <MemberRow member={member} />}
        emptyState={<></>}
        footer={
          invitations.length === 0 ? null : (
            <Section title={t("settings.members.pendingInvitations")}>
              <RowGroup>
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </RowGroup>
            </Section>
          )
        }
      />
      <InviteSheet sheet={inviteSheet} />
    </Screen>
  );
}
