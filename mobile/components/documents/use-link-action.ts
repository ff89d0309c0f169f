import { useRouter } from "expo-router";

import type { Action, IconName } from "@/components/ui";

/** Returns a function that creates an action which opens `path`. */
export function useLinkAction() {
  const router = useRouter();
  return (label: string, icon: IconName, path: string): Action => ({ label, icon, onPress: () => router.push(path) });
}
