import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Columns, DateField, RowGroup, SelectField, SwitchField, TextField, VStack } from "@/components/ui";
import type { DocumentRemainder } from "@/lib/api/document-links";
import { isSupplierCredit, type CreditValues } from "@/lib/credits/credit-form";
import { hasQuantity } from "@/lib/credits/line-selection";
import { getSettlementOptions } from "@/lib/credits/settlement-options";
import { getToday } from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";

export function CreditOptions({
  control,
  remainder,
}: {
  control: Control<CreditValues>;
  remainder: DocumentRemainder;
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const [mode, method] = useWatch({ control, name: ["mode", "payment_method"] });
  const canReturnGoods = mode === "quantity" && remainder.lines.some((item) => hasQuantity(item.returnable_quantity));

  return (
    <VStack>
      {canReturnGoods && (
        <RowGroup>
          <SwitchField
            control={control}
            name="goods_returned"
            label={t("credits.goodsReturned")}
            hint={t("credits.goodsReturnedHint")}
          />
        </RowGroup>
      )}
      {isSupplierCredit(remainder) && (
        <Columns isStacked={isNarrow}>
          <TextField
            control={control}
            name="external_number"
            label={t("credits.supplierNumber")}
            isOptional={remainder.document.contact_id === null}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField
            control={control}
            name="issue_date"
            label={t("documents.editor.issueDate")}
            minimumDate={remainder.document.issue_date}
            maximumDate={getToday()}
          />
        </Columns>
      )}
      <SelectField
        control={control}
        name="payment_method"
        label={t("credits.settlement")}
        hint={method === "credit" ? t("credits.onAccountHint") : undefined}
        options={getSettlementOptions(remainder.document.contact_id)}
      />
      <TextField control={control} name="notes" label={t("credits.notes")} isOptional />
    </VStack>
  );
}
