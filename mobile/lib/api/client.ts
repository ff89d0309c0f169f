import axios, { type AxiosAdapter, isAxiosError } from "axios";

import { useSessionStore } from "@/lib/store/session";

export const API_BASE_PATH = "/api/v1";
export const COMPANY_HEADER = "X-Company-Id";
const REQUEST_TIMEOUT_MS = 20_000;

export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Arrays are sent as `status=a&status=b`, which is what Django reads.
  paramsSerializer: { indexes: null },
});

const networkAdapter = apiClient.defaults.adapter;

/** `serverUrl` is the origin of the API, such as `https://api.example.gr`. */
export function setServerUrl(serverUrl: string): void {
  apiClient.defaults.baseURL = serverUrl.replace(/\/+$/, "") + API_BASE_PATH;
}

/** Answers every request with `adapter` and closes the event socket. Null restores the network. */
export function setApiAdapter(adapter: AxiosAdapter | null): void {
  apiClient.defaults.adapter = adapter ?? networkAdapter;
}

export function isUsingNetworkAdapter(): boolean {
  return apiClient.defaults.adapter === networkAdapter;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

apiClient.interceptors.request.use(
  (config) => {
    const { token, company } = useSessionStore.getState();
    // `false` keeps a header that the caller set, such as the company of a queued sale.
    if (token !== null) {
      config.headers.set("Authorization", formatAuthorization(token), false);
    }
    if (company !== null) {
      config.headers.set(COMPANY_HEADER, company.id, false);
    }
    return config;
  },
  null,
  // The session is read when the request is made, so a company switch cannot redirect it.
  { synchronous: true },
);

apiClient.interceptors.response.use(null, (error: unknown) => {
  const { token, expireSession } = useSessionStore.getState();
  const isCurrentTokenRefused =
    isAxiosError(error) &&
    error.response?.status === 401 &&
    token !== null &&
    error.config?.headers.Authorization === formatAuthorization(token);
  if (isCurrentTokenRefused) {
    expireSession();
  }
  throw error;
});
