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
  const acknowledgedIdsKey = useRef<string>(undefined);
  // Callers build `watch` on each render, so it is compared by value.
  const watchJson = watch && JSON.stringify(watch);

  // Changes between the data's request and the start of its watch send no event. Only a moved
  // `bbox` is exempt: a pan would cost two requests, and the map's polling covers that short gap.
  const handleAcknowledgement = useEffectEvent((idsKey: string) => {
    if (idsKey !== acknowledgedIdsKey.current) onStale();
    acknowledgedIdsKey.current = idsKey;
  });
  useEffect(() => {
    if (!isConnected) acknowledgedIdsKey.current = undefined;
    if (!isConnected || !watchJson) return;
    const request: StationWatchRequest = JSON.parse(watchJson);
    sendWatch(socket, request, () =>
      handleAcknowledgement(request.stationIds?.join() ?? ""),
    );
  }, [socket, isConnected, watchJson]);

  useSocketEvent(socket, "changes", onChanges);
  useSocketEvent(socket, "refetch", onStale);
}
