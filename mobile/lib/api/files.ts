import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type AxiosAdapter, AxiosError, isAxiosError } from "axios";

import { type FileStorage, type LocalFile, useDevices } from "@/lib/devices";

import { apiClient, isUsingNetworkAdapter } from "./client";
import { type ApiPath, buildUrl, type PathParams } from "./request";

export const FILE_TRANSFER_TIMEOUT_MS = 300_000;

export interface DownloadRequest {
  url: ApiPath<"get">;
  path?: PathParams;
  query?: object;
  headers?: Record<string, string>;
  /** The file name that the user sees, with its extension. */
  name: string;
  /** Set it for a file that may not fit in memory. The reply is then streamed to disk, and an error has no body. */
  streamedMimeType?: string;
}

export type FormFields = Record<string, LocalFile | string | number | boolean | null | undefined>;

/** With `responseType: "arraybuffer"` an error reply arrives as bytes too. */
function decodeErrorReply(error: unknown): never {
  if (isAxiosError(error) && error.response && String(error.response.headers["content-type"]).includes("json")) {
    error.response.data = JSON.parse(new TextDecoder().decode(error.response.data));
  }
  throw error;
}

/** Returns an adapter whose reply is the downloaded `LocalFile`. The client's interceptors apply as to any request. */
function createStreamingAdapter(files: FileStorage, name: string, mimeType: string): AxiosAdapter {
  return async (config) => {
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const result = await files.downloadTemporaryFile({ url: apiClient.getUri(config), headers, name, mimeType });
    const response = { config, statusText: "", headers: {} };
    if ("file" in result) {
      return { ...response, status: 200, data: result.file };
    }
    const { errorStatus } = result;
    const errorResponse = errorStatus === null ? undefined : { ...response, status: errorStatus, data: null };
    throw new AxiosError(
      `Downloading ${name} failed with status ${errorStatus}.`,
      undefined,
      config,
      null,
      errorResponse,
    );
  };
}

export async function downloadFile(files: FileStorage, request: DownloadRequest): Promise<LocalFile> {
  const { name, streamedMimeType } = request;
  const url = buildUrl(request.url, request.path);
  const options = { params: request.query, headers: request.headers };

  if (streamedMimeType !== undefined && isUsingNetworkAdapter()) {
    const adapter = createStreamingAdapter(files, name, streamedMimeType);
    return (await apiClient.get<LocalFile>(url, { ...options, adapter })).data;
  }
  const response = await apiClient
    .get<ArrayBuffer>(url, { ...options, responseType: "arraybuffer", timeout: FILE_TRANSFER_TIMEOUT_MS })
    .catch(decodeErrorReply);
  const mimeType = String(response.headers["content-type"]).replace(/;.*/, "");
  return files.writeTemporaryFile({ name, mimeType, content: new Uint8Array(response.data) });
}

/** Builds a multipart `body` for `api.post` or `api.put`. Null and undefined fields are omitted. */
export async function createFormData(files: FileStorage, fields: FormFields): Promise<FormData> {
  const formData = new FormData();
  for (const [fieldName, value] of Object.entries(fields)) {
    if (value === null || value === undefined) {
      continue;
    }
    if (typeof value === "object") {
      await files.appendToFormData(formData, fieldName, value);
    } else {
      formData.append(fieldName, String(value));
    }
  }
  return formData;
}

/** Downloads a PDF or an image for display. A change of `queryKey` or `request` downloads it again. */
export function useFileQuery(
  queryKey: readonly unknown[],
  request: DownloadRequest,
  { enabled = true } = {},
): UseQueryResult<LocalFile> {
  const { files } = useDevices();
  return useQuery({
    queryKey: [...queryKey, request],
    queryFn: () => downloadFile(files, request),
    enabled,
    gcTime: 60_000,
    meta: { isPersisted: false },
  });
}

/** Downloads a file and opens the system's share sheet. */
export function useShareDownload(): UseMutationResult<void, Error, DownloadRequest> {
  const { files, sharing } = useDevices();
  return useMutation({ mutationFn: async (request) => sharing.shareFile(await downloadFile(files, request)) });
}
