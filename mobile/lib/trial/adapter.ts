import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import type { Devices } from "@/lib/devices";

import { TrialError, TrialFile, type TrialRequest } from "./handler";
import { DISABLED_ROUTES, TRIAL_HANDLERS } from "./routes";
import type { TrialState } from "./state";

export interface TrialAdapterOptions {
  devices: Devices;
  loadState: () => Promise<TrialState>;
  saveState: (state: TrialState) => Promise<void>;
}

// The handlers' own types come from the OpenAPI file, as do those of the calls that they answer.
const handlers = TRIAL_HANDLERS as Record<string, (request: TrialRequest) => unknown>;

// A literal route, such as "GET /products/export", takes precedence over "GET /products/{id}".
const routePatterns = [...Object.keys(handlers), ...DISABLED_ROUTES]
  .sort((first, second) => first.split("{").length - second.split("{").length)
  .map((route) => ({ route, pattern: new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`) }));

function createResponse(config: InternalAxiosRequestConfig, status: number, data: unknown): AxiosResponse {
  if (!(data instanceof TrialFile)) return { config, status, statusText: "", headers: {}, data };
  const bytes = typeof data.content === "string" ? new TextEncoder().encode(data.content) : data.content;
  return { config, status, statusText: "", headers: { "content-type": data.mimeType }, data: bytes.slice().buffer };
}

function createErrorReply(config: InternalAxiosRequestConfig, { code, options }: TrialError): AxiosError {
  const errors = [{ code, detail: code, attr: options.field ?? null, params: options.params ?? {} }];
  const response = createResponse(config, options.status ?? 400, { type: "client_error", errors });
  return new AxiosError(code, AxiosError.ERR_BAD_REQUEST, config, null, response);
}

/** Answers the API's requests on the device, one at a time. A write changes the stored state fully or not at all. */
export function createTrialAdapter({ devices, loadState, saveState }: TrialAdapterOptions): AxiosAdapter {
  let currentState: TrialState | undefined;
  let lastRequest: Promise<unknown> = Promise.resolve();

  async function handleRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const match = routePatterns.find(({ pattern }) => pattern.test(requestLine));
    const handler = match && handlers[match.route];
    if (!handler) throw new TrialError("trial_disabled", { status: 403 });

    currentState ??= await loadState();
    const isRead = config.method === "get";
    const state: TrialState = isRead ? currentState : JSON.parse(JSON.stringify(currentState));
    const path = { ...match.pattern.exec(requestLine)?.groups };
    const body = typeof config.data === "string" ? JSON.parse(config.data) : (config.data ?? {});
    const reply = await handler({ path, query: config.params ?? {}, body, state, devices });
    if (!isRead) {
      await saveState(state);
      currentState = state;
    }
    return reply;
  }

  return async (config) => {
    const request = lastRequest.then(() => handleRequest(config));
    lastRequest = request.catch(() => undefined);
    try {
      return createResponse(config, 200, await request);
    } catch (error) {
      throw error instanceof TrialError ? createErrorReply(config, error) : error;
    }
  };
}
