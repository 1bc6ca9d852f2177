import { useQuery, useQueryClient } from "@tanstack/react-query";

import { listStopStatuses, type TripStop } from "@/api/generated";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLiveStations } from "@/hooks/useLiveStations";
import { reloadQueries } from "@/lib/queryCache";

interface LiveStops {
  stops: TripStop[];
  /** The statuses cannot be refreshed, because the device is offline or the request failed. */
  isOutdated: boolean;
  refresh: () => void;
}

/** Returns `stops` with the current availability of their stations. */
export function useLiveStops(stops: TripStop[]): LiveStops {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasStops = stops.length > 0;
  const body = {
    stops: stops.map(({ stationId, connectorType }) => ({
      stationId,
      connectorType,
    })),
  };
  const queryKey = ["stopStatuses", body];
  const { data: pins, isError } = useQuery({
    queryKey,
    queryFn: async ({ signal }) =>
      (await listStopStatuses({ body, signal, throwOnError: true })).data,
    enabled: hasStops,
    gcTime: 0,
    meta: { persist: false },
  });
  const refresh = () => void reloadQueries(queryClient, queryKey);

  // The event counts every point of a station, while a stop counts only those that fit the car.
  useLiveStations(
    hasStops ? { stationIds: stops.map((stop) => stop.stationId) } : undefined,
    {
      onChanges: refresh,
      onStale: refresh,
    },
  );

  return {
    stops: stops.map((stop, index) => {
      const pin = pins?.[index];
      const change = pin === null ? { status: "out_of_service" as const } : pin;
      return { ...stop, station: { ...stop.station, ...change } };
    }),
    isOutdated: !isOnline || isError,
    refresh,
  };
}
