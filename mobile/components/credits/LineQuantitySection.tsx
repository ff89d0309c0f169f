import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Row, RowGroup, Section, Stepper } from "@/components/ui";
import type { RemainingLine } from "@/lib/api/document-links";
import { hasQuantity, selectAllLines, type LimitField, type LineQuantities } from "@/lib/credits/line-selection";
import { formatMoney, formatQuantity, joinDetails } from "@/lib/format";
import { formatQuantityWithUnit } from "@/lib/products/product-labels";
import { addQuantities, compareQuantities, subtractQuantities } from "@/lib/tax";

import { QuantitySheet } from "./QuantitySheet";

interface LineQuantityRowProps {
  item: RemainingLine;
  limit: string;
  quantity: string;
  onChange: (changes: LineQuantities) => void;
  onType: (item: RemainingLine) => void;
}

const LineQuantityRow = memo(function LineQuantityRow({
  item,
  limit,
  quantity,
  onChange,
  onType,
}: LineQuantityRowProps) {
  const { t } = useTranslation();
  const { line } = item;
  const smallerQuantity = compareQuantities(quantity, "1") > 0 ? subtractQuantities(quantity, "1") : "0";
  const largerQuantity =
    compareQuantities(addQuantities(quantity, "1"), limit) < 0 ? addQuantities(quantity, "1") : limit;
  return (
    <Row
      title={line.description}
      numberOfLines={4}
      titleColor={hasQuantity(quantity) ? undefined : "textSecondary"}
      subtitle={joinDetails(
        t("credits.selection.limit", { quantity: formatQuantityWithUnit(limit, line) }),
        line.unit_price_cents > 0 && formatMoney(line.unit_price_cents),
      )}
      isTrailingWide
      trailing={
        <Stepper
          label={line.description}
          valueText={formatQuantity(quantity)}
          onDecrease={hasQuantity(quantity) ? () => onChange({ [line.id]: smallerQuantity }) : undefined}
          onIncrease={
            compareQuantities(quantity, limit) < 0 ? () => onChange({ [line.id]: largerQuantity }) : undefined
          }
          onValuePress={() => onType(item)}
        />
      }
    />
  );
});

interface LineQuantitySectionProps {
  title: string;
  footnote?: string;
  lines: readonly RemainingLine[];
  limitField: LimitField;
  quantities: LineQuantities;
  /** Receives the changed lines only. It must keep its identity between renders, or every row renders again. */
  onChange: (changes: LineQuantities) => void;
}

/** Lets the user choose how much of each line to take, up to what the line has left. */
export function LineQuantitySection({
  title,
  footnote,
  lines,
  limitField,
  quantities,
  onChange,
}: LineQuantitySectionProps) {
  const { t } = useTranslation();
  const [typedItem, setTypedItem] = useState<RemainingLine | null>(null);
  const getQuantity = (item: RemainingLine) => quantities[item.line.id] ?? "0";

  const selectAll = {
    label: t("credits.selection.selectAll"),
    accessibilityLabel: t("credits.selection.selectAllOf", { title }),
    onPress: () => onChange(selectAllLines(lines, limitField)),
  };
  const selectNone = {
    label: t("credits.selection.selectNone"),
    accessibilityLabel: t("credits.selection.selectNoneOf", { title }),
    onPress: () => onChange(Object.fromEntries(lines.map(({ line }) => [line.id, "0"]))),
  };
  const isAllSelected = lines.every((item) => compareQuantities(getQuantity(item), item[limitField]) === 0);

  return (
    <Section title={title} footnote={footnote} action={isAllSelected ? selectNone : selectAll}>
      <RowGroup>
        {lines.map((item) => (
          <LineQuantityRow
            key={item.line.id}
            item={item}
            limit={item[limitField]}
            quantity={getQuantity(item)}
            onChange={onChange}
            onType={setTypedItem}
          />
        ))}
      </RowGroup>
      {typedItem && (
        <QuantitySheet
          line={typedItem.line}
          quantity={getQuantity(typedItem)}
          limit={typedItem[limitField]}
          onSave={(quantity) => onChange({ [typedItem.line.id]: quantity })}
          onClose={() => setTypedItem(null)}
        />
      )}
    </Section>
  );
}
