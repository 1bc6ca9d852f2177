import type { QueryClient } from "@tanstack/react-query";

import type { Favourite, StationFilters, StationPin } from "@/api/generated";

/** The filters that the fields of a pin cannot answer. */
type ServerCriteria = Pick<
  StationFilters,
  "connectorTypes" | "hospitalityOnly" | "networkIds"
>;

/** A station in a list: a pin, with a summary's or favourite's fields if they have been loaded. */
export type ListedStation = StationPin &
  Partial<
    Pick<Favourite, "pricePerKwh" | "isOpen" | "connectorTypes" | "city">
  > & {
    /** Set when the status is not live: the time at which it was loaded, in epoch milliseconds. */
    savedAt?: number;
    /** The criteria under which the server has returned the station. */
    matchedCriteria?: ServerCriteria;
  };

export const SAVED_STATIONS_KEY = ["savedStations"];

const MAX_SAVED_STATION_COUNT = 1000;

/** Keeps the most recently loaded stations in the persisted cache, for use without the server. */
export function saveStations(
  queryClient: QueryClient,
  stations: readonly ListedStation[],
  { connectorTypes, hospitalityOnly, networkIds }: StationFilters,
): void {
  const savedAt = Date.now();
  const criteria: ServerCriteria = {
    ...(connectorTypes?.length ? { connectorTypes } : {}),
    ...(hospitalityOnly ? { hospitalityOnly } : {}),
    ...(networkIds?.length ? { networkIds } : {}),
  };
  queryClient.setQueryData<ListedStation[]>(
    SAVED_STATIONS_KEY,
    (savedStations = []) => {
      const stationsById = new Map(
        savedStations.map((station) => [station.id, station]),
      );
      for (const station of stations) {
        const savedStation = stationsById.get(station.id);
        // Deleting first moves the entry to the end of the insertion order.
        stationsById.delete(station.id);
        stationsById.set(station.id, {
          ...savedStation,
          ...station,
          savedAt,
          matchedCriteria: { ...savedStation?.matchedCriteria, ...criteria },
        });
      }
      return [...stationsById.values()].slice(-MAX_SAVED_STATION_COUNT);
    },
  );
}

/** Whether a match of one of `matched` is also a match of one of `selected`. Empty means any. */
function isImplied<Value>(
  selected: readonly Value[] = [],
  matched: readonly Value[] = [],
): boolean {
  return (
    selected.length === 0 ||
    (matched.length > 0 && matched.every((value) => selected.includes(value)))
  );
}

/** Whether the saved data shows that `station` matches `filters`. */
export function matchesFilters(
  station: ListedStation,
  filters: StationFilters,
): boolean {
  const {
    status,
    onHighway,
    maxPowerKw,
    connectorTypes = [],
    matchedCriteria = filters,
  } = station;
  const hasConnector =
    isImplied(filters.connectorTypes, matchedCriteria.connectorTypes) ||
    connectorTypes.some((type) => filters.connectorTypes?.includes(type));

  return (
    hasConnector &&
    (maxPowerKw ?? 0) >= (filters.minPowerKw ?? 0) &&
    (!filters.availableOnly || status === "available") &&
    (!filters.highwayOnly || onHighway) &&
    (!filters.hospitalityOnly || matchedCriteria.hospitalityOnly === true) &&
    isImplied(filters.networkIds, matchedCriteria.networkIds)
  );
}
