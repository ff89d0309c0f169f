import { memo } from "react";
import { FormProvider, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormError, SelectField, TextField } from "@/components/ui";
import { WarehouseField } from "@/components/warehouse/WarehouseField";
import { useSeriesQuery } from "@/lib/api/series";
import { isContactOptional, type NoteValues } from "@/lib/delivery/note-form";
import { type DocumentType, INTERNAL_TRANSFER_PURPOSE } from "@/lib/tax";

import { NoteLinesField } from "./NoteLinesField";
import { ContactField, OriginalField } from "./NotePartyFields";
import { PurposeFields } from "./PurposeFields";
import { TransferFields } from "./TransferFields";
import { TransportFields } from "./TransportFields";

interface NoteFieldsProps {
  form: UseFormReturn<NoteValues>;
  rules: DocumentType;
  isNumbered: boolean;
}

/** Memoized, because the editor above it renders on each keystroke to keep its autosaved draft current. */
export const NoteFields = memo(function NoteFields({ form, rules, isNumbered }: NoteFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [contactId, warehouseId, purpose] = useWatch({
    control,
    name: ["contact_id", "warehouse_id", "shipment.movement_purpose"],
  });
  const series = (useSeriesQuery().data ?? []).filter((item) => item.document_type === rules.code && !item.is_archived);

  return (
    <FormProvider {...form}>
      <FormError control={control} />
      {rules.requiresOriginal && <OriginalField rules={rules} />}
      <PurposeFields rules={rules} />
      {purpose === INTERNAL_TRANSFER_PURPOSE ? (
        <TransferFields warehouseId={warehouseId} />
      ) : (
        <>
          <ContactField rules={rules} isOptional={isContactOptional(rules, purpose)} />
          <WarehouseField control={control} name="warehouse_id" />
        </>
      )}
      {series.length > 1 && !isNumbered && (
        <SelectField
          control={control}
          name="series_id"
          label={t("delivery.editor.series")}
          placeholder={series.find((item) => item.is_default)?.code}
          options={series.map(({ id, code }) => ({ value: id, label: code }))}
        />
      )}
      <NoteLinesField warehouseId={warehouseId} />
      {rules.requiresShipment && <TransportFields contactId={contactId} warehouseId={warehouseId} />}
      <TextField control={control} name="notes" label={t("delivery.fields.instructions")} multiline isOptional />
    </FormProvider>
  );
});
