import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ImportFilePrompt } from "@/components/imports/ImportFilePrompt";
import { ImportPreviewScreen } from "@/components/imports/ImportPreviewScreen";
import { useTableFilePicker } from "@/components/imports/use-table-file-picker";
import { Screen } from "@/components/ui";
import { useShareDownload } from "@/lib/api/files";
import { useUploadImport, type ImportOptions } from "@/lib/api/imports";
import { getHeaderKey } from "@/lib/imports/table-options";

/** The user's corrections. They also apply to the next file with the same header, such as one with its errors fixed. */
interface Corrections {
  headerKey: string;
  options: ImportOptions;
}

export default function ImportScreen() {
  const { t } = useTranslation();
  const kind = useLocalSearchParams<{ kind: string }>().kind === "contacts" ? "contacts" : "products";
  const pickTableFile = useTableFilePicker();
  const upload = useUploadImport(kind);
  const shareDownload = useShareDownload();
  const [corrections, setCorrections] = useState<Corrections | null>(null);

  async function pickFile() {
    const file = await pickTableFile();
    if (file) upload.mutate(file);
  }

  function restartImport() {
    setCorrections(null);
    upload.reset();
  }

  if (upload.isSuccess) {
    const { data: preview, variables: file } = upload;
    const headerKey = getHeaderKey(preview.table);
    return (
      <ImportPreviewScreen
        key={preview.id}
        kind={kind}
        fileName={file.name}
        uploadPreview={preview}
        options={corrections?.headerKey === headerKey ? corrections.options : {}}
        onOptionsChange={(options) => setCorrections({ headerKey, options })}
        onPickFile={pickFile}
        onRestart={restartImport}
      />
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
