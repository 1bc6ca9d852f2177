import {
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from "react";
import type { Socket } from "socket.io-client";

import { useAuth } from "@/context/AuthContext";
import { useRuntime } from "@/context/RuntimeContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { createSocket, MAX_RECONNECTION_DELAY_MS } from "@/lib/socket";

interface SocketConnection {
  socket: Socket;
  isConnected: boolean;
}

/** Keeps a socket.io connection to `namespace` open while mounted, online and `isEnabled`. */
export function useSocket(
  namespace: string,
  isEnabled = true,
): SocketConnection {
  const { apiUrl } = useRuntime();
  const { state } = useAuth();
  const isOnline = useIsOnline();
  const token = state.status === "signedIn" ? state.token : undefined;

  const socket = useMemo(
    () => createSocket(apiUrl, namespace, token),
    [apiUrl, namespace, token],
  );

  useEffect(() => {
    if (!isEnabled || !isOnline) return;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    // socket.io retries transport failures, but not a handshake that the server refuses.
    const retryRefusedHandshake = () => {
      if (socket.active) return;
      retryTimer = setTimeout(
        () => socket.connect(),
        MAX_RECONNECTION_DELAY_MS,
      );
    };

    socket.on("connect_error", retryRefusedHandshake);
    socket.connect();
    return () => {
      clearTimeout(retryTimer);
      socket.off("connect_error", retryRefusedHandshake);
      socket.disconnect();
    };
  }, [socket, isEnabled, isOnline]);

  const isConnected = useSyncExternalStore(
    (onChange) => {
      socket.on("connect", onChange).on("disconnect", onChange);
      return () => socket.off("connect", onChange).off("disconnect", onChange);
    },
    () => socket.connected,
  );

  return { socket, isConnected };
}

export function useSocketEvent<Payload>(
  socket: Socket,
  eventName: string,
  onEvent: (payload: Payload) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = (payload: Payload) => handleEvent(payload);
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  }, [socket, eventName]);
}
