import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ConversionForm } from "@/components/credits/ConversionForm";
import { NothingLeftScreen } from "@/components/credits/NothingLeftScreen";
import { QueryScreen } from "@/components/ui";
import { useRemainderQuery } from "@/lib/api/document-links";
import { useSeriesQuery } from "@/lib/api/series";
import { getInitialTypeCode, getOpenTypeCodes } from "@/lib/credits/conversion";
import { getUsualTypeCodes } from "@/lib/documents/type-options";

export default function ConvertScreen() {
  const { t } = useTranslation();
  const { id, type } = useLocalSearchParams<{ id: string; type?: string }>();
  const usualTypeCodes = getUsualTypeCodes(useSeriesQuery().data ?? []);
  return (
    <QueryScreen query={useRemainderQuery(id)} title={t("credits.conversion.title")} leading="close">
      {(remainder) => {
        const typeCode = getInitialTypeCode(getOpenTypeCodes(remainder), usualTypeCodes, type);
        if (typeCode) return <ConversionForm remainder={remainder} initialTypeCode={typeCode} />;
        return (
          <NothingLeftScreen
            screenTitle={t("credits.conversion.title")}
            document={remainder.document}
            icon="git-branch-outline"
            title={t("credits.conversion.doneTitle")}
            message={t("credits.conversion.doneMessage")}
          />
        );
      }}
    </QueryScreen>
  );
}
