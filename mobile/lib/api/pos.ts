import { useQuery, useQueryClient } from "@tanstack/react-query";

import { OPERATION_TIMEOUT_MS } from "@/lib/pos/card-sale";
import { SALE_RESOURCES } from "@/lib/pos/cash-sale";

import { useIsOnline } from "./online";
import { api } from "./request";
import type { Schemas } from "./types";
import { useApiMutation } from "./use-api-mutation";
import { useCursorQuery } from "./use-cursor-query";

/** A fallback for the live event that announces the MARK. */
const QUEUED_RECEIPT_POLL_INTERVAL_MS = 3_000;

export function useReceiptsQuery(query: { search: string; register_id?: string }) {
  return useCursorQuery({
    queryKey: ["documents", "receipts", query],
    fetchPage: (cursor, signal) => api.get("/pos/receipts", { query: { ...query, cursor }, signal }),
  });
}

export function useReceiptQuery(id: string, { enabled = true } = {}) {
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ["documents", "receipt", id],
    queryFn: () => api.get("/pos/receipts/{id}", { path: { id } }),
    enabled,
    refetchInterval: ({ state }) =>
      isOnline && state.data?.document.status === "queued" && QUEUED_RECEIPT_POLL_INTERVAL_MS,
  });
}

export function useCreateReturn() {
  return useApiMutation({
    mutationFn: (body: Schemas["ReturnRequest"]) => api.post("/pos/returns", { body, timeout: OPERATION_TIMEOUT_MS }),
    invalidates: SALE_RESOURCES,
  });
}

/** Asks for a return's outcome, at the gateway if it is pending. The server voids an `id` that it never received. */
export function useResolveReturn() {
  return useApiMutation({
    mutationFn: (id: string) =>
      api.post("/pos/operations/{id}/resolve", { path: { id }, timeout: OPERATION_TIMEOUT_MS }),
    invalidates: SALE_RESOURCES,
  });
}

export function useShiftsQuery() {
  return useCursorQuery({
    queryKey: ["pos", "shifts"],
    fetchPage: (cursor) => api.get("/pos/shifts", { query: { cursor } }),
  });
}

/** The data is null while the register has no open shift. */
export function useOpenShiftQuery(registerId: string) {
  return useQuery({
    queryKey: ["pos", "open-shift", registerId],
    staleTime: 0,
    async queryFn() {
      const { results } = await api.get("/pos/shifts", { query: { register_id: registerId, is_open: true } });
      return results[0] ? api.get("/pos/shifts/{id}", { path: { id: results[0].id } }) : null;
    },
  });
}

export function useShiftQuery(id: string) {
  return useQuery({ queryKey: ["pos", "shift", id], queryFn: () => api.get("/pos/shifts/{id}", { path: { id } }) });
}

function useShiftMutation<Variables>(mutationFn: (variables: Variables) => Promise<Schemas["ShiftReport"]>) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    invalidates: ["pos"],
    onSuccess: (report) => queryClient.setQueryData(["pos", "shift", report.shift.id], report),
  });
}

export function useOpenShift() {
  return useShiftMutation((body: Schemas["ShiftOpeningRequest"]) => api.post("/pos/shifts", { body }));
}

export function useAddCashMovement(shiftId: string) {
  return useShiftMutation((body: Schemas["NewCashMovementRequest"]) =>
    api.post("/pos/shifts/{id}/cash-movements", { path: { id: shiftId }, body }),
  );
}

export function useCloseShift(shiftId: string) {
  return useShiftMutation((body: Schemas["ShiftClosingRequest"]) =>
    api.post("/pos/shifts/{id}/close", { path: { id: shiftId }, body }),
  );
}

export function useRegistersQuery() {
  return useCursorQuery({
    queryKey: ["company", "registers"],
    fetchPage: (cursor) => api.get("/pos/registers", { query: { cursor } }),
  });
}

export function useUpdateRegister(id: string) {
  return useApiMutation({
    mutationFn: (body: Schemas["RegisterSettingsRequest"]) => api.put("/pos/registers/{id}", { path: { id }, body }),
    invalidates: ["company"],
  });
}

export function useUpdateScaleSettings() {
  return useApiMutation({
    mutationFn: (body: Schemas["ScaleSettingsRequest"]) => api.put("/pos/scale-settings", { body }),
    invalidates: ["company"],
  });
}

export function useReviewItemsQuery() {
  return useCursorQuery({
    queryKey: ["pos", "review-items"],
    fetchPage: (cursor) => api.get("/pos/review-items", { query: { cursor } }),
  });
}

export function useResolveReviewItem() {
  return useApiMutation({
    mutationFn: (id: string) => api.post("/pos/review-items/{id}/resolve", { path: { id } }),
    invalidates: ["pos"],
  });
}
