import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TableErrors } from "@/components/imports/TableErrors";
import { TableMapping } from "@/components/imports/TableMapping";
import {
  Button,
  Card,
  HeroFigure,
  KeyValueRow,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  Section,
  showToast,
} from "@/components/ui";
import { type StatementPreview, useImportStatement, useStatementPreviewQuery } from "@/lib/api/banks";
import { getErrorMessage, isRefusal } from "@/lib/api/errors";
import type { LocalFile } from "@/lib/devices";
import { formatDate, formatInteger, formatSignedMoney } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useGoBack } from "@/lib/hooks/use-go-back";
import { isTableValid, type TableOptions } from "@/lib/imports/table-options";

function BalanceNotice({ differenceCents }: { differenceCents: number | null }) {
  const { t } = useTranslation();
  if (differenceCents === null) return null;
  if (differenceCents === 0) return <Notice tone="success" message={t("banks.import.balanceAgrees")} />;
  const difference = formatSignedMoney(differenceCents);
  return <Notice tone="warning" message={t("banks.import.balanceDiffers", { difference })} />;
}

function PreviewSummary({ preview }: { preview: StatementPreview }) {
  const { t } = useTranslation();
  return (
    <>
      {preview.new_count === 0 && <Notice message={t("banks.import.nothingNew")} />}
      <Card>
        <KeyValueRow label={t("banks.import.incoming")} value={formatSignedMoney(preview.incoming_cents)} />
        <KeyValueRow label={t("banks.import.outgoing")} value={formatSignedMoney(-preview.outgoing_cents)} />
        {preview.duplicate_count > 0 && (
          <KeyValueRow label={t("banks.import.duplicateCount")} value={formatInteger(preview.duplicate_count)} />
        )}
        {preview.locked_count > 0 && (
          <KeyValueRow label={t("banks.import.lockedCount")} value={formatInteger(preview.locked_count)} />
        )}
      </Card>
      <BalanceNotice differenceCents={preview.balance_difference_cents} />
    </>
  );
}

function PreviewMovements({ movements }: Pick<StatementPreview, "movements">) {
  const { t } = useTranslation();
  if (movements.length === 0) return null;
  return (
    <Section title={t("banks.import.preview")}>
      <RowGroup>
        {movements.map((movement, index) => (
          <Row
            key={index}
            title={movement.description || t("banks.movements.noDescription")}
            subtitle={formatDate(movement.date)}
            value={formatSignedMoney(movement.amount_cents)}
            valueColor={movement.amount_cents > 0 ? "success" : "text"}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface StatementPreviewScreenProps {
  accountId: string;
  file: LocalFile;
  onPickFile: () => Promise<unknown>;
}

export function StatementPreviewScreen({ accountId, file, onPickFile }: StatementPreviewScreenProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const mapping = useDisclosure();
  const [options, setOptions] = useState<TableOptions>({});
  const previewQuery = useStatementPreviewQuery({ accountId, file, options });
  const importStatement = useImportStatement();
  const preview = previewQuery.data;
  const isValid = preview !== undefined && isTableValid(preview.table);
  const canImport = isValid && preview.new_count > 0;

  async function importFile() {
    const { created_count } = await importStatement.mutateAsync({ accountId, file, options });
    showToast(t("banks.import.done", { count: created_count }));
    goBack();
  }

  function renderPreview({ table, layout, movements }: StatementPreview) {
    return (
      <>
        <TableErrors preview={table} />
        {isValid && <PreviewSummary preview={preview} />}
        {isValid && layout && !mapping.isOpen ? (
          <RowGroup>
            <Row
              icon="grid-outline"
              title={t("banks.import.columns")}
              subtitle={t("banks.import.columnsHint")}
              onPress={mapping.open}
            />
          </RowGroup>
        ) : (
          <TableMapping preview={table} options={options} onChange={setOptions} />
        )}
        {isValid && <PreviewMovements movements={movements} />}
      </>
    );
  }

  return (
    <Screen
      title={t("banks.import.title")}
      header={
        preview && (
          <HeroFigure
            label={file.name}
            value={isValid ? t("banks.import.newCount", { count: preview.new_count }) : t("banks.import.needsReview")}
            caption={preview.layout ? t(`banks.import.layouts.${preview.layout}`) : t("banks.import.unknownLayout")}
          />
        )
      }
      footer={
        canImport ? (
          <Button
            label={t("banks.import.submit", { count: preview.new_count })}
            isLoading={previewQuery.isFetching}
            onPress={importFile}
          />
        ) : (
          <Button variant="secondary" label={t("imports.pickAnotherFile")} onPress={onPickFile} />
        )
      }
    >
      {isRefusal(previewQuery.error) ? (
        <Notice tone="danger" title={file.name} message={getErrorMessage(previewQuery.error)} />
      ) : (
        <QueryView query={previewQuery}>{renderPreview}</QueryView>
      )}
    </Screen>
  );
}
