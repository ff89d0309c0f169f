import { useRouter } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, RowGroup, Screen, SelectInput, showToast } from "@/components/ui";
import { useConvertDocument, type DocumentRemainder } from "@/lib/api/document-links";
import {
  getConversionOptions,
  getLimitField,
  getLineGroups,
  getOpenTypeCodes,
  isReturn,
} from "@/lib/credits/conversion";
import { buildLineQuantities, selectAllLines, type LineQuantities } from "@/lib/credits/line-selection";
import { useDevices } from "@/lib/devices";
import { getDocumentLabel, getDocumentPath } from "@/lib/documents/labels";

import { LineQuantitySection } from "./LineQuantitySection";
import { SourceRow } from "./SourceRow";

export function ConversionForm({
  remainder,
  initialTypeCode,
}: {
  remainder: DocumentRemainder;
  initialTypeCode: string;
}) {
  const { t } = useTranslation();
  const router = useRouter();
  const [draftId] = useState(useDevices().createUuid);
  const convertDocument = useConvertDocument(remainder.document.id);
  const [typeCode, setTypeCode] = useState(initialTypeCode);
  const limitField = getLimitField(remainder, typeCode);
  const [quantities, setQuantities] = useState(() => selectAllLines(remainder.lines, limitField));
  const changeQuantities = useCallback(
    (changes: LineQuantities) => setQuantities((current) => ({ ...current, ...changes })),
    [],
  );
  const groups = getLineGroups(remainder, typeCode);
  const isReturnNote = isReturn(remainder, typeCode);

  function changeType(newTypeCode: string) {
    const newLimitField = getLimitField(remainder, newTypeCode);
    if (newLimitField !== limitField) setQuantities(selectAllLines(remainder.lines, newLimitField));
    setTypeCode(newTypeCode);
  }

  async function openDraft() {
    const lines = groups.flatMap((group) => buildLineQuantities(group.lines, quantities));
    if (lines.length === 0) return showToast(t("credits.conversion.nothingSelected"), "warning");
    const draft = await convertDocument.mutateAsync({ id: draftId, document_type: typeCode, lines });
    router.replace(`${getDocumentPath(draft)}/edit`);
  }

  return (
    <Screen
      title={t(isReturnNote ? "credits.conversion.returnTitle" : "credits.conversion.title")}
      leading="close"
      footer={<Button label={t("common.continue")} onPress={openDraft} />}
    >
      <RowGroup>
        <SourceRow document={remainder.document} />
      </RowGroup>
      <SelectInput
        label={t("credits.conversion.type")}
        options={getConversionOptions(getOpenTypeCodes(remainder))}
        value={typeCode}
        onChange={changeType}
      />
      {groups.map(({ document, lines }) => {
        const isSource = document.id === remainder.document.id;
        const otherTitle = t("credits.conversion.otherNote", {
          label: getDocumentLabel(document),
          date: document.issue_date,
        });
        return (
          <LineQuantitySection
            key={document.id}
            title={isSource ? t("credits.conversion.lines") : otherTitle}
            footnote={
              isSource ? t(isReturnNote ? "credits.conversion.returnNote" : "credits.conversion.note") : undefined
            }
            lines={lines}
            limitField={limitField}
            quantities={quantities}
            onChange={changeQuantities}
          />
        );
      })}
    </Screen>
  );
}
