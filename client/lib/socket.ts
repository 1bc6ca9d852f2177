import { io, type Socket } from "socket.io-client";

export const MAX_RECONNECTION_DELAY_MS = 10_000;

/** Creates a socket.io client for `namespace` that is not connected yet. */
export function createSocket(
  apiUrl: string,
  namespace: string,
  token?: string,
): Socket {
  return io(`${apiUrl}${namespace}`, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    // Long polling would need sticky sessions across server instances.
    transports: ["websocket"],
  });
}

/** Connects a disconnected `socket` at once, without waiting for its back-off timer. */
export function reconnectSocket(socket: Socket): void {
  if (socket.connected) return;
  socket.disconnect();
  socket.connect();
}
