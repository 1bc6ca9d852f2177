import { AxiosError, isAxiosError } from "axios";

import type { ErrorBody } from "@/api/generated";
import { i18n } from "@/lib/i18n";
import { type Resources, resources } from "@/locales";

type KnownErrorCode = keyof Resources["errors"];

function isKnownErrorCode(code: string): code is KnownErrorCode {
  return Object.hasOwn(resources.en.errors, code);
}

export function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError<ErrorBody>(error) ? error.response?.data : undefined;
}

/** Returns the API's `code`, or `timeout` or `unreachable` for a request without a response. */
export function getErrorCode(error: unknown): string | undefined {
  if (!isAxiosError(error)) return undefined;
  if (error.response) return getErrorBody(error)?.code;
  return error.code === AxiosError.ECONNABORTED ? "timeout" : "unreachable";
}

/** Returns the key of the driver's words for `error`. The server's `message` is never shown. */
export function getErrorTextKey(error: unknown): KnownErrorCode {
  const code = getErrorCode(error);
  return code && isKnownErrorCode(code) ? code : "unknown";
}

/** For event handlers and the car screen. Rendered text needs `useErrorMessage`. */
export function getErrorMessage(error: unknown): string {
  return i18n.t(getErrorTextKey(error), { ns: "errors" });
}

/** Whether an immediate retry may succeed. A timeout is excluded: the driver has waited 10 s. */
export function isTransientError(error: unknown): boolean {
  if (!isAxiosError(error)) return false;
  return error.response
    ? error.response.status >= 500
    : getErrorCode(error) === "unreachable";
}

/** Whether the server answered with a 4xx status, and therefore did not carry out the request. */
export function isDefinitiveRefusal(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.response !== undefined &&
    error.response.status < 500
  );
}
