import { useTranslation } from "react-i18next";

import { Badge, confirmAction, IconButton, QueryList, Row, Screen, showToast, Text } from "@/components/ui";
import { useRevokeSession, useSessionsQuery } from "@/lib/api/account";
import type { Schemas } from "@/lib/api/types";
import { formatDayHeading, toAthensDate } from "@/lib/format";

function SessionRow({ session }: { session: Schemas["Session"] }) {
  const { t } = useTranslation();
  const revokeSession = useRevokeSession();
  const name = session.device_name || t("settings.devices.unnamed");

  async function confirmRevocation() {
    const isConfirmed = await confirmAction({
      title: t("settings.devices.revokeTitle"),
      message: t("settings.devices.revokeMessage", { name }),
      confirmLabel: t("settings.signOut.label"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeSession.mutateAsync(session.id);
    showToast(t("settings.devices.revoked"));
  }

  return (
    <Row
      tile={{ icon: "phone-portrait-outline", tone: session.is_current ? "success" : "neutral" }}
      isTileOptional
      title={name}
      subtitle={t("settings.devices.lastUsed", { day: formatDayHeading(toAthensDate(session.last_used_at)) })}
      trailing={
        !session.is_current && (
          <IconButton
            icon="log-out-outline"
            color="danger"
            label={`${t("settings.signOut.label")}: ${name}`}
            onPress={confirmRevocation}
          />
        )
      }
    >
      {session.is_current && <Badge tone="success" icon="checkmark-circle" label={t("settings.devices.current")} />}
    </Row>
  );
}

export default function DevicesScreen() {
  const { t } = useTranslation();
  const sessionsQuery = useSessionsQuery();
  return (
    <Screen title={t("settings.devices.title")} isScrollable={false}>
      <QueryList
        query={sessionsQuery}
        renderItem={(session) => <SessionRow session={session} />}
        emptyState={<></>}
        footer={
          <Text variant="caption" color="textSecondary">
            {t("settings.devices.note")}
          </Text>
        }
      />
    </Screen>
  );
}
