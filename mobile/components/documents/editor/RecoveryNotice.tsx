import { useTranslation } from "react-i18next";

import { Button, Columns, Notice } from "@/components/ui";
import { calculateDraftTotals, type Draft } from "@/lib/documents/draft";
import type { DraftBackup } from "@/lib/documents/use-draft-backup";

export function RecoveryNotice({ backup, onRestore }: { backup: DraftBackup; onRestore: (draft: Draft) => void }) {
  const { t } = useTranslation();
  const { recoveredDraft, acceptRecovery, discardRecovery } = backup;
  if (recoveredDraft === null) return null;
  const amount = calculateDraftTotals(recoveredDraft).grossCents;

  function restoreDraft(draft: Draft) {
    acceptRecovery();
    onRestore(draft);
  }

  return (
    <Notice
      tone="warning"
      title={t("documents.editor.recoveryTitle")}
      message={t(amount ? "documents.editor.recoveryMessage" : "documents.editor.recoveryMessageWithoutAmount", {
        amount,
      })}
    >
      <Columns>
        <Button size="small" label={t("documents.editor.restore")} onPress={() => restoreDraft(recoveredDraft)} />
        <Button size="small" variant="secondary" label={t("ui.unsavedChanges.discard")} onPress={discardRecovery} />
      </Columns>
    </Notice>
  );
}
