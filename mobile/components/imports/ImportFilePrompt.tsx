import { useTranslation } from "react-i18next";

import { EmptyState, Notice, Text, type ButtonProps } from "@/components/ui";
import { getErrorMessage } from "@/lib/api/errors";

interface ImportFilePromptProps {
  title: string;
  message: string;
  onPickFile: () => Promise<unknown>;
  isUploading?: boolean;
  /** Why the previous file was refused. */
  error?: unknown;
  secondaryAction?: ButtonProps;
}

/** The first step of an import. */
export function ImportFilePrompt(props: ImportFilePromptProps) {
  const { title, message, onPickFile, isUploading, error, secondaryAction } = props;
  const { t } = useTranslation();
  return (
    <>
      {Boolean(error) && <Notice tone="danger" message={getErrorMessage(error)} />}
      <EmptyState
        icon="cloud-upload-outline"
        title={title}
        message={message}
        action={{
          label: t("imports.pickFile"),
          icon: "folder-open-outline",
          isLoading: isUploading,
          onPress: onPickFile,
        }}
        secondaryAction={secondaryAction}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t("imports.limits")}
      </Text>
    </>
  );
}
