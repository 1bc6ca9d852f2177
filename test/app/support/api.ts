import { AxiosError, type InternalAxiosRequestConfig } from "axios";

import { client } from "@/api/generated/client.gen";

export const API_URL = "https://api.ohmward.test";

export interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

type Handler = (
  request: RecordedRequest,
  config: InternalAxiosRequestConfig,
) => Promise<Reply>;
type Reply = { status: number; data: unknown };

const handlers = new Map<string, Handler>();
let requests: RecordedRequest[] = [];

/** Answers `method` and `path` with `body`, or with what the function `body` resolves to. */
export function mockApi(
  method: string,
  path: string,
  body: unknown,
  status = 200,
) {
  handlers.set(`${method} ${path}`, async (request) => ({
    status,
    data: typeof body === "function" ? await body(request) : body,
  }));
}

export function mockApiError(
  method: string,
  path: string,
  status: number,
  code: string,
  fields?: Record<string, string>,
) {
  mockApi(method, path, { code, message: code, fields }, status);
}

/** Fails the request as axios does when no response arrives in time. */
export function mockApiTimeout(method: string, path: string) {
  handlers.set(`${method} ${path}`, async (_, config) => {
    throw new AxiosError("timeout exceeded", AxiosError.ECONNABORTED, config);
  });
}

/** Leaves the request unanswered, to hold a screen in its loading state. */
export function mockApiPending(method: string, path: string) {
  handlers.set(`${method} ${path}`, () => new Promise(() => undefined));
}

/** Holds the response with `body` back until the returned function is called. */
export function mockApiDeferred(
  method: string,
  path: string,
  body: unknown,
  status = 200,
) {
  let sendResponse;
  const response = new Promise(
    (resolve) => (sendResponse = () => resolve(body)),
  );
  mockApi(method, path, () => response, status);
  return sendResponse;
}

export function getRequests(method: string, path: string) {
  return requests.filter(
    (request) => request.method === method && request.path === path,
  );
}

async function sendRequest(config: InternalAxiosRequestConfig) {
  const url = new URL(client.instance.getUri(config));
  const request = {
    method: String(config.method).toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: config.headers.toJSON(),
    body:
      typeof config.data === "string" ? JSON.parse(config.data) : config.data,
  };
  requests.push(request);

  const handler = handlers.get(`${request.method} ${request.path}`);
  const reply = (await handler?.(request, config)) ?? {
    status: 404,
    data: { code: "route_not_found", message: "no mock for this request" },
  };
  const response = { ...reply, statusText: "", headers: {}, config };
  if (reply.status < 400) return response;
  throw new AxiosError(
    `status ${reply.status}`,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    {},
    response,
  );
}

export function resetApi() {
  handlers.clear();
  requests = [];
  client.setConfig({ adapter: sendRequest });
}
