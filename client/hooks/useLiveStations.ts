import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import type { StationChanges, StationWatchRequest } from "@/api/generated";
import { useSocket, useSocketEvent } from "@/hooks/useSocket";

interface LiveStationHandlers {
  onChanges: (changes: StationChanges) => void;
  /** Called when events may have been missed, so the watched data must be fetched again. */
  onStale: () => void;
}

/** Receives the status changes that match `watch` while the screen is focused. */
export function useLiveStations(
  watch: StationWatchRequest | undefined,
  { onChanges, onStale }: LiveStationHandlers,
): void {
  const isFocused = useIsFocused();
  const { socket, isConnected } = useSocket(
    "/stations",
    isFocused && watch !== undefined,
  );
  const hasConnectedBefore = useRef(false);
  // Callers build `watch` on each render, so it is compared by value.
  const watchJson = watch && JSON.stringify(watch);

  useEffect(() => {
    if (isConnected && watchJson) socket.emit("watch", JSON.parse(watchJson));
  }, [socket, isConnected, watchJson]);

  const handleConnect = useEffectEvent(() => {
    if (hasConnectedBefore.current) onStale();
    hasConnectedBefore.current = true;
  });
  useEffect(() => {
    if (isConnected) handleConnect();
  }, [isConnected]);

  useSocketEvent(socket, "changes", onChanges);
  useSocketEvent(socket, "refetch", onStale);
}
