import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import type { StationChanges, StationWatchRequest } from "@/api/generated";
import { useSocket, useSocketEvent } from "@/hooks/useSocket";
import { sendWatch } from "@/lib/socket";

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
  const isWatching = useRef(false);
  // Callers build `watch` on each render, so it is compared by value.
  const watchJson = watch && JSON.stringify(watch);

  // A connection's first watch starts later than the request for the data, so it leaves a gap.
  const handleAcknowledgement = useEffectEvent(() => {
    if (!isWatching.current) onStale();
    isWatching.current = true;
  });
  useEffect(() => {
    if (!isConnected) isWatching.current = false;
    else if (watchJson)
      sendWatch(socket, JSON.parse(watchJson), () => handleAcknowledgement());
  }, [socket, isConnected, watchJson]);

  useSocketEvent(socket, "changes", onChanges);
  useSocketEvent(socket, "refetch", onStale);
}
