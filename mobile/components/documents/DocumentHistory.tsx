import { useTranslation } from "react-i18next";

import { Card, HStack, Icon, Section, Text, VStack, type IconName } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { formatDate, formatTime, getToday, joinDetails, toAthensDate } from "@/lib/format";
import type { ColorName } from "@/lib/theme";

type DocumentEvent = Document["history"][number];

const EVENT_ICONS: Record<DocumentEvent["kind"], [IconName, ColorName]> = {
  issued: ["checkmark-circle", "success"],
  registered: ["checkmark-circle", "success"],
  transmitted: ["checkmark-circle", "success"],
  outcome_resolved: ["checkmark-circle", "success"],
  rejected: ["close-circle", "danger"],
  cancellation_refused: ["close-circle", "danger"],
  review_required: ["alert-circle", "warning"],
  cancellation_requested: ["time", "warning"],
  cancelled: ["close-circle", "textSecondary"],
  corrected: ["create", "info"],
  renumbered: ["create", "info"],
  resubmitted: ["refresh-circle", "info"],
  emailed: ["mail", "info"],
};

function EventLine({ event }: { event: DocumentEvent }) {
  const { t } = useTranslation();
  const [icon, color] = EVENT_ICONS[event.kind];
  const date = toAthensDate(event.created_at);
  const time = formatTime(event.created_at);
  const details = joinDetails(event.user_name, event.kind !== "transmitted" && event.message);
  return (
    <HStack align="flex-start">
      <Icon name={icon} color={color} />
      <VStack flex={1} gap="xxs">
        <Text>{t(`documents.events.${event.kind}`)}</Text>
        {details ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
      </VStack>
      <Text variant="caption" color="textSecondary" align="right">
        {date === getToday() ? time : `${formatDate(date)}\n${time}`}
      </Text>
    </HStack>
  );
}

export function DocumentHistory({ events }: { events: readonly DocumentEvent[] }) {
  const { t } = useTranslation();
  if (events.length === 0) return null;
  return (
    <Section title={t("documents.view.history")}>
      <Card>
        <VStack>
          {events.map((event) => (
            <EventLine key={event.id} event={event} />
          ))}
        </VStack>
      </Card>
    </Section>
  );
}
