import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Row, SelectSheet, showErrorToast } from "@/components/ui";
import { useSeriesQuery } from "@/lib/api/series";
import { getFieldError } from "@/lib/documents/field-errors";
import { getTypeName, isNoteType } from "@/lib/documents/labels";
import {
  formatTypeChoice,
  getEditorTypeOptions,
  getTypeTileText,
  getUsualTypeCodes,
  isProratedCreditType,
  parseTypeChoice,
} from "@/lib/documents/type-options";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { useDraftSeries } from "@/lib/documents/use-draft-series";
import { formatDate, getToday, joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { getDocumentType } from "@/lib/tax";

export function TypeRow({ editor, isNumbered }: { editor: DraftEditor; isNumbered: boolean }) {
  const { draft, rules, errors, changeHeader } = editor;
  const { t } = useTranslation();
  const router = useRouter();
  const sheet = useDisclosure();
  const usualTypeCodes = getUsualTypeCodes(useSeriesQuery().data ?? []);
  const seriesCode = useDraftSeries(draft).selectedSeries?.code ?? rules.seriesCode;
  const typeName = getTypeName(draft);
  const subtitle = joinDetails(
    t("documents.editor.seriesNamed", { code: seriesCode }),
    !rules.isRecorded && formatDate(getToday()),
  );

  function selectType(value: string) {
    const choice = parseTypeChoice(value);
    const typeCode = choice.document_type;
    // Notes have an editor of their own, and these credits start from their original.
    if (isNoteType(typeCode) || isProratedCreditType(getDocumentType(typeCode))) {
      router.replace(`/documents/new?type=${typeCode}`);
    } else {
      changeHeader(choice).catch(showErrorToast);
    }
  }

  return (
    <>
      <Row
        tile={{ text: getTypeTileText(rules) }}
        title={typeName}
        subtitle={isNumbered ? undefined : subtitle}
        accessibilityLabel={`${t("documents.editor.type")}: ${typeName}`}
        error={getFieldError(errors, "document_type")}
        onPress={isNumbered ? undefined : sheet.open}
      />
      {sheet.isOpen && (
        <SelectSheet
          isOpen
          onClose={sheet.close}
          title={t("documents.editor.type")}
          options={getEditorTypeOptions(usualTypeCodes)}
          value={formatTypeChoice(draft)}
          onSelect={selectType}
        />
      )}
    </>
  );
}
