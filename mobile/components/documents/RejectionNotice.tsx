import { useTranslation } from "react-i18next";

import { Notice, Text } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { explainProviderError } from "@/lib/tax";

export function ProviderMessage({ message }: { message: string | null }) {
  const { t } = useTranslation();
  if (!message) return null;
  return (
    <Text variant="caption" color="textSecondary" selectable>
      {t("documents.transmission.providerMessage", { message })}
    </Text>
  );
}

/** Explains a refused submission or cancellation in Greek, with the provider's own message under it. */
export function RejectionNotice({ document }: { document: Pick<Document, "status" | "error_code" | "error_message"> }) {
  const { t } = useTranslation();
  const isFailed = document.status === "failed";
  const explanation = explainProviderError(document.error_code);
  return (
    <Notice
      tone={isFailed ? "danger" : "warning"}
      title={t(isFailed ? "documents.transmission.rejectedTitle" : "documents.transmission.cancellationRefusedTitle")}
      message={explanation ?? (isFailed ? t("documents.transmission.rejectedMessage") : undefined)}
    >
      <ProviderMessage message={document.error_message} />
    </Notice>
  );
}
