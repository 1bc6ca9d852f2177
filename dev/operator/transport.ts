import type { Request, Response } from "express";
import { randomUUID } from "node:crypto";
import { z } from "zod";

import { operatorUrl } from "./settings";

const SUCCESS = 1000;
const MAX_PAGE_SIZE = 1000;
const REQUEST_TIMEOUT_MS = 30_000;

const envelopeSchema = z.object({
  data: z.unknown().optional(),
  status_code: z.number(),
  status_message: z.string().optional(),
});

const pageQuerySchema = z.object({
  date_from: z.coerce.date().optional(),
  date_to: z.coerce.date().optional(),
  offset: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().positive().default(MAX_PAGE_SIZE),
});

export function formatAuthorization(token: string): string {
  return `Token ${Buffer.from(token).toString("base64")}`;
}

export function sendData(response: Response, data: unknown): void {
  response.json({ data, status_code: SUCCESS, timestamp: new Date() });
}

export function sendError(
  response: Response,
  httpStatus: number,
  statusCode: number,
  message: string,
): void {
  response.status(httpStatus).json({
    status_code: statusCode,
    status_message: message,
    timestamp: new Date(),
  });
}

export function sendPage(
  request: Request,
  response: Response,
  objects: { last_updated: string }[],
): void {
  const query = pageQuerySchema.parse(request.query);
  const matches = objects.filter(
    (object) =>
      (!query.date_from || new Date(object.last_updated) >= query.date_from) &&
      (!query.date_to || new Date(object.last_updated) < query.date_to),
  );
  const endOffset = query.offset + Math.min(query.limit, MAX_PAGE_SIZE);
  response.set({
    "X-Total-Count": String(matches.length),
    "X-Limit": String(MAX_PAGE_SIZE),
  });
  if (endOffset < matches.length) {
    const nextUrl = new URL(request.originalUrl, operatorUrl);
    nextUrl.searchParams.set("offset", String(endOffset));
    response.links({ next: nextUrl.href });
  }
  sendData(response, matches.slice(query.offset, endOffset));
}

/** Sends an OCPI request and returns the `data` of the response. Throws unless it succeeded. */
export async function sendRequest(
  method: string,
  url: string,
  token: string,
  body?: unknown,
  routingHeaders: Record<string, string> = {},
): Promise<unknown> {
  const response = await fetch(url, {
    method,
    headers: {
      ...routingHeaders,
      Authorization: formatAuthorization(token),
      "Content-Type": "application/json",
      "X-Request-ID": randomUUID(),
      "X-Correlation-ID": randomUUID(),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const envelope = envelopeSchema.parse(await response.json());
  if (envelope.status_code !== SUCCESS) {
    throw new Error(
      `${method} ${url} returned OCPI status ${envelope.status_code}: ${envelope.status_message}`,
      { cause: envelope.status_code },
    );
  }
  return envelope.data;
}
