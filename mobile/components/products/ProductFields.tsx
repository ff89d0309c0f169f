import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Chip,
  ChipRow,
  Columns,
  QuantityField,
  Section,
  SegmentedField,
  SelectField,
  SwitchField,
  TextField,
} from "@/components/ui";
import { WarehouseField } from "@/components/warehouse/WarehouseField";
import { useProductCategoriesQuery } from "@/lib/api/products";
import { matchesSearchText } from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { getE3Codes, INCOME_CATEGORIES } from "@/lib/products/product-classifications";
import { getUnitSymbol } from "@/lib/products/product-labels";
import { CATEGORY_LABELS, E3_LABELS, MEASUREMENT_UNITS, OTHER_UNIT } from "@/lib/tax";

import { ProductPriceFields } from "./ProductPriceFields";
import { ScanButton } from "./ScanButton";
import type { ProductForm } from "./use-product-form";

interface ProductFieldsProps {
  form: ProductForm;
  /** Absent for a new product. */
  productId?: string;
}

const UNIT_OPTIONS = Object.entries(MEASUREMENT_UNITS).map(([code, { label }]) => ({ value: Number(code), label }));
const MAX_CATEGORY_SUGGESTIONS = 12;

function StockFields({ form: { control }, productId }: ProductFieldsProps) {
  const { t } = useTranslation();
  const [tracksStock, unit, unitName] = useWatch({ control, name: ["track_stock", "unit", "unit_name"] });
  const isNarrow = useIsNarrow();
  const suffix = getUnitSymbol({ unit, unit_name: unit === OTHER_UNIT ? unitName : "" });
  return (
    <Section title={t("products.sections.stock")}>
      <SwitchField control={control} name="track_stock" label={t("products.fields.trackStock")} />
      {tracksStock && (
        <Columns isStacked={isNarrow}>
          {!productId && (
            <QuantityField
              control={control}
              name="opening_stock"
              label={t("products.fields.openingStock")}
              suffix={suffix}
              placeholder="0"
            />
          )}
          <QuantityField
            control={control}
            name="low_stock_level"
            label={t("products.fields.lowStockLevel")}
            suffix={suffix}
          />
        </Columns>
      )}
      {tracksStock && !productId && <WarehouseField control={control} name="warehouse_id" />}
    </Section>
  );
}

function CategoryField({ form }: ProductFieldsProps) {
  const { t } = useTranslation();
  const category = useWatch({ control: form.control, name: "category" });
  const suggestions = (useProductCategoriesQuery().data ?? [])
    .filter((name) => name !== category && matchesSearchText(name, category))
    .slice(0, MAX_CATEGORY_SUGGESTIONS);
  return (
    <>
      <TextField control={form.control} name="category" label={t("products.fields.category")} isOptional />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => form.setValue("category", name, { shouldDirty: true })} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function ClassificationFields({ form }: ProductFieldsProps) {
  const { t } = useTranslation();
  const e3Codes = getE3Codes(useWatch({ control: form.control, name: "income_category" }));
  const createOptions = (codes: string[], labels: Record<string, string>) => [
    { value: "", label: t("products.fields.automaticClassification") },
    ...codes.map((code) => ({ value: code, label: labels[code] ?? code })),
  ];
  return (
    <Section title={t("products.sections.myData")}>
      <SelectField
        control={form.control}
        name="income_category"
        label={t("products.fields.incomeCategory")}
        options={createOptions(INCOME_CATEGORIES, CATEGORY_LABELS)}
        onValueChange={() => form.setValue("e3_code", "")}
      />
      {e3Codes.length > 0 && (
        <SelectField
          control={form.control}
          name="e3_code"
          label={t("products.fields.e3Code")}
          options={createOptions(e3Codes, E3_LABELS)}
        />
      )}
    </Section>
  );
}

export function ProductFields({ form, productId }: ProductFieldsProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [kind, unit] = useWatch({ control, name: ["kind", "unit"] });
  return (
    <>
      <SegmentedField
        control={control}
        name="kind"
        label={t("products.fields.kind")}
        options={[
          { value: "goods", label: t("products.kinds.goods") },
          { value: "service", label: t("products.kinds.service") },
        ]}
      />
      <TextField control={control} name="name" label={t("products.fields.name")} />
      <SelectField control={control} name="unit" label={t("products.fields.unit")} options={UNIT_OPTIONS} />
      {unit === OTHER_UNIT && (
        <TextField
          control={control}
          name="unit_name"
          label={t("products.fields.unitName")}
          placeholder={t("products.fields.unitNamePlaceholder")}
          autoCapitalize="none"
        />
      )}
      <ProductPriceFields form={form} />
      {kind === "goods" && <StockFields form={form} productId={productId} />}
      <Section title={t("products.sections.identity")}>
        <TextField
          control={control}
          name="code"
          label={t("products.fields.code")}
          hint={t("products.fields.codeHint")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          control={control}
          name="barcode"
          label={t("products.fields.barcode")}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          trailing={<ScanButton onScan={(barcode) => form.setValue("barcode", barcode, { shouldDirty: true })} />}
          isOptional
        />
        <CategoryField form={form} />
      </Section>
      <ClassificationFields form={form} />
    </>
  );
}
