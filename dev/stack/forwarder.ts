import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

import { LOOPBACK_HOST } from "./addresses";

/** Lets a phone reach the server, which serves plain HTTP on loopback only. */
export async function forwardToLoopback(
  host: string,
  port: number,
): Promise<void> {
  const forwarder = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: LOOPBACK_HOST, port, noDelay: true });
    pipeline(client, server, client, () => client.destroy());
  });
  await once(forwarder.listen(port, host).unref(), "listening");
}
