import { once } from "node:events";
import type { AddressInfo } from "node:net";

import express from "express";

import { LOOPBACK_HOST } from "../../dev/stack/addresses";

export interface Exchange {
  method: string;
  path: string;
  requestBody: unknown;
  status: number;
  responseBody: unknown;
}

export interface RecordingProxy {
  url: string;
  exchanges: Exchange[];
}

const FORWARDED_HEADERS = [
  "api-key",
  "content-type",
  "x-webhook-signature-512",
];

function parseBody(text: string | undefined): unknown {
  return text ? JSON.parse(text) : undefined;
}

/** Forwards JSON requests to `targetUrl`, and records each with its response. */
export async function startRecordingProxy(
  targetUrl: string,
): Promise<RecordingProxy> {
  const exchanges: Exchange[] = [];
  const listener = express()
    .use(express.text({ type: "*/*" }))
    .use(async (request, response) => {
      const { method, path } = request;
      const body: string | undefined = request.body || undefined;
      const headers = FORWARDED_HEADERS.map((name): [string, string] => [
        name,
        request.get(name) ?? "",
      ]);
      const reply = await fetch(targetUrl + request.originalUrl, {
        method,
        headers,
        body,
      });
      const text = await reply.text();
      exchanges.push({
        method,
        path,
        requestBody: parseBody(body),
        status: reply.status,
        responseBody: parseBody(text),
      });
      response.status(reply.status).type("json").send(text);
    })
    .listen(0, LOOPBACK_HOST)
    .unref();
  await once(listener, "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    exchanges,
  };
}
