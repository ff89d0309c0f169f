import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { StatementPreviewScreen } from "@/components/banks/StatementPreviewScreen";
import { ImportFilePrompt } from "@/components/imports/ImportFilePrompt";
import { useTableFilePicker } from "@/components/imports/use-table-file-picker";
import { Screen } from "@/components/ui";
import type { LocalFile } from "@/lib/devices";

export default function StatementImportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const pickTableFile = useTableFilePicker();
  const [file, setFile] = useState<LocalFile>();

  async function pickFile() {
    const pickedFile = await pickTableFile();
    if (pickedFile) setFile(pickedFile);
  }

  if (file) return <StatementPreviewScreen key={file.uri} accountId={id} file={file} onPickFile={pickFile} />;
  return (
    <Screen title={t("banks.import.title")}>
      <ImportFilePrompt
        title={t("banks.import.introTitle")}
        message={t("banks.import.introMessage")}
        onPickFile={pickFile}
      />
    </Screen>
  );
}
