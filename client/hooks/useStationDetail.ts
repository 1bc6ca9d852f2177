import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import type { StationDetail, StationPin } from "@/api/generated";
import { getStationOptions } from "@/api/generated/@tanstack/react-query.gen";
import { useAuth } from "@/context/AuthContext";
import { useLiveStations } from "@/hooks/useLiveStations";
import { usePolling } from "@/hooks/usePolling";
import { findFastestConnector } from "@/lib/chargePoints";
import { patchQueryData, reloadQueries } from "@/lib/queryCache";
import { applyDetailChanges } from "@/lib/stationChanges";

/** Updates the opening state, which gets no live events, and retries an unreachable server. */
const REFRESH_INTERVAL_MS = 30_000;

/** Loads a station and keeps its points live. */
export function useStationDetail(
  stationId: string,
): UseQueryResult<StationDetail> {
  const queryClient = useQueryClient();
  const { isSignedIn } = useAuth();
  const options = getStationOptions({ path: { id: stationId } });
  const query = useQuery(options);
  const refetch = useEffectEvent(() => query.refetch({ cancelRefetch: false }));

  // Prices and the charge time depend on the driver.
  useEffect(() => void refetch(), [isSignedIn]);
  usePolling(query.refetch, REFRESH_INTERVAL_MS);

  // The server answers with another id if the station was merged into that one.
  useLiveStations(
    { stationIds: [query.data?.id ?? stationId] },
    {
      onStale: () => void reloadQueries(queryClient, options.queryKey),
      onChanges: (changes) =>
        patchQueryData<StationDetail>(
          queryClient,
          options.queryKey,
          (station) => applyDetailChanges(station, changes),
        ),
    },
  );

  return query;
}

function selectPin(station: StationDetail): StationPin {
  const { id, name, lat, lon, status, onHighway, availableCount, pointCount } =
    station;
  const maxPowerKw =
    findFastestConnector(station.chargePoints)?.powerKw ?? null;
  return {
    id,
    name,
    lat,
    lon,
    status,
    onHighway,
    availableCount,
    pointCount,
    maxPowerKw,
  };
}

/** Returns the station's pin from `pins`, or else from the detail that `useStationDetail` loads. */
export function useStationPin(
  stationId: string | undefined,
  pins: readonly StationPin[],
): StationPin | undefined {
  const { data: detailPin } = useQuery({
    ...getStationOptions({ path: { id: stationId ?? "" } }),
    enabled: false,
    select: selectPin,
  });

  return pins.find(({ id }) => id === stationId) ?? detailPin;
}
