import * as Sentry from "@sentry/react-native";

import { setCrashReporter } from "@/lib/reportError";

const SENSITIVE_PATTERNS = [
  // JSON Web Tokens
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g,
  // Card numbers
  /\d(?:[ -]?\d){12,18}/g,
  // Coordinates
  /-?\d{1,3}\.\d{3,}/g,
  // E-mail addresses
  /[^\s@]+@[^\s@]+/g,
];

function redactText(text: string | undefined): string | undefined {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result?.replace(pattern, "[removed]"),
    text,
  );
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...event,
    message: redactText(event.message),
    exception: values && { values },
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}

/** Sends crashes to Sentry. Does nothing without a `dsn`. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs would hold request URLs with positions, and native crashes skip `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  setCrashReporter(Sentry.captureException);
}
