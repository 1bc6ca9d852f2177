import { isAxiosError } from "axios";

import { client } from "@/api/generated/client.gen";
import type { AuthStore } from "@/lib/authStore";
import { i18n } from "@/lib/i18n";

const REQUEST_TIMEOUT_MS = 10_000;

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
function parseBinaryBody(body: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

/** Sets the address, the timeout, the headers and 401 handling on the generated client. */
export function configureHttpClient(
  apiUrl: string,
  authStore: AuthStore,
): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  const { request, response } = client.instance.interceptors;
  request.clear();
  response.clear();

  request.use(async (config) => {
    const token = await authStore.loadToken();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    config.headers.set("Accept-Language", i18n.language, false);
    return config;
  });

  // A response that arrives after a sign-out would put the driver's data back into the cleared cache.
  response.use(async (result) => {
    const { Authorization } = result.config.headers;
    const token = await authStore.loadToken();
    if (Authorization && Authorization !== `Bearer ${token}`)
      throw new Error("the request's sign-in has ended");
    return result;
  });

  response.use(undefined, async (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const token = await authStore.loadToken();
      // A late reply to a request with an earlier token must not end the current sign-in.
      if (token && error.config?.headers.Authorization === `Bearer ${token}`) {
        await authStore.signOut("expired");
      }
    }
    throw error;
  });

  // The error body of a download arrives as bytes, like the file.
  response.use(undefined, (error: unknown) => {
    if (
      isAxiosError(error) &&
      error.response?.config.responseType === "arraybuffer"
    )
      error.response.data = parseBinaryBody(error.response.data);
    throw error;
  });
}
