import {
  createServer,
  type Http2Server,
  type Http2ServerRequest,
} from "node:http2";
import { text } from "node:stream/consumers";

import { z } from "zod";

import { type SigningKeys, verifyJwt } from "./jwt";
import type { NotificationLog } from "./notifications";

export const APNS_CREDENTIALS = {
  keyId: "DEVKEY0001",
  teamId: "DEVTEAM001",
  topic: "app.ohmward",
};

const MAX_PAYLOAD_BYTES = 4096;
const PROVIDER_TOKEN_LIFETIME_SECONDS = 3600;

const payloadSchema = z.object({
  aps: z.object({ alert: z.object({ title: z.string(), body: z.string() }) }),
  body: z.record(z.string(), z.unknown()).default({}),
});

interface Refusal {
  status: number;
  reason: string;
}

/** Like APNs, the server accepts HTTP/2 only. */
export function createApnsServer(
  keys: SigningKeys,
  log: NotificationLog,
): Http2Server {
  return createServer((request, response) => {
    receiveNotification(request, keys, log)
      .catch((error: unknown): Refusal => {
        console.warn(`APNs payload is invalid: ${String(error)}`);
        return { status: 400, reason: "PayloadEmpty" };
      })
      .then((refusal) => {
        response
          .writeHead(refusal?.status ?? 200)
          .end(refusal ? JSON.stringify({ reason: refusal.reason }) : "");
      });
  });
}

async function receiveNotification(
  request: Http2ServerRequest,
  keys: SigningKeys,
  log: NotificationLog,
): Promise<Refusal | undefined> {
  const body = await text(request);
  const token = /^\/3\/device\/([0-9a-f]+)$/i.exec(request.url)?.[1];
  if (!token) return { status: 400, reason: "BadDeviceToken" };
  const refusal = checkHeaders(request, keys);
  if (refusal) return refusal;
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) {
    return { status: 413, reason: "PayloadTooLarge" };
  }

  const payload = payloadSchema.parse(JSON.parse(body));
  log.add({ platform: "ios", token, ...payload.aps.alert, data: payload.body });
  return undefined;
}

function checkHeaders(
  { headers }: Http2ServerRequest,
  keys: SigningKeys,
): Refusal | undefined {
  const jwt = verifyJwt(
    headers.authorization?.replace(/^bearer /i, "") ?? "",
    keys,
  );
  if (
    jwt?.header.kid !== APNS_CREDENTIALS.keyId ||
    jwt.claims.iss !== APNS_CREDENTIALS.teamId
  ) {
    return { status: 403, reason: "InvalidProviderToken" };
  }
  const ageSeconds = Date.now() / 1000 - Number(jwt.claims.iat);
  if (!(ageSeconds < PROVIDER_TOKEN_LIFETIME_SECONDS)) {
    return { status: 403, reason: "ExpiredProviderToken" };
  }
  if (headers["apns-topic"] !== APNS_CREDENTIALS.topic) {
    return { status: 400, reason: "BadTopic" };
  }
  if (headers["apns-push-type"] !== "alert") {
    return { status: 400, reason: "InvalidPushType" };
  }
  return undefined;
}
