import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Chip, HStack, Sheet, showToast, TextField } from "@/components/ui";
import type { NoteSummary } from "@/lib/api/notes";
import { refusalSchema } from "@/lib/delivery/outcome-forms";
import { useDeliveryActions } from "@/lib/delivery/use-delivery-actions";

const COMMON_REASONS = ["refused", "absent", "damaged", "wrongAddress"] as const;

interface RefusalSheetProps {
  note: NoteSummary;
  onClose: () => void;
  onRecorded?: () => void;
}

/** Mount it to open it. */
export function RefusalSheet({ note, onClose, onRecorded }: RefusalSheetProps) {
  const { t } = useTranslation();
  const { recordRefusal } = useDeliveryActions();
  const form = useForm({ resolver: zodResolver(refusalSchema), defaultValues: { reason: "" } });
  const currentReason = useWatch({ control: form.control, name: "reason" });

  const saveRefusal = form.handleSubmit(async ({ reason }) => {
    await recordRefusal(note, reason);
    onClose();
    onRecorded?.();
    showToast(t("delivery.refusal.saved"));
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`${t("delivery.refusal.title")} ${note.label}`}
      subtitle={t("delivery.refusal.explanation")}
      footer={<Button variant="danger" label={t("delivery.refusal.submit")} onPress={saveRefusal} />}
    >
      <HStack style={{ flexWrap: "wrap", rowGap: 0 }}>
        {COMMON_REASONS.map((key) => t(`delivery.refusal.commonReasons.${key}`)).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => form.setValue("reason", reason, { shouldValidate: true })}
          />
        ))}
      </HStack>
      <TextField control={form.control} name="reason" label={t("delivery.refusal.reason")} multiline />
    </Sheet>
  );
}
