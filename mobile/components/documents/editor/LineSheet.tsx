import { zodResolver } from "@hookform/resolvers/zod";
import { FormProvider, useForm, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Sheet, TextField } from "@/components/ui";
import type { DraftLine } from "@/lib/documents/draft";
import { createLineFormValues, createLineSchema, previewLine, type LineFormValues } from "@/lib/documents/line-form";
import { getLineValue } from "@/lib/documents/lines";
import { formatMoney } from "@/lib/format";
import type { DocumentType } from "@/lib/tax";

import { AmountFooter } from "./AmountFooter";
import { LinePriceFields } from "./LinePriceFields";
import { LineClassificationFields, LineVatFields } from "./LineTaxFields";

interface LineSheetProps {
  line: DraftLine;
  rules: DocumentType;
  onSave: (line: DraftLine) => void;
  /** Absent for a line that is not in the document yet. */
  onRemove?: () => void;
  onClose: () => void;
}

interface LineFooterProps extends Pick<LineSheetProps, "line" | "rules"> {
  control: Control<LineFormValues, unknown, DraftLine>;
  onSubmit: () => Promise<void>;
}

function LineFooter({ line, rules, control, onSubmit }: LineFooterProps) {
  const { t } = useTranslation();
  const pricedLine = previewLine(line, useWatch({ control }), rules);
  return (
    <AmountFooter
      label={t("documents.line.value")}
      amountText={pricedLine ? formatMoney(getLineValue(pricedLine, rules.pricesIncludeVat)) : "–"}
      action={{ label: t("common.done"), onPress: onSubmit }}
    />
  );
}

/** Edits one line in a form of its own, so typing renders nothing of the document behind it. */
export function LineSheet({ line, rules, onSave, onRemove, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createLineSchema(line, rules)),
    defaultValues: createLineFormValues(line, rules),
  });
  const { isDirty } = form.formState;
  // A credit's line keeps the VAT and classification of the line that it credits.
  const isCredited = line.link === "credit" || line.link === "rebate";

  return (
    <FormProvider {...form}>
      <Sheet
        isOpen
        hasUnsavedChanges={isDirty}
        onClose={onClose}
        title={t(onRemove ? "documents.line.title" : "documents.line.newTitle")}
        subtitle={line.product_code && t("documents.line.productCode", { code: line.product_code })}
        footer={<LineFooter line={line} rules={rules} control={form.control} onSubmit={form.handleSubmit(onSave)} />}
      >
        <TextField
          control={form.control}
          name="description"
          label={t("documents.line.description")}
          autoFocus={line.description === ""}
        />
        {!rules.isTaxOnly && <LinePriceFields rules={rules} />}
        {!isCredited && <LineVatFields rules={rules} />}
        {!isCredited && rules.classificationTable !== null && <LineClassificationFields rules={rules} />}
        {onRemove && (
          <Button variant="dangerOutline" icon="trash-outline" label={t("documents.line.remove")} onPress={onRemove} />
        )}
      </Sheet>
    </FormProvider>
  );
}
