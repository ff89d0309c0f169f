import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, confirmAction, FormError, Sheet, showToast, TextField } from "@/components/ui";
import { useResolveDocument } from "@/lib/api/documents";
import { applyErrorToForm } from "@/lib/api/errors";
import { resolutionSchema } from "@/lib/documents/schemas";

/** Records what the provider said about a submission whose outcome is unknown. */
export function ResolveSheet({ documentId, onClose }: { documentId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const resolveDocument = useResolveDocument(documentId);
  const form = useForm({ resolver: zodResolver(resolutionSchema), defaultValues: { mark: "" } });

  async function saveOutcome(mark: string | null) {
    try {
      await resolveDocument.mutateAsync(mark);
      onClose();
      showToast(t("common.saved"));
    } catch (error) {
      applyErrorToForm(error, form);
    }
  }

  async function confirmNoMark() {
    const isConfirmed = await confirmAction({
      title: t("documents.transmission.noMarkTitle"),
      message: t("documents.transmission.noMarkMessage"),
      confirmLabel: t("common.confirm"),
    });
    if (isConfirmed) await saveOutcome(null);
  }

  return (
    <Sheet isOpen onClose={onClose} title={t("documents.transmission.resolveTitle")}>
      <FormError control={form.control} />
      <TextField control={form.control} name="mark" label={t("documents.view.mark")} keyboardType="number-pad" />
      <Button
        label={t("documents.transmission.saveMark")}
        onPress={form.handleSubmit(({ mark }) => saveOutcome(mark))}
      />
      <Button variant="secondary" label={t("documents.transmission.noMark")} onPress={confirmNoMark} />
    </Sheet>
  );
}
