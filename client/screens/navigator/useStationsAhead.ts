import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { listStationsAhead } from "@/api/generated";
import { useRuntime } from "@/context/RuntimeContext";
import { useStationFilters } from "@/hooks/useStationFilters";

const REFRESH_INTERVAL_MS = 10_000;

/** The stations around the car that match the map's filters. */
export function useStationsAhead(hasFix: boolean) {
  const { guidance } = useRuntime();
  const isFocused = useIsFocused();
  const { filters, isLoaded } = useStationFilters();

  // The position is not in the key, so the list stays on screen while the next one loads or fails.
  return useQuery({
    queryKey: ["stationsAhead", filters],
    async queryFn({ signal }) {
      const { fix, heading } = guidance.getState();
      if (!fix) return [];
      const { data } = await listStationsAhead({
        query: {
          lat: fix.lat,
          lon: fix.lon,
          heading: heading ?? undefined,
          filters: JSON.stringify(filters),
        },
        signal,
        throwOnError: true,
      });
      return data;
    },
    enabled: hasFix && isLoaded && isFocused,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });
}
