import { z } from "zod";
import { create } from "zustand";

import type { SecureStorage } from "@/lib/devices";

export const SESSION_STORAGE_KEY = "tefteri.session";

const roleSchema = z.enum(["admin", "backoffice", "cashier", "driver", "accountant"]);
const userSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });
const companySchema = z.object({ id: z.string(), name: z.string(), role: roleSchema });
const sessionSchema = z.object({ token: z.string(), user: userSchema, company: companySchema.nullable() });

export type Role = z.infer<typeof roleSchema>;
export type SessionUser = z.infer<typeof userSchema>;
export type SessionCompany = z.infer<typeof companySchema>;

interface SessionState {
  isRestored: boolean;
  /** True when the server refused the token, until the next sign-in. */
  hasExpired: boolean;
  token: string | null;
  user: SessionUser | null;
  company: SessionCompany | null;
  signIn(session: { token: string; user: SessionUser }): void;
  setUser(user: SessionUser): void;
  /** Also updates the name or role of the selected company. Null returns to the company picker. */
  selectCompany(company: SessionCompany | null): void;
  signOut(): void;
  expireSession(): void;
}

const SIGNED_OUT = { token: null, user: null, company: null, hasExpired: false };

export const useSessionStore = create<SessionState>((set) => ({
  ...SIGNED_OUT,
  isRestored: false,
  signIn: ({ token, user }) => set({ ...SIGNED_OUT, token, user }),
  setUser: (user) => set({ user }),
  selectCompany: (company) => set({ company }),
  signOut: () => set(SIGNED_OUT),
  expireSession: () => set({ ...SIGNED_OUT, hasExpired: true }),
}));

export function useRole(): Role | null {
  return useSessionStore((state) => state.company?.role ?? null);
}

export function useCompanyName(): string {
  return useSessionStore((state) => state.company?.name ?? "");
}

export function useCompanyId(): string | null {
  return useSessionStore((state) => state.company?.id ?? null);
}

async function readSession(secureStorage: SecureStorage): Promise<Partial<SessionState>> {
  try {
    return sessionSchema.parse(JSON.parse((await secureStorage.getItem(SESSION_STORAGE_KEY)) ?? "null"));
  } catch {
    // The value is missing, or the keystore can no longer decrypt it. The user signs in again.
    return SIGNED_OUT;
  }
}

/** Loads the stored session, then stores each change. Resolves to the function that stops storing. */
export async function restoreSession(secureStorage: SecureStorage): Promise<() => void> {
  useSessionStore.setState({ ...(await readSession(secureStorage)), isRestored: true });

  let lastWrite = Promise.resolve();
  return useSessionStore.subscribe(({ token, user, company }) => {
    lastWrite = lastWrite
      .then(() =>
        token === null
          ? secureStorage.removeItem(SESSION_STORAGE_KEY)
          : secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify({ token, user, company })),
      )
      .catch((error: unknown) => console.warn(`Could not write ${SESSION_STORAGE_KEY} to secure storage.`, error));
  });
}
