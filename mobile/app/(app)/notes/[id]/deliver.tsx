import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ProofForm } from "@/components/delivery/proof/ProofForm";
import { EmptyState, QueryView, Screen } from "@/components/ui";
import { useNoteQuery } from "@/lib/api/notes";
import { applyQueuedItems, isOpen, useDeliveryItems } from "@/lib/delivery/status";

export default function DeliverScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const noteQuery = useNoteQuery(id);
  const queuedItems = useDeliveryItems();
  const note = noteQuery.data && applyQueuedItems(noteQuery.data, queuedItems);
  // The form stays if the office cancels the note meanwhile: the server keeps such a proof for review.
  const [wasOpen, setWasOpen] = useState(false);
  if (note && isOpen(note) && !wasOpen) {
    setWasOpen(true);
  }

  if (note && wasOpen) {
    return <ProofForm note={note} />;
  }
  return (
    <Screen title={t("delivery.actions.deliver")} leading="close">
      <QueryView query={noteQuery}>
        {() => <EmptyState icon="car-outline" tone="neutral" title={t("delivery.proof.notOpenTitle")} />}
      </QueryView>
    </Screen>
  );
}
