import { useTranslation } from "react-i18next";

import { Button, Notice, Row, RowGroup, Text } from "@/components/ui";
import { translateErrorCode } from "@/lib/api/errors";
import { formatInteger } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import type { TablePreview } from "@/lib/imports/table-options";

import { getSourceColumnName } from "./TableMapping";

const COLLAPSED_ERROR_COUNT = 5;

/** Lists a file's errors by row and column. It renders nothing for a valid file. */
export function TableErrors({ preview }: { preview: TablePreview }) {
  const { t } = useTranslation();
  const expansion = useDisclosure();
  const { error_count: errorCount, cell_errors: cellErrors } = preview;
  if (preview.row_count === 0) return <Notice tone="danger" message={translateErrorCode("file_empty")} />;
  if (errorCount === 0) return null;

  function getLocation({ row_number: number, column_key: key }: (typeof cellErrors)[number]) {
    const sourceColumn = preview.source_columns.find(({ index }) => key !== null && index === preview.mapping[key]);
    return sourceColumn
      ? t("imports.errors.location", { number, column: getSourceColumnName(sourceColumn) })
      : t("imports.rowNumber", { number });
  }

  const shownErrors = expansion.isOpen ? cellErrors : cellErrors.slice(0, COLLAPSED_ERROR_COUNT);
  return (
    <>
      <Notice
        tone="danger"
        title={t("imports.errors.title", { count: errorCount, formattedCount: formatInteger(errorCount) })}
        message={t("imports.errors.message")}
      />
      <RowGroup>
        {shownErrors.map((error, index) => (
          <Row
            key={index}
            title={getLocation(error)}
            subtitle={error.value && t("imports.errors.value", { value: error.value })}
          >
            <Text variant="caption" color="danger">
              {t(`imports.cellErrors.${error.code}`, { defaultValue: translateErrorCode(error.code) })}
            </Text>
          </Row>
        ))}
      </RowGroup>
      {shownErrors.length < cellErrors.length && (
        <Button variant="secondary" label={t("imports.errors.showMore")} onPress={expansion.open} />
      )}
      {expansion.isOpen && cellErrors.length < errorCount && (
        <Text variant="caption" color="textSecondary">
          {t("imports.errors.truncated", { shownCount: cellErrors.length })}
        </Text>
      )}
    </>
  );
}
