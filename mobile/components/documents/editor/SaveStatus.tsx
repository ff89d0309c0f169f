import { useTranslation } from "react-i18next";

import { Text } from "@/components/ui";
import type { SaveState } from "@/lib/documents/use-draft-saver";

const LABEL_KEYS = {
  saving: "documents.editor.saving",
  saved: "common.saved",
  failed: "documents.editor.saveFailed",
} as const;

export function SaveStatus({ state }: { state: SaveState }) {
  const { t } = useTranslation();
  if (state === "untouched") return null;
  return (
    <Text variant="caption" color={state === "failed" ? "dangerOnBrand" : "textOnBrandSecondary"}>
      {t(LABEL_KEYS[state])}
    </Text>
  );
}
