import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Columns, MoneyField, QuantityField, SegmentedField, SelectField, TextField } from "@/components/ui";
import { UNIT_OPTIONS } from "@/lib/documents/code-options";
import type { LineFormValues } from "@/lib/documents/line-form";
import { OTHER_UNIT, type DocumentType } from "@/lib/tax";

const DISCOUNT_KIND_OPTIONS = [
  { value: "percent", label: "%" },
  { value: "amount", label: "€" },
];

export function LinePriceFields({ rules }: { rules: DocumentType }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<LineFormValues>();
  const [unit, discountKind] = useWatch({ control, name: ["unit", "discount_kind"] });

  function clearDiscount() {
    setValue("discount_percent", "");
    setValue("discount_cents", null);
  }

  return (
    <>
      <Columns>
        <QuantityField control={control} name="quantity" label={t("documents.line.quantity")} />
        <MoneyField
          control={control}
          name="unit_price_cents"
          label={t(rules.pricesIncludeVat ? "documents.line.priceWithVat" : "documents.line.priceWithoutVat")}
        />
      </Columns>
      <Columns>
        {discountKind === "percent" ? (
          <QuantityField
            control={control}
            name="discount_percent"
            label={t("documents.line.discount")}
            placeholder="0"
            suffix="%"
          />
        ) : (
          <MoneyField control={control} name="discount_cents" label={t("documents.line.discount")} />
        )}
        <SegmentedField
          control={control}
          name="discount_kind"
          label={t("documents.line.discountKind")}
          options={DISCOUNT_KIND_OPTIONS}
          onValueChange={clearDiscount}
        />
      </Columns>
      <Columns>
        <SelectField control={control} name="unit" label={t("documents.line.unit")} options={UNIT_OPTIONS} />
        {unit === OTHER_UNIT && (
          <TextField
            control={control}
            name="unit_name"
            label={t("documents.line.unitName")}
            placeholder={t("documents.line.unitNamePlaceholder")}
            autoCapitalize="none"
          />
        )}
      </Columns>
    </>
  );
}
