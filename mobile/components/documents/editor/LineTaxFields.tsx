import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Row, RowGroup, SelectField } from "@/components/ui";
import { EXEMPTION_OPTIONS, getCategoryOptions, getE3Options, getVatOptions } from "@/lib/documents/code-options";
import type { LineFormValues } from "@/lib/documents/line-form";
import { needsExemptionCode } from "@/lib/documents/lines";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { CATEGORY_LABELS, getDefaultClassification, type DocumentType } from "@/lib/tax";

export function LineVatFields({ rules }: { rules: DocumentType }) {
  const { t } = useTranslation();
  const { control } = useFormContext<LineFormValues>();
  const vatCategory = useWatch({ control, name: "vat_category" });
  if (rules.isOutsideVat) return null;
  return (
    <>
      <SelectField
        control={control}
        name="vat_category"
        label={t("documents.line.vatCategory")}
        options={getVatOptions(rules)}
      />
      {needsExemptionCode(vatCategory) && (
        <SelectField
          control={control}
          name="exemption_code"
          label={t("documents.line.exemption")}
          options={EXEMPTION_OPTIONS}
        />
      )}
    </>
  );
}

/** Collapsed at first, because the proposed classification fits most lines. */
export function LineClassificationFields({ rules }: { rules: DocumentType }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<LineFormValues>();
  const category = useWatch({ control, name: "classification_category" });
  const fields = useDisclosure();
  const e3Options = getE3Options(rules, category);

  if (!fields.isOpen && !rules.hasSettlementLines) {
    return (
      <RowGroup>
        <Row title={t("documents.line.classification")} subtitle={CATEGORY_LABELS[category]} onPress={fields.open} />
      </RowGroup>
    );
  }
  return (
    <>
      <SelectField
        control={control}
        name="classification_category"
        label={t("documents.line.category")}
        hint={rules.hasSettlementLines ? t("documents.line.settlementHint") : undefined}
        options={getCategoryOptions(rules)}
        onValueChange={(newCategory) => setValue("e3_code", getDefaultClassification(rules, newCategory)?.e3Code ?? "")}
      />
      {e3Options.length > 0 && (
        <SelectField control={control} name="e3_code" label={t("documents.line.e3Code")} options={e3Options} />
      )}
    </>
  );
}
