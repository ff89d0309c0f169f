import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormError, Sheet, showToast, TextField } from "@/components/ui";
import { WarehouseField } from "@/components/warehouse/WarehouseField";
import { applyErrorToForm } from "@/lib/api/errors";
import { useUpdateRegister } from "@/lib/api/pos";
import type { Schemas } from "@/lib/api/types";
import { registerSettingsSchema } from "@/lib/pos/schemas";

interface RegisterSheetProps {
  register: Schemas["Register"];
  onSaved: () => void;
  onClose: () => void;
}

export function RegisterSheet({ register, onSaved, onClose }: RegisterSheetProps) {
  const { t } = useTranslation();
  const updateRegister = useUpdateRegister(register.id);
  const form = useForm({
    resolver: zodResolver(registerSettingsSchema),
    defaultValues: { terminal_id: register.terminal_id, warehouse_id: register.warehouse_id },
  });

  const saveRegister = form.handleSubmit(async (values) => {
    try {
      await updateRegister.mutateAsync(values);
      showToast(t("common.saved"));
      onSaved();
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      title={t("pos.registers.name", { code: register.code })}
      subtitle={register.device_name}
      footer={<Button label={t("common.save")} onPress={saveRegister} />}
    >
      <FormError control={form.control} />
      <TextField
        control={form.control}
        name="terminal_id"
        label={t("pos.registers.terminalId")}
        hint={t("pos.registers.terminalHint")}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <WarehouseField control={form.control} name="warehouse_id" />
    </Sheet>
  );
}
