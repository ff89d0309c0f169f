import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import type { NoteSummary } from "@/lib/api/notes";
import { useDeliveryActions } from "@/lib/delivery/use-delivery-actions";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";

import { GroupQrSheet } from "../GroupQrSheet";

/** Opening the QR also starts those of `notes` that are pending. */
export function GroupQrButton({ notes }: { notes: readonly NoteSummary[] }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const sheet = useDisclosure();
  const { startNotes } = useDeliveryActions();

  async function openSheet(): Promise<void> {
    await startNotes(notes);
    sheet.open();
  }

  return (
    <>
      <Button
        icon={isNarrow ? undefined : "qr-code"}
        label={t("delivery.groupQr.open", { noteCount: notes.length })}
        onPress={openSheet}
      />
      <GroupQrSheet isOpen={sheet.isOpen} onClose={sheet.close} notes={notes} />
    </>
  );
}
