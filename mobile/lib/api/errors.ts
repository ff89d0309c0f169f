import { isAxiosError } from "axios";

import { type FieldPath, type FieldValues, get, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { t } from "@/lib/i18n";

const errorDetailSchema = z.object({
  code: z.string(),
  attr: z.string().nullish(),
  params: z.record(z.string(), z.unknown()).nullish(),
});
const errorReplySchema = z.object({ errors: z.array(errorDetailSchema).min(1) });

export interface ApiErrorDetail {
  code: string;
  /** The dotted path of the request field, such as `lines.0.quantity`. */
  field: string | null;
  params: Record<string, unknown>;
  /** Greek text for the user. */
  message: string;
}

export interface ApiError {
  /** Null when no reply arrived. */
  status: number | null;
  details: ApiErrorDetail[];
}

export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** True when the server refused the request itself, so repeating it unchanged cannot succeed. */
export function isRefusal(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

export function translateErrorCode(code: string, params: Record<string, unknown> = {}): string {
  return t(`errors.${code}`, { replace: params, defaultValue: t("errors.unknown") });
}

function createDetail({ code, attr, params }: z.infer<typeof errorDetailSchema>): ApiErrorDetail {
  return { code, field: attr ?? null, params: params ?? {}, message: translateErrorCode(code, params ?? {}) };
}

export function parseApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response === undefined) {
    return { status: null, details: [createDetail({ code: isNetworkError(error) ? "network" : "unknown" })] };
  }
  if (response.status >= 500 && response.status !== 503) {
    return { status: response.status, details: [createDetail({ code: "server" })] };
  }
  const errors = errorReplySchema.safeParse(response.data).data?.errors ?? [{ code: "server" }];
  return { status: response.status, details: errors.map(createDetail) };
}

function joinMessages(details: ApiErrorDetail[]): string {
  return [...new Set(details.map(({ message }) => message))].join("\n");
}

export function getErrorMessage(error: unknown): string {
  return joinMessages(parseApiError(error).details);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return parseApiError(error).details.some((detail) => detail.code === code);
}

/**
 * Puts each message at its field and focuses the first. Messages with no field in `form` go to `errors.root.server`.
 * `getFieldName` maps a request field to the form's name for it. Returns the root message, or null.
 */
export function applyErrorToForm<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, "getValues" | "setError">,
  getFieldName: (requestField: string) => string = (requestField) => requestField,
): string | null {
  const rootDetails: ApiErrorDetail[] = [];
  let shouldFocus = true;

  for (const detail of parseApiError(error).details) {
    const fieldName = detail.field === null ? null : getFieldName(detail.field);
    const value: unknown = fieldName === null ? undefined : get(form.getValues(), fieldName);
    // An object or array has no input of its own that could show the message.
    if (value === undefined || (typeof value === "object" && value !== null)) {
      rootDetails.push(detail);
    } else {
      form.setError(fieldName as FieldPath<Values>, { type: detail.code, message: detail.message }, { shouldFocus });
      shouldFocus = false;
    }
  }

  if (rootDetails.length === 0) {
    return null;
  }
  const message = joinMessages(rootDetails);
  form.setError("root.server", { message });
  return message;
}
