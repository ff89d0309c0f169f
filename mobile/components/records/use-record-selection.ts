import { useRouter } from "expo-router";
import { useState } from "react";

import { useHasTwoPanes } from "@/components/ui";

/** Opens a list's record in the detail pane of a `SplitView`, or at `basePath/<id>` when there is only one pane. */
export function useRecordSelection(basePath: string) {
  const router = useRouter();
  const hasTwoPanes = useHasTwoPanes();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return {
    selectedId: hasTwoPanes ? selectedId : null,
    openRecord: (id: string) => (hasTwoPanes ? setSelectedId(id) : router.push(`${basePath}/${id}`)),
    clearSelection: () => setSelectedId(null),
  };
}
