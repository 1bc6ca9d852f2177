import { io, type Socket } from "socket.io-client";

import type { StationWatchRequest } from "@/api/generated";

export const MAX_RECONNECTION_DELAY_MS = 10_000;

let lastWatchSequence = 0;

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

/** Replaces the watch of `socket`. Only the changes after `onAcknowledged` are certain to arrive. */
export function sendWatch(
  socket: Socket,
  watch: StationWatchRequest,
  onAcknowledged: () => void,
): void {
  lastWatchSequence += 1;
  socket.emit(
    "watch",
    { ...watch, sequence: lastWatchSequence },
    onAcknowledged,
  );
}
