import { useTranslation } from "react-i18next";

import { Button, Input, Row, SelectInput, Sheet } from "@/components/ui";
import { WarehouseInput } from "@/components/warehouse/WarehouseField";
import { useActiveWarehouses } from "@/lib/api/warehouses";
import { getFieldError } from "@/lib/documents/field-errors";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { useDraftSeries } from "@/lib/documents/use-draft-series";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

const MAX_NOTES_LENGTH = 2000;

/** Notes, and the series and warehouse where the company has more than one. */
export function DetailsRow({ editor, isNumbered }: { editor: DraftEditor; isNumbered: boolean }) {
  const { draft, rules, errors, updateDraft } = editor;
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const warehouses = useActiveWarehouses();
  const { availableSeries, selectedSeries } = useDraftSeries(draft);
  const hasSeriesChoice = !isNumbered && (availableSeries.length > 1 || errors.series_id !== undefined);
  const hasWarehouseChoice =
    (rules.stockEffect !== "none" && warehouses.length > 1) || errors.warehouse_id !== undefined;
  const title = t(hasSeriesChoice || hasWarehouseChoice ? "documents.editor.details" : "documents.editor.notes");

  return (
    <>
      <Row
        icon="reader-outline"
        title={title}
        subtitle={draft.notes}
        error={getFieldError(errors, "notes", "series_id", "warehouse_id")}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        footer={<Button label={t("common.done")} onPress={sheet.close} />}
      >
        {hasSeriesChoice && (
          <SelectInput
            label={t("documents.editor.series")}
            options={availableSeries.map(({ id, code }) => ({ value: id, label: code }))}
            value={selectedSeries?.id}
            onChange={(id) => updateDraft({ series_id: id })}
          />
        )}
        {hasWarehouseChoice && (
          <WarehouseInput
            value={draft.warehouse_id}
            error={errors.warehouse_id}
            onChange={(id) => updateDraft({ warehouse_id: id })}
          />
        )}
        <Input
          label={t("documents.editor.notes")}
          hint={t("documents.editor.notesHint")}
          multiline
          maxLength={MAX_NOTES_LENGTH}
          value={draft.notes}
          onChangeText={(notes) => updateDraft({ notes })}
        />
      </Sheet>
    </>
  );
}
