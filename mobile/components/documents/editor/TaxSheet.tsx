import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, MoneyField, SelectField, Sheet, TextField } from "@/components/ui";
import { getTaxCodeOptions, getTaxKindOptions } from "@/lib/documents/code-options";
import { calculateTaxAmount, type DraftTax } from "@/lib/documents/draft";
import { createTax, createTaxFormValues, getTaxBasis, taxSchema } from "@/lib/documents/tax-form";
import { formatMoney, formatMoneyInput } from "@/lib/format";
import type { DocumentType } from "@/lib/tax";

import { AmountFooter } from "./AmountFooter";

interface TaxSheetProps {
  tax: DraftTax;
  rules: DocumentType;
  netCents: number;
  onSave: (tax: DraftTax) => void;
  /** Absent for a tax that is not in the document yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function TaxSheet({ tax, rules, netCents, onSave, onRemove, onClose }: TaxSheetProps) {
  const { t } = useTranslation();
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(taxSchema),
    defaultValues: createTaxFormValues(tax),
  });
  const [kind, code] = useWatch({ control, name: ["kind", "code"] });
  const editedTax = taxSchema.safeParse(useWatch({ control })).data;
  const basis = getTaxBasis({ kind, code });
  const hasCodes = kind !== "deduction";

  return (
    <Sheet
      isOpen
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      title={t("documents.tax.title")}
      footer={
        <AmountFooter
          label={t("documents.tax.amount")}
          amountText={editedTax ? formatMoney(calculateTaxAmount(editedTax, netCents)) : "–"}
          action={{ label: t("common.done"), onPress: handleSubmit(onSave) }}
        />
      }
    >
      <SelectField
        control={control}
        name="kind"
        label={t("documents.tax.kind")}
        options={getTaxKindOptions(rules, tax.kind)}
        onValueChange={(newKind) => reset(createTaxFormValues(createTax(newKind)))}
      />
      {hasCodes && (
        <SelectField
          control={control}
          name="code"
          label={t("documents.tax.code")}
          options={getTaxCodeOptions(rules, kind)}
        />
      )}
      {basis === "rate" && (
        <MoneyField
          control={control}
          name="base_cents"
          label={t("documents.tax.base")}
          hint={t("documents.tax.baseHint")}
          placeholder={formatMoneyInput(netCents)}
        />
      )}
      {basis === "unit" && (
        <TextField
          control={control}
          name="unit_count"
          label={t("documents.tax.unitCount")}
          hint={t("documents.tax.unitCountHint")}
          keyboardType="number-pad"
        />
      )}
      {basis === "typed" && (code !== null || !hasCodes) && (
        <MoneyField control={control} name="amount_cents" label={t("documents.tax.amount")} />
      )}
      {onRemove && (
        <Button variant="dangerOutline" icon="trash-outline" label={t("documents.tax.remove")} onPress={onRemove} />
      )}
    </Sheet>
  );
}
