import { RPCClient } from "ocpp-rpc";

export type OcppProtocol = "ocpp1.6" | "ocpp2.0.1";

type ClientOptions = ConstructorParameters<typeof RPCClient>[0];

interface ConnectionSettings {
  endpoint: string;
  identity: string;
  password: string;
  protocol: OcppProtocol;
}

/** Creates a client that checks every message in both directions against the OCPP schemas. */
export function createStrictClient({
  protocol,
  ...connection
}: ConnectionSettings): RPCClient {
  const options: Partial<ClientOptions> = {
    ...connection,
    protocols: [protocol],
    strictMode: true,
    reconnect: false,
    callTimeoutMs: 30_000,
  };
  // The library declares every option as required, although each has a default.
  return new RPCClient(options as ClientOptions);
}
