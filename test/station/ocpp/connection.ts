import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { RPCClient } from "ocpp-rpc";
import type { z } from "zod";

const RETRY_DELAY_MS = 1000;

/** A connection that, like a real charger's, reconnects and repeats unanswered messages. */
export class Connection {
  constructor(private readonly client: RPCClient) {
    client.on(
      "strictValidationFailure",
      (failure: { method: string; error: Error }) => {
        console.error(
          `${failure.method} of ${client.identity} violates the schema`,
          failure.error,
        );
        process.exit(1);
      },
    );
  }

  async stayConnected(): Promise<never> {
    for (;;) {
      try {
        await this.client.connect();
        await once(this.client, "close");
      } catch (error) {
        console.warn(
          `${this.client.identity} could not connect: ${String(error)}`,
        );
      }
      await sleep(RETRY_DELAY_MS);
    }
  }

  /** Sends a request until the central system answers it, and returns the result. */
  async call(action: string, payload: object): Promise<unknown> {
    for (;;) {
      if (this.client.state !== RPCClient.OPEN) {
        await once(this.client, "open");
      }
      try {
        return await this.client.call(action, payload);
      } catch (error) {
        console.warn(
          `${action} of ${this.client.identity} failed: ${String(error)}`,
        );
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  handle<T>(
    action: string,
    schema: z.ZodType<T>,
    handleRequest: (request: T) => object,
  ): void {
    this.client.handle(action, async ({ params }) =>
      handleRequest(schema.parse(params)),
    );
  }
}
