import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RowGroup, SelectField, SwitchField, TextField, VStack, type Option } from "@/components/ui";
import type { DocumentRemainder } from "@/lib/api/document-links";
import { needsSupplierNumber, type CreditValues } from "@/lib/credits/credit-form";
import { hasQuantity } from "@/lib/credits/line-selection";
import type { PaymentMethod } from "@/lib/tax";

const REFUND_METHODS: PaymentMethod[] = ["cash", "card", "bank", "iris"];

export function CreditOptions({
  control,
  remainder,
}: {
  control: Control<CreditValues>;
  remainder: DocumentRemainder;
}) {
  const { t } = useTranslation();
  const [mode, method] = useWatch({ control, name: ["mode", "payment_method"] });
  const canReturnGoods = mode === "quantity" && remainder.lines.some((item) => hasQuantity(item.returnable_quantity));
  const refundOptions = REFUND_METHODS.map((value) => ({
    value,
    label: t("credits.refund", { method: t(`common.paymentMethods.${value}`) }),
  }));
  const settlementOptions: Option<PaymentMethod>[] = remainder.document.contact_id
    ? [{ value: "credit", label: t("credits.onAccount") }, ...refundOptions]
    : refundOptions;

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
      {needsSupplierNumber(remainder) && (
        <TextField
          control={control}
          name="external_number"
          label={t("credits.supplierNumber")}
          isOptional={remainder.document.contact_id === null}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <SelectField
        control={control}
        name="payment_method"
        label={t("credits.settlement")}
        hint={method === "credit" ? t("credits.onAccountHint") : undefined}
        options={settlementOptions}
      />
      <TextField control={control} name="notes" label={t("credits.notes")} isOptional />
    </VStack>
  );
}
