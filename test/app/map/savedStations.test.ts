import { QueryClient } from "@tanstack/react-query";

import {
  matchesFilters,
  SAVED_STATIONS_KEY,
  saveStations,
} from "@/lib/savedStations";

import { createPin, createSummary } from "./fixtures";

/** Returns `station` as it is saved after one response under each of `filterSets`. */
function saveStation(station, ...filterSets) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
  });
  for (const filters of filterSets)
    saveStations(queryClient, [station], filters);
  return queryClient.getQueryData(SAVED_STATIONS_KEY)[0];
}

test.each([
  [{ highwayOnly: true }, { onHighway: false }, false],
  [{ availableOnly: true }, { status: "occupied" }, false],
  [{ minPowerKw: 150 }, { maxPowerKw: 150 }, true],
  [{ minPowerKw: 150 }, { maxPowerKw: null }, false],
  [{ connectorTypes: ["CCS", "Type2"] }, { connectorTypes: ["CCS"] }, true],
  [{ connectorTypes: ["Type2"] }, { connectorTypes: ["CCS"] }, false],
])(
  "the filter %j on a station with %j gives %s",
  (filters, fields, expected) => {
    expect(
      matchesFilters(saveStation(createSummary(fields), {}), filters),
    ).toBe(expected);
  },
);

describe.each([
  { hospitalityOnly: true },
  { networkIds: ["lumen"] },
  { connectorTypes: ["CCS"] },
])("the filter %j", (filters) => {
  test("keeps a pin that the server once returned under it", () => {
    expect(matchesFilters(saveStation(createPin(), filters, {}), filters)).toBe(
      true,
    );
  });

  test("drops a pin that the server returned only without it", () => {
    expect(matchesFilters(saveStation(createPin(), {}), filters)).toBe(false);
  });

  test("keeps a pin that was saved without its criteria", () => {
    expect(matchesFilters(createPin(), filters)).toBe(true);
  });
});
