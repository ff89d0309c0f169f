import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { NoteScreen } from "@/components/delivery/detail/NoteScreen";
import { DriverNoteList } from "@/components/delivery/list/DriverNoteList";
import { OfficeNoteList } from "@/components/delivery/list/OfficeNoteList";
import { SplitView, useHasTwoPanes } from "@/components/ui";
import { useRole } from "@/lib/store/session";

export default function DeliveriesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const hasTwoPanes = useHasTwoPanes();
  const [selectedNoteId, setSelectedNoteId] = useState<string | null>(null);
  const NoteList = useRole() === "driver" ? DriverNoteList : OfficeNoteList;

  return (
    <SplitView
      detail={
        selectedNoteId && (
          <NoteScreen key={selectedNoteId} noteId={selectedNoteId} onDeleted={() => setSelectedNoteId(null)} />
        )
      }
      placeholder={{ icon: "car-outline", title: t("delivery.list.placeholder") }}
    >
      <NoteList
        activeNoteId={hasTwoPanes ? selectedNoteId : null}
        onOpenNote={hasTwoPanes ? setSelectedNoteId : (noteId) => router.push(`/notes/${noteId}`)}
      />
    </SplitView>
  );
}
