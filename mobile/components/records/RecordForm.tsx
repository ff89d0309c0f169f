import type { ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormError, Screen, Sheet, showToast, useUnsavedChangesGuard } from "@/components/ui";
import { applyErrorToForm } from "@/lib/api/errors";

export interface RecordFormProps<Values extends FieldValues, Output, Saved> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  save: (values: Output) => Promise<Saved>;
  onSaved: (saved: Saved) => void;
  children: ReactNode;
}

function SaveButton<Values extends FieldValues, Output, Saved>({
  form,
  save,
  onSaved,
}: Pick<RecordFormProps<Values, Output, Saved>, "form" | "save" | "onSaved">) {
  const { t } = useTranslation();
  const submit = form.handleSubmit(async (values) => {
    try {
      const saved = await save(values);
      showToast(t("common.saved"));
      onSaved(saved);
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });
  return <Button label={t("common.save")} onPress={submit} />;
}

/** A full-screen form that asks before unsaved changes are lost. */
export function RecordFormScreen<Values extends FieldValues, Output, Saved>(
  props: RecordFormProps<Values, Output, Saved>,
) {
  const { title, form, save, onSaved, children } = props;
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function handleSaved(saved: Saved) {
    allowLeaving();
    onSaved(saved);
  }

  return (
    <Screen title={title} leading="close" footer={<SaveButton form={form} save={save} onSaved={handleSaved} />}>
      <FormError control={form.control} />
      {children}
    </Screen>
  );
}

/** A form in a sheet, open while it is mounted, that asks before unsaved changes are lost. */
export function RecordFormSheet<Values extends FieldValues, Output, Saved>(
  props: RecordFormProps<Values, Output, Saved> & { subtitle?: string; onClose: () => void },
) {
  const { title, subtitle, form, save, onSaved, onClose, children } = props;
  return (
    <Sheet
      isOpen
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={<SaveButton form={form} save={save} onSaved={onSaved} />}
    >
      <FormError control={form.control} />
      {children}
    </Sheet>
  );
}
