import { useController, useFieldArray, useFormContext, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProductPicker } from "@/components/products/ProductPicker";
import {
  Button,
  HStack,
  IconButton,
  QuantityInput,
  RowBlock,
  RowGroup,
  Section,
  Text,
  TextField,
  VStack,
} from "@/components/ui";
import type { Product } from "@/lib/api/products";
import { createNoteLine, type NoteLine, type NoteValues } from "@/lib/delivery/note-form";
import { MAX_LINE_COUNT } from "@/lib/documents/draft";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { getUnitSymbol } from "@/lib/products/product-labels";
import { sizes, spacing } from "@/lib/theme";

function ErrorText({ message }: { message: string | undefined }) {
  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

function LineFields({ line, index, onRemove }: { line: NoteLine; index: number; onRemove: () => void }) {
  const { t } = useTranslation();
  const { control } = useFormContext<NoteValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: `lines.${index}.quantity` });
  const { description } = line;
  return (
    <RowBlock>
      <HStack align={line.product_id ? "center" : "flex-start"}>
        <VStack flex={1} gap="xxs">
          {line.product_id ? (
            <>
              <Text variant="bodyStrong">{description}</Text>
              <Text variant="caption" color="textSecondary">
                {line.product_code}
              </Text>
            </>
          ) : (
            <TextField control={control} name={`lines.${index}.description`} label={t("delivery.editor.description")} />
          )}
        </VStack>
        <View style={styles.quantity}>
          <QuantityInput
            ref={ref}
            value={value}
            onChange={onChange}
            onBlur={onBlur}
            label={t("delivery.editor.quantityLabel")}
            aria-label={t("delivery.editor.quantity", { description })}
            suffix={getUnitSymbol(line)}
          />
        </View>
        <View style={styles.removeButton}>
          <IconButton
            icon="trash-outline"
            size={sizes.icon}
            label={t("delivery.editor.removeLine", { description })}
            onPress={onRemove}
          />
        </View>
      </HStack>
      <ErrorText message={fieldState.error?.message} />
    </RowBlock>
  );
}

export function NoteLinesField({ warehouseId }: { warehouseId: string | null }) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { control } = useFormContext<NoteValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const linesError = useFormState({ control }).errors.lines;

  function addProduct({ id, code, name, unit, unit_name: unitName }: Product): void {
    const line = createNoteLine({ product_id: id, product_code: code, description: name, unit, unit_name: unitName });
    append(line, { shouldFocus: false });
  }

  return (
    <Section title={t("delivery.detail.goods")}>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map((line, index) => (
            <LineFields key={line.id} line={line} index={index} onRemove={() => remove(index)} />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t("delivery.editor.addLine")}
        disabled={fields.length >= MAX_LINE_COUNT}
        onPress={picker.open}
      />
      <ErrorText message={linesError?.root?.message ?? linesError?.message} />
      <ProductPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        warehouseId={warehouseId}
        onSelect={addProduct}
        onFreeText={(description) => append(createNoteLine({ description }), { shouldFocus: false })}
      />
    </Section>
  );
}

const QUANTITY_WIDTH = 116;

const styles = StyleSheet.create({
  quantity: { width: QUANTITY_WIDTH },
  removeButton: { alignSelf: "flex-end", marginHorizontal: -spacing.sm },
});
