export const LOOPBACK_HOST = "127.0.0.1";

/** Each program listens on the stack's base port plus its index here. */
const PROGRAMS = [
  "server",
  "preview",
  "cardProcessor",
  "cardPage",
  "operator",
  "station",
  "push",
  "apns",
  "mail",
  "smtp",
  "identityProvider",
] as const;

type Program = (typeof PROGRAMS)[number];

export interface StackAddresses {
  ports: Record<Program, number>;
  /** Loopback addresses, without a trailing slash. */
  urls: Record<Program, string>;
}

export function getStackAddresses(basePort: number): StackAddresses {
  const mapPorts = <T>(convertPort: (port: number) => T): Record<Program, T> =>
    Object.fromEntries(
      PROGRAMS.map((program, index) => [
        program,
        convertPort(basePort + index),
      ]),
    ) as Record<Program, T>;
  return {
    ports: mapPorts((port) => port),
    urls: mapPorts((port) => `http://${LOOPBACK_HOST}:${port}`),
  };
}
