import type { IconName } from "@/components/ui";
import type { StockOperationKind } from "@/lib/api/stock";
import { useActiveWarehouses } from "@/lib/api/warehouses";

export const OPERATION_KINDS = ["receipt", "issue", "transfer", "adjustment"] as const satisfies StockOperationKind[];

export const OPERATION_ICONS: Record<StockOperationKind, IconName> = {
  receipt: "enter-outline",
  issue: "exit-outline",
  transfer: "swap-horizontal-outline",
  adjustment: "clipboard-outline",
};

/** The operations that the company can record. A transfer needs a second warehouse. */
export function useOperationKinds(): StockOperationKind[] {
  const canTransfer = useActiveWarehouses().length > 1;
  return OPERATION_KINDS.filter((kind) => kind !== "transfer" || canTransfer);
}
