import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { type FileStorage, type LocalFile, useDevices } from "@/lib/devices";
import type { TableOptions } from "@/lib/imports/table-options";

import { createFormData, FILE_TRANSFER_TIMEOUT_MS } from "./files";
import { LEDGER_RESOURCES } from "./payments";
import { api, type ApiQuery } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

export type BankAccount = Schemas["BankAccount"];
export type BankMovement = Schemas["BankMovement"];
export type MatchSuggestion = Schemas["MatchSuggestion"];
export type MatchSelection = Omit<Schemas["BankMatchInputRequest"], "expected_remaining_cents">;
export type StatementPreview = Schemas["StatementPreview"];

const BANK_RESOURCES = ["bank"];

export function useBankAccountsQuery() {
  return useQuery({ queryKey: ["bank", "accounts"], queryFn: () => api.get("/bank-accounts") });
}

export function useBankAccountQuery(id: string) {
  return useQuery({
    queryKey: ["bank", "accounts", id],
    queryFn: () => api.get("/bank-accounts/{id}", { path: { id } }),
  });
}

export function useCreateBankAccount() {
  return useApiMutation({
    mutationFn: (body: Schemas["BankAccountInputRequest"]) => api.post("/bank-accounts", { body }),
    invalidates: BANK_RESOURCES,
  });
}

export function useUpdateBankAccount(id: string) {
  return useApiMutation({
    mutationFn: (body: Schemas["PatchedBankAccountUpdateRequest"]) =>
      api.patch("/bank-accounts/{id}", { path: { id }, body }),
    invalidates: BANK_RESOURCES,
  });
}

export function useDeleteBankAccount(id: string) {
  return useApiMutation({
    mutationFn: () => api.delete("/bank-accounts/{id}", { path: { id } }),
    invalidates: BANK_RESOURCES,
  });
}

export function useBankMovementsQuery(filters: ApiQuery<"/bank-movements">) {
  return useCursorQuery({
    queryKey: ["bank", "movements", filters],
    fetchPage: (cursor, signal) => api.get("/bank-movements", { query: { ...filters, cursor }, signal }),
  });
}

export function useBankMovementQuery(id: string) {
  return useQuery({
    queryKey: ["bank", "movements", id],
    queryFn: () => api.get("/bank-movements/{id}", { path: { id } }),
  });
}

export function useMatchablePaymentsQuery(id: string, search: string) {
  return useCursorQuery({
    queryKey: ["bank", "payments", id, search],
    fetchPage: (cursor) => api.get("/bank-movements/{id}/payments", { path: { id }, query: { search, cursor } }),
  });
}

export function useCreateBankMovement() {
  return useApiMutation({
    mutationFn: (body: Schemas["BankMovementInputRequest"]) => api.post("/bank-movements", { body }),
    invalidates: BANK_RESOURCES,
  });
}

export function useIgnoreBankMovement(id: string) {
  return useApiMutation({
    mutationFn: (isIgnored: boolean) =>
      api.patch("/bank-movements/{id}", { path: { id }, body: { is_ignored: isIgnored } }),
    invalidates: BANK_RESOURCES,
  });
}

export function useDeleteBankMovement(id: string) {
  return useApiMutation({
    mutationFn: () => api.delete("/bank-movements/{id}", { path: { id } }),
    invalidates: BANK_RESOURCES,
  });
}

/** Sends the matches one by one and stops at the first failure. */
export function useMatchBankMovements() {
  return useApiMutation({
    mutationFn: async (matches: { movement: BankMovement; selection: MatchSelection }[]) => {
      for (const { movement, selection } of matches) {
        const body = { ...selection, expected_remaining_cents: movement.remaining_cents };
        await api.post("/bank-movements/{id}/match", { path: { id: movement.id }, body });
      }
    },
    invalidates: LEDGER_RESOURCES,
  });
}

export function useUnmatchBankMovement(id: string) {
  return useApiMutation({
    mutationFn: () => api.post("/bank-movements/{id}/unmatch", { path: { id } }),
    invalidates: LEDGER_RESOURCES,
  });
}

export interface StatementUpload {
  accountId: string;
  file: LocalFile;
  options: TableOptions;
}

async function buildUploadRequest(files: FileStorage, { accountId, file, options }: StatementUpload) {
  const body = await createFormData(files, { file, options: JSON.stringify(options) });
  return { path: { id: accountId }, body, timeout: FILE_TRANSFER_TIMEOUT_MS };
}

export function useStatementPreviewQuery(upload: StatementUpload) {
  const { files } = useDevices();
  return useQuery({
    queryKey: ["statement-preview", upload],
    queryFn: async () => api.post("/bank-accounts/{id}/import/preview", await buildUploadRequest(files, upload)),
    placeholderData: keepPreviousData,
    // Each preview uploads the whole file.
    staleTime: "static",
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useImportStatement() {
  const { files } = useDevices();
  return useApiMutation({
    mutationFn: async (upload: StatementUpload) =>
      api.post("/bank-accounts/{id}/import", await buildUploadRequest(files, upload)),
    invalidates: BANK_RESOURCES,
  });
}

export function useUndoStatementImport() {
  return useApiMutation({
    mutationFn: (id: string) => api.delete("/bank-imports/{id}", { path: { id } }),
    invalidates: BANK_RESOURCES,
  });
}
