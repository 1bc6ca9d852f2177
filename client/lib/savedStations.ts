import type { QueryClient } from "@tanstack/react-query";

import type { StationPin, StationSummary } from "@/api/generated";

/** A station in a list: a pin, with the summary's fields if they have been loaded. */
export type ListedStation = StationPin &
  Partial<Pick<StationSummary, "pricePerKwh" | "isOpen">> & {
    /** Set when the status is not live: the time at which it was loaded, in epoch milliseconds. */
    savedAt?: number;
  };

export const SAVED_STATIONS_KEY = ["savedStations"];

const MAX_SAVED_STATION_COUNT = 1000;

/** Keeps the most recently loaded stations in the persisted cache, for use without the server. */
export function saveStations(
  queryClient: QueryClient,
  stations: readonly ListedStation[],
): void {
  const savedAt = Date.now();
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
        stationsById.set(station.id, { ...savedStation, ...station, savedAt });
      }
      return [...stationsById.values()].slice(-MAX_SAVED_STATION_COUNT);
    },
  );
}
