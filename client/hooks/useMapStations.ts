import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import {
  listNearbyStations,
  listStations,
  type NearbyStations,
  type StationCluster,
  type StationFilters,
  type StationPin,
  type StationViewport,
} from "@/api/generated";
import { useAuth } from "@/context/AuthContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useLiveStations } from "@/hooks/useLiveStations";
import { usePolling } from "@/hooks/usePolling";
import {
  type Bounds,
  containsPoint,
  type Coordinates,
  expandBounds,
  getDistanceKm,
  getWidthKm,
} from "@/lib/geography";
import { hasLastFetchFailed } from "@/lib/hasLastFetchFailed";
import { patchQueryData, reloadQueries } from "@/lib/queryCache";
import {
  type ListedStation,
  matchesFilters,
  SAVED_STATIONS_KEY,
  saveStations,
} from "@/lib/savedStations";
import {
  applyFilteredChanges,
  applyViewportChanges,
  MAX_MARKER_COUNT,
} from "@/lib/stationChanges";

/** Covers the part of the map behind the search bar, which the viewport excludes. */
const VIEWPORT_MARGIN_RATIO = 0.25;
const NEARBY_LIMIT = 50;
const NEARBY_RADIUS_KM = { min: 10, max: 100 };
/** Picks up added and removed stations, and retries an unreachable server. */
const REFRESH_INTERVAL_MS = 30_000;
/** Clusters get no live events, and under `availableOnly` each status change can alter a count. */
const AVAILABLE_CLUSTERS_REFRESH_INTERVAL_MS = 5_000;

/** Each pan has its own key, so these queries are short-lived, and `saveStations` persists them. */
const QUERY_OPTIONS = {
  gcTime: 30_000,
  meta: { persist: false },
  placeholderData: keepPreviousData,
};

interface MapArea {
  viewport: Bounds;
  /** The point around which the nearby list is built. */
  origin: Coordinates;
  filters: StationFilters;
}

export interface MapStations {
  pins: readonly StationPin[];
  clusters: readonly StationCluster[];
  /** Nearest first. Undefined while loading. */
  nearby:
    { stations: readonly ListedStation[]; totalCount: number } | undefined;
  /** The pins come from an earlier response, and no live status reaches them. */
  isOutdated: boolean;
  /** The device is offline, or the server failed or took longer than the request timeout. */
  isUnreachable: boolean;
  refetch: () => void;
}

function formatBbox({ west, south, east, north }: Bounds): string {
  return [west, south, east, north]
    .map((degrees) => degrees.toFixed(5))
    .join(",");
}

function createNearbyQuery({ viewport, origin, filters }: MapArea) {
  const radiusKm = Math.ceil(getWidthKm(viewport) / 2);
  return {
    // Rounding to about 100 m keeps small movements of the device from causing a request.
    lat: Number(origin.lat.toFixed(3)),
    lon: Number(origin.lon.toFixed(3)),
    radiusKm: Math.min(
      Math.max(radiusKm, NEARBY_RADIUS_KM.min),
      NEARBY_RADIUS_KM.max,
    ),
    limit: NEARBY_LIMIT,
    filters: JSON.stringify(filters),
  };
}

function findNearby(
  stations: readonly ListedStation[],
  origin: Coordinates,
  radiusKm: number,
) {
  const matches = stations
    .map((station) => ({ station, distanceKm: getDistanceKm(origin, station) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((left, right) => left.distanceKm - right.distanceKm);
  return {
    stations: matches.map(({ station }) => station),
    totalCount: matches.length,
  };
}

/** Loads the pins and the nearby list of `area`, keeps them live, and falls back to saved stations. */
export function useMapStations(area: MapArea): MapStations {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { isSignedIn } = useAuth();
  const bounds = expandBounds(area.viewport, VIEWPORT_MARGIN_RATIO);
  const viewportParameters = {
    bbox: formatBbox(bounds),
    filters: JSON.stringify(area.filters),
  };
  const nearbyParameters = createNearbyQuery(area);
  const viewportKey = ["mapStations", "viewport", viewportParameters];
  // Rows show the driver's own price, which changes with sign-in.
  const nearbyKey = ["mapStations", "nearby", nearbyParameters, isSignedIn];

  const viewportQuery = useQuery<StationViewport>({
    ...QUERY_OPTIONS,
    enabled: isFocused,
    queryKey: viewportKey,
    queryFn: async ({ signal }) => {
      const { data } = await listStations({
        query: viewportParameters,
        signal,
        throwOnError: true,
      });
      saveStations(queryClient, data.stations, area.filters);
      return data;
    },
  });
  const nearbyQuery = useQuery({
    ...QUERY_OPTIONS,
    enabled: isFocused,
    queryKey: nearbyKey,
    queryFn: async ({ signal }) => {
      const { data } = await listNearbyStations({
        query: nearbyParameters,
        signal,
        throwOnError: true,
      });
      saveStations(queryClient, data.stations, area.filters);
      return data;
    },
  });
  const { data: savedStations = [] } = useQuery<ListedStation[]>({
    queryKey: SAVED_STATIONS_KEY,
    queryFn: skipToken,
    structuralSharing: false,
  });

  usePolling(
    viewportQuery.refetch,
    area.filters.availableOnly && viewportQuery.data?.clusters.length
      ? AVAILABLE_CLUSTERS_REFRESH_INTERVAL_MS
      : REFRESH_INTERVAL_MS,
    isFocused,
  );
  usePolling(nearbyQuery.refetch, REFRESH_INTERVAL_MS, isFocused);

  function refetch() {
    void reloadQueries(queryClient, ["mapStations"]);
  }

  useLiveStations(
    { bbox: viewportParameters.bbox, filters: area.filters },
    {
      onStale: refetch,
      onChanges: (changes) => {
        patchQueryData<StationViewport>(queryClient, viewportKey, (data) =>
          applyViewportChanges(data, changes),
        );
        patchQueryData<NearbyStations>(queryClient, nearbyKey, (data) => {
          const stations = applyFilteredChanges(data.stations, changes);
          return {
            stations,
            totalCount:
              data.totalCount - data.stations.length + stations.length,
          };
        });
      },
    },
  );

  const savedMatches = savedStations.filter((station) =>
    matchesFilters(station, area.filters),
  );
  const isUnreachable =
    !isOnline || [viewportQuery, nearbyQuery].some(hasLastFetchFailed);
  const viewport =
    isUnreachable && viewportQuery.isPlaceholderData
      ? undefined
      : viewportQuery.data;

  return {
    pins:
      viewport?.stations ??
      savedMatches
        .filter((station) => containsPoint(bounds, station))
        .slice(-MAX_MARKER_COUNT),
    clusters: viewport?.clusters ?? [],
    nearby: isUnreachable
      ? findNearby(savedMatches, area.origin, nearbyParameters.radiusKm)
      : nearbyQuery.data,
    isOutdated: isUnreachable || !viewport,
    isUnreachable,
    refetch,
  };
}
