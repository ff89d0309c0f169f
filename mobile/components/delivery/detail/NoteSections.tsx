import { useTranslation } from "react-i18next";

import { ProviderMessage } from "@/components/documents/RejectionNotice";
import { Badge, type BadgeProps, Card, KeyValueRow, Row, RowGroup, Section } from "@/components/ui";
import type { Note } from "@/lib/api/notes";
import { formatAddress } from "@/lib/delivery/labels";
import { formatDate, formatDateTime, formatQuantity, joinDetails } from "@/lib/format";
import { t as translate } from "@/lib/i18n";
import { getUnitSymbol } from "@/lib/products/product-labels";
import { explainProviderError, MOVEMENT_PURPOSES, RECEIVING_PURPOSES, TRANSPORT_TYPES } from "@/lib/tax";

type NoteEvent = Note["events"][number];

const EVENT_STYLES = {
  succeeded: { tone: "success", icon: "checkmark-circle" },
  pending: { tone: "warning", icon: "time" },
  failed: { tone: "danger", icon: "alert-circle" },
} as const satisfies Record<string, Omit<BadgeProps, "label">>;

export function RouteSection({ note }: { note: Note }) {
  const { t } = useTranslation();
  return (
    <Section title={t("delivery.detail.route")}>
      <RowGroup>
        <Row
          icon="business-outline"
          title={formatAddress(note.loading_address)}
          subtitle={t("delivery.fields.loadingAddress")}
        />
        <Row
          icon="location"
          title={formatAddress(note.delivery_address)}
          subtitle={t("delivery.fields.deliveryAddress")}
        />
      </RowGroup>
    </Section>
  );
}

export function GoodsSection({ note }: { note: Note }) {
  const { t } = useTranslation();
  return (
    <Section title={t("delivery.detail.goods")}>
      <RowGroup>
        {note.lines.map((line) => (
          <Row
            key={line.id}
            title={line.description}
            subtitle={line.product_code}
            value={`${formatQuantity(line.quantity)} ${getUnitSymbol(line)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The office sees the MARK on its card, so only the driver's screen sets `showsMark`. */
export function TransportSection({ note, showsMark }: { note: Note; showsMark: boolean }) {
  const { t } = useTranslation();
  const dispatch = joinDetails(note.dispatch_date && formatDate(note.dispatch_date), note.dispatch_time?.slice(0, 5));
  return (
    <Section title={t("delivery.detail.transport")}>
      <Card>
        <KeyValueRow
          label={t("delivery.fields.purpose")}
          value={MOVEMENT_PURPOSES[note.movement_purpose ?? 0]?.label}
        />
        <KeyValueRow
          label={t("delivery.fields.receivingPurpose")}
          value={RECEIVING_PURPOSES[note.receiving_purpose ?? 0]}
        />
        <KeyValueRow label={t("delivery.fields.purposeTitle")} value={note.purpose_title} />
        <KeyValueRow label={t("delivery.fields.transportType")} value={TRANSPORT_TYPES[note.transport_type ?? 0]} />
        <KeyValueRow label={t("delivery.fields.vehicleNumber")} value={note.vehicle_number} />
        <KeyValueRow label={t("delivery.fields.carrierTaxId")} value={note.carrier_tax_id} />
        <KeyValueRow label={t("delivery.fields.driver")} value={note.driver?.name} />
        <KeyValueRow label={t("delivery.fields.dispatch")} value={dispatch} />
        <KeyValueRow
          label={t("delivery.fields.startedAt")}
          value={note.started_at && formatDateTime(note.started_at)}
        />
        {showsMark && <KeyValueRow label={t("delivery.fields.mark")} value={note.mark} />}
      </Card>
    </Section>
  );
}

function explainEvent({ error_code: code }: NoteEvent): string | undefined {
  return code === "qr_url_missing"
    ? translate("delivery.events.qrUrlMissing")
    : (explainProviderError(code) ?? undefined);
}

function EventRow({ event }: { event: NoteEvent }) {
  const { t } = useTranslation();
  const { operation, mark } = event;
  const status = event.status === "needs_review" ? "pending" : event.status;
  if (operation === "submission" || operation === "cancellation") {
    return null;
  }
  const showsProviderMessage = status === "failed" && event.error_code !== "qr_url_missing";
  return (
    <Row
      title={t(`delivery.events.${operation}`)}
      subtitle={mark ? t("delivery.groupQr.mark", { mark }) : undefined}
      accessory={<Badge label={t(`delivery.events.${status}`)} {...EVENT_STYLES[status]} />}
      error={status === "failed" ? explainEvent(event) : undefined}
    >
      {showsProviderMessage && (
        <ProviderMessage message={event.error_message} isExplained={Boolean(explainEvent(event))} />
      )}
    </Row>
  );
}

export function EventsSection({ note }: { note: Note }) {
  const { t } = useTranslation();
  if (note.events.length === 0) {
    return null;
  }
  return (
    <Section title={t("delivery.detail.events")}>
      <RowGroup>
        {note.events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </Section>
  );
}
