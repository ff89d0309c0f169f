import { useRouter } from "expo-router";

/** Goes back, or to the home screen when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace("/"));
}
