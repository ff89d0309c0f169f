import { useSessionStore } from "@/lib/store/session";

/** Marks the session as a trial. It is never sent to a server, and no server accepts it. */
export const TRIAL_TOKEN = "trial";
export const TRIAL_USER_ID = "00000000-0000-4000-9000-000000000001";
export const TRIAL_COMPANY_ID = "00000000-0000-4000-9000-000000000002";
/** Every file that the trial writes is under this path. */
export const TRIAL_DIRECTORY = "trial";

export function useIsTrial(): boolean {
  return useSessionStore((state) => state.token === TRIAL_TOKEN);
}
