import { useFieldArray, useFormState, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ProductPicker } from "@/components/products/ProductPicker";
import { ScanButton } from "@/components/products/ScanButton";
import { AddRow } from "@/components/records/AddRow";
import {
  IconButton,
  Notice,
  QuantityField,
  RowBlock,
  RowGroup,
  Section,
  showErrorToast,
  showToast,
} from "@/components/ui";
import { translateErrorCode } from "@/lib/api/errors";
import { fetchProductByBarcode, type Product } from "@/lib/api/products";
import { useWarehouseQuantitiesQuery } from "@/lib/api/stock";
import { formatQuantity, joinDetails, parseQuantity } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { compareQuantities, subtractQuantities } from "@/lib/tax";
import { createOperationLine, type OperationValues } from "@/lib/warehouse/warehouse-forms";

interface OperationLinesProps {
  control: Control<OperationValues>;
  /** True when the quantities are counts, not changes. */
  isCount: boolean;
}

interface LineFieldProps extends OperationLinesProps {
  line: OperationValues["lines"][number];
  index: number;
  availableQuantity: string | undefined;
  onRemove: () => void;
}

function LineField({ control, isCount, line, index, availableQuantity, onRemove }: LineFieldProps) {
  const { t } = useTranslation();
  const { productName, unitSymbol } = line;
  const quantity = useWatch({ control, name: `lines.${index}.quantity` }) ?? "";

  function getHint() {
    if (availableQuantity === undefined) return undefined;
    const available = t("warehouse.operation.available", { quantity: formatQuantity(availableQuantity) });
    if (!isCount || parseQuantity(quantity) === null) return available;
    const difference = subtractQuantities(quantity, availableQuantity);
    const sign = compareQuantities(difference, "0") > 0 ? "+" : "";
    return joinDetails(available, t("warehouse.operation.difference", { quantity: sign + formatQuantity(difference) }));
  }

  return (
    <RowBlock>
      <QuantityField
        control={control}
        name={`lines.${index}.quantity`}
        label={productName}
        hint={getHint()}
        placeholder={t(isCount ? "warehouse.operation.countedQuantity" : "warehouse.operation.quantity")}
        suffix={unitSymbol}
        autoFocus={index === 0}
        trailing={
          <IconButton
            icon="trash-outline"
            label={t("warehouse.operation.removeLine", { name: productName })}
            onPress={onRemove}
          />
        }
      />
    </RowBlock>
  );
}

export function OperationLines({ control, isCount }: OperationLinesProps) {
  const { t } = useTranslation();
  const productPicker = useDisclosure();
  const { fields: lines, append, remove } = useFieldArray({ control, name: "lines" });
  const { errors } = useFormState({ control, name: "lines" });
  const warehouseId = useWatch({ control, name: "warehouse_id" });
  const productIds = lines.map((line) => line.product_id);
  const availableQuantities = useWarehouseQuantitiesQuery(warehouseId, productIds).data;
  const errorMessage = errors.lines?.message ?? errors.lines?.root?.message;

  function addLine(product: Product) {
    if (!product.track_stock) {
      showToast(translateErrorCode("product_not_tracked", { product_name: product.name }), "warning");
    } else if (productIds.includes(product.id)) {
      showToast(translateErrorCode("product_repeated", { product_name: product.name }), "warning");
    } else {
      append(createOperationLine(product), { focusName: `lines.${lines.length}.quantity` });
    }
  }

  async function addScannedLine(barcode: string) {
    const product = await fetchProductByBarcode(barcode);
    if (product) addLine(product);
    else showToast(t("products.unknownBarcode", { barcode }), "warning");
  }

  return (
    <Section title={t("warehouse.operation.lines")}>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <RowGroup>
        {lines.map((line, index) => (
          <LineField
            key={line.id}
            control={control}
            isCount={isCount}
            line={line}
            index={index}
            availableQuantity={availableQuantities?.[line.product_id]}
            onRemove={() => remove(index)}
          />
        ))}
        <AddRow
          title={t("warehouse.operation.addLine")}
          onPress={productPicker.open}
          trailing={<ScanButton onScan={(barcode) => addScannedLine(barcode).catch(showErrorToast)} />}
        />
      </RowGroup>
      <ProductPicker
        isOpen={productPicker.isOpen}
        onClose={productPicker.close}
        onSelect={addLine}
        warehouseId={warehouseId}
        isStockTracked
      />
    </Section>
  );
}
