import { showToast } from "@/components/ui";
import { translateErrorCode } from "@/lib/api/errors";
import { useDevices, type PickedFile } from "@/lib/devices";
import { TABLE_MIME_TYPES } from "@/lib/imports/table-options";

const MAX_FILE_MEGABYTES = 20;

/** Returns a function that resolves to a CSV or XLSX file, or to null if the user cancels or the file is too large. */
export function useTableFilePicker(): () => Promise<PickedFile | null> {
  const { filePicker } = useDevices();
  return async () => {
    const file = await filePicker.pickFile(TABLE_MIME_TYPES);
    if ((file?.sizeBytes ?? 0) <= MAX_FILE_MEGABYTES * 1024 * 1024) return file;
    showToast(translateErrorCode("file_too_large", { max_megabytes: MAX_FILE_MEGABYTES }), "danger");
    return null;
  };
}
