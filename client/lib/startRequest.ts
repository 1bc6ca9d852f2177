import {
  type Session,
  startSession,
  type StartSessionRequest,
} from "@/api/generated";

/** The server may wait longer for the card processor than the client's default timeout. */
const START_TIMEOUT_MS = 20_000;

export function createIdempotencyKey(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

export async function sendStartRequest(
  body: StartSessionRequest,
  idempotencyKey: string,
): Promise<Session> {
  const { data } = await startSession({
    body,
    headers: { "Idempotency-Key": idempotencyKey },
    timeout: START_TIMEOUT_MS,
    throwOnError: true,
  });
  return data;
}
