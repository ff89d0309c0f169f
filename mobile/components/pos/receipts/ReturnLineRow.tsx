import { useTranslation } from "react-i18next";

import { Button, HStack, QuantityInput, Row, RowBlock, Stepper, VStack } from "@/components/ui";
import { formatMoney, formatQuantity, joinDetails } from "@/lib/format";
import { isMeasuredUnit } from "@/lib/pos/basket";
import { formatLineQuantity, type ReceiptLine } from "@/lib/pos/receipt";
import { getFullReturnQuantity, isReturnQuantityValid } from "@/lib/pos/return";
import { addQuantities, MEASUREMENT_UNITS } from "@/lib/tax";

interface ReturnLineRowProps {
  line: ReceiptLine;
  quantity: string;
  onChange: (quantity: string) => void;
}

export function ReturnLineRow({ line, quantity, onChange }: ReturnLineRowProps) {
  const { t } = useTranslation();
  const limit = formatLineQuantity(line.returnable_quantity, line.unit);
  const details = joinDetails(t("pos.return.returnable", { limit }), formatMoney(line.returnable_cents));

  if (isMeasuredUnit(line.unit) || !Number.isInteger(Number(line.returnable_quantity))) {
    return (
      <RowBlock>
        <HStack>
          <VStack flex={1}>
            <QuantityInput
              label={line.description}
              hint={details}
              suffix={MEASUREMENT_UNITS[line.unit]?.symbol}
              value={quantity}
              error={isReturnQuantityValid(line, quantity) ? undefined : t("pos.return.quantityTooLarge", { limit })}
              onChange={onChange}
            />
          </VStack>
          <Button
            variant="secondary"
            size="small"
            label={t("pos.return.wholeLine")}
            onPress={() => onChange(getFullReturnQuantity(line))}
          />
        </HStack>
      </RowBlock>
    );
  }

  const count = quantity || "0";
  return (
    <Row
      title={line.description}
      subtitle={details}
      isTrailingWide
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
