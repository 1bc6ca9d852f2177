interface ApiRequest {
  method?: string;
  /** A bearer token. */
  token?: string;
  headers?: Record<string, string>;
  body?: unknown;
}

/** Sends a JSON request and returns the JSON body. Throws for an error status. */
export async function callApi<T>(
  url: string,
  { method = "GET", token, headers, body }: ApiRequest = {},
): Promise<T> {
  const response = await fetch(url, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as T);
}

export function postJson(url: string, body: unknown): Promise<unknown> {
  return callApi(url, { method: "POST", body });
}
