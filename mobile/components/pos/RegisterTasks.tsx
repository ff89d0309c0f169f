import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsOnline } from "@/lib/api/online";
import {
  useProductSnapshotQuery,
  useRegisterProfileQuery,
  useStockSnapshotQuery,
} from "@/lib/offline/register-snapshot";
import { resolveFrozenSales } from "@/lib/pos/card-sale";
import { recoverCashCheckout } from "@/lib/pos/cash-sale";
import { useTill } from "@/lib/store/till";

const RESOLUTION_INTERVAL_MS = 3_000;

/** Sets the register up, keeps its snapshots current and settles interrupted sales, whichever screen is open. */
export function RegisterTasks({ companyId }: { companyId: string }) {
  const profile = useRegisterProfileQuery().data;
  const isOnline = useIsOnline();
  const hasUnknownSale = useTill((till) => till.frozenSales.some(({ outcome }) => outcome === "unknown"));
  useProductSnapshotQuery();
  useStockSnapshotQuery(profile);

  useEffect(() => {
    recoverCashCheckout(companyId).catch((error: unknown) => console.warn("Could not load the till.", error));
  }, [companyId]);

  useQuery({
    queryKey: ["frozen-sales"],
    queryFn: () => resolveFrozenSales(companyId).then(() => null),
    enabled: isOnline && hasUnknownSale,
    staleTime: 0,
    refetchInterval: RESOLUTION_INTERVAL_MS,
    meta: { isPersisted: false },
  });

  return null;
}
