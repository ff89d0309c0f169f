import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormError, MoneyField, Sheet, TextField } from "@/components/ui";
import { applyErrorToForm } from "@/lib/api/errors";
import { createCashFormSchema } from "@/lib/pos/schemas";

interface CashFormSheetProps {
  title: string;
  subtitle?: string;
  amountLabel: string;
  initialCents?: number;
  /** A movement has a positive amount and a note. A count of the drawer may be zero. */
  isMovement?: boolean;
  /** The upper limit of a withdrawal. */
  availableCents?: number;
  onSubmit: (values: { amount_cents: number; note: string }) => Promise<unknown>;
  onClose: () => void;
}

export function CashFormSheet({
  title,
  subtitle,
  amountLabel,
  initialCents,
  isMovement = false,
  availableCents,
  onSubmit,
  onClose,
}: CashFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createCashFormSchema({ allowsZero: !isMovement, availableCents })),
    defaultValues: { amount_cents: initialCents ?? null, note: "" },
  });
  const submitForm = form.handleSubmit((values) =>
    onSubmit(values).then(onClose, (error) => applyErrorToForm(error, form)),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      title={title}
      subtitle={subtitle}
      footer={<Button label={t("common.confirm")} onPress={submitForm} />}
    >
      <FormError control={form.control} />
      <MoneyField control={form.control} name="amount_cents" label={amountLabel} autoFocus selectTextOnFocus />
      {isMovement && (
        <TextField control={form.control} name="note" label={t("pos.shift.note")} maxLength={200} isOptional />
      )}
    </Sheet>
  );
}
