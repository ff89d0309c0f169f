import { useTranslation } from "react-i18next";

import { Columns, DateInput, Input, RowGroup, VStack } from "@/components/ui";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { getToday } from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";

import { CounterpartyRow } from "./CounterpartyRow";
import { OriginalRow } from "./OriginalRow";
import { TypeRow } from "./TypeRow";

const MAX_NUMBER_LENGTH = 50;

/** Type, counterparty, and the identifying fields that only some types have. */
export function HeaderSection({ editor, isNumbered }: { editor: DraftEditor; isNumbered: boolean }) {
  const { draft, rules, errors, updateDraft } = editor;
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <VStack>
      <RowGroup>
        <TypeRow editor={editor} isNumbered={isNumbered} />
        <CounterpartyRow editor={editor} isNumbered={isNumbered} />
        {rules.originalTypes.length > 0 && <OriginalRow editor={editor} isNumbered={isNumbered} />}
      </RowGroup>
      {rules.isRecorded && (
        <Columns isStacked={isNarrow}>
          <Input
            label={t("documents.editor.externalNumber")}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={MAX_NUMBER_LENGTH}
            value={draft.external_number}
            error={errors.external_number}
            onChangeText={(text) => updateDraft({ external_number: text })}
          />
          <DateInput
            label={t("documents.editor.issueDate")}
            value={draft.issue_date ?? getToday()}
            maximumDate={getToday()}
            error={errors.issue_date}
            onChange={(date) => updateDraft({ issue_date: date })}
          />
        </Columns>
      )}
      {rules.requiresTableNumber && (
        <Input
          label={t("documents.editor.tableNumber")}
          maxLength={MAX_NUMBER_LENGTH}
          value={draft.table_number}
          error={errors.table_number}
          onChangeText={(text) => updateDraft({ table_number: text })}
        />
      )}
    </VStack>
  );
}
