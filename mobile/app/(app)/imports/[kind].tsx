import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ImportFilePrompt } from "@/components/imports/ImportFilePrompt";
import { ImportPreviewScreen } from "@/components/imports/ImportPreviewScreen";
import { useTableFilePicker } from "@/components/imports/use-table-file-picker";
import { Screen } from "@/components/ui";
import { useShareDownload } from "@/lib/api/files";
import { useUploadImport } from "@/lib/api/imports";

export default function ImportScreen() {
  const { t } = useTranslation();
  const kind = useLocalSearchParams<{ kind: string }>().kind === "contacts" ? "contacts" : "products";
  const pickTableFile = useTableFilePicker();
  const upload = useUploadImport(kind);
  const shareDownload = useShareDownload();

  async function pickFile() {
    const file = await pickTableFile();
    if (file) upload.mutate(file);
  }

  if (upload.isSuccess) {
    const { data, variables: file } = upload;
    return (
      <ImportPreviewScreen key={data.id} kind={kind} fileName={file.name} uploadPreview={data} onPickFile={pickFile} />
    );
  }

  const template = { url: "/imports/template", query: { kind }, name: t(`imports.${kind}.templateFileName`) } as const;
  return (
    <Screen title={t(`imports.${kind}.title`)}>
      <ImportFilePrompt
        title={t(`imports.${kind}.promptTitle`)}
        message={t(`imports.${kind}.promptMessage`)}
        error={upload.error}
        isUploading={upload.isPending}
        onPickFile={pickFile}
        secondaryAction={{
          label: t("imports.downloadTemplate"),
          icon: "download-outline",
          onPress: () => shareDownload.mutateAsync(template),
        }}
      />
    </Screen>
  );
}
