import { setTimeout as sleep } from "node:timers/promises";

const RETRY_DELAY_MS = 500;
const RETRY_TIMEOUT_MS = 240_000;

/** Calls `operation` until it resolves. Rejects with its last error after 4 minutes. */
export async function retryUntilSuccess<T>(
  operation: () => Promise<T>,
): Promise<T> {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(RETRY_DELAY_MS);
    }
  }
}
