import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Notice, Row, RowGroup, Section, SelectInput, SelectSheet } from "@/components/ui";
import { t } from "@/lib/i18n";
import {
  assignColumn,
  findColumnKey,
  getColumnLetters,
  type SourceColumn,
  type TableOptions,
  type TablePreview,
} from "@/lib/imports/table-options";

interface TableMappingProps {
  preview: TablePreview;
  options: TableOptions;
  /** Receives `options` with the user's correction. */
  onChange: (options: TableOptions) => void;
}

const MIN_HEADER_ROW_CHOICES = 9;

export function getSourceColumnName({ header, index }: SourceColumn): string {
  return header || t("imports.mapping.columnName", { letters: getColumnLetters(index) });
}

function ReadingOptions({ preview, options, onChange }: TableMappingProps) {
  const { t } = useTranslation();
  const lastRowNumber = Math.max(MIN_HEADER_ROW_CHOICES, preview.header_row_number + 1);
  const headerRowOptions = Array.from({ length: lastRowNumber + 1 }, (_, number) => ({
    value: number,
    label: number === 0 ? t("imports.mapping.noHeader") : t("imports.rowNumber", { number }),
  }));

  return (
    <Section title={t("imports.mapping.reading")}>
      <SelectInput
        label={t("imports.mapping.decimalMark")}
        placeholder={t("imports.mapping.automatic")}
        options={(["comma", "dot"] as const).map((value) => ({
          value,
          label: t(`imports.mapping.decimalMarks.${value}`),
        }))}
        value={options.decimal_mark ?? preview.decimal_mark}
        onChange={(decimalMark) => onChange({ ...options, decimal_mark: decimalMark })}
      />
      <SelectInput
        label={t("imports.mapping.headerRow")}
        options={headerRowOptions}
        value={options.header_row_number ?? preview.header_row_number}
        onChange={(number) => onChange({ ...options, header_row_number: number, mapping: null })}
      />
    </Section>
  );
}

/** Shows which field each column of the file goes to, and lets the user correct it and how the file is read. */
export function TableMapping({ preview, options, onChange }: TableMappingProps) {
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<SourceColumn | null>(null);
  const mapping = options.mapping ?? preview.mapping;
  const getTitle = (key: string | null) => preview.columns.find((column) => column.key === key)?.title;
  const missingTitles = preview.missing_column_keys.map(getTitle).join(", ");
  const fieldOptions = [
    { value: null, label: t("imports.mapping.skipped") },
    ...preview.columns.map(({ key, title, is_required }) => ({
      value: key,
      label: title,
      description: is_required ? t("imports.mapping.required") : undefined,
    })),
  ];

  function renderColumn(column: SourceColumn) {
    const name = getSourceColumnName(column);
    const title = getTitle(findColumnKey(mapping, column.index));
    const label = title ?? t("imports.mapping.skipped");
    return (
      <Row
        key={column.index}
        title={name}
        subtitle={column.samples.join(" · ")}
        numberOfLines={1}
        accessibilityLabel={`${name}: ${label}`}
        hasChevron
        onPress={() => setEditedColumn(column)}
      >
        <Badge label={label} tone={title ? "success" : "warning"} icon={title ? "checkmark" : "remove-circle"} />
      </Row>
    );
  }

  const readingOptions = <ReadingOptions preview={preview} options={options} onChange={onChange} />;
  const needsDecimalMark = preview.cell_errors.some(({ code }) => code === "ambiguous_number");
  return (
    <>
      {needsDecimalMark && readingOptions}
      <Section title={t("imports.mapping.title")} footnote={t("imports.mapping.footnote")}>
        {missingTitles !== "" && (
          <Notice tone="danger" message={t("imports.mapping.missing", { titles: missingTitles })} />
        )}
        <RowGroup>{preview.source_columns.map(renderColumn)}</RowGroup>
      </Section>
      {!needsDecimalMark && readingOptions}
      {editedColumn && (
        <SelectSheet<string | null>
          isOpen
          onClose={() => setEditedColumn(null)}
          title={getSourceColumnName(editedColumn)}
          options={fieldOptions}
          value={findColumnKey(mapping, editedColumn.index)}
          onSelect={(key) => onChange({ ...options, mapping: assignColumn(mapping, editedColumn.index, key) })}
        />
      )}
    </>
  );
}
