import { useTranslation } from "react-i18next";

import {
  Button,
  FieldFrame,
  HeroFigure,
  IconButton,
  Notice,
  QueryView,
  Screen,
  SegmentedControl,
} from "@/components/ui";
import { WarehouseInput } from "@/components/warehouse/WarehouseField";
import {
  useConfirmImport,
  useImportPreviewQuery,
  type ImportKind,
  type ImportOptions,
  type ImportPreview,
} from "@/lib/api/imports";
import { formatInteger } from "@/lib/format";
import { isTableValid } from "@/lib/imports/table-options";

import { ImportCounts } from "./ImportCounts";
import { ImportResultScreen } from "./ImportResultScreen";
import { ImportSamples } from "./ImportSamples";
import { TableErrors } from "./TableErrors";
import { TableMapping } from "./TableMapping";
import { UnmappedColumnNotices } from "./UnmappedColumnNotices";

interface ImportPreviewScreenProps {
  kind: ImportKind;
  fileName: string;
  uploadPreview: ImportPreview;
  options: ImportOptions;
  onOptionsChange: (options: ImportOptions) => void;
  onPickFile: () => Promise<unknown>;
  onRestart: () => void;
}

interface PreviewContentProps {
  kind: ImportKind;
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

function ContactKindChoice({ options, onChange }: Pick<PreviewContentProps, "options" | "onChange">) {
  const { t } = useTranslation();
  const label = t("imports.contactKind");
  return (
    <FieldFrame label={label} hint={t("imports.contactKindHint")}>
      <SegmentedControl
        label={label}
        options={(["customer", "supplier"] as const).map((value) => ({ value, label: t(`contacts.filters.${value}`) }))}
        value={options.contact_kind ?? "customer"}
        onChange={(contactKind) => onChange({ ...options, contact_kind: contactKind })}
      />
    </FieldFrame>
  );
}

function PreviewContent({ kind, preview, options, onChange }: PreviewContentProps) {
  const { t } = useTranslation();
  const { table, ignored_opening_value_count: ignoredCount } = preview;
  const isValid = isTableValid(table);

  return (
    <>
      <TableErrors preview={table} />
      {isValid && (
        <>
          <UnmappedColumnNotices
            kind={kind}
            preview={table}
            onMappingChange={(mapping) => onChange({ ...options, mapping })}
          />
          <ImportCounts counts={preview} />
        </>
      )}
      {ignoredCount > 0 && <Notice message={t(`imports.${kind}.ignoredOpeningValues`, { count: ignoredCount })} />}
      {kind === "contacts" && !("kind" in table.mapping) && <ContactKindChoice options={options} onChange={onChange} />}
      {"stock_quantity" in table.mapping && (
        <WarehouseInput
          label={t("imports.stockWarehouse")}
          value={options.warehouse_id}
          onChange={(warehouseId) => onChange({ ...options, warehouse_id: warehouseId })}
        />
      )}
      <TableMapping preview={table} options={options} onChange={onChange} />
      <ImportSamples kind={kind} samples={preview.samples} />
    </>
  );
}

export function ImportPreviewScreen(props: ImportPreviewScreenProps) {
  const { kind, fileName, uploadPreview, options, onOptionsChange, onPickFile, onRestart } = props;
  const { t } = useTranslation();
  const previewQuery = useImportPreviewQuery(uploadPreview, options);
  const confirmImport = useConfirmImport(uploadPreview.id);
  if (confirmImport.isSuccess) {
    return (
      <ImportResultScreen
        kind={kind}
        jobId={uploadPreview.id}
        onBackToPreview={confirmImport.reset}
        onRestart={onRestart}
      />
    );
  }

  const table = previewQuery.data?.table;
  const rowCount = (table ?? uploadPreview.table).row_count;
  const canConfirm = table !== undefined && isTableValid(table);
  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      actions={
        canConfirm && (
          <IconButton icon="folder-open-outline" label={t("imports.pickAnotherFile")} onPress={onPickFile} />
        )
      }
      header={
        <HeroFigure
          label={fileName}
          value={t("imports.rowCount", { count: rowCount, formattedCount: formatInteger(rowCount) })}
        />
      }
      footer={
        canConfirm || previewQuery.isFetching ? (
          <Button
            label={t("imports.confirm")}
            isLoading={previewQuery.isFetching}
            onPress={() => confirmImport.mutateAsync(options)}
          />
        ) : (
          <Button variant="secondary" label={t("imports.pickAnotherFile")} onPress={onPickFile} />
        )
      }
    >
      <QueryView query={previewQuery}>
        {(preview) => <PreviewContent kind={kind} preview={preview} options={options} onChange={onOptionsChange} />}
      </QueryView>
    </Screen>
  );
}
