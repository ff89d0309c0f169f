import type { AxiosRequestConfig } from "axios";

import { type API_BASE_PATH, apiClient } from "./client";
import type { paths } from "./schema.generated";

type Method = "get" | "post" | "put" | "patch" | "delete";

/** The OpenAPI paths, keyed without the base path. */
type Routes = {
  [Path in keyof paths as Path extends `${typeof API_BASE_PATH}${infer Rest}` ? Rest : Path]: paths[Path];
};

export type ApiPath<M extends Method> = {
  [Path in keyof Routes]: Routes[Path] extends Record<M, object> ? Path : never;
}[keyof Routes];

type Operation<M extends Method, Path extends keyof Routes> = Routes[Path] extends Record<M, infer Op> ? Op : never;

type JsonContent<Message> = Message extends { content: { "application/json": infer Json } } ? Json : undefined;

type PathOption<Op> = Op extends { parameters: { path: infer Params } } ? { path: Params } : { path?: never };

type QueryOption<Op> = Op extends { parameters: infer Params extends { query?: unknown } }
  ? Pick<Params, "query">
  : never;

type BodyOption<Op> = Op extends { requestBody: infer Body }
  ? { body: JsonContent<Body> | FormData }
  : { body?: Op extends { requestBody?: infer Body } ? JsonContent<Body> | FormData : never };

export type TransportOptions = Pick<AxiosRequestConfig, "headers" | "signal" | "timeout" | "onUploadProgress">;

type RequestOptions<Op> = PathOption<Op> & QueryOption<Op> & BodyOption<Op> & TransportOptions;

type OptionsArgument<Op> =
  Record<never, never> extends RequestOptions<Op> ? [options?: RequestOptions<Op>] : [options: RequestOptions<Op>];

export type ApiResponse<M extends Method, Path extends ApiPath<M>> =
  Operation<M, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
    : never;

export type ApiQuery<Path extends ApiPath<"get">> = NonNullable<QueryOption<Operation<"get", Path>>["query"]>;

export type PathParams = Record<string, string | number>;

interface UntypedOptions extends TransportOptions {
  path?: PathParams;
  query?: unknown;
  body?: unknown;
}

/** Replaces each `{name}` in `template` with the URL-encoded `params[name]`. */
export function buildUrl(template: string, params: PathParams = {}): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => encodeURIComponent(String(params[name])));
}

function createRequestFunction<M extends Method>(method: M) {
  return async <Path extends ApiPath<M>>(
    template: Path,
    ...[options]: OptionsArgument<Operation<M, Path>>
  ): Promise<ApiResponse<M, Path>> => {
    const { path, query, body, ...transportOptions } = (options ?? {}) as UntypedOptions;
    const response = await apiClient.request({
      ...transportOptions,
      method,
      url: buildUrl(template, path),
      params: query,
      data: body,
    });
    return response.data;
  };
}

/** Requests typed by the OpenAPI file: `api.get("/contacts/{id}", { path: { id } })` resolves to the reply's body. */
export const api = {
  get: createRequestFunction("get"),
  post: createRequestFunction("post"),
  put: createRequestFunction("put"),
  patch: createRequestFunction("patch"),
  delete: createRequestFunction("delete"),
};
