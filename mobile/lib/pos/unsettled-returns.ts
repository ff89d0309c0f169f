/** A return's ID is stored on disk from its request to its outcome, so that a restart cannot cause a second refund. */
import { updateTill, useTill } from "@/lib/store/till";

export function useUnsettledReturnId(receiptId: string): string | undefined {
  return useTill((till) => till.unsettledReturnIds?.[receiptId]);
}

/** Rejects if the disk write fails or `receiptId` already has an unsettled return. */
export function addUnsettledReturn(companyId: string, receiptId: string, returnId: string): Promise<void> {
  return updateTill(companyId, ({ unsettledReturnIds = {} }) => {
    if (receiptId in unsettledReturnIds) throw new Error(`Receipt ${receiptId} already has an unsettled return.`);
    return { unsettledReturnIds: { ...unsettledReturnIds, [receiptId]: returnId } };
  });
}

export function removeUnsettledReturn(companyId: string, returnId: string): Promise<void> {
  return updateTill(companyId, ({ unsettledReturnIds = {} }) => ({
    unsettledReturnIds: Object.fromEntries(Object.entries(unsettledReturnIds).filter(([, id]) => id !== returnId)),
  })).catch((error: unknown) => console.warn(`Could not store the outcome of return ${returnId}.`, error));
}
