import type { ApiPath, ApiResponse } from "@/lib/api/request";
import type { paths } from "@/lib/api/schema.generated";
import type { Devices } from "@/lib/devices";

import type { TrialState } from "./state";

type Method = "get" | "post" | "put" | "patch" | "delete";

/** An OpenAPI operation, such as "GET /contacts/{id}". */
export type Route = { [M in Method]: `${Uppercase<M>} ${ApiPath<M>}` }[Method];

type Operation<M extends Method, Path extends keyof paths> = NonNullable<paths[Path][M]>;
type Parameter<Op, Name extends string> = Op extends { parameters: { [Key in Name]?: infer Value } }
  ? NonNullable<Value>
  : never;
type Body<Op> = Op extends { requestBody?: infer Content }
  ? NonNullable<Content> extends { content: { "application/json": infer Json } }
    ? Json
    : FormData
  : never;

/** The reply of a download. */
export class TrialFile {
  constructor(
    readonly mimeType: string,
    readonly content: string | Uint8Array<ArrayBuffer>,
  ) {}
}

export interface TrialRequest<Path = Record<string, string>, Query = object, RequestBody = unknown> {
  path: Path;
  /** As the caller passed it: numbers, booleans and arrays keep their types. */
  query: Query;
  body: RequestBody;
  /** A write changes it in place. The changes are discarded if the handler throws. A GET must not change it. */
  state: TrialState;
  devices: Devices;
}

type Reply<Json> = [Json] extends [undefined] ? TrialFile | void : Json;

type Handler<M extends Method, Path extends ApiPath<M> & keyof paths, Op = Operation<M, Path>> = (
  request: TrialRequest<Parameter<Op, "path">, Parameter<Op, "query">, Body<Op>>,
) => Reply<ApiResponse<M, Path>> | Promise<Reply<ApiResponse<M, Path>>>;

type MethodHandlers<M extends Method> = {
  [Path in ApiPath<M> & keyof paths as `${Uppercase<M>} ${Path}`]?: Handler<M, Path>;
};

export type TrialHandlers = MethodHandlers<"get"> &
  MethodHandlers<"post"> &
  MethodHandlers<"put"> &
  MethodHandlers<"patch"> &
  MethodHandlers<"delete">;

interface TrialErrorOptions {
  status?: number;
  field?: string;
  params?: Record<string, unknown>;
}

/** Becomes an error reply in the server's shape. `code` is one that the server uses. */
export class TrialError extends Error {
  constructor(
    readonly code: string,
    readonly options: TrialErrorOptions = {},
  ) {
    super(`The trial refused the request with code ${code}.`);
  }
}
