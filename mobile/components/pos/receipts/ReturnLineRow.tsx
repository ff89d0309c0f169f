import { useTranslation } from "react-i18next";

import { QuantityInput, Row, RowBlock, Stepper } from "@/components/ui";
import { formatMoney, joinDetails } from "@/lib/format";
import { isMeasuredUnit } from "@/lib/pos/basket";
import { formatLineQuantity, type ReceiptLine } from "@/lib/pos/receipt";
import { getFullReturnQuantity, isReturnQuantityValid } from "@/lib/pos/return";
import { MEASUREMENT_UNITS } from "@/lib/tax";

interface ReturnLineRowProps {
  line: ReceiptLine;
  /** Undefined while the line is not chosen. */
  quantity: string | undefined;
  onChange: (quantity: string | undefined) => void;
}

/** Counted goods step by one. Measured goods are chosen whole, and then their quantity can be typed. */
export function ReturnLineRow({ line, quantity, onChange }: ReturnLineRowProps) {
  const { t } = useTranslation();
  const limit = formatLineQuantity(line.returnable_quantity, line.unit);
  const isMeasured = isMeasuredUnit(line.unit) || !Number.isInteger(Number(line.returnable_quantity));
  const isValid = isReturnQuantityValid(line, quantity);
  const chosenQuantity = isValid && quantity ? Number(quantity) : 0;

  const decreaseQuantity = () => onChange(isMeasured || chosenQuantity === 1 ? undefined : String(chosenQuantity - 1));
  const increaseQuantity = () => onChange(isMeasured ? getFullReturnQuantity(line) : String(chosenQuantity + 1));

  return (
    <>
      <Row
        title={line.description}
        subtitle={joinDetails(t("pos.return.returnable", { limit }), formatMoney(line.returnable_cents))}
        isTrailingWide
        trailing={
          <Stepper
            label={line.description}
            valueText={chosenQuantity > 0 ? formatLineQuantity(String(chosenQuantity), line.unit) : "0"}
            onDecrease={quantity === undefined ? undefined : decreaseQuantity}
            onIncrease={chosenQuantity < Number(line.returnable_quantity) ? increaseQuantity : undefined}
          />
        }
      />
      {isMeasured && quantity !== undefined && (
        <RowBlock>
          <QuantityInput
            label={t("pos.return.quantity")}
            suffix={MEASUREMENT_UNITS[line.unit]?.symbol}
            value={quantity}
            error={isValid ? undefined : t("pos.return.quantityTooLarge", { limit })}
            onChange={onChange}
          />
        </RowBlock>
      )}
    </>
  );
}
