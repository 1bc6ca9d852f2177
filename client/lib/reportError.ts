/** Records an error that the driver cannot act on. */
export function reportError(error: unknown): undefined {
  // An Axios error object contains the request's Authorization header, so only the text is logged.
  console.warn(String(error));
}
