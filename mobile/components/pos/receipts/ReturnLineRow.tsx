import { useTranslation } from "react-i18next";

import { QuantityInput, Row, RowBlock, Stepper } from "@/components/ui";
import { formatMoney, formatQuantity, joinDetails } from "@/lib/format";
import { isMeasuredUnit } from "@/lib/pos/basket";
import type { ReceiptLine } from "@/lib/pos/receipt";
import { isReturnQuantityValid } from "@/lib/pos/return";
import { addQuantities, MEASUREMENT_UNITS } from "@/lib/tax";

interface ReturnLineRowProps {
  line: ReceiptLine;
  quantity: string;
  onChange: (quantity: string) => void;
}

export function ReturnLineRow({ line, quantity, onChange }: ReturnLineRowProps) {
  const { t } = useTranslation();
  const limit = { quantity: line.returnable_quantity };
  const details = joinDetails(t("pos.return.returnable", limit), formatMoney(line.returnable_cents));

  if (isMeasuredUnit(line.unit) || !Number.isInteger(Number(line.returnable_quantity))) {
    return (
      <RowBlock>
        <QuantityInput
          label={line.description}
          hint={details}
          suffix={MEASUREMENT_UNITS[line.unit]?.symbol}
          value={quantity}
          error={isReturnQuantityValid(line, quantity) ? undefined : t("pos.return.quantityTooLarge", limit)}
          onChange={onChange}
        />
      </RowBlock>
    );
  }

  const count = quantity || "0";
  return (
    <Row
      title={line.description}
      subtitle={details}
      trailing={
        <Stepper
          label={line.description}
          valueText={formatQuantity(count)}
          onDecrease={Number(count) > 0 ? () => onChange(addQuantities(count, "-1")) : undefined}
          onIncrease={
            Number(count) < Number(line.returnable_quantity) ? () => onChange(addQuantities(count, "1")) : undefined
          }
        />
      }
    />
  );
}
