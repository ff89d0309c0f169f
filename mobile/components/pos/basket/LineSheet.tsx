import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Button,
  Columns,
  KeyValueRow,
  MoneyField,
  QuantityField,
  SegmentedField,
  SelectField,
  Sheet,
  TextField,
} from "@/components/ui";
import { formatMoney } from "@/lib/format";
import { type BasketLine, getLineAmounts, isMeasuredUnit } from "@/lib/pos/basket";
import { applyLineFormValues, getLineFormValues, lineSchema } from "@/lib/pos/schemas";
import { useTillActions } from "@/lib/pos/use-basket";
import { MEASUREMENT_UNITS, VAT_CATEGORIES } from "@/lib/tax";

// A rate of zero needs an exemption reason, which only a catalogue product or an exempt company has.
const VAT_OPTIONS = Object.values(VAT_CATEGORIES)
  .filter(({ ratePercent }) => ratePercent > 0)
  .map(({ code, label }) => ({ value: code, label }));

interface LineSheetProps {
  line: BasketLine;
  /** True for a line that is not in the basket yet. */
  isNew?: boolean;
  onClose: () => void;
}

export function LineSheet({ line, isNew = false, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const { putLine, removeLine } = useTillActions();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(lineSchema),
    defaultValues: getLineFormValues(line),
  });
  const enteredValues = useWatch({ control });
  const validValues = lineSchema.safeParse(enteredValues).data;
  const lineCents = validValues ? getLineAmounts(applyLineFormValues(line, validValues)).grossCents : 0;
  const isOpenPrice = line.productId === null;

  const saveLine = handleSubmit((values) => {
    putLine(applyLineFormValues(line, values));
    onClose();
  });

  function deleteLine() {
    removeLine(line.key);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      hasUnsavedChanges={formState.dirtyFields.description}
      title={isOpenPrice ? t("pos.grid.openPrice") : line.description}
      subtitle={isOpenPrice ? t("pos.grid.openPriceHint") : undefined}
      footer={
        <>
          <KeyValueRow isTotal label={t("pos.line.value")} value={formatMoney(lineCents)} />
          <Columns weights={[4, 5]}>
            {!isNew && <Button variant="dangerOutline" label={t("common.remove")} onPress={deleteLine} />}
            <Button label={t(isNew ? "common.add" : "common.save")} onPress={saveLine} />
          </Columns>
        </>
      }
    >
      <Columns>
        <QuantityField
          control={control}
          name="quantity"
          label={t("pos.line.quantity")}
          suffix={isMeasuredUnit(line.unit) ? MEASUREMENT_UNITS[line.unit]?.symbol : undefined}
          autoFocus={line.quantity === ""}
          selectTextOnFocus
          onSubmitEditing={() => void saveLine()}
        />
        <MoneyField
          control={control}
          name="unitPriceCents"
          label={t("pos.line.price")}
          autoFocus={line.quantity !== "" && line.unitPriceCents === 0}
          selectTextOnFocus
          onSubmitEditing={() => void saveLine()}
        />
      </Columns>
      {isOpenPrice && (
        <>
          <TextField
            control={control}
            name="description"
            label={t("pos.line.description")}
            maxLength={300}
            selectTextOnFocus
          />
          {line.exemptionCode === null && (
            <SelectField control={control} name="vatCategory" label={t("pos.line.vatCategory")} options={VAT_OPTIONS} />
          )}
          <SegmentedField
            control={control}
            name="kind"
            label={t("pos.line.kind")}
            options={[
              { value: "goods", label: t("pos.line.goods") },
              { value: "service", label: t("pos.line.service") },
            ]}
          />
        </>
      )}
      {!isNew && (
        <Columns>
          {enteredValues.discountKind === "percent" ? (
            <QuantityField
              key="percent"
              control={control}
              name="discountPercent"
              label={t("pos.line.discount")}
              suffix="%"
            />
          ) : (
            <MoneyField key="cents" control={control} name="discountCents" label={t("pos.line.discount")} />
          )}
          <SegmentedField
            control={control}
            name="discountKind"
            label={t("pos.line.discountKind")}
            options={[
              { value: "percent", label: "%" },
              { value: "cents", label: "€" },
            ]}
          />
        </Columns>
      )}
    </Sheet>
  );
}
