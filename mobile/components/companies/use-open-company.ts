import { useRouter } from "expo-router";

import { type SessionCompany, useSessionStore } from "@/lib/store/session";

/** Returns a function that selects a company and opens the start screen of the user's role in it. */
export function useOpenCompany(): (company: SessionCompany) => void {
  const router = useRouter();
  const selectCompany = useSessionStore((state) => state.selectCompany);
  return ({ id, name, role }) => {
    selectCompany({ id, name, role });
    router.dismissTo("/");
  };
}
