import { useDevices } from "@/lib/devices";
import { type SessionUser, useSessionStore } from "@/lib/store/session";

import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

const SIGN_OUT_TIMEOUT_MS = 3_000;

function toSessionUser({ id, email, display_name }: Schemas["Profile"]): SessionUser {
  return { id, email, displayName: display_name };
}

export function useRequestSignInCode() {
  return useApiMutation({ mutationFn: (email: string) => api.post("/auth/code", { body: { email } }) });
}

export function useSignIn() {
  const { deviceName } = useDevices();
  const signIn = useSessionStore((state) => state.signIn);
  return useApiMutation({
    mutationFn: (credentials: { email: string; code: string }) =>
      api.post("/auth/verify", { body: { ...credentials, device_name: deviceName } }),
    onSuccess: ({ token, user }) => signIn({ token, user: toSessionUser(user) }),
  });
}

export function revokeCurrentSession() {
  return api.post("/auth/sign-out", { timeout: SIGN_OUT_TIMEOUT_MS });
}

export function useUpdateProfile() {
  const setUser = useSessionStore((state) => state.setUser);
  return useApiMutation({
    mutationFn: (body: Schemas["PatchedProfileRequest"]) => api.patch("/profile", { body }),
    invalidates: ["members"],
    onSuccess: (profile) => setUser(toSessionUser(profile)),
  });
}

export function useSessionsQuery() {
  return useCursorQuery({
    queryKey: ["sessions"],
    fetchPage: (cursor) => api.get("/sessions", { query: { cursor } }),
    staleTime: 0,
  });
}

export function useRevokeSession() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/sessions/{id}", { path: { id } }),
    invalidates: ["sessions"],
  });
}
