export interface ApiCredentials {
  token?: string;
  companyId?: string;
}

class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: string,
    request: string,
  ) {
    super(`${request} answered ${status}: ${body}`);
  }
}

/** Returns JSON calls to the API at `apiUrl`. A reply other than 2xx throws an ApiError. */
export function createApiClient(apiUrl: string, { token, companyId }: ApiCredentials = {}) {
  const headers: Record<string, string> = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(companyId && { "X-Company-Id": companyId }),
  };

  async function sendRequest(method: string, path: string, body?: unknown) {
    const isMultipart = body instanceof FormData;
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: isMultipart ? headers : { ...headers, "Content-Type": "application/json" },
      body: isMultipart ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new ApiError(response.status, text, `${method} ${path}`);
    return response.headers.get("content-type")?.includes("json") ? JSON.parse(text) : text;
  }

  return {
    headers,
    get: (path: string) => sendRequest("GET", path),
    post: (path: string, body: unknown = {}) => sendRequest("POST", path, body),
    put: (path: string, body: unknown) => sendRequest("PUT", path, body),
    patch: (path: string, body: unknown) => sendRequest("PATCH", path, body),
    delete: (path: string, body?: unknown) => sendRequest("DELETE", path, body),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
