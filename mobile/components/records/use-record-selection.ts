import { useRouter } from "expo-router";
import { useCallback, useState } from "react";

import { useHasTwoPanes } from "@/components/ui";

/** Opens a list's record in the detail pane of a `SplitView`, or at `basePath/<id>` when there is only one pane. */
export function useRecordSelection(basePath: string) {
  const router = useRouter();
  const hasTwoPanes = useHasTwoPanes();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const openRecord = useCallback(
    (id: string) => (hasTwoPanes ? setSelectedId(id) : router.push(`${basePath}/${id}`)),
    [basePath, hasTwoPanes, router],
  );
  return {
    selectedId: hasTwoPanes ? selectedId : null,
    openRecord,
    clearSelection: () => setSelectedId(null),
  };
}
