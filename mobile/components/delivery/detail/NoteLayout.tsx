import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  type ActionList,
  ActionMenu,
  ActionTiles,
  Button,
  type ButtonProps,
  Notice,
  Screen,
  Text,
  VStack,
} from "@/components/ui";
import { downloadFile } from "@/lib/api/files";
import type { Note } from "@/lib/api/notes";
import { formatAddress, getNoteLabel, getRecipientLabel } from "@/lib/delivery/labels";
import { isOpen, type LocalNote } from "@/lib/delivery/status";
import { useDeliveryActions } from "@/lib/delivery/use-delivery-actions";
import { useDevices } from "@/lib/devices";
import { formatDate, joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useRole } from "@/lib/store/session";
import { getDocumentType } from "@/lib/tax";

import { DeliveryStatusBadge } from "../DeliveryStatusBadge";
import { GroupQrSheet } from "../GroupQrSheet";
import { FailedItemNotices, useOutboxBanner } from "../OutboxNotices";
import { RefusalSheet } from "../proof/RefusalSheet";
import { EventsSection, GoodsSection, RouteSection, TransportSection } from "./NoteSections";
import { OutcomeSection } from "./OutcomeSection";

function NoteHeading({ note }: { note: LocalNote<Note> }) {
  return (
    <VStack gap="xs">
      <Text variant="caption" color="textOnBrandSecondary">
        {joinDetails(getDocumentType(note.document_type).name, formatDate(note.issue_date))}
      </Text>
      <Text variant="heading" color="textOnBrand" numberOfLines={2}>
        {getRecipientLabel(note)}
      </Text>
      <DeliveryStatusBadge note={note} />
    </VStack>
  );
}

export interface NoteLayoutProps {
  note: LocalNote<Note>;
  onRefresh: () => Promise<unknown>;
}

interface OfficeAdditions {
  /** Replace the driver's shortcuts and main action. */
  tileActions?: ActionList;
  primaryAction?: ButtonProps | false;
  menuActions?: ActionList;
  notices?: ReactNode;
  children?: ReactNode;
}

/** The note as a driver sees it. The office's screen adds to it. */
export function NoteLayout({
  note,
  onRefresh,
  menuActions = [],
  notices,
  children,
  ...office
}: NoteLayoutProps & OfficeAdditions) {
  const { t } = useTranslation();
  const { files, links, sharing } = useDevices();
  const { beginDelivery, startNotes } = useDeliveryActions();
  const qrSheet = useDisclosure();
  const refusalSheet = useDisclosure();
  const role = useRole();
  const canDeliver = role !== "accountant" && isOpen(note);
  const label = getNoteLabel(note);
  const isReceiving = getDocumentType(note.document_type).requiresReceivingPurpose;

  async function sharePdf(): Promise<void> {
    await sharing.shareFile(
      await downloadFile(files, { url: "/notes/{id}/pdf", path: { id: note.id }, name: `${label}.pdf` }),
    );
  }

  async function showQr(): Promise<void> {
    await startNotes([note]);
    qrSheet.open();
  }

  const deliverAction = {
    label: t("delivery.actions.deliver"),
    icon: "camera-outline",
    onPress: () => beginDelivery(note),
  } as const;
  const startAction = {
    label: t("delivery.actions.startTransfer"),
    icon: "car-outline",
    onPress: () => startNotes([note]),
  } as const;
  const nextAction = canDeliver && (note.delivery_status === "pending" ? startAction : deliverAction);
  const primaryAction = office.primaryAction || nextAction;
  const driverTiles: ActionList = [
    canDeliver && { label: t("delivery.actions.showQr"), icon: "qr-code-outline", onPress: showQr },
    {
      label: t("delivery.actions.directions"),
      icon: "navigate-outline",
      onPress: () => links.openMaps(formatAddress(note.delivery_address)),
    },
    note.recipient_phone !== "" && {
      label: t("delivery.actions.call"),
      icon: "call-outline",
      onPress: () => links.openUrl(`tel:${note.recipient_phone.replace(/[^\d+]/g, "")}`),
    },
    { label: t("delivery.actions.pdf"), icon: "document-outline", onPress: sharePdf },
  ];
  const driverActions: ActionList = canDeliver
    ? [
        note.delivery_status === "pending" && primaryAction !== startAction && startAction,
        primaryAction !== deliverAction && deliverAction,
        { label: t("delivery.actions.refuse"), icon: "return-down-back", onPress: refusalSheet.open },
      ]
    : [];

  return (
    <Screen
      title={label}
      header={<NoteHeading note={note} />}
      actions={<ActionMenu title={label} actions={[...driverActions, ...menuActions]} />}
      banner={useOutboxBanner()}
      footer={primaryAction && <Button {...primaryAction} />}
      onRefresh={onRefresh}
    >
      <ActionTiles actions={office.tileActions ?? driverTiles} />
      <FailedItemNotices noteId={note.id} />
      {note.hasQueuedOutcome && <Notice icon="cloud-offline" message={t("delivery.outbox.savedOnDevice")} />}
      {notices}
      {note.instructions ? (
        <Notice tone="accent" title={t("delivery.fields.instructions")} message={note.instructions} />
      ) : null}
      {note.outcomes.map((outcome) => (
        <OutcomeSection key={outcome.id} outcome={outcome} noteLabel={label} />
      ))}
      {!isReceiving && <RouteSection note={note} />}
      <GoodsSection note={note} />
      <TransportSection note={note} showsMark={role === "driver"} />
      <EventsSection note={note} />
      {children}
      <GroupQrSheet isOpen={qrSheet.isOpen} onClose={qrSheet.close} notes={[note]} />
      {refusalSheet.isOpen && <RefusalSheet note={note} onClose={refusalSheet.close} />}
    </Screen>
  );
}
