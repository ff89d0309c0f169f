import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";

export interface FakeRequest {
  method: string;
  url: string;
  path: Record<string, string>;
  query: Record<string, unknown>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each test knows the shape of its own request.
  body: any;
  headers: Record<string, unknown>;
}

/** Keys have the form `"POST /contacts/{id}"`. A value is the reply's body, or a function that returns it. */
export type FakeRoutes = Record<string, object | null | ((request: FakeRequest) => unknown)>;

export interface FakeApi {
  adapter: AxiosAdapter;
  /** Assign to a key to change a reply during a test. */
  routes: FakeRoutes;
  getRequests(route: string): FakeRequest[];
}

export class FakeFailure {
  constructor(
    readonly status: number | null,
    readonly data?: unknown,
  ) {}
}

export const NETWORK_FAILURE = new FakeFailure(null);

export function createErrorReply(
  status: number,
  ...errors: { code: string; attr?: string; params?: object }[]
): FakeFailure {
  return new FakeFailure(status, { errors: errors.map((error) => ({ detail: "", attr: null, ...error })) });
}

export function createPage<Row>(results: Row[], next: string | null = null) {
  return { results, next };
}

function matchRoute(route: string, { method, url }: Pick<FakeRequest, "method" | "url">) {
  const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(`${method} ${url}`);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: String(config.method).toUpperCase(),
    url: String(config.url),
    path: {},
    query: config.params ?? {},
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
}

/** A request that matches no route gets a 404 reply. A route without placeholders takes precedence. */
export function createFakeApi(initialRoutes: FakeRoutes = {}): FakeApi {
  const routes = { ...initialRoutes };
  const requests: FakeRequest[] = [];

  function getReply(request: FakeRequest): unknown {
    const route = [`${request.method} ${request.url}`, ...Object.keys(routes)].find(
      (candidate) => candidate in routes && matchRoute(candidate, request),
    );
    if (route === undefined) {
      return createErrorReply(404, { code: "not_found" });
    }
    request.path = matchRoute(route, request) ?? {};
    const handler = routes[route];
    return typeof handler === "function" ? handler(request) : handler;
  }

  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const reply = await getReply(request);
    const response = { config, status: 200, statusText: "", headers: {}, data: reply };

    if (!(reply instanceof FakeFailure)) {
      return response;
    }
    if (reply.status === null) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    const errorResponse = { ...response, status: reply.status, data: reply.data };
    throw new AxiosError(`Status ${reply.status}`, AxiosError.ERR_BAD_REQUEST, config, null, errorResponse);
  };

  return { adapter, routes, getRequests: (route) => requests.filter((request) => matchRoute(route, request)) };
}
