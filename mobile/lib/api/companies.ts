import { useQuery } from "@tanstack/react-query";

import { type LocalFile, useDevices } from "@/lib/devices";
import { useCompanyId } from "@/lib/store/session";

import { createFormData, FILE_TRANSFER_TIMEOUT_MS, useFileQuery } from "./files";
import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type Company = Schemas["Company"];
export type ProviderConnection = Schemas["ProviderConnection"];

/** The selected company, with the user's role in it. */
export function useCompanyQuery() {
  const companyId = useCompanyId();
  return useQuery({ queryKey: ["company"], queryFn: () => api.get("/company"), enabled: companyId !== null });
}

export function useCompaniesQuery() {
  return useCursorQuery({
    queryKey: ["company", "list"],
    fetchPage: (cursor) => api.get("/companies", { query: { cursor } }),
    staleTime: 0,
  });
}

export function useCreateCompany() {
  return useApiMutation({
    mutationFn: (body: Schemas["NewCompanyRequest"]) => api.post("/companies", { body }),
    invalidates: ["company"],
  });
}

export function useUpdateCompany() {
  return useApiMutation({
    mutationFn: (body: Schemas["PatchedCompanyDetailsRequest"]) => api.patch("/company", { body }),
    invalidates: ["company"],
  });
}

export function useLogoQuery(logoVersion: string | null) {
  const request = { url: "/company/logo", name: `${logoVersion}.png` } as const;
  return useFileQuery(["logo"], request, { enabled: logoVersion !== null });
}

export function useUploadLogo() {
  const { files } = useDevices();
  return useApiMutation({
    mutationFn: async (logo: LocalFile) =>
      api.post("/company/logo", { body: await createFormData(files, { logo }), timeout: FILE_TRANSFER_TIMEOUT_MS }),
    invalidates: ["company"],
  });
}

export function useRemoveLogo() {
  return useApiMutation({ mutationFn: () => api.delete("/company/logo"), invalidates: ["company"] });
}

export function useOwnerPlanQuery() {
  return useQuery({ queryKey: ["company", "plan"], queryFn: () => api.get("/plan") });
}

export function useChangePlan() {
  return useApiMutation({
    mutationFn: (plan: Schemas["Plan"]) => api.put("/plan", { body: { plan } }),
    invalidates: ["company"],
  });
}

export function useProviderConnectionQuery() {
  return useQuery({ queryKey: ["company", "provider"], queryFn: () => api.get("/provider-credentials") });
}

export function useSaveProviderCredentials() {
  return useApiMutation({
    mutationFn: (body: Schemas["ProviderCredentialsRequest"]) => api.put("/provider-credentials", { body }),
    invalidates: ["company", "documents"],
  });
}

export function useAuditEntriesQuery() {
  return useCursorQuery({
    queryKey: ["audit-entries"],
    fetchPage: (cursor) => api.get("/audit-entries", { query: { cursor } }),
    staleTime: 0,
  });
}
