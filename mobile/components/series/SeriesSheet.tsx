import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { RecordFormSheet } from "@/components/records/RecordForm";
import { KeyValueRow, RowBlock, RowGroup, SelectField, SwitchField, Text, TextField } from "@/components/ui";
import { useCreateSeries, useUpdateSeries, type Series } from "@/lib/api/series";
import { useDevices } from "@/lib/devices";
import { getTypeOptions } from "@/lib/documents/type-options";
import { getSeriesValues, seriesSchema } from "@/lib/series/series-form";
import { getDocumentType } from "@/lib/tax";

/** Edits `series`, or with null creates one. */
export function SeriesSheet({ series, onClose }: { series: Series | null; onClose: () => void }) {
  const { t } = useTranslation();
  const [newId] = useState(useDevices().createUuid);
  const createSeries = useCreateSeries();
  const updateSeries = useUpdateSeries();
  const form = useForm({ resolver: zodResolver(seriesSchema), defaultValues: getSeriesValues(series) });
  const { control } = form;

  function saveSeries({ document_type, is_archived, ...fields }: z.output<typeof seriesSchema>) {
    return series
      ? updateSeries.mutateAsync({ id: series.id, is_archived, ...fields })
      : createSeries.mutateAsync({ id: newId, document_type, ...fields });
  }

  return (
    <RecordFormSheet
      title={series ? t("series.named", { code: series.code }) : t("series.add")}
      subtitle={series ? getDocumentType(series.document_type).name : undefined}
      form={form}
      save={saveSeries}
      onSaved={onClose}
      onClose={onClose}
    >
      {!series && (
        <SelectField
          control={control}
          name="document_type"
          label={t("series.documentType")}
          options={getTypeOptions()}
        />
      )}
      {series?.is_used ? (
        <RowGroup>
          <RowBlock>
            <KeyValueRow label={t("series.startingNumber")} value={String(series.starting_number)} />
            <KeyValueRow label={t("series.nextNumberLabel")} value={String(series.next_number)} />
            <Text variant="caption" color="textSecondary">
              {t("series.usedNote")}
            </Text>
          </RowBlock>
        </RowGroup>
      ) : (
        <>
          <TextField
            control={control}
            name="code"
            label={t("series.code")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="starting_number"
            label={t("series.startingNumber")}
            hint={t("series.startingNumberHint")}
            keyboardType="number-pad"
          />
        </>
      )}
      <SwitchField
        control={control}
        name="is_default"
        label={t("series.isDefault")}
        hint={t(series?.is_default ? "series.isDefaultLockedHint" : "series.isDefaultHint")}
        disabled={series?.is_default}
      />
      {series && !series.is_default && (
        <SwitchField
          control={control}
          name="is_archived"
          label={t("series.isArchived")}
          hint={t("series.isArchivedHint")}
        />
      )}
    </RecordFormSheet>
  );
}
