import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Columns, Notice } from "@/components/ui";
import type { ImportKind } from "@/lib/api/imports";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import {
  assignColumn,
  findUnmappedPriceColumn,
  getUnmappedColumns,
  PRICE_KEYS,
  type TablePreview,
} from "@/lib/imports/table-options";
import { spacing } from "@/lib/theme";

import { getSourceColumnName } from "./TableMapping";

interface UnmappedColumnNoticesProps {
  kind: ImportKind;
  preview: TablePreview;
  onMappingChange: (mapping: TablePreview["mapping"]) => void;
}

/** Asks whether an unmapped price includes VAT, and names the other columns that would not be imported. */
export function UnmappedColumnNotices({ kind, preview, onMappingChange }: UnmappedColumnNoticesProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const priceColumn = kind === "products" ? findUnmappedPriceColumn(preview) : undefined;
  const skippedNames = getUnmappedColumns(preview)
    .filter((column) => column !== priceColumn)
    .map((column) => `«${getSourceColumnName(column)}»`);

  return (
    <>
      {priceColumn && (
        <Notice
          tone="warning"
          icon="help-circle"
          title={t("imports.priceQuestion.title", { column: priceColumn.header })}
          message={t("imports.priceQuestion.message")}
        >
          <View style={{ paddingTop: spacing.sm }}>
            <Columns isStacked={isNarrow}>
              {PRICE_KEYS.map((key) => (
                <Button
                  key={key}
                  variant="secondary"
                  size="small"
                  label={t(`imports.priceQuestion.${key}`)}
                  onPress={() => onMappingChange(assignColumn(preview.mapping, priceColumn.index, key))}
                />
              ))}
            </Columns>
          </View>
        </Notice>
      )}
      {skippedNames.length > 0 && (
        <Notice
          tone="warning"
          message={t("imports.mapping.skippedNotice", { count: skippedNames.length, names: skippedNames.join(", ") })}
        />
      )}
    </>
  );
}
