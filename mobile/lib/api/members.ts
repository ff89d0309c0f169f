import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

/** Invitations are shown above another list, so they are loaded as one page of the largest size. */
const INVITATION_PAGE_SIZE = 200;
const RECEIVED_INVITATION_INTERVAL_MS = 15_000;

export function useMembersQuery() {
  return useCursorQuery({ queryKey: ["members"], fetchPage: (cursor) => api.get("/members", { query: { cursor } }) });
}

export function useChangeMemberRole() {
  return useApiMutation({
    mutationFn: ({ id, role }: { id: string; role: Schemas["Role"] }) =>
      api.put("/members/{id}/role", { path: { id }, body: { role } }),
    invalidates: ["members", "company"],
  });
}

export function useRemoveMember() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/members/{id}", { path: { id } }),
    invalidates: ["members"],
  });
}

export function useTransferOwnership() {
  return useApiMutation({
    mutationFn: (id: string) => api.post("/members/{id}/transfer-ownership", { path: { id } }),
    invalidates: ["members", "company"],
  });
}

export function useLeaveCompany() {
  return useApiMutation({ mutationFn: () => api.post("/company/leave") });
}

export function useInvitationsQuery() {
  return useCursorQuery({
    queryKey: ["members", "invitations"],
    fetchPage: (cursor) => api.get("/invitations", { query: { cursor, page_size: INVITATION_PAGE_SIZE } }),
  });
}

export function useInviteMember() {
  return useApiMutation({
    mutationFn: (body: Schemas["InvitationRequest"]) => api.post("/invitations", { body }),
    invalidates: ["members"],
  });
}

export function useRevokeInvitation() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/invitations/{id}", { path: { id } }),
    invalidates: ["members"],
  });
}

export function useReceivedInvitationsQuery() {
  return useCursorQuery({
    queryKey: ["company", "received-invitations"],
    fetchPage: (cursor) => api.get("/received-invitations", { query: { cursor, page_size: INVITATION_PAGE_SIZE } }),
    // Live events belong to a company, and the user is not yet a member of the inviting one.
    staleTime: 0,
    refetchInterval: RECEIVED_INVITATION_INTERVAL_MS,
  });
}

export function useAcceptInvitation() {
  return useApiMutation({
    mutationFn: (id: string) => api.post("/received-invitations/{id}/accept", { path: { id } }),
    invalidates: ["company"],
  });
}

export function useDeclineInvitation() {
  return useApiMutation({
    mutationFn: (id: string) => api.post("/received-invitations/{id}/decline", { path: { id } }),
    invalidates: ["company"],
  });
}
