import type { Devices } from "@/lib/devices";
import { getDraftBackupDirectory } from "@/lib/documents/use-draft-backup";
import { deleteTill } from "@/lib/store/till";

import { loadOutbox, removeOutboxItem, useOutboxStore } from "./outbox";
import { OUTBOX_HANDLERS } from "./outbox-handlers";
import { getRegisterSecretKey, getSnapshotDirectory } from "./register-snapshot";

/** Deletes one company's outbox items, till, register secret, catalogue and draft backups from this device. */
export async function deleteCompanyDeviceData(companyId: string, { files, secureStorage }: Devices): Promise<void> {
  await loadOutbox();
  for (const item of useOutboxStore.getState().items) {
    if (item.companyId === companyId) {
      await removeOutboxItem(item.id);
      await OUTBOX_HANDLERS.find(({ kind }) => kind === item.kind)?.deleteFiles?.(item, files);
    }
  }
  await deleteTill(companyId);
  await files.deletePath(getSnapshotDirectory(companyId));
  await files.deletePath(getDraftBackupDirectory(companyId));
  await secureStorage.removeItem(getRegisterSecretKey(companyId));
}
