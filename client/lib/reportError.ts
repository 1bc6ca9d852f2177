import { isAxiosError } from "axios";

let captureException: ((error: unknown) => void) | undefined;

/** Sets the crash reporter, which only the phone entry has. */
export function setCrashReporter(reporter: (error: unknown) => void): void {
  captureException = reporter;
}

/** Records an error that the driver cannot act on. */
export function reportError(error: unknown): undefined {
  // An Axios error holds the request's Authorization header, and is no defect of the app.
  console.warn(String(error));
  if (!isAxiosError(error)) captureException?.(error);
}
