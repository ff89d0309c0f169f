import { useTranslation } from "react-i18next";

import {
  Button,
  Columns,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  Section,
  showToast,
  VStack,
} from "@/components/ui";
import { type NoteSummary, useAssignedNotesQuery } from "@/lib/api/notes";
import { applyQueuedItems, isOpen, useDeliveryItems } from "@/lib/delivery/status";
import { useDeliveryActions } from "@/lib/delivery/use-delivery-actions";
import { type NoteSelection, useNoteSelection } from "@/lib/delivery/use-note-selection";
import { joinDetails } from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";

import { FailedItemNotices, useOutboxBanner } from "../OutboxNotices";
import { GroupQrButton } from "./GroupQrButton";
import { NoteRow } from "./NoteRow";

export interface NoteListProps {
  /** The note in the detail pane of a tablet. */
  activeNoteId: string | null;
  onOpenNote: (noteId: string) => void;
}

function OpenNotesHeading({ selection }: { selection: NoteSelection }) {
  const { t } = useTranslation();
  const plates = new Set(selection.openNotes.map((note) => note.vehicle_number));
  const action =
    selection.selectedNotes.length === selection.openNotes.length
      ? { label: t("delivery.list.deselect"), onPress: selection.clearSelection }
      : { label: t("delivery.list.selectAll"), onPress: selection.selectAll };
  return (
    <Section title={joinDetails(t("delivery.list.open"), plates.size === 1 && [...plates][0])} action={action}>
      {null}
    </Section>
  );
}

function SelectionActions({ selection: { selectedNotes } }: { selection: NoteSelection }) {
  const { t } = useTranslation();
  const { startNotes } = useDeliveryActions();

  async function startSelectedNotes(): Promise<void> {
    await startNotes(selectedNotes);
    showToast(t("delivery.actions.started"));
  }

  return (
    <Columns weights={[2, 3]}>
      {selectedNotes.some((note) => note.delivery_status === "pending") && (
        <Button variant="secondary" label={t("delivery.actions.start")} onPress={startSelectedNotes} />
      )}
      <GroupQrButton notes={selectedNotes} />
    </Columns>
  );
}

/** On a narrow screen the button has no text, which leaves room for the recipient's name. */
function DeliverButton({ note }: { note: NoteSummary }) {
  const { t } = useTranslation();
  const { beginDelivery } = useDeliveryActions();
  const isNarrow = useIsNarrow();
  const label = t("delivery.actions.deliverNote", { label: note.label });
  const onPress = () => beginDelivery(note);
  if (isNarrow) {
    return <IconButton icon="camera" color="accentText" label={label} onPress={onPress} />;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      label={t("delivery.actions.deliver")}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}

export function DriverNoteList({ activeNoteId, onOpenNote }: NoteListProps) {
  const { t } = useTranslation();
  const notesQuery = useAssignedNotesQuery();
  const queuedItems = useDeliveryItems();
  const notes = notesQuery.data
    ?.map((note) => applyQueuedItems(note, queuedItems))
    .sort((first, second) => Number(isOpen(second)) - Number(isOpen(first)));
  const selection = useNoteSelection(notes ?? []);

  return (
    <Screen
      title={t("delivery.title")}
      subtitle={selection.openNotes.length > 1 ? t("delivery.list.groupQrHint") : undefined}
      isScrollable={false}
      banner={useOutboxBanner()}
      footer={selection.selectedNotes.length > 0 && <SelectionActions selection={selection} />}
    >
      <QueryList
        query={{ ...notesQuery, data: notes }}
        header={
          <VStack>
            <FailedItemNotices />
            {selection.openNotes.length > 0 && <OpenNotesHeading selection={selection} />}
          </VStack>
        }
        getSectionTitle={(note) => (isOpen(note) ? undefined : t("delivery.list.finishedToday"))}
        renderItem={(note) => (
          <NoteRow
            note={note}
            selection={selection}
            isHighlighted={note.id === activeNoteId}
            onPress={() => onOpenNote(note.id)}
            trailing={isOpen(note) && <DeliverButton note={note} />}
          />
        )}
        emptyState={
          <EmptyState
            icon="car-outline"
            title={t("delivery.list.driverEmptyTitle")}
            message={t("delivery.list.driverEmptyMessage")}
          />
        }
      />
    </Screen>
  );
}
