/** Validates the server's base address and returns it without a trailing slash. */
export function parseApiUrl(
  value: string | undefined,
  { requireHttps }: { requireHttps: boolean },
): string {
  if (!value || !/^https?:\/\/[^/]/.test(value)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an HTTP(S) URL, got "${value ?? ""}"`,
    );
  }
  if (requireHttps && !value.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must use HTTPS in a release build, got "${value}"`,
    );
  }
  return value.replace(/\/+$/, "");
}
