import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipRow } from "@/components/ui";

export type ProductFilter = "all" | "bestSellers" | { category: string };

interface ProductFilterChipsProps {
  categories: string[];
  hasBestSellers: boolean;
  filter: ProductFilter;
  onChange: (filter: ProductFilter) => void;
}

export const ProductFilterChips = memo(function ProductFilterChips(props: ProductFilterChipsProps) {
  const { categories, hasBestSellers, filter, onChange } = props;
  const { t } = useTranslation();
  if (!hasBestSellers && categories.length === 0) return null;
  return (
    <ChipRow>
      {hasBestSellers && (
        <Chip
          label={t("pos.grid.bestSellers")}
          isSelected={filter === "bestSellers"}
          onPress={() => onChange("bestSellers")}
        />
      )}
      <Chip label={t("common.all")} isSelected={filter === "all"} onPress={() => onChange("all")} />
      {categories.map((category) => (
        <Chip
          key={category}
          label={category}
          isSelected={typeof filter === "object" && filter.category === category}
          onPress={() => onChange({ category })}
        />
      ))}
    </ChipRow>
  );
});
