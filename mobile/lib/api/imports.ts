import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { useDevices, type LocalFile } from "@/lib/devices";

import { createFormData, FILE_TRANSFER_TIMEOUT_MS } from "./files";
import { invalidateResources } from "./invalidation";
import { api } from "./request";
import type { Schemas } from "./types";

export type ImportKind = Schemas["ImportKind"];
export type ImportJob = Schemas["ImportJob"];
export type ImportOptions = Schemas["ImportOptionsRequest"];
export type ImportPreview = Schemas["ImportPreview"];

const PROGRESS_POLL_INTERVAL_MS = 500;
const IMPORTED_RESOURCES = ["contacts", "payments", "products", "stock", "price-lists"];

export function useUploadImport(kind: ImportKind) {
  const { files } = useDevices();
  return useMutation({
    mutationFn: async (file: LocalFile) =>
      api.post("/imports", { body: await createFormData(files, { kind, file }), timeout: FILE_TRANSFER_TIMEOUT_MS }),
  });
}

/** The data is `uploadPreview` until the user changes an option. */
export function useImportPreviewQuery(uploadPreview: ImportPreview, options: ImportOptions) {
  const { id } = uploadPreview;
  return useQuery({
    queryKey: ["imports", "preview", id, options],
    queryFn: ({ signal }) =>
      api.post("/imports/{id}/preview", { path: { id }, body: options, signal, timeout: FILE_TRANSFER_TIMEOUT_MS }),
    initialData: Object.keys(options).length === 0 ? uploadPreview : undefined,
    placeholderData: keepPreviousData,
    // Each preview reads the whole file again on the server.
    staleTime: "static",
    meta: { isPersisted: false },
  });
}

export function useConfirmImport(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (options: ImportOptions) => api.post("/imports/{id}/confirm", { path: { id }, body: options }),
    onSuccess: (job) => queryClient.setQueryData(["imports", "job", id], job),
  });
}

/** Polls while the job is queued, and refreshes the imported resources when it succeeds. */
export function useImportJobQuery(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["imports", "job", id],
    queryFn: async () => {
      const job = await api.get("/imports/{id}", { path: { id } });
      if (job.status === "succeeded") invalidateResources(queryClient, IMPORTED_RESOURCES);
      return job;
    },
    refetchInterval: ({ state }) => state.data?.status === "queued" && PROGRESS_POLL_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}
