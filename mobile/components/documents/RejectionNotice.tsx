import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon, Notice, Text, Touchable } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { explainProviderError } from "@/lib/tax";
import { sizes, spacing } from "@/lib/theme";

interface ProviderMessageProps {
  message: string | null;
  /** Collapses the message, for a caller that shows a Greek explanation above it. */
  isExplained?: boolean;
}

export function ProviderMessage({ message, isExplained = false }: ProviderMessageProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!message) return null;
  return (
    <>
      {isExplained && (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <Text variant="captionStrong" color="textSecondary">
            {t("documents.transmission.showProviderMessage")}
          </Text>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={sizes.iconSmall} />
        </Touchable>
      )}
      {(isExpanded || !isExplained) && (
        <Text variant="caption" color="textSecondary" selectable>
          {isExplained ? message : t("documents.transmission.providerMessage", { message })}
        </Text>
      )}
    </>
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
      <ProviderMessage message={document.error_message} isExplained={Boolean(explanation)} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
