import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen, type EmptyStateProps } from "@/components/ui";
import type { DocumentSummary } from "@/lib/api/documents";
import { getDocumentPath } from "@/lib/documents/labels";

interface NothingLeftScreenProps extends Pick<EmptyStateProps, "icon" | "title" | "message"> {
  screenTitle: string;
  document: DocumentSummary;
}

/** Explains why `document` cannot be credited or converted, and leads back to it. */
export function NothingLeftScreen({ screenTitle, document, ...emptyStateProps }: NothingLeftScreenProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const action = { label: t("credits.openOriginal"), onPress: () => router.dismissTo(getDocumentPath(document)) };
  return (
    <Screen title={screenTitle} leading="close">
      <EmptyState {...emptyStateProps} action={action} />
    </Screen>
  );
}
