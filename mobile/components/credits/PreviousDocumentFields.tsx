import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Columns, DateField, SelectInput, showErrorToast, TextField, VStack } from "@/components/ui";
import {
  PREVIOUS_TYPE_OPTIONS,
  type PreviousDocumentOutput,
  type PreviousDocumentValues,
} from "@/lib/credits/previous-form";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { getToday } from "@/lib/format";

interface PreviousDocumentFieldsProps {
  control: Control<PreviousDocumentValues, unknown, PreviousDocumentOutput>;
  editor: DraftEditor;
}

/** The identity that the previous program gave the document. */
export function PreviousDocumentFields({ control, editor }: PreviousDocumentFieldsProps) {
  const { t } = useTranslation();
  return (
    <VStack>
      <SelectInput
        label={t("credits.previous.type")}
        options={PREVIOUS_TYPE_OPTIONS}
        value={editor.draft.document_type}
        onChange={(typeCode) => void editor.changeHeader({ document_type: typeCode }).catch(showErrorToast)}
      />
      <Columns>
        <TextField
          control={control}
          name="series_code"
          label={t("credits.previous.series")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField control={control} name="number" label={t("credits.previous.number")} keyboardType="number-pad" />
      </Columns>
      <DateField control={control} name="issue_date" label={t("credits.previous.issueDate")} maximumDate={getToday()} />
      <TextField
        control={control}
        name="mark"
        label={t("credits.previous.mark")}
        hint={t("credits.previous.markHint")}
        keyboardType="number-pad"
      />
    </VStack>
  );
}
