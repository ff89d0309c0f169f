import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField, TextField } from "@/components/ui";
import type { ShipmentValues } from "@/lib/delivery/shipment-form";
import {
  type DocumentType,
  INTERNAL_TRANSFER_PURPOSE,
  MOVEMENT_PURPOSES,
  OTHER_MOVEMENT_PURPOSE,
  OTHER_RECEIVING_PURPOSE,
  QUANTITY_CHECK_RECEIVING_PURPOSE,
  RECEIVING_PURPOSES,
} from "@/lib/tax";

/** Why the goods move. It needs a `FormProvider` whose values have a `shipment`. */
export function PurposeFields({ rules }: { rules: DocumentType }) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ shipment: ShipmentValues }>();
  const [purpose, receivingPurpose] = useWatch({
    control,
    name: ["shipment.movement_purpose", "shipment.receiving_purpose"],
  });
  const titleField = (
    <TextField
      control={control}
      name="shipment.purpose_title"
      label={t("delivery.fields.purposeTitle")}
      maxLength={150}
    />
  );

  if (rules.requiresReceivingPurpose) {
    const options = Object.entries(RECEIVING_PURPOSES)
      .map(([code, label]) => ({ value: Number(code), label }))
      .filter(({ value }) => value !== QUANTITY_CHECK_RECEIVING_PURPOSE || rules.requiresOriginal);
    return (
      <>
        <SelectField
          control={control}
          name="shipment.receiving_purpose"
          label={t("delivery.fields.receivingPurpose")}
          options={options}
        />
        {receivingPurpose === OTHER_RECEIVING_PURPOSE && titleField}
      </>
    );
  }

  const options = Object.values(MOVEMENT_PURPOSES)
    .filter(({ code }) => code !== INTERNAL_TRANSFER_PURPOSE || !(rules.hasValues || rules.requiresOriginal))
    .map(({ code, label }) => ({ value: code, label }));
  return (
    <>
      <SelectField
        control={control}
        name="shipment.movement_purpose"
        label={t("delivery.fields.purpose")}
        options={options}
      />
      {purpose === OTHER_MOVEMENT_PURPOSE && titleField}
    </>
  );
}
