import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Columns, MoneyField, Section, SelectField } from "@/components/ui";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import {
  arePricesLinked,
  convertPrice,
  getOtherPriceField,
  needsExemptionCode,
  type PriceFieldName,
} from "@/lib/products/product-form";
import { VAT_CATEGORIES, VAT_EXEMPTION_HINTS, VAT_EXEMPTION_REASONS } from "@/lib/tax";

import type { ProductForm } from "./use-product-form";

const VAT_OPTIONS = Object.entries(VAT_CATEGORIES).map(([code, { label }]) => ({ value: Number(code), label }));
const EXEMPTION_OPTIONS = Object.entries(VAT_EXEMPTION_REASONS).map(([code, label]) => ({
  value: Number(code),
  label,
  code,
  description: VAT_EXEMPTION_HINTS[Number(code)],
}));

/** Proposes each price from the other, until the user types both or the product already has two separate prices. */
function usePriceProposal(form: ProductForm) {
  const [typedFields, setTypedFields] = useState<PriceFieldName[]>(() =>
    arePricesLinked(form.getValues()) ? [] : ["wholesale_price_cents", "retail_price_cents"],
  );

  function proposeFrom(fieldName: PriceFieldName) {
    const otherField = getOtherPriceField(fieldName);
    if (typedFields.includes(otherField)) return;
    const cents = convertPrice(fieldName, form.getValues(fieldName), form.getValues("vat_category"));
    form.setValue(otherField, cents, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  return {
    handlePriceChange(fieldName: PriceFieldName) {
      if (!typedFields.includes(fieldName)) setTypedFields([...typedFields, fieldName]);
      proposeFrom(fieldName);
    },
    handleVatChange: () => proposeFrom(typedFields[0] ?? "wholesale_price_cents"),
  };
}

export function ProductPriceFields({ form }: { form: ProductForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const vatCategory = useWatch({ control, name: "vat_category" });
  const isNarrow = useIsNarrow();
  const { handlePriceChange, handleVatChange } = usePriceProposal(form);

  return (
    <Section title={t("products.sections.prices")} footnote={t("products.fields.pricesFootnote")}>
      <Columns isStacked={isNarrow}>
        <MoneyField
          control={control}
          name="wholesale_price_cents"
          label={t("products.fields.wholesalePrice")}
          onValueChange={() => handlePriceChange("wholesale_price_cents")}
        />
        <MoneyField
          control={control}
          name="retail_price_cents"
          label={t("products.fields.retailPrice")}
          onValueChange={() => handlePriceChange("retail_price_cents")}
        />
      </Columns>
      <Columns isStacked={isNarrow}>
        <SelectField
          control={control}
          name="vat_category"
          label={t("products.fields.vatCategory")}
          options={VAT_OPTIONS}
          onValueChange={handleVatChange}
        />
        <MoneyField control={control} name="cost_cents" label={t("products.fields.cost")} />
      </Columns>
      {needsExemptionCode(vatCategory) && (
        <SelectField
          control={control}
          name="exemption_code"
          label={t("products.fields.exemptionCode")}
          options={EXEMPTION_OPTIONS}
        />
      )}
    </Section>
  );
}
